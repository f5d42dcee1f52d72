import type { AppServices } from '@/services/appServices';
import { type Database } from '@/storage/database';
import { createDatabase, openDatabase } from '@/storage/openDatabase';
import { memoizeSuccess } from '@/utils/memoizeSuccess';
import { type AirfieldCatalog, createAirfieldCatalog } from './airfieldCatalog';
import { LocationController } from './locationController';

/** The long-lived objects that every feature service may depend on. */
export interface BaseRuntime {
  services: AppServices;
  database: Database;
  airfields: AirfieldCatalog;
  location: LocationController;
  /** Resolves once `database` can be used. */
  waitUntilDatabaseOpen: () => Promise<void>;
}

export function createBaseRuntime(services: AppServices): BaseRuntime {
  const database = createDatabase(services.keyValueStore, services.clock, services.replicaStore);
  return {
    services,
    database,
    airfields: createAirfieldCatalog(database),
    location: new LocationController(services),
    waitUntilDatabaseOpen: memoizeSuccess(() => openDatabase(database)),
  };
}

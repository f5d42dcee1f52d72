import type { AirfieldData } from '@chockmark/core/airfields/airfieldData';
import { type AirfieldIndex, createAirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';

import { selectUserAirfields } from '@/storage/airfieldRepository';
import type { Database } from '@/storage/database';

/** The bundled and the user's airfields. The bundled table is loaded on first use, never during launch. */
export interface AirfieldCatalog {
  loadIndex(): Promise<AirfieldIndex>;
  /** Returns null until `loadIndex` has resolved, then the same object until the user's airfields change. */
  getIndex(): AirfieldIndex | null;
}

export function createAirfieldCatalog(database: Database): AirfieldCatalog {
  const indexesByUserAirfields = new WeakMap<object, AirfieldIndex>();
  let bundledData: AirfieldData | null = null;

  function getCurrentIndex(data: AirfieldData): AirfieldIndex {
    const userAirfields = selectUserAirfields(database.store.getState());
    const index = indexesByUserAirfields.get(userAirfields) ?? createAirfieldIndex(data, userAirfields);
    indexesByUserAirfields.set(userAirfields, index);
    return index;
  }

  return {
    async loadIndex() {
      bundledData ??= (await import('@chockmark/core/airfields/bundledAirfields')).BUNDLED_AIRFIELDS;
      return getCurrentIndex(bundledData);
    },
    getIndex: () => bundledData && getCurrentIndex(bundledData),
  };
}

import type { AirfieldData } from '@chockmark/core/airfields/airfieldData';
import { type AirfieldIndex, createAirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';
import {
  decodeAirfieldPart,
  type DecodedAirfieldPart,
  joinAirfieldParts,
} from '@chockmark/core/airfields/airfieldParts';
import { AIRFIELD_PART_LOADERS } from '@chockmark/core/assets/generated/airfields/partLoaders';

import { selectUserAirfields } from '@/storage/airfieldRepository';
import type { Database } from '@/storage/database';
import { memoizeSuccess } from '@/utils/memoizeSuccess';
import { createProgressReporter } from '@/utils/progressReporter';

/** The bundled and the user's airfields. The bundled table is loaded on first use, never during launch. */
export interface AirfieldCatalog {
  loadIndex(): Promise<AirfieldIndex>;
  /** Returns null until `loadIndex` has resolved, then the same object until the user's airfields change. */
  getIndex(): AirfieldIndex | null;
}

/** Half a frame. The load yields between two steps once it has run for this long. */
const MAX_BLOCKING_MS = 8;

async function loadBundledData(): Promise<AirfieldData> {
  const reportProgress = createProgressReporter({ maxBlockingMs: MAX_BLOCKING_MS });
  const parts: DecodedAirfieldPart[] = [];
  for (const loadPart of AIRFIELD_PART_LOADERS) {
    parts.push(decodeAirfieldPart((await loadPart()).default));
    await reportProgress(parts.length / AIRFIELD_PART_LOADERS.length);
  }
  const data = joinAirfieldParts(parts);
  await reportProgress(1);
  return data;
}

export function createAirfieldCatalog(database: Database): AirfieldCatalog {
  const indexesByUserAirfields = new WeakMap<object, AirfieldIndex>();
  const loadDataOnce = memoizeSuccess(loadBundledData);
  let bundledData: AirfieldData | null = null;

  function getCurrentIndex(data: AirfieldData): AirfieldIndex {
    const userAirfields = selectUserAirfields(database.store.getState());
    const index = indexesByUserAirfields.get(userAirfields) ?? createAirfieldIndex(data, userAirfields);
    indexesByUserAirfields.set(userAirfields, index);
    return index;
  }

  return {
    async loadIndex() {
      bundledData ??= await loadDataOnce();
      return getCurrentIndex(bundledData);
    },
    getIndex: () => bundledData && getCurrentIndex(bundledData),
  };
}

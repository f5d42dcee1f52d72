import { AIRFIELD_PARTS } from '@chockmark/core/assets/generated/airfields/parts';

import type { AirfieldData } from './airfieldData';
import { decodeAirfieldPart, joinAirfieldParts } from './airfieldParts';

/** The whole table, loaded in one blocking step, for scripts and tests. The app uses its `AirfieldCatalog`. */
export const BUNDLED_AIRFIELDS: AirfieldData = joinAirfieldParts(AIRFIELD_PARTS.map(decodeAirfieldPart));

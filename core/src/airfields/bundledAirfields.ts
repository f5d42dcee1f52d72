import airfieldData from '@chockmark/core/assets/generated/airfields.json';

import type { AirfieldData } from './airfieldData';

/** Several megabytes: the app imports this module lazily, so that its launch never waits for it. */
export const BUNDLED_AIRFIELDS: AirfieldData = airfieldData;

import type { AirfieldData } from './airfieldData';
import airfieldData from '../../assets/generated/airfields.json';

/** Several megabytes: the app imports this module lazily, so that its launch never waits for it. */
export const BUNDLED_AIRFIELDS: AirfieldData = airfieldData;

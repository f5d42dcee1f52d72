import { formatWholeNumber } from '@chockmark/core/geo/formatNavigation';
import { METERS_PER_FOOT } from '@chockmark/core/geo/units';

import type { Airfield } from './airfield';

/** The United States with its territories, and Canada, publish runway lengths in feet. */
const FEET_COUNTRIES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'CA'];

function formatRunwayLength(lengthFt: number, country: string): string {
  return FEET_COUNTRIES.includes(country)
    ? `${formatWholeNumber(lengthFt)}\u00a0ft`
    : `${formatWholeNumber(lengthFt * METERS_PER_FOOT)}\u00a0m`;
}

/** Returns `07/25 · 1,594 m asphalt`, without the parts that are unknown. */
export function formatRunway({ runway, country }: Airfield): string {
  if (!runway) return 'No runway data';
  const { designator, lengthFt, surface } = runway;
  const length = lengthFt !== null && formatRunwayLength(lengthFt, country);
  return [designator, [length, surface].filter(Boolean).join(' ')].filter(Boolean).join(' · ');
}

import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { Flight } from '@chockmark/core/logbook/flight';
import type { RecencyRules } from '@chockmark/core/logbook/recency/recency';

import { getCalculatedValue, getStoredValue } from './fieldValues';
import { FIELD_NAMES, type FieldName, getField } from './logbookFields';

const METER_FIELD_NAMES: Record<Aircraft['meter'], readonly FieldName[]> = {
  none: [],
  hobbs: ['hobbsStart', 'hobbsEnd'],
  tach: ['tachStart', 'tachEnd'],
};

export interface FieldUsage {
  rules: RecencyRules;
  /** The meter that the flight's aircraft uses. */
  meter?: Aircraft['meter'];
  /** The latest flight of the same aircraft. */
  lastFlight?: Flight | null;
}

/** Returns the fields that `flight` has a value in, that apply to it, or that the pilot logged last time. */
export function listUsedFields(
  flight: Flight,
  { rules, meter = 'none', lastFlight }: FieldUsage,
): FieldName[] {
  const isUsed = (name: FieldName): boolean => {
    const { isRelevant, merge } = getField(name);
    const value = getStoredValue(flight.details, name);
    const isOverride = merge === 'override' || merge === 'functionTime';
    // Imports state zeros for most fields. A zero matters only where it overrides a calculated value.
    const hasValue = value === 0 ? isOverride && Boolean(getCalculatedValue(flight, name)) : Boolean(value);
    const isLoggedUsually = !isOverride && lastFlight && getStoredValue(lastFlight.details, name);
    return Boolean(hasValue || isLoggedUsually || isRelevant?.(flight, rules));
  };
  const meterNames = Object.entries(METER_FIELD_NAMES).flatMap(([meterName, names]) =>
    meterName === meter || names.some(isUsed) ? names : [],
  );
  return FIELD_NAMES.filter((name) => isUsed(name) || meterNames.includes(name));
}

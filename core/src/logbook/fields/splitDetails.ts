import type { FlightPair } from '@chockmark/core/logbook/editing/mergedParts';
import type { Flight } from '@chockmark/core/logbook/flight';

import type { FieldLimit, FieldValue } from './fieldDefinition';
import { getFieldValue, setEffectiveValue } from './fieldValues';
import { type FieldName, getField } from './logbookFields';

/** The first part keeps its amount as far as `limit` allows. If neither part has one, the first is filled first. */
function getFirstShare(
  [first, second]: FlightPair,
  name: FieldName,
  total: number,
  limit?: FieldLimit,
): number {
  const getLimit = (part: Flight): number => limit?.getValue(part) ?? Infinity;
  const preferredShare = Number(getFieldValue(first, name)) || (getFieldValue(second, name) ? 0 : total);
  return Math.min(total, getLimit(first), Math.max(preferredShare, total - getLimit(second)));
}

/** Assigns `value`, which the whole flight stores in the field `name`, to its `parts`. */
export function splitField(parts: FlightPair, name: FieldName, value: FieldValue): FlightPair {
  const [first, second] = parts;
  const field = getField(name);
  const setValue = (part: Flight, partValue = value): Flight => setEffectiveValue(part, name, partValue);
  switch (field.split) {
    case 'copy':
      return [setValue(first), setValue(second)];
    case 'first':
      return [setValue(first), second];
    case 'last':
      return [first, setValue(second)];
    case 'divide': {
      if (typeof value !== 'number' || value === 0) return [setValue(first), setValue(second)];
      const firstShare = getFirstShare(parts, name, value, field.limit);
      const setShare = (part: Flight, share: number): Flight =>
        share === 0 && getFieldValue(part, name) === null ? part : setValue(part, share);
      return [setShare(first, firstShare), setShare(second, value - firstShare)];
    }
  }
}

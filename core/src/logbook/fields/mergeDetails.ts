import type { Flight } from '@chockmark/core/logbook/flight';
import type { LogbookDetails } from '@chockmark/core/logbook/logbookDetails';

import type { FieldValue } from './fieldDefinition';
import { DEFAULT_DETAILS, getFieldValue, mapFields, setEffectiveValue, setFieldValues } from './fieldValues';
import { FIELD_NAMES, type FieldName, getField } from './logbookFields';

/** Returns the sum of the known values, or null if neither is known. */
export function sumKnownValues(first: number | null, second: number | null): number | null {
  return first === null ? second : first + (second ?? 0);
}

export function joinDistinctTexts(first: string, second: string, separator: string): string {
  return [...new Set([first, second])].filter(Boolean).join(separator);
}

function sumField(name: FieldName, first: Flight, second: Flight): number | null {
  return sumKnownValues(
    getFieldValue(first, name) as number | null,
    getFieldValue(second, name) as number | null,
  );
}

function mergeField(name: FieldName, first: Flight, second: Flight): FieldValue {
  const [firstValue, secondValue] = [getFieldValue(first, name), getFieldValue(second, name)];
  switch (getField(name).merge) {
    case 'sum':
      return sumField(name, first, second);
    case 'first':
      return firstValue ?? secondValue;
    case 'last':
      return secondValue ?? firstValue;
    case 'join':
      return joinDistinctTexts(String(firstValue), String(secondValue), ', ');
    case 'functionTime':
      return (first.details.manualFunctionMinutes ?? second.details.manualFunctionMinutes)
        ? (sumField(name, first, second) ?? 0)
        : null;
    case 'override':
      return null;
  }
}

/** Returns the details of two consecutive flights as one, without the overrides of `preserveSummedValues`. */
export function mergeStatedDetails(first: Flight, second: Flight): LogbookDetails {
  return setFieldValues(
    DEFAULT_DETAILS,
    mapFields(FIELD_NAMES, (name) => mergeField(name, first, second)),
  );
}

/** Overrides each calculated value of `merged` that differs from the sum of its parts, so that merging changes no total. */
export function preserveSummedValues(merged: Flight, first: Flight, second: Flight): Flight {
  return FIELD_NAMES.filter((name) => getField(name).merge === 'override').reduce(
    (flight, name) => setEffectiveValue(flight, name, sumField(name, first, second)),
    merged,
  );
}

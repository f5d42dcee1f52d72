import type { Flight } from '@chockmark/core/logbook/flight';
import type { LogbookDetails } from '@chockmark/core/logbook/logbookDetails';

import type { FieldValue } from './fieldDefinition';
import { DEFAULT_DETAILS, getStoredValue, mapFields, setFieldValues } from './fieldValues';
import { FIELD_NAMES, type FieldName, getField } from './logbookFields';

function splitField(name: FieldName, value: FieldValue, firstPart: Flight): [FieldValue, FieldValue] {
  const field = getField(name);
  switch (field.split) {
    case 'copy':
      return [value, value];
    case 'first':
      return [value, null];
    case 'last':
      return [null, value];
    case 'recalculate':
      return [null, null];
    case 'fill': {
      if (typeof value !== 'number') return [null, null];
      const firstValue = Math.min(value, field.limit?.getValue(firstPart) ?? Infinity);
      return [firstValue, value - firstValue];
    }
  }
}

/** Divides `details` between `firstPart` of a flight and the remainder. */
export function splitDetails(details: LogbookDetails, firstPart: Flight): [LogbookDetails, LogbookDetails] {
  const getPartDetails = (partIndex: 0 | 1): LogbookDetails =>
    setFieldValues(
      DEFAULT_DETAILS,
      mapFields(FIELD_NAMES, (name) => splitField(name, getStoredValue(details, name), firstPart)[partIndex]),
    );
  return [getPartDetails(0), getPartDetails(1)];
}

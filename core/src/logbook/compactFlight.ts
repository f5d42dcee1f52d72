import { createFlight, type Flight } from './flight';

type JsonObject = Record<string, unknown>;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isEmptyArray(value: unknown): boolean {
  return Array.isArray(value) && value.length === 0;
}

function omitDefaults(object: JsonObject, defaults: JsonObject): JsonObject {
  const compact: JsonObject = {};
  for (const [key, value] of Object.entries(object)) {
    const defaultValue = defaults[key];
    if (isJsonObject(value) && isJsonObject(defaultValue)) {
      const nested = omitDefaults(value, defaultValue);
      if (Object.keys(nested).length > 0) compact[key] = nested;
    } else if (value !== defaultValue && !(isEmptyArray(value) && isEmptyArray(defaultValue))) {
      compact[key] = value;
    }
  }
  return compact;
}

function getFlightDefaults(): JsonObject {
  const { id, date, tailNumber, ...defaults } = createFlight({ id: '-', date: '2000-01-01', tailNumber: '' });
  return defaults;
}

const FLIGHT_DEFAULTS = getFlightDefaults();

/** Returns `flight` without the fields that have their default value. `flightSchema` restores them. */
export function compactFlight(flight: Flight): JsonObject {
  return omitDefaults(flight, FLIGHT_DEFAULTS);
}

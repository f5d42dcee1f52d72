import type { Flight } from '@chockmark/core/logbook/flight';
import { getArrivalText, getDepartureText } from '@chockmark/core/logbook/formats/writers/columns';
import { formatDate } from '@chockmark/core/time/calendarDate';
import isEqual from 'fast-deep-equal';

const MAX_LISTED_COUNT = 8;

/** The fields that each of the pilot's words covers. */
export type FieldLabels<Item> = Readonly<Record<string, readonly (keyof Item)[]>>;

/** Returns `times, remarks` for the fields in which the records differ. */
export function describeChangedFields<Item>(first: Item, second: Item, labels: FieldLabels<Item>): string {
  const changedLabels = Object.entries(labels)
    .filter(([, fields]) => fields.some((field) => !isEqual(first[field], second[field])))
    .map(([label]) => label);
  return changedLabels.join(', ') || 'other details';
}

export function describeFlight(flight: Flight): string {
  const route = [getDepartureText(flight), getArrivalText(flight)].filter(Boolean).join(' → ');
  return [formatDate(flight.date), route || flight.tailNumber].filter(Boolean).join(' · ');
}

/** Returns one line for each of the first items, and one that counts the rest. */
export function describeItems<Item>(items: readonly Item[], describeItem: (item: Item) => string): string[] {
  const lines = items.slice(0, MAX_LISTED_COUNT).map(describeItem);
  return items.length > lines.length ? [...lines, `and ${items.length - lines.length} more`] : lines;
}

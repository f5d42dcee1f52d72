import type { Flight } from '@chockmark/core/logbook/flight';
import { getArrivalText, getDepartureText } from '@chockmark/core/logbook/formats/writers/columns';
import { formatDate } from '@chockmark/core/time/calendarDate';

import { type ChangedValue, mapVersions, type Versions } from './restoreContext';

const MAX_LISTED_COUNT = 8;

/** The values of a record as the pilot reads them, by label. */
export type ValueTexts = Record<string, string>;

export function listChangedValues<Item>(
  versions: Versions<Item>,
  describeValues: (item: Item) => ValueTexts,
): ChangedValue[] {
  const texts = mapVersions(versions, (item) => new Map(Object.entries(describeValues(item))));
  return [...new Set([...texts.local.keys(), ...texts.backup.keys()])]
    .map((label) => ({ label, ...mapVersions(texts, (textsByLabel) => textsByLabel.get(label) ?? '') }))
    .filter(({ local, backup }) => local !== backup);
}

export function formatSwitch(isOn: boolean): string {
  return isOn ? 'On' : 'Off';
}

export function describeFlightVersion(flight: Flight): string {
  const route = [getDepartureText(flight), getArrivalText(flight)].filter(Boolean).join(' → ');
  return [formatDate(flight.date), route || flight.tailNumber].filter(Boolean).join(' · ');
}

/** Returns one line for each of the first items, and one that counts the rest. */
export function describeItems<Item>(items: readonly Item[], describeItem: (item: Item) => string): string[] {
  const lines = items.slice(0, MAX_LISTED_COUNT).map(describeItem);
  return items.length > lines.length ? [...lines, `and ${items.length - lines.length} more`] : lines;
}

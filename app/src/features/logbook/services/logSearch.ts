import type { AirfieldIndex } from '@chockmark/core/airfields/airfieldIndex';
import { getSearchWords } from '@chockmark/core/airfields/searchText';
import { getDisplayedDate, type TimeReference } from '@chockmark/core/logbook/displayedTimes';
import type { Flight, GroundPosition } from '@chockmark/core/logbook/flight';
import { getFlightTotals, type Totals } from '@chockmark/core/logbook/totals';
import type { ReportProgress } from '@chockmark/core/progress';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import { selectAircraftList } from '@/storage/aircraftRepository';
import { type DateRange, getFlightsDocument, listMonths } from '@/storage/flightRepository';
import { isInDateRange } from '@/storage/flightSelection';

export interface LogFilter {
  query: string;
  range: DateRange;
  timeReference: TimeReference;
}

export interface IndexedFlight {
  flight: Flight;
  totals: Totals;
  displayedDates: Record<TimeReference, string>;
  tailKey: string;
  /** The keys of the tail number and of each airfield code. */
  codeKeys: string[];
  /** The words of everything else that is searched, one line for each value. */
  text: string;
}

export interface SearchIndex {
  /** Newest first. */
  entries: IndexedFlight[];
  /** Those of all entries and of the pilot's aircraft. */
  codeKeys: Set<string>;
  findByIdent: AirfieldIndex['findByIdent'];
}

interface IndexCache {
  textsByIdent: Map<string, string>;
  entriesByMonth: WeakMap<readonly Flight[], IndexedFlight[]>;
}

/** An unchanged month keeps the identity of its records, so an edit indexes only one month again. */
const caches = new WeakMap<AirfieldIndex, IndexCache>();

/** `D-EABC` and `deabc` have the same key. */
function getSearchKey(text: string): string {
  return getSearchWords(text).join('');
}

function indexFlight(flight: Flight, airfields: AirfieldIndex, { textsByIdent }: IndexCache): IndexedFlight {
  const tailKey = getSearchKey(flight.tailNumber);
  const codeKeys = [tailKey];
  const { aircraftType, depName, arrName, remarks, details, extraFields } = flight;
  const lines = [aircraftType, depName, arrName, remarks, details.picName, details.otherPersonName]
    .concat(extraFields.map(({ name, value }) => `${name} ${value}`))
    .flatMap((value) => (value ? getSearchWords(value).join(' ') : []))
    .concat(getSearchKey(aircraftType));

  function addAirfield(ident: string | null, position: GroundPosition | null): void {
    if (ident === null) return;
    let text = textsByIdent.get(ident);
    if (text === undefined) {
      const airfield = airfields.findByIdent(ident, position ?? undefined);
      text = `${getSearchKey(ident)}\n${airfield ? airfields.getSearchLine(airfield).toLowerCase() : ''}`;
      textsByIdent.set(ident, text);
    }
    lines.push(text);
    codeKeys.push(text.slice(0, text.indexOf('\n')));
  }
  addAirfield(flight.depIdent, flight.depPosition);
  addAirfield(flight.arrIdent, flight.arrPosition);
  for (const ident of flight.viaIdents) addAirfield(ident, flight.depPosition);

  const displayedDates = { utc: flight.date, local: getDisplayedDate(flight, 'local') };
  return {
    flight,
    totals: getFlightTotals(flight),
    displayedDates,
    tailKey,
    codeKeys,
    text: lines.join('\n'),
  };
}

/** Indexes the newest `monthCount` months. */
export async function readSearchIndex(
  { database, airfields }: Pick<BaseRuntime, 'database' | 'airfields'>,
  monthCount: number,
  reportProgress?: ReportProgress,
): Promise<SearchIndex> {
  const airfieldIndex = await airfields.loadIndex();
  const cache: IndexCache = caches.get(airfieldIndex) ?? {
    textsByIdent: new Map(),
    entriesByMonth: new WeakMap(),
  };
  caches.set(airfieldIndex, cache);
  const entries: IndexedFlight[] = [];
  const codeKeys = new Set(
    selectAircraftList(database.store.getState()).map(({ tailNumber }) => getSearchKey(tailNumber)),
  );
  const months = listMonths(database).slice(0, monthCount);
  for (const [monthIndex, month] of months.entries()) {
    await reportProgress?.(monthIndex / months.length);
    const flights = await database.readRecords(getFlightsDocument(month));
    const monthEntries =
      cache.entriesByMonth.get(flights) ?? flights.map((flight) => indexFlight(flight, airfieldIndex, cache));
    cache.entriesByMonth.set(flights, monthEntries);
    for (const entry of monthEntries) {
      entries.push(entry);
      for (const key of entry.codeKeys) codeKeys.add(key);
    }
  }
  return { entries, codeKeys, findByIdent: airfieldIndex.findByIdent };
}

/** A term that is a tail number or an airfield code of the log matches only itself. Any other matches as a substring. */
function createTermMatcher(
  term: string,
  { codeKeys, findByIdent }: SearchIndex,
): (entry: IndexedFlight) => boolean {
  const key = getSearchKey(term);
  if (key === '') return () => true;
  if (codeKeys.has(key)) return (entry) => entry.codeKeys.includes(key);
  const airfield = findByIdent(term);
  // The term may be another code of a logged airfield, as MUC is of EDDM.
  const airfieldKey = airfield && getSearchKey(airfield.ident);
  const phrase = getSearchWords(term).join(' ');
  return (entry) =>
    entry.text.includes(key) ||
    (phrase !== key && entry.text.includes(phrase)) ||
    (airfieldKey === null
      ? entry.tailKey.includes(key)
      : entry.tailKey.startsWith(key) || entry.codeKeys.includes(airfieldKey));
}

/** Returns the entries in the range of `filter` that match every term of its query, newest first. */
export function searchLog(index: SearchIndex, { query, range, timeReference }: LogFilter): IndexedFlight[] {
  return query
    .split(/\s+/)
    .reduce((entries, term) => entries.filter(createTermMatcher(term, index)), index.entries)
    .filter(({ displayedDates }) => isInDateRange(displayedDates[timeReference], range));
}

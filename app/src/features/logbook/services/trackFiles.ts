import { type Aircraft, normalizeTailNumber } from '@chockmark/core/aircraft/aircraft';
import { InputError } from '@chockmark/core/errors';
import { createAircraftSnapshot } from '@chockmark/core/logbook/aircraftSnapshot';
import { getTimeZoneFields } from '@chockmark/core/logbook/displayedTimes';
import { carryOverDetails } from '@chockmark/core/logbook/fields/fieldValues';
import { createFlight, type Flight } from '@chockmark/core/logbook/flight';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { type ReportProgress, scaleProgress } from '@chockmark/core/progress';
import { detectFlights } from '@chockmark/core/recording/replayFixes';
import { assertFileSize } from '@chockmark/core/text/fileSize';
import { addDays } from '@chockmark/core/time/calendarDate';
import { MAX_TRACK_BYTE_COUNT, readTrackFile } from '@chockmark/core/tracks/files/readTrackFile';
import {
  planTrackImport,
  removeRepeatedLegs,
  type TrackedLeg,
  type TrackImportItem,
} from '@chockmark/core/tracks/import/trackImportPlan';
import { fillTrackGaps } from '@chockmark/core/tracks/trackPoints';
import isDeepEqual from 'fast-deep-equal';

import type { BaseRuntime } from '@/runtime/baseRuntime';
import { loadDetectionContext } from '@/runtime/recorder/detectionContext';
import type { PickedFile } from '@/services/fileExchange';
import { selectAircraftList } from '@/storage/aircraftRepository';
import type { DatabaseReader } from '@/storage/database';
import { changeFlights, findLastFlight, readFlights } from '@/storage/flightRepository';
import { selectSettings } from '@/storage/settingsRepository';
import { createTrackFile, readTrack } from '@/storage/trackRepository';
import { describeError } from '@/utils/errors';
import type { FlightChange } from './flightOperations';

/** Bounds the memory of the tracks, which are held until the import. */
export const MAX_TRACK_FILE_COUNT = 500;
/** The share of a file's time that parsing takes; detection takes the rest. */
const PARSING_SHARE = 0.3;
const MAX_CARRY_BACK_DAY_COUNT = 30;

export interface TrackFilesPreview {
  /** A new flight has an empty tail number unless its file names the aircraft. */
  items: TrackImportItem[];
  rejectedFiles: { name: string; message: string }[];
  /** The part of the log that `items` were compared with. */
  comparedLog: { dates: string[]; flights: Flight[] };
}

/** Returns the aircraft fields for the tail number that a file states, or that its name contains. */
function identifyAircraft(
  aircraftList: readonly Aircraft[],
  statedTailNumber: string | null,
  fileName: string,
): Partial<Flight> {
  const aircraft = aircraftList.find(({ tailNumber }) => {
    const key = normalizeTailNumber(tailNumber);
    if (statedTailNumber !== null) return key === normalizeTailNumber(statedTailNumber);
    const nameParts = fileName.toUpperCase().split(/[^A-Z0-9]+/);
    return nameParts.some((part, index) => part === key || part + (nameParts[index + 1] ?? '') === key);
  });
  return aircraft
    ? createAircraftSnapshot(aircraft)
    : { tailNumber: statedTailNumber?.slice(0, 20).toUpperCase() ?? '' };
}

async function readLegs(
  runtime: BaseRuntime,
  file: PickedFile,
  reportProgress: ReportProgress,
): Promise<TrackedLeg[]> {
  const { clock, createId } = runtime.services;
  assertFileSize(file.sizeBytes, MAX_TRACK_BYTE_COUNT);
  const { fixes, tailNumber } = await readTrackFile(await file.readBytes(0, file.sizeBytes), {
    reportProgress: scaleProgress(reportProgress, 0, PARSING_SHARE),
  });
  const context = await loadDetectionContext(runtime);
  const legs = await detectFlights(fixes, context, scaleProgress(reportProgress, PARSING_SHARE, 1));
  if (legs.length === 0) throw new InputError('This track shows no flight: it has no take-off.');
  const aircraftFields = identifyAircraft(
    selectAircraftList(runtime.database.store.getState()),
    tailNumber,
    file.name,
  );
  return legs.map(({ flight, trackPoints }) => ({
    trackPoints,
    flight: createFlight({
      ...flight,
      ...getTimeZoneFields(flight, (timeMs) => clock.getUtcOffsetMinutes(timeMs)),
      id: createId(),
      tailNumber: '',
      ...aircraftFields,
      // The preview asks for the aircraft.
      reviewReasons: flight.reviewReasons.filter((reason) => reason !== 'aircraft-unconfirmed'),
    }),
  }));
}

async function readFlightsOnDates(reader: DatabaseReader, dates: readonly string[]): Promise<Flight[]> {
  const flights: Flight[] = [];
  for (const date of dates) flights.push(...(await readFlights(reader, { firstDate: date, lastDate: date })));
  return flights;
}

/** Returns what importing `files` would do, and changes nothing. A file that cannot be used does not stop the others. */
export async function previewTrackFiles(
  runtime: BaseRuntime,
  files: readonly PickedFile[],
  reportProgress?: ReportProgress,
): Promise<TrackFilesPreview> {
  if (files.length > MAX_TRACK_FILE_COUNT)
    throw new InputError(
      `These are ${files.length} files. Choose at most ${MAX_TRACK_FILE_COUNT} at a time.`,
    );
  const readFiles: { name: string; legs: TrackedLeg[] }[] = [];
  const rejectedFiles: TrackFilesPreview['rejectedFiles'] = [];
  for (const [index, file] of files.entries()) {
    const reportFileProgress = scaleProgress(
      reportProgress,
      index / files.length,
      (index + 1) / files.length,
    );
    try {
      readFiles.push({ name: file.name, legs: await readLegs(runtime, file, reportFileProgress) });
    } catch (error) {
      rejectedFiles.push({ name: file.name, message: describeError(error) });
    }
    // Rejects again if the error was the cancellation.
    await reportFileProgress(1);
  }
  const legs = removeRepeatedLegs(readFiles.flatMap((file) => file.legs));
  const keptLegs = new Set(legs);
  for (const file of readFiles) {
    if (!file.legs.some((leg) => keptLegs.has(leg)))
      rejectedFiles.push({
        name: file.name,
        message: 'Another of these files shows a flight at the same time.',
      });
  }
  const dates = [
    ...new Set(legs.flatMap(({ flight }) => [-1, 0, 1].map((dayCount) => addDays(flight.date, dayCount)))),
  ];
  const flights = await readFlightsOnDates(runtime.database, dates);
  return { items: planTrackImport(legs, flights), rejectedFiles, comparedLog: { dates, flights } };
}

/** The pilot's choice applies to every new flight, and the default only where the file names no aircraft. */
export type AircraftAssignment = Partial<Record<'chosenAircraft' | 'defaultAircraft', Aircraft>>;

export function isAddition({ outcome }: TrackImportItem): boolean {
  return outcome === 'new' || outcome === 'likely-duplicate';
}

export function assignAircraft(
  item: TrackImportItem,
  { chosenAircraft, defaultAircraft }: AircraftAssignment,
): TrackImportItem {
  const aircraft = chosenAircraft ?? (item.flight.tailNumber === '' && defaultAircraft);
  return aircraft && isAddition(item)
    ? { ...item, flight: { ...item.flight, ...createAircraftSnapshot(aircraft) } }
    : item;
}

/** Adds what the log knows of the aircraft, which need not be among the pilot's own. */
async function prepareNewFlight({ database }: BaseRuntime, flight: Flight): Promise<Flight> {
  const lastFlight = await findLastFlight(database, flight.tailNumber);
  // Today's PIC may have been a student on an earlier flight.
  const isEarlier =
    lastFlight !== undefined && flight.date < addDays(lastFlight.date, -MAX_CARRY_BACK_DAY_COUNT);
  const { usualFunction } = selectSettings(database.store.getState());
  return {
    ...flight,
    aircraftType: flight.aircraftType || (lastFlight?.aircraftType ?? ''),
    aircraftClass: flight.aircraftClass ?? lastFlight?.aircraftClass ?? null,
    reviewReasons: flight.reviewReasons.concat(flight.tailNumber === '' ? 'incomplete-import' : []),
    details: isEarlier ? flight.details : carryOverDetails(lastFlight?.details, usualFunction),
  };
}

/** Stores all of `items`, which are chosen from a preview, or nothing. */
export async function importTrackItems(
  runtime: BaseRuntime,
  { items, comparedLog }: Pick<TrackFilesPreview, 'items' | 'comparedLog'>,
  reportProgress?: ReportProgress,
): Promise<FlightChange> {
  const { database, services } = runtime;
  const added: Flight[] = [];
  for (const item of items) {
    await reportProgress?.(added.length / items.length);
    const flight = isAddition(item) ? await prepareNewFlight(runtime, item.flight) : item.flight;
    const points = fillTrackGaps((await readTrack(services, flight.trackPath)) ?? [], item.trackPoints);
    const trackPath =
      item.trackPoints.length > 0 ? await createTrackFile(services, points) : flight.trackPath;
    added.push(applyNightCalculation({ ...flight, trackPath }, points));
  }
  const change = {
    removed: items.flatMap(({ outcome, stored }) => (outcome === 'completed' && stored) || []),
    added,
  };
  await database.runTransaction(
    async (transaction) => {
      if (!isDeepEqual(await readFlightsOnDates(transaction, comparedLog.dates), comparedLog.flights))
        throw new InputError('The log has changed since these files were read. Choose them again.');
      await changeFlights(transaction, change);
    },
    { onWriteFailure: 'reject' },
  );
  return change;
}

import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { createAircraftSnapshot } from '@chockmark/core/logbook/aircraftSnapshot';
import { createFlight, type DetectedFlight, type Flight } from '@chockmark/core/logbook/flight';
import { getStartTime } from '@chockmark/core/logbook/flightTimes';
import { carryOverDetails } from '@chockmark/core/logbook/logbookDetails';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import type { ClosedLeg, LoggedLeg } from '@/features/flight/store/runState';
import type { AppServices } from '@/services/appServices';
import { logServiceFailure } from '@/services/logServiceFailure';
import type { Transaction } from '@/storage/database';
import { changeFlights, findFlight, findLastFlight } from '@/storage/flightRepository';
import { createTrackFile, readTrack } from '@/storage/trackRepository';
import { getLegPart, hasEditedArrival, mergeDetection } from './entryMerge';
import { trimTrack } from './trackRecorder';

export interface EntryContext {
  services: AppServices;
  transaction: Transaction;
  aircraft: Aircraft;
  /** The track of the whole run. */
  trackPoints: readonly TrackPoint[];
}

async function createEntry(context: EntryContext, flight: DetectedFlight): Promise<Flight> {
  const { services, transaction, aircraft } = context;
  return createFlight({
    ...flight,
    id: services.createId(),
    ...createAircraftSnapshot(aircraft),
    utcOffsetMinutes: services.clock.getUtcOffsetMinutes(Date.parse(getStartTime(flight) ?? flight.date)),
    details: carryOverDetails((await findLastFlight(transaction, aircraft.tailNumber))?.details),
  });
}

/** Returns the path of the new track file, or `previousPath` if there is none. */
async function replaceTrackFile(
  { services, transaction }: EntryContext,
  previousPath: string | null,
  points: readonly TrackPoint[],
): Promise<string | null> {
  try {
    const trackPath = await createTrackFile(services, points);
    if (trackPath && previousPath) transaction.addCleanup(() => services.fileStore.removeFile(previousPath));
    return trackPath ?? previousPath;
  } catch (error) {
    logServiceFailure('createTrackFile', error);
    return previousPath;
  }
}

/** An entry that the pilot merged with that of an earlier run has points from before this run. */
async function collectTrack({ services, trackPoints }: EntryContext, entry: Flight): Promise<TrackPoint[]> {
  const storedPoints = (await readTrack(services, entry.trackPath).catch(() => null)) ?? [];
  const runStartMs = trackPoints[0]?.timestamp ?? Infinity;
  return trimTrack(
    [...storedPoints.filter(({ timestamp }) => timestamp < runStartMs), ...trackPoints],
    entry,
  );
}

async function storeEntry(
  context: EntryContext,
  entry: Flight,
  replacedEntry?: Flight,
): Promise<LoggedLeg['entry']> {
  const points = await collectTrack(context, entry);
  const trackPath = await replaceTrackFile(context, entry.trackPath, points);
  await changeFlights(context.transaction, {
    removed: replacedEntry && [replacedEntry],
    added: [applyNightCalculation({ ...entry, trackPath }, points)],
  });
  return { id: entry.id, date: entry.date };
}

/**
 * Writes `leg` to the log, updating its entry if `loggedLeg` is the same leg. If the aircraft flew
 * again after the pilot deleted that entry or edited its arrival, the further flying gets its own entry.
 */
export async function writeLegEntry(
  context: EntryContext,
  { legNumber, flight, reopenedMs }: ClosedLeg,
  loggedLeg: LoggedLeg | null,
): Promise<LoggedLeg> {
  const addEntry = async (split: LoggedLeg['split']): Promise<LoggedLeg> => {
    const entry = await storeEntry(context, await createEntry(context, getLegPart(flight, split)));
    return { legNumber, flight, entry, split };
  };
  if (loggedLeg?.legNumber !== legNumber) return addEntry(null);

  const storedEntry = await findFlight(context.transaction, loggedLeg.entry);
  const previousPart = getLegPart(loggedLeg.flight, loggedLeg.split);
  const hasFlownAgain = flight.events.length > loggedLeg.flight.events.length;
  if (hasFlownAgain && (!storedEntry || hasEditedArrival(storedEntry, previousPart)))
    return addEntry({ earlierFlight: loggedLeg.flight, blockOffMs: reopenedMs });
  if (!storedEntry) return { ...loggedLeg, flight };

  const mergedEntry = mergeDetection(storedEntry, previousPart, getLegPart(flight, loggedLeg.split));
  return { ...loggedLeg, flight, entry: await storeEntry(context, mergedEntry, storedEntry) };
}

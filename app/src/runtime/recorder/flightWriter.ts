import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { createAircraftSnapshot } from '@chockmark/core/logbook/aircraftSnapshot';
import { carryOverDetails } from '@chockmark/core/logbook/fields/fieldValues';
import { createFlight, type DetectedFlight, type Flight } from '@chockmark/core/logbook/flight';
import { getStartTime } from '@chockmark/core/logbook/flightTimes';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { getLegPart, hasEditedArrival, mergeDetection } from '@chockmark/core/recording/legReconciliation';
import { trimTrack } from '@chockmark/core/recording/recordedTrack';
import type { ClosedLeg, LoggedLeg } from '@chockmark/core/recording/recordingState';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import type { AppServices } from '@/services/appServices';
import type { Transaction } from '@/storage/database';
import { changeFlights, findFlight, findLastFlight } from '@/storage/flightRepository';
import { createTrackFile, readTrack } from '@/storage/trackRepository';
import { logServiceFailure } from '@/utils/errors';

export interface FlightWriteContext {
  services: AppServices;
  transaction: Transaction;
  aircraft: Aircraft;
  /** The track of the whole recording. */
  trackPoints: readonly TrackPoint[];
}

async function createLegFlight(context: FlightWriteContext, flight: DetectedFlight): Promise<Flight> {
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
  { services, transaction }: FlightWriteContext,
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

/** A flight that the pilot merged with that of an earlier recording has points from before this recording. */
async function collectTrack(
  { services, trackPoints }: FlightWriteContext,
  flight: Flight,
): Promise<TrackPoint[]> {
  const storedPoints = (await readTrack(services, flight.trackPath).catch(() => null)) ?? [];
  const recordingStartMs = trackPoints[0]?.timestamp ?? Infinity;
  return trimTrack(
    [...storedPoints.filter(({ timestamp }) => timestamp < recordingStartMs), ...trackPoints],
    flight,
  );
}

async function storeFlight(
  context: FlightWriteContext,
  flight: Flight,
  replacedFlight?: Flight,
): Promise<LoggedLeg['entry']> {
  const points = await collectTrack(context, flight);
  const trackPath = await replaceTrackFile(context, flight.trackPath, points);
  await changeFlights(context.transaction, {
    removed: replacedFlight && [replacedFlight],
    added: [applyNightCalculation({ ...flight, trackPath }, points)],
  });
  return { id: flight.id, date: flight.date };
}

/**
 * Writes `leg` to the log, updating its flight if `loggedLeg` is the same leg. If the aircraft flew
 * again after the pilot deleted that flight or edited its arrival, the further flying gets its own flight.
 */
export async function writeLegFlight(
  context: FlightWriteContext,
  { legNumber, flight, reopenedMs }: ClosedLeg,
  loggedLeg: LoggedLeg | null,
): Promise<LoggedLeg> {
  const addFlight = async (split: LoggedLeg['split']): Promise<LoggedLeg> => {
    const reference = await storeFlight(context, await createLegFlight(context, getLegPart(flight, split)));
    return { legNumber, flight, entry: reference, split };
  };
  if (loggedLeg?.legNumber !== legNumber) return addFlight(null);

  const storedFlight = await findFlight(context.transaction, loggedLeg.entry);
  const previousPart = getLegPart(loggedLeg.flight, loggedLeg.split);
  const hasFlownAgain = flight.events.length > loggedLeg.flight.events.length;
  if (hasFlownAgain && (!storedFlight || hasEditedArrival(storedFlight, previousPart)))
    return addFlight({ earlierFlight: loggedLeg.flight, blockOffMs: reopenedMs });
  if (!storedFlight) return { ...loggedLeg, flight };

  const mergedFlight = mergeDetection(storedFlight, previousPart, getLegPart(flight, loggedLeg.split));
  return { ...loggedLeg, flight, entry: await storeFlight(context, mergedFlight, storedFlight) };
}

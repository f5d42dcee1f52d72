import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { createAircraftSnapshot } from '@chockmark/core/logbook/aircraftSnapshot';
import { getTimeZoneFields } from '@chockmark/core/logbook/displayedTimes';
import { carryOverDetails } from '@chockmark/core/logbook/fields/fieldValues';
import { createFlight, type DetectedFlight, type Flight } from '@chockmark/core/logbook/flight';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import {
  hasEditedArrival,
  hasLoggedLegFlownOn,
  hasUndoneLeg,
  listUnloggedLegs,
  mergeDetection,
} from '@chockmark/core/recording/legReconciliation';
import { getLegs, type Leg } from '@chockmark/core/recording/legs';
import { selectLegTrack, trimTrack } from '@chockmark/core/recording/recordedTrack';
import type { RecordingState } from '@chockmark/core/recording/recordingState';
import type { Settings } from '@chockmark/core/settings/settings';
import { addDays } from '@chockmark/core/time/calendarDate';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';

import type { AppServices } from '@/services/appServices';
import type { DatabaseReader, Transaction } from '@/storage/database';
import {
  changeFlights,
  findFlight,
  findLastFlight,
  type FlightReference,
  readFlights,
} from '@/storage/flightRepository';
import { createTrackFile, readTrack } from '@/storage/trackRepository';
import { logServiceFailure } from '@/utils/errors';

export interface FlightWriteContext {
  services: AppServices;
  transaction: Transaction;
  aircraft: Aircraft;
  usualFunction: Settings['usualFunction'];
  /** Returns the track of the whole recording. */
  readTrackPoints: () => Promise<readonly TrackPoint[]>;
}

/** The pilot may have changed aircraft during a stop, and is asked once per recording. */
const UNCONFIRMED_LEG_INDEX = 1;

async function createStoredFlight(context: FlightWriteContext, { flight, index }: Leg): Promise<Flight> {
  const { services, transaction, aircraft, usualFunction } = context;
  return createFlight({
    ...flight,
    id: services.createId(),
    ...createAircraftSnapshot(aircraft),
    ...getTimeZoneFields(flight, services.clock.getUtcOffsetMinutes),
    reviewReasons:
      index === UNCONFIRMED_LEG_INDEX
        ? [...flight.reviewReasons, 'aircraft-unconfirmed']
        : flight.reviewReasons,
    details: carryOverDetails(
      (await findLastFlight(transaction, aircraft.tailNumber))?.details,
      usualFunction,
    ),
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
async function collectTrack(context: FlightWriteContext, flight: Flight, leg: Leg): Promise<TrackPoint[]> {
  const storedPoints = (await readTrack(context.services, flight.trackPath).catch(() => null)) ?? [];
  const points = selectLegTrack(await context.readTrackPoints(), leg);
  const recordingStartMs = points[0]?.timestamp ?? Infinity;
  return trimTrack(
    [...storedPoints.filter(({ timestamp }) => timestamp < recordingStartMs), ...points],
    flight,
  );
}

async function storeFlight(
  context: FlightWriteContext,
  flight: Flight,
  leg: Leg,
  replacedFlight?: Flight,
): Promise<FlightReference> {
  const points = await collectTrack(context, flight, leg);
  const trackPath = await replaceTrackFile(context, flight.trackPath, points);
  await changeFlights(context.transaction, {
    removed: replacedFlight && [replacedFlight],
    added: [applyNightCalculation({ ...flight, trackPath }, points)],
  });
  return { id: flight.id, date: flight.date };
}

/** Returns the flight that ends with the landing of `leg`, which has another id after a merge or split. */
async function findStoredFlight(
  reader: DatabaseReader,
  { date, landing }: DetectedFlight,
  reference: FlightReference,
): Promise<Flight | null> {
  const flights = landing
    ? await readFlights(reader, { firstDate: addDays(date, -1), lastDate: addDays(date, 1) })
    : [];
  return (
    flights.find((flight) => flight.landing === landing && flight.events.length > 0) ??
    findFlight(reader, reference)
  );
}

async function findLastStoredFlight(
  reader: DatabaseReader,
  { loggedFlights, lastLoggedLeg }: RecordingState,
): Promise<Flight | null> {
  const reference = loggedFlights.at(-1);
  return reference && lastLoggedLeg ? findStoredFlight(reader, lastLoggedLeg, reference) : null;
}

/** Returns the flights of the logged legs that the pilot has not deleted, oldest first. */
export async function readLoggedFlights(
  reader: DatabaseReader,
  recording: RecordingState,
): Promise<Flight[]> {
  const { flownLegs, currentLeg } = getLegs(recording);
  const flightsById = new Map<string, Flight>();
  for (const [index, reference] of recording.loggedFlights.entries()) {
    const flight = await findStoredFlight(reader, (flownLegs[index] ?? currentLeg).flight, reference);
    if (flight) flightsById.set(flight.id, flight);
  }
  return [...flightsById.values()];
}

/** Returns true if the aircraft has flown on after the pilot deleted the leg's flight or edited its arrival. */
export async function hasPilotEndedLeg(reader: DatabaseReader, recording: RecordingState): Promise<boolean> {
  if (!recording.lastLoggedLeg || !hasLoggedLegFlownOn(recording)) return false;
  const storedFlight = await findLastStoredFlight(reader, recording);
  return !storedFlight || hasEditedArrival(storedFlight, recording.lastLoggedLeg);
}

/** A flight that the pilot has edited stays in the log. */
async function removeUndoneLeg(
  { services, transaction }: FlightWriteContext,
  recording: RecordingState,
): Promise<RecordingState> {
  const flight = await findLastStoredFlight(transaction, recording);
  if (flight && !flight.editedByHand) {
    const { trackPath } = flight;
    await changeFlights(transaction, { removed: [flight] });
    if (trackPath) transaction.addCleanup(() => services.fileStore.removeFile(trackPath));
  }
  const loggedFlights = recording.loggedFlights.slice(0, -1);
  const lastLoggedLeg = getLegs(recording).flownLegs[loggedFlights.length - 1]?.flight ?? null;
  return { ...recording, loggedFlights, lastLoggedLeg };
}

/** Adds the flight of `leg`, or updates it unless the pilot has deleted it. */
export async function writeLeg(
  context: FlightWriteContext,
  recording: RecordingState,
  leg: Leg,
): Promise<RecordingState> {
  const loggedFlights = recording.loggedFlights.slice();
  if (leg.index >= loggedFlights.length) {
    loggedFlights.push(await storeFlight(context, await createStoredFlight(context, leg), leg));
  } else {
    const storedFlight = await findLastStoredFlight(context.transaction, recording);
    if (storedFlight && recording.lastLoggedLeg) {
      const flight = mergeDetection(storedFlight, recording.lastLoggedLeg, leg.flight);
      const timeZoneFields = getTimeZoneFields(flight, context.services.clock.getUtcOffsetMinutes);
      loggedFlights[leg.index] = await storeFlight(
        context,
        { ...flight, ...timeZoneFields },
        leg,
        storedFlight,
      );
    }
  }
  return { ...recording, loggedFlights, lastLoggedLeg: leg.flight };
}

/** Brings the log up to date with the closed legs of `recording`, and returns it with the new references. */
export async function writeLegs(
  context: FlightWriteContext,
  recording: RecordingState,
): Promise<RecordingState> {
  let result = recording;
  while (hasUndoneLeg(result)) result = await removeUndoneLeg(context, result);
  for (const leg of listUnloggedLegs(result)) result = await writeLeg(context, result, leg);
  return result;
}

import type { Flight } from '@chockmark/core/logbook/flight';
import { type BatchJob, forEachInBatches } from '@chockmark/core/logbook/formats/batchJob';
import { matchFlights } from '@chockmark/core/logbook/formats/duplicates';
import { formatCount } from '@chockmark/core/text/formatCount';
import isEqual from 'fast-deep-equal';

import { describeChangedFields, describeFlight, describeItems, type FieldLabels } from './differenceText';
import { filterPhoneOnly, getId, matchRecords, type MergeCounts } from './matchRecords';
import type { MergeContext } from './mergeContext';
import { findOverlappingFlights } from './overlappingFlights';

const FLIGHT_LABELS: FieldLabels<Flight> = {
  date: ['date'],
  aircraft: ['aircraftId', 'tailNumber', 'aircraftType', 'aircraftClass', 'tailwheel'],
  airfields: ['depIdent', 'depName', 'arrIdent', 'arrName', 'viaIdents'],
  times: ['blockOff', 'takeOff', 'landing', 'blockOn', 'manualBlockMinutes', 'manualFlightMinutes'],
  landings: ['landingCount'],
  'go-arounds': ['goAroundCount'],
  remarks: ['remarks'],
  track: ['trackPath'],
  'logbook details': ['details'],
};

interface FlightVersions {
  phone: Flight;
  backup: Flight;
}

export interface FlightComparison {
  backupOnly: Flight[];
  phoneOnly: Flight[];
  differing: FlightVersions[];
  matchedCount: number;
}

export interface FlightMerge {
  removed: Flight[];
  /** The new flights, and a replacement with the same id for each of `removed`. */
  added: Flight[];
  /** Flights of the backup that would count a second time beside an entry that stays on the phone. */
  skipped: Flight[];
  counts: MergeCounts;
}

/** Matches flights by id, and then as an import does, which finds those that were typed or imported again. */
export function* compareFlights(
  phoneFlights: readonly Flight[],
  backupFlights: readonly Flight[],
): BatchJob<FlightComparison> {
  const idMatches = matchRecords(phoneFlights, backupFlights, getId);
  const contentMatches = yield* matchFlights(
    backupFlights.filter((flight) => !idMatches.has(flight)),
    filterPhoneOnly(phoneFlights, idMatches),
  );
  const matches = new Map([...idMatches, ...contentMatches]);
  const differing: FlightVersions[] = [];
  yield* forEachInBatches([...matches], ([flight, phone]) => {
    const backup = { ...flight, id: phone.id, trackPath: flight.trackPath ?? phone.trackPath };
    if (!isEqual(phone, backup)) differing.push({ phone, backup });
  });
  return {
    backupOnly: backupFlights.filter((flight) => !matches.has(flight)),
    phoneOnly: filterPhoneOnly(phoneFlights, matches),
    differing,
    matchedCount: matches.size,
  };
}

/** Returns the entries that are one flight in the backup and several on the phone. */
function findSplitFlights({ differing, phoneOnly }: FlightComparison): Set<FlightVersions> {
  const overlapping = findOverlappingFlights(
    differing.flatMap(({ phone, backup }) => [phone, backup]),
    phoneOnly,
  );
  return new Set(differing.filter(({ phone, backup }) => overlapping.has(backup) && !overlapping.has(phone)));
}

function selectReplacements(candidates: FlightVersions[], context: MergeContext): FlightVersions[] {
  if (candidates.length === 0) return [];
  const details = describeItems(
    candidates,
    ({ phone, backup }) => `${describeFlight(phone)}: ${describeChangedFields(phone, backup, FLIGHT_LABELS)}`,
  );
  const title = formatCount(candidates.length, 'flight');
  return context.resolveDifference({ key: 'flights', title, details }, 'phone') === 'backup'
    ? candidates
    : [];
}

export function mergeFlights(comparison: FlightComparison, context: MergeContext): FlightMerge {
  const { backupOnly, phoneOnly, differing, matchedCount } = comparison;
  const splitFlights = findSplitFlights(comparison);
  const replacements = selectReplacements(
    differing.filter((versions) => !splitFlights.has(versions)),
    context,
  );
  const retainedVersions = replacements.length > 0 ? [...splitFlights] : differing;
  const coveredFlights = findOverlappingFlights(backupOnly, [
    ...phoneOnly,
    ...retainedVersions.map(({ phone }) => phone),
  ]);
  const newFlights = backupOnly.filter((flight) => !coveredFlights.has(flight));
  return {
    removed: replacements.map(({ phone }) => phone),
    added: [...newFlights, ...replacements.map(({ backup }) => backup)],
    skipped: [...coveredFlights, ...[...splitFlights].map(({ backup }) => backup)],
    counts: { addedCount: newFlights.length, matchedCount, phoneOnlyCount: phoneOnly.length },
  };
}

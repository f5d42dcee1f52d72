import type { Flight } from '@chockmark/core/logbook/flight';
import { matchFlights } from '@chockmark/core/logbook/formats/duplicates';
import { type ReportProgress, forEachInBatches } from '@chockmark/core/progress';
import { formatCount } from '@chockmark/core/text/formatValues';
import isEqual from 'fast-deep-equal';

import { describeChangedFields, describeFlight, describeItems, type FieldLabels } from './differenceText';
import { filterLocalOnly, getId, matchRecords, type MergeCounts } from './matchRecords';
import { findOverlappingFlights } from './overlappingFlights';
import type { RestoreContext } from './restoreContext';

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
  local: Flight;
  backup: Flight;
}

export interface FlightComparison {
  backupOnly: Flight[];
  localOnly: Flight[];
  differing: FlightVersions[];
  matchedCount: number;
}

export interface FlightMerge {
  removed: Flight[];
  /** The new flights, and a replacement with the same id for each of `removed`. */
  added: Flight[];
  /** Flights of the backup that would count a second time beside a flight that stays in the local data. */
  skipped: Flight[];
  counts: MergeCounts;
}

/** Matches flights by id, and then as an import does, which finds those that were typed or imported again. */
export async function compareFlights(
  localFlights: readonly Flight[],
  backupFlights: readonly Flight[],
  reportProgress?: ReportProgress,
): Promise<FlightComparison> {
  const idMatches = matchRecords(localFlights, backupFlights, getId);
  const contentMatches = await matchFlights(
    backupFlights.filter((flight) => !idMatches.has(flight)),
    filterLocalOnly(localFlights, idMatches),
    reportProgress,
  );
  const matches = new Map([...idMatches, ...contentMatches]);
  const differing: FlightVersions[] = [];
  await forEachInBatches([...matches], reportProgress, ([flight, local]) => {
    const backup = { ...flight, id: local.id, trackPath: flight.trackPath ?? local.trackPath };
    if (!isEqual(local, backup)) differing.push({ local, backup });
  });
  return {
    backupOnly: backupFlights.filter((flight) => !matches.has(flight)),
    localOnly: filterLocalOnly(localFlights, matches),
    differing,
    matchedCount: matches.size,
  };
}

/** Returns the flights that are one flight in the backup and several in the local data. */
function findSplitFlights({ differing, localOnly }: FlightComparison): Set<FlightVersions> {
  const overlapping = findOverlappingFlights(
    differing.flatMap(({ local, backup }) => [local, backup]),
    localOnly,
  );
  return new Set(differing.filter(({ local, backup }) => overlapping.has(backup) && !overlapping.has(local)));
}

function selectReplacements(candidates: FlightVersions[], context: RestoreContext): FlightVersions[] {
  if (candidates.length === 0) return [];
  const details = describeItems(
    candidates,
    ({ local, backup }) => `${describeFlight(local)}: ${describeChangedFields(local, backup, FLIGHT_LABELS)}`,
  );
  const title = formatCount(candidates.length, 'flight');
  return context.resolveDifference({ key: 'flights', title, details }, 'local') === 'backup'
    ? candidates
    : [];
}

export function restoreFlights(comparison: FlightComparison, context: RestoreContext): FlightMerge {
  const { backupOnly, localOnly, differing, matchedCount } = comparison;
  const splitFlights = findSplitFlights(comparison);
  const replacements = selectReplacements(
    differing.filter((versions) => !splitFlights.has(versions)),
    context,
  );
  const retainedVersions = replacements.length > 0 ? [...splitFlights] : differing;
  const coveredFlights = findOverlappingFlights(backupOnly, [
    ...localOnly,
    ...retainedVersions.map(({ local }) => local),
  ]);
  const newFlights = backupOnly.filter((flight) => !coveredFlights.has(flight));
  return {
    removed: replacements.map(({ local }) => local),
    added: [...newFlights, ...replacements.map(({ backup }) => backup)],
    skipped: [...coveredFlights, ...[...splitFlights].map(({ backup }) => backup)],
    counts: { addedCount: newFlights.length, matchedCount, localOnlyCount: localOnly.length },
  };
}

import type { BackupData } from '@chockmark/core/backup/backupData';
import { getFingerprint, STARTING_TOTALS_KEY } from '@chockmark/core/backup/history';
import {
  getFlightTotals,
  getStartingTotals,
  hasStartingTotals,
  type StartingTotals,
  STARTING_TOTAL_NAMES,
  sumTotals,
} from '@chockmark/core/logbook/totals';
import { type DurationFormat, formatDuration } from '@chockmark/core/time/duration';

import { listChangedValues, type ValueTexts } from './differenceText';
import {
  type Decision,
  mapVersions,
  preferDescendant,
  preferEdited,
  type RestoreContext,
  type Versions,
} from './restoreContext';

const LABELS: Record<keyof StartingTotals, string> = {
  baseFlightMinutes: 'Flight time',
  baseBlockMinutes: 'Block time',
  baseLandingCount: 'Landings',
  basePicMinutes: 'PIC time',
  baseDualMinutes: 'Dual time',
  baseNightMinutes: 'Night time',
  baseIfrMinutes: 'IFR time',
};

function describeValues(totals: StartingTotals, format: DurationFormat): ValueTexts {
  return Object.fromEntries(
    STARTING_TOTAL_NAMES.map((name) => [
      LABELS[name],
      name === 'baseLandingCount' ? String(totals[name]) : formatDuration(totals[name], format),
    ]),
  );
}

/** An empty log begins after every other. */
function getFirstDate({ flights }: BackupData): string {
  return flights.reduce((firstDate, { date }) => (date < firstDate ? date : firstDate), '9999-12-31');
}

/** True if the flights of `otherData` from before the log of `data` amount to its starting totals. */
function areTotalsItemized(data: BackupData, otherData: BackupData): boolean {
  const firstDate = getFirstDate(data);
  const earlier = sumTotals(otherData.flights.filter(({ date }) => date < firstDate).map(getFlightTotals));
  const { baseFlightMinutes, baseBlockMinutes, baseLandingCount } = data.settings;
  return (
    earlier.entryCount > 0 &&
    earlier.landingCount >= baseLandingCount &&
    Math.max(earlier.blockMinutes, earlier.flightMinutes) >= Math.max(baseBlockMinutes, baseFlightMinutes)
  );
}

function decideTotals(data: Versions<BackupData>, context: RestoreContext): Decision {
  const totals = mapVersions(data, ({ settings }) => getStartingTotals(settings));
  const descendant = preferDescendant(
    context,
    mapVersions(totals, (version) => getFingerprint(STARTING_TOTALS_KEY, version)),
  );
  if (descendant && hasStartingTotals(totals[descendant.source])) return descendant;
  const firstDates = mapVersions(data, getFirstDate);
  const source = preferEdited(mapVersions(totals, hasStartingTotals))?.source;
  // The totals of the later log typically include the flights of the earlier one.
  if (!source) return { source: firstDates.backup < firstDates.local ? 'backup' : 'local', isConflict: true };

  const otherSource = source === 'local' ? 'backup' : 'local';
  if (areTotalsItemized(data[source], data[otherSource]))
    return { source: otherSource, isConflict: !descendant };
  return { source, isConflict: descendant !== null || firstDates[otherSource] < firstDates[source] };
}

/** By default, starting totals are dropped only for other totals, or for the flights that they stand for. */
export function restoreStartingTotals(data: Versions<BackupData>, context: RestoreContext): StartingTotals {
  const totals = mapVersions(data, ({ settings }) => getStartingTotals(settings));
  const changedValues = listChangedValues(totals, (version) =>
    describeValues(version, context.durationFormat),
  );
  if (changedValues.length === 0) return totals.local;
  const source = context.resolveDifference({
    key: STARTING_TOTALS_KEY,
    title: 'Starting totals',
    changedValues,
    advice: 'Choose the totals from before your earliest entry, so that no flight counts twice.',
    ...decideTotals(data, context),
  });
  return totals[source];
}

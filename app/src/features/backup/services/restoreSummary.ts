import { describeFlightVersion, describeItems } from '@chockmark/core/backup/restore/differenceText';
import type { MergeCounts } from '@chockmark/core/backup/restore/matchRecords';
import type { RestorePlan } from '@chockmark/core/backup/restore/restorePlan';
import { formatCount } from '@chockmark/core/text/formatValues';
import { formatDateRange } from '@chockmark/core/time/calendarDate';

import type { RowLabelProps } from '@/components/rows/ListRow';
import type { OpenedBackup } from './restoreBackup';

export interface SummaryRow extends RowLabelProps {
  value?: string;
}

function describeCounts(
  { addedCount, matchedCount, localOnlyCount }: MergeCounts,
  addedDescription = '',
): Pick<SummaryRow, 'value' | 'description'> {
  const lines = [
    addedDescription,
    matchedCount > 0 && `${matchedCount} already on this phone`,
    localOnlyCount > 0 && `${localOnlyCount} only on this phone, kept`,
  ];
  return {
    value: addedCount > 0 ? `${addedCount} new` : 'None new',
    description: lines.filter(Boolean).join('\n'),
  };
}

/** Returns what `plan` adds and what it leaves alone, one row for each kind of data. */
export function getSummaryRows(
  { comparison, recoverableFileCount }: OpenedBackup,
  plan: RestorePlan,
): SummaryRow[] {
  const { counts, flightChanges, result } = plan;
  const { backup } = comparison;
  const newDates = flightChanges.added.slice(0, counts.flights.addedCount).map(({ date }) => date);
  const unreadableCount = [...backup.unreadableLinesByDocument.values()].flat().length;
  const rows: (SummaryRow | false)[] = [
    {
      icon: 'book-open-variant',
      title: 'Flights',
      ...describeCounts(counts.flights, formatDateRange(newDates)),
    },
    flightChanges.skipped.length > 0 && {
      icon: 'call-merge',
      tone: 'warning',
      title: `${formatCount(flightChanges.skipped.length, 'flight')} left out`,
      description: [
        'An entry on this phone already covers the same flying:',
        ...describeItems(flightChanges.skipped, describeFlightVersion),
      ].join('\n'),
    },
    { icon: 'airplane', title: 'Aircraft', ...describeCounts(counts.aircraft) },
    { icon: 'format-list-checks', title: 'Checklists', ...describeCounts(counts.checklists) },
    result.userAirfields.length > 0 && {
      icon: 'map-marker-outline',
      title: 'Your airfields',
      ...describeCounts(counts.userAirfields),
    },
    recoverableFileCount > 0 && {
      icon: 'image-outline',
      title: 'Photos and tracks',
      value: `${recoverableFileCount} recovered`,
    },
    unreadableCount > 0 && {
      icon: 'alert-circle-outline',
      tone: 'warning',
      title: formatCount(unreadableCount, 'unreadable record'),
      description: 'Damaged before the backup was made. Kept, so that you can export the data.',
    },
  ];
  return rows.filter((row) => row !== false);
}

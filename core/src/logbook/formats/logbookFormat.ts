import type { Flight } from '@chockmark/core/logbook/flight';
import type { DurationFormat } from '@chockmark/core/time/duration';

import { chockmarkReader } from './readers/chockmarkReader';
import { foreFlightReader } from './readers/foreFlightReader';
import type { FormatReader } from './readers/formatReader';
import { myFlightbookReader } from './readers/myFlightbookReader';
import { createChockmarkColumns } from './writers/chockmarkWriter';
import type { FileLayout } from './writers/columns';
import { createForeFlightLayout } from './writers/foreFlightWriter';
import { MYFLIGHTBOOK_COLUMNS } from './writers/myFlightbookWriter';

/** In the order of the export menu. */
export const LOGBOOK_FORMATS = ['chockmark', 'foreflight', 'myflightbook'] as const;
export type LogbookFormat = (typeof LOGBOOK_FORMATS)[number];

interface LogbookFormatDefinition {
  label: string;
  exportChoice: { title: string; description: string };
  reader: FormatReader;
  createLayout: (flights: readonly Flight[], durationFormat: DurationFormat) => FileLayout;
}

export const LOGBOOK_FORMAT_DEFINITIONS: Record<LogbookFormat, LogbookFormatDefinition> = {
  chockmark: {
    label: 'Chockmark',
    exportChoice: { title: 'Spreadsheet', description: 'CSV with every field' },
    reader: chockmarkReader,
    createLayout: (_, durationFormat) => ({ columns: createChockmarkColumns(durationFormat) }),
  },
  foreflight: {
    label: 'ForeFlight',
    exportChoice: { title: 'ForeFlight', description: 'CSV for its logbook import' },
    reader: foreFlightReader,
    createLayout: createForeFlightLayout,
  },
  myflightbook: {
    label: 'MyFlightbook',
    exportChoice: { title: 'MyFlightbook', description: 'CSV for its logbook import' },
    reader: myFlightbookReader,
    createLayout: () => ({ columns: MYFLIGHTBOOK_COLUMNS }),
  },
};

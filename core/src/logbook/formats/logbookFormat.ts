import type { Flight } from '@chockmark/core/logbook/flight';
import type { DurationFormat } from '@chockmark/core/time/duration';

import { createChockmarkLayout } from './writers/chockmarkWriter';
import type { FileLayout } from './writers/columns';
import { createForeFlightLayout } from './writers/foreFlightWriter';
import { createMyFlightbookLayout } from './writers/myFlightbookWriter';

/** The exported formats, in the order of the menu. import/presets.ts describes the imported ones. */
export const LOGBOOK_FORMATS = ['chockmark', 'foreflight', 'myflightbook'] as const;
export type LogbookFormat = (typeof LOGBOOK_FORMATS)[number];

interface LogbookFormatDefinition {
  label: string;
  exportChoice: { title: string; description: string };
  createLayout: (flights: readonly Flight[], durationFormat: DurationFormat) => FileLayout;
}

export const LOGBOOK_FORMAT_DEFINITIONS: Record<LogbookFormat, LogbookFormatDefinition> = {
  chockmark: {
    label: 'Chockmark',
    exportChoice: { title: 'Spreadsheet', description: 'CSV with every field' },
    createLayout: createChockmarkLayout,
  },
  foreflight: {
    label: 'ForeFlight',
    exportChoice: { title: 'ForeFlight', description: 'CSV for its logbook import' },
    createLayout: createForeFlightLayout,
  },
  myflightbook: {
    label: 'MyFlightbook',
    exportChoice: { title: 'MyFlightbook', description: 'CSV for its logbook import' },
    createLayout: createMyFlightbookLayout,
  },
};

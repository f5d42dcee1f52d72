import { LOGBOOK_FORMAT_DEFINITIONS, LOGBOOK_FORMATS } from '@chockmark/core/logbook/formats/logbookFormat';
import { scaleProgress } from '@chockmark/core/progress';
import { formatCount } from '@chockmark/core/text/formatValues';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { DateRangeField } from '@/components/dates/DateRangeField';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { ProgressDialog } from '@/components/modals/ProgressDialog';
import { ListRow } from '@/components/rows/ListRow';
import type { Choice } from '@/components/rows/RadioGroup';
import { RowGroup } from '@/components/rows/RowGroup';
import { type ExportFormat, exportLogbook } from '@/features/logbook/services/exportLogbook';
import { useSettings } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { useSelectionTotals } from '@/runtime/hooks/useSelectionTotals';
import { ALL_DATES, type DateRange, type FlightReference } from '@/storage/flightRepository';
import { readSelectedFlights } from '@/storage/flightSelection';
import { useProgressAction } from '@/utils/useProgressAction';
import { ExportPrintCheck, listPrintWarnings } from './ExportPrintCheck';

const FORMAT_CHOICES: Choice<ExportFormat>[] = [
  {
    value: 'pdf',
    icon: 'printer-outline',
    title: 'Printable logbook',
    description: 'PDF in EASA column order',
  },
  ...LOGBOOK_FORMATS.map((format): Choice<ExportFormat> => ({
    ...LOGBOOK_FORMAT_DEFINITIONS[format].exportChoice,
    value: format,
    icon: format === 'chockmark' ? 'table' : 'file-export-outline',
  })),
];

interface ExportSheetProps {
  /** Null lets the pilot choose a date range. */
  flights: readonly FlightReference[] | null;
  initialRange?: DateRange;
  onClose: () => void;
}

export function ExportSheet({ flights, initialRange = ALL_DATES, onClose }: ExportSheetProps): ReactElement {
  const runtime = useRuntime();
  const [range, setRange] = useState(initialRange);
  const [isCheckingPrint, setIsCheckingPrint] = useState(false);
  const settings = useSettings();
  const selection = flights ?? range;
  const totals = useSelectionTotals(selection);
  const exportAction = useProgressAction(async (reportProgress, format: ExportFormat) => {
    setIsCheckingPrint(false);
    if (format === 'pdf' && !isCheckingPrint) {
      const selectedFlights = await readSelectedFlights(
        runtime.database,
        selection,
        settings.timeReference,
        scaleProgress(reportProgress, 0, 0),
      );
      if (selectedFlights.length > 0 && listPrintWarnings(selectedFlights, settings).length > 0)
        return setIsCheckingPrint(true);
    }
    await exportLogbook(runtime, selection, format, reportProgress);
    onClose();
  });
  return (
    <>
      <ModalPanel
        presentation="sheet"
        title={totals ? `Export ${formatCount(totals.entryCount, 'flight')}` : 'Export log'}
        onClose={onClose}
      >
        {!flights && <DateRangeField range={range} onChange={setRange} />}
        {exportAction.errorMessage && <Banner tone="error" message={exportAction.errorMessage} />}
        <RowGroup>
          {FORMAT_CHOICES.map(({ value, ...labelProps }) => (
            <ListRow key={value} {...labelProps} onPress={() => exportAction.runAction(value)} />
          ))}
        </RowGroup>
      </ModalPanel>
      {isCheckingPrint && (
        <ExportPrintCheck
          selection={selection}
          onPrint={() => exportAction.runAction('pdf')}
          onClose={() => setIsCheckingPrint(false)}
        />
      )}
      {exportAction.fraction !== null && (
        <ProgressDialog
          title="Exporting"
          fraction={exportAction.fraction}
          onCancel={exportAction.cancelAction}
        />
      )}
    </>
  );
}

import type { Flight } from '@chockmark/core/logbook/flight';
import {
  describeMissingValues,
  selectFlightsLacking,
} from '@chockmark/core/logbook/formats/print/printColumns';
import type { Settings } from '@chockmark/core/settings/settings';
import { type ReactElement, useState } from 'react';

import { Banner } from '@/components/Banner';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { formatFlightCount } from '@/features/logbook/services/flightText';
import { useSettings } from '@/runtime/hooks/useDatabase';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { type FlightSelection, readSelectedFlights } from '@/storage/flightSelection';
import { HolderRow } from './HolderRow';
import { SetFunctionSheet } from './SetFunctionSheet';

/** Returns one sentence for each value that the printed logbook would lack. */
export function listPrintWarnings(
  flights: readonly Flight[],
  { pilotName, licenceNumber }: Settings,
): string[] {
  const holderWarnings = [
    !pilotName && 'Your name is missing.',
    !licenceNumber && 'Your licence number is missing.',
  ];
  return [...holderWarnings.filter((warning) => warning !== false), ...describeMissingValues(flights)];
}

interface ExportPrintCheckProps {
  selection: FlightSelection;
  onPrint: () => void;
  onClose: () => void;
}

/** Names what the printed logbook would lack, and lets the pilot add it first. */
export function ExportPrintCheck({ selection, onPrint, onClose }: ExportPrintCheckProps): ReactElement {
  const settings = useSettings();
  const [isSettingFunction, setIsSettingFunction] = useState(false);
  const flights =
    useFlightQuery(['selectedFlights', selection], (database) =>
      readSelectedFlights(database, selection, settings.timeReference),
    ) ?? [];
  const warnings = listPrintWarnings(flights, settings);
  const flightsWithoutFunction = selectFlightsLacking(flights, 'pilotFunction');
  return (
    <>
      <ModalPanel
        presentation="sheet"
        title="Before you print"
        onClose={onClose}
        actions={[{ label: warnings.length > 0 ? 'Print anyway' : 'Print', onPress: onPrint }]}
      >
        {warnings.length > 0 ? (
          <Banner tone="warning" message={warnings.join('\n')} />
        ) : (
          <Banner tone="success" message="Nothing is missing." />
        )}
        <RowGroup>
          <HolderRow name="pilotName" />
          <HolderRow name="licenceNumber" />
          {flightsWithoutFunction.length > 0 && (
            <ListRow
              icon="account-tie-hat-outline"
              title={`Set the function for ${formatFlightCount(flightsWithoutFunction.length)}`}
              onPress={() => setIsSettingFunction(true)}
            />
          )}
        </RowGroup>
      </ModalPanel>
      {isSettingFunction && (
        <SetFunctionSheet flights={flightsWithoutFunction} onClose={() => setIsSettingFunction(false)} />
      )}
    </>
  );
}

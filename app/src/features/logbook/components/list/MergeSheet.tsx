import { InputError } from '@chockmark/core/errors';
import { mergeFlights } from '@chockmark/core/logbook/editing/mergeFlights';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getStartTime } from '@chockmark/core/logbook/flightTimes';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ModalPanel } from '@/components/modals/ModalPanel';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { offerUndo } from '@/components/screen/snackbarStore';
import { InputErrorDialog } from '@/features/logbook/components/editor/InputErrorDialog';
import { FlightStats } from '@/features/logbook/components/FlightStats';
import {
  mergeStoredFlights,
  readConsecutiveFlights,
  undoFlightChange,
} from '@/features/logbook/services/flightOperations';
import { describeFlight, formatRouteEnds } from '@/features/logbook/services/flightText';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { DatabaseReader } from '@/storage/database';
import type { FlightReference } from '@/storage/flightRepository';
import { useAsyncAction } from '@/utils/useAsyncAction';

interface MergeSheetProps {
  /** Must be memoised. */
  references: readonly FlightReference[];
  onMerged: () => void;
  onClose: () => void;
}

/** Returns the merged flight with and without the stop, or the reason why there is none. */
async function previewMerge(
  reader: DatabaseReader,
  references: readonly FlightReference[],
): Promise<Record<'withStop' | 'withoutStop', Flight> | InputError> {
  try {
    const flights = await readConsecutiveFlights(reader, references);
    return {
      withStop: mergeFlights(...flights, [], { includesStop: true }),
      withoutStop: mergeFlights(...flights, [], { includesStop: false }),
    };
  } catch (error) {
    if (error instanceof InputError) return error;
    throw error;
  }
}

export function MergeSheet({ references, onMerged, onClose }: MergeSheetProps): ReactElement | null {
  const runtime = useRuntime();
  const [includesStop, setIncludesStop] = useState(false);
  const preview = useFlightQuery(['mergePreview', references], (reader) => previewMerge(reader, references));
  const mergeAction = useAsyncAction(async () => {
    const change = await mergeStoredFlights(runtime, references, { includesStop });
    offerUndo('Entries merged', () => undoFlightChange(runtime, change));
    onMerged();
  });

  // A running merge removes the second flight, which the preview would report as a refusal.
  if (!preview || (preview instanceof InputError && mergeAction.isRunning)) return null;
  if (preview instanceof InputError)
    return <InputErrorDialog title="Cannot merge" error={preview} onClose={onClose} />;
  const merged = includesStop ? preview.withStop : preview.withoutStop;
  return (
    <ModalPanel
      presentation="sheet"
      title="Merge into one entry"
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Merge', isBusy: mergeAction.isRunning, onPress: mergeAction.runAction },
      ]}
    >
      {mergeAction.errorMessage && <Banner tone="error" message={mergeAction.errorMessage} />}
      <View>
        <AppText variant="bodyStrong">{formatRouteEnds(merged)}</AppText>
        <AppText variant="caption" color="mutedText">
          {describeFlight(merged)}
        </AppText>
      </View>
      <FlightStats flight={merged} />
      {getStartTime(merged) !== null && (
        <RowGroup>
          <SwitchRow
            title="Count the time between them"
            description="For one flight that was recorded in two parts. Otherwise their durations are added."
            value={includesStop}
            onChange={setIncludesStop}
          />
        </RowGroup>
      )}
    </ModalPanel>
  );
}

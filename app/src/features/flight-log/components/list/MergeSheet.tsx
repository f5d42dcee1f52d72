import { InputError } from '@chockmark/core/errors';
import { mergeFlights, type MergeOptions } from '@chockmark/core/logbook/editing/mergeFlights';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getStartTime } from '@chockmark/core/logbook/flightTimes';
import { type ReactElement, useCallback, useState } from 'react';

import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { ModalPanel } from '../../../../components/modals/ModalPanel';
import { RowGroup } from '../../../../components/rows/RowGroup';
import { SwitchRow } from '../../../../components/rows/SwitchRow';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useRuntime } from '../../../../runtime/RuntimeContext';
import type { DatabaseReader } from '../../../../storage/database';
import type { FlightReference } from '../../../../storage/flightRepository';
import { useLogQuery } from '../../hooks/useLogQuery';
import { mergeEntries, readConsecutiveEntries } from '../../services/entryOperations';
import { describeEntry, formatRouteEnds } from '../../services/entryText';
import { offerUndo } from '../../services/offerUndo';
import { EntryStats } from '../EntryStats';

interface MergeSheetProps {
  /** Must be memoised. */
  references: readonly FlightReference[];
  onMerged: () => void;
  onClose: () => void;
}

/** Returns the merged entry, or the reason why there is none. */
async function previewMerge(
  reader: DatabaseReader,
  references: readonly FlightReference[],
  options: MergeOptions,
): Promise<Flight | InputError> {
  try {
    return mergeFlights(...(await readConsecutiveEntries(reader, references)), [], options);
  } catch (error) {
    if (error instanceof InputError) return error;
    throw error;
  }
}

export function MergeSheet({ references, onMerged, onClose }: MergeSheetProps): ReactElement | null {
  const runtime = useRuntime();
  const [includesStop, setIncludesStop] = useState(false);
  const preview = useLogQuery(
    useCallback(
      (reader: DatabaseReader) => previewMerge(reader, references, { includesStop }),
      [references, includesStop],
    ),
  );
  const mergeAction = useAsyncAction(async () => {
    offerUndo(runtime, 'Entries merged', await mergeEntries(runtime, references, { includesStop }));
    onMerged();
  });

  // A running merge removes the second entry, which the preview would report as a refusal.
  if (!preview || (preview instanceof InputError && mergeAction.isRunning)) return null;
  if (preview instanceof InputError) {
    return (
      <ModalPanel
        presentation="dialog"
        title="Cannot merge"
        onClose={onClose}
        actions={[{ label: 'OK', onPress: onClose }]}
      >
        <AppText>{preview.message}</AppText>
      </ModalPanel>
    );
  }
  return (
    <ModalPanel
      presentation="sheet"
      title="Merge into one entry"
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Merge', isBusy: mergeAction.isRunning, onPress: mergeAction.run },
      ]}
    >
      {mergeAction.errorMessage && <Banner tone="error" message={mergeAction.errorMessage} />}
      <AppText>
        {formatRouteEnds(preview)} · {describeEntry(preview)}
      </AppText>
      <EntryStats flight={preview} />
      {getStartTime(preview) !== null && (
        <RowGroup>
          <SwitchRow
            title="Count the time between them"
            description="For one flight that was recorded in two parts. Otherwise your totals stay the same."
            value={includesStop}
            onChange={setIncludesStop}
          />
        </RowGroup>
      )}
    </ModalPanel>
  );
}

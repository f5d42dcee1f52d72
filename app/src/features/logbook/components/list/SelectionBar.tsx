import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { offerUndo } from '@/components/screen/snackbarStore';
import { Touchable } from '@/components/Touchable';
import { ExportSheet } from '@/features/logbook/components/ExportSheet';
import { SetFunctionSheet } from '@/features/logbook/components/SetFunctionSheet';
import { deleteFlights, undoFlightChange } from '@/features/logbook/services/flightOperations';
import { formatFlightCount } from '@/features/logbook/services/flightText';
import { useAppNavigation } from '@/routes/routes';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { FlightReference } from '@/storage/flightRepository';
import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, SHADOWS } from '@/theme/layout';
import { useAsyncAction } from '@/utils/useAsyncAction';
import { useHardwareBack } from '@/utils/useHardwareBack';
import { MergeSheet } from './MergeSheet';

/** Six labels must fit side by side at 320 px. */
const MAX_LABEL_FONT_SCALE = 1.1;

interface SelectionBarProps {
  selectedFlights: ReadonlyMap<string, FlightReference>;
  onDone: () => void;
}

export function SelectionBar({ selectedFlights, onDone }: SelectionBarProps): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const references = useMemo(() => [...selectedFlights.values()], [selectedFlights]);
  const [openPanel, setOpenPanel] = useState<'export' | 'function' | 'merge' | 'delete' | null>(null);
  const closePanel = (): void => setOpenPanel(null);
  const countText = formatFlightCount(references.length);
  const disabled = references.length === 0;
  const deleteAction = useAsyncAction(async () => {
    const change = await deleteFlights(runtime, references);
    offerUndo(`${countText} deleted`, () => undoFlightChange(runtime, change));
    onDone();
  });
  const sendFlights = (): void => {
    navigation.navigate('SendLog', { flights: references });
    onDone();
  };
  useHardwareBack(onDone, useIsFocused());

  return (
    <>
      {deleteAction.errorMessage && <Banner tone="error" message={deleteAction.errorMessage} />}
      <Card isFlush role="toolbar" aria-label="Selected entries" style={styles.bar}>
        <BarButton icon="email-outline" label="Send" disabled={disabled} onPress={sendFlights} />
        <BarButton
          icon="export-variant"
          label="Export"
          disabled={disabled}
          onPress={() => setOpenPanel('export')}
        />
        <BarButton
          icon="account-tie-hat-outline"
          label="Function"
          disabled={disabled}
          onPress={() => setOpenPanel('function')}
        />
        <BarButton
          icon="call-merge"
          label="Merge"
          disabled={disabled}
          onPress={() => setOpenPanel('merge')}
        />
        <BarButton
          icon="trash-can-outline"
          label="Delete"
          color="errorText"
          disabled={disabled}
          onPress={() => setOpenPanel('delete')}
        />
        <BarButton icon="close" label="Done" color="text" onPress={onDone} />
      </Card>
      {openPanel === 'export' && <ExportSheet flights={references} onClose={closePanel} />}
      {openPanel === 'function' && <SetFunctionSheet flights={references} onClose={closePanel} />}
      {openPanel === 'merge' && <MergeSheet references={references} onMerged={onDone} onClose={closePanel} />}
      {openPanel === 'delete' && (
        <ConfirmDialog
          title={`Delete ${countText}?`}
          message="Their times and landings are taken off your totals."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteAction.runAction}
          onClose={closePanel}
        />
      )}
    </>
  );
}

interface BarButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

function BarButton({ icon, label, color = 'link', disabled = false, onPress }: BarButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
    >
      <AppIcon name={icon} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', marginHorizontal: -8, boxShadow: SHADOWS.floating },
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 12 },
  disabled: { opacity: 0.4 },
});

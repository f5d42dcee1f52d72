import { formatDuration } from '@chockmark/core/time/duration';
import { MS_PER_SECOND } from '@chockmark/core/time/units';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/modals/ActionSheet';
import { offerUndo } from '@/components/screen/snackbarStore';
import { useTankReminder } from '@/features/cockpit/hooks/useTankReminder';
import { useAppNavigation } from '@/routes/routes';
import type { TankReminder } from '@/runtime/cockpit/tankReminder';
import { useClockValue } from '@/runtime/hooks/useClockValue';
import { useIsScreenVisible } from '@/runtime/hooks/useIsScreenVisible';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { TankButton } from './TankButton';

function restartTimer(tank: TankReminder, message: string): void {
  tank.restartTimer();
  offerUndo(message, async () => tank.undoChange());
}

function TimerActionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { tank } = useRuntime().cockpit;
  const navigation = useAppNavigation();
  const undoAction: SheetAction = {
    icon: 'undo',
    title: 'Undo last change',
    onPress: () => tank.undoChange(),
  };
  return (
    <ActionSheet
      title="Tank timer"
      onClose={onClose}
      actions={[
        ...(tank.canUndoChange() ? [undoAction] : []),
        { icon: 'restart', title: 'Restart from now', onPress: () => restartTimer(tank, 'Timer restarted') },
        { icon: 'tune', title: 'Timer settings', onPress: () => navigation.navigate('TimerSettings') },
      ]}
    />
  );
}

/** Flashes, and acknowledges the due reminder. */
export function SwitchTankButton(): ReactElement {
  const { tank } = useRuntime().cockpit;
  const acknowledgeReminder = (): void => {
    tank.acknowledgeReminder();
    offerUndo('Tank switched', async () => tank.undoChange());
  };
  return <TankButton isDue label="Switch tank" onPress={acknowledgeReminder} />;
}

/** Counts down to the next tank switch, then flashes until tapped. Renders nothing if the timer does not apply. */
export function TankChip({ isLowWing }: { isLowWing: boolean }): ReactElement | null {
  const { tank } = useRuntime().cockpit;
  const isVisible = useIsScreenVisible();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isEnabled, reminderMs } = useTankReminder(isLowWing);
  const remainingSeconds = useClockValue((nowMs) =>
    reminderMs !== null && isVisible ? Math.max(0, Math.ceil((reminderMs - nowMs) / MS_PER_SECOND)) : null,
  );
  if (!isEnabled) return null;
  if (reminderMs === null)
    return <TankButton label="Start timer" onPress={() => restartTimer(tank, 'Timer started')} />;
  // Minutes and seconds have the format of hours and minutes.
  const label = remainingSeconds === null ? 'Tank' : `Tank ${formatDuration(remainingSeconds)}`;
  return (
    <>
      {remainingSeconds === 0 ? (
        <SwitchTankButton />
      ) : (
        <TankButton label={label} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && <TimerActionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

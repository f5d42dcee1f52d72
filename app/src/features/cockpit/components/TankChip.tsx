import { formatDuration } from '@chockmark/core/time/duration';
import { MS_PER_SECOND } from '@chockmark/core/time/units';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/modals/ActionSheet';
import { useTankReminder } from '@/features/cockpit/hooks/useTankReminder';
import { useAppNavigation } from '@/routes/routes';
import { useClockValue } from '@/runtime/hooks/useClockValue';
import { useIsScreenVisible } from '@/runtime/hooks/useIsScreenVisible';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { TankButton, type TankButtonProps } from './TankButton';

function TimerActionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { recorder } = useRuntime();
  const navigation = useAppNavigation();
  return (
    <ActionSheet
      title="Tank timer"
      onClose={onClose}
      actions={[
        { icon: 'restart', title: 'Restart from now', onPress: () => recorder.restartTankTimer() },
        { icon: 'tune', title: 'Timer settings', onPress: () => navigation.navigate('TimerSettings') },
      ]}
    />
  );
}

/** Counts down to the next tank switch, then flashes until tapped. Renders nothing if the timer does not apply. */
export function TankChip({ isLowWing }: { isLowWing: boolean }): ReactElement | null {
  const { recorder } = useRuntime();
  const isVisible = useIsScreenVisible();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isEnabled, reminderMs } = useTankReminder(isLowWing);
  const remainingSeconds = useClockValue((nowMs) =>
    reminderMs !== null && isVisible ? Math.max(0, Math.ceil((reminderMs - nowMs) / MS_PER_SECOND)) : null,
  );
  if (!isEnabled) return null;

  const getButtonProps = (): TankButtonProps => {
    if (reminderMs === null) return { label: 'Start timer', onPress: () => recorder.restartTankTimer() };
    if (remainingSeconds === 0)
      return { label: 'Switch tank', isDue: true, onPress: () => recorder.acknowledgeTankReminder() };
    // Seconds as `m:ss` have the format of minutes as `h:mm`.
    const label = remainingSeconds === null ? 'Tank' : `Tank ${formatDuration(remainingSeconds)}`;
    return { label, onPress: () => setIsSheetOpen(true) };
  };
  return (
    <>
      <TankButton {...getButtonProps()} />
      {isSheetOpen && <TimerActionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

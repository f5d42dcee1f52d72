import { formatDuration } from '@chockmark/core/time/duration';
import { MS_PER_SECOND } from '@chockmark/core/time/units';
import { getPendingReminderMs, getTankSchedule, type TankSchedule } from '@chockmark/core/timer/tankTimer';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { ActionSheet } from '../../../components/modals/ActionSheet';
import { Touchable } from '../../../components/Touchable';
import { useClockValue } from '../../../hooks/useClockValue';
import { useAppNavigation } from '../../../navigation/routes';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useSettings } from '../../../storage/hooks';
import { RADII } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/theme';
import { cockpitStyles, MAX_CONTROL_FONT_SCALE } from '../../flight/components/cockpitLayout';
import { useRunValue } from '../../flight/hooks/useRun';
import { ReminderFlash } from './ReminderFlash';

interface ChipButtonProps {
  label: string;
  isDue?: boolean;
  onPress: () => void;
}

function ChipButton({ label, isDue = false, onPress }: ChipButtonProps): ReactElement {
  const styles = useStyles();
  const color = isDue ? 'onReminder' : 'text';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[cockpitStyles.button, styles.chip, isDue && styles.due]}
    >
      {isDue && <ReminderFlash />}
      <AppIcon name="gas-station" color={color} />
      <AppText variant="figureSmall" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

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

function ScheduledTankChip({ schedule }: { schedule: TankSchedule }): ReactElement {
  const { recorder } = useRuntime();
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const reminderMs = useRunValue(({ tankTimer }) => tankTimer && getPendingReminderMs(tankTimer, schedule));
  const remainingSeconds = useClockValue((nowMs) =>
    reminderMs !== null && isFocused ? Math.max(0, Math.ceil((reminderMs - nowMs) / MS_PER_SECOND)) : null,
  );
  const getButtonProps = (): ChipButtonProps => {
    if (reminderMs === null) return { label: 'Start timer', onPress: () => recorder.restartTankTimer() };
    if (remainingSeconds === 0)
      return { label: 'Switch tank', isDue: true, onPress: () => recorder.acknowledgeTankReminder() };
    // Seconds as `m:ss` have the format of minutes as `h:mm`.
    const label = remainingSeconds === null ? 'Tank' : `Tank ${formatDuration(remainingSeconds)}`;
    return { label, onPress: () => setIsSheetOpen(true) };
  };
  return (
    <>
      <ChipButton {...getButtonProps()} />
      {isSheetOpen && <TimerActionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Counts down to the next tank switch, then flashes until tapped. Renders nothing if the timer does not apply. */
export function TankChip({ isLowWing }: { isLowWing: boolean }): ReactElement | null {
  const schedule = getTankSchedule(useSettings(), isLowWing);
  return schedule && <ScheduledTankChip schedule={schedule} />;
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  due: { borderColor: colors.reminder, backgroundColor: colors.reminder },
}));

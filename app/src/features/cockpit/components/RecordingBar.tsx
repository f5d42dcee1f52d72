import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { getMainTimerBounds } from '@chockmark/core/recording/legTimers';
import type { ReactElement } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useChecklistSequence } from '@/features/cockpit/hooks/useChecklistSequence';
import { useOpenCockpit } from '@/features/cockpit/hooks/useStartRecording';
import { useTankReminder } from '@/features/cockpit/hooks/useTankReminder';
import { useClockValue } from '@/runtime/hooks/useClockValue';
import { useActiveAircraft, useTimerText } from '@/runtime/hooks/useRecording';
import { GUTTER, RADII, SHADOWS } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { BAR_TEXT_PROPS } from './cockpitMetrics';

const RECORDING_BAR_HEIGHT = 52;

function ActiveRecordingBar({ aircraft }: { aircraft: Aircraft }): ReactElement {
  const styles = useStyles();
  const openCockpit = useOpenCockpit();
  const timerText = useTimerText(getMainTimerBounds);
  const { current } = useChecklistSequence(aircraft);
  const { reminderMs } = useTankReminder(aircraft.lowWing);
  const isDue = useClockValue((nowMs) => reminderMs !== null && nowMs >= reminderMs);
  const label = isDue ? 'Switch tank' : [aircraft.tailNumber, current?.title].filter(Boolean).join(' · ');
  const color = isDue ? 'onReminder' : 'onInverseSurface';
  return (
    <Touchable
      aria-label={`Flight in progress: ${timerText} ${label}`}
      onPress={openCockpit}
      style={[styles.bar, isDue && styles.due]}
    >
      <AppText
        variant="figure"
        color={isDue ? color : 'inverseSuccess'}
        {...BAR_TEXT_PROPS}
        style={styles.timer}
      >
        {timerText}
      </AppText>
      <AppText
        variant={isDue ? 'detailStrong' : 'detail'}
        color={color}
        {...BAR_TEXT_PROPS}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppIcon name="chevron-up" color={color} />
    </Touchable>
  );
}

/** Leads back to the running flight, and renders nothing without one. */
export function RecordingBar(): ReactElement | null {
  const aircraft = useActiveAircraft();
  return aircraft && <ActiveRecordingBar aircraft={aircraft} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    height: RECORDING_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  due: { backgroundColor: colors.reminder },
  timer: { flexShrink: 0, fontSize: 20 },
  label: { flex: 1 },
}));

import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { ReactElement } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useActiveAircraft } from '@/features/flight/hooks/useActiveFlight';
import { useChecklistSequence } from '@/features/flight/hooks/useChecklistSequence';
import { useTimerText } from '@/features/flight/hooks/useRun';
import { useOpenFlightView } from '@/features/flight/hooks/useStartFlight';
import { getMainTimerBounds } from '@/features/flight/services/flightTimers';
import { useTankReminder } from '@/features/timer/hooks/useTankReminder';
import { useClockValue } from '@/hooks/useClockValue';
import { GUTTER, RADII, SHADOWS } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { BAR_TEXT_PROPS } from './cockpitLayout';

const ACTIVE_FLIGHT_BAR_HEIGHT = 52;

function RunningFlightBar({ aircraft }: { aircraft: Aircraft }): ReactElement {
  const styles = useStyles();
  const openFlightView = useOpenFlightView();
  const timerText = useTimerText(getMainTimerBounds);
  const { current } = useChecklistSequence(aircraft);
  const { reminderMs } = useTankReminder(aircraft.lowWing);
  const isDue = useClockValue((nowMs) => reminderMs !== null && nowMs >= reminderMs);
  const label = isDue ? 'Switch tank' : [aircraft.tailNumber, current?.title].filter(Boolean).join(' · ');
  const color = isDue ? 'onReminder' : 'onInverseSurface';
  return (
    <Touchable
      aria-label={`Flight in progress: ${timerText} ${label}`}
      onPress={openFlightView}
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
export function ActiveFlightBar(): ReactElement | null {
  const aircraft = useActiveAircraft();
  return aircraft && <RunningFlightBar aircraft={aircraft} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    height: ACTIVE_FLIGHT_BAR_HEIGHT,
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

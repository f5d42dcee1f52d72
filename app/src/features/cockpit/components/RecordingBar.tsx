import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { listLastCallItems } from '@chockmark/core/cockpit/finalApproach';
import { getMainTimerBounds } from '@chockmark/core/recording/legTimers';
import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { ChecklistKeys } from '@/components/checklist/ChecklistKeys';
import { Touchable } from '@/components/Touchable';
import { TouchDelayView } from '@/components/TouchDelayView';
import { useOpenChecklist, useRunnerContext } from '@/features/cockpit/hooks/useRunnerContext';
import { useOpenCockpit } from '@/features/cockpit/hooks/useStartRecording';
import { useTankReminder } from '@/features/cockpit/hooks/useTankReminder';
import { describeLastCall } from '@/runtime/cockpit/cockpitText';
import { useClockValue } from '@/runtime/hooks/useClockValue';
import { useIsScreenVisible } from '@/runtime/hooks/useIsScreenVisible';
import { useActiveAircraft, useRecordingValue, useTimerText } from '@/runtime/hooks/useRecording';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { GUTTER, RADII, SHADOWS } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { COCKPIT_GAP, useCockpitMetrics } from '@/theme/useCockpitMetrics';
import { CONTROL_TEXT_PROPS } from './cockpitMetrics';
import { SwitchTankButton } from './TankChip';

const RECORDING_BAR_HEIGHT = 52;
const TANK_BUTTON_WIDTH = 156;

/** Screens that a pilot keeps open in flight. They have no text field, so the keys keep working. */
const KEY_ROUTE_NAMES = ['Nav', 'NavPanel'];

function ActiveRecordingBar({ aircraft }: { aircraft: Aircraft }): ReactElement {
  const styles = useStyles();
  const { session } = useRuntime().cockpit;
  const openCockpit = useOpenCockpit();
  const timerText = useTimerText(getMainTimerBounds);
  const context = useRunnerContext(aircraft);
  const checklist = useOpenChecklist();
  const starredItem = useRecordingValue(({ progress }) => listLastCallItems(progress, context)[0]);
  const { reminderMs } = useTankReminder(aircraft.lowWing);
  const isDue = useClockValue((nowMs) => reminderMs !== null && nowMs >= reminderMs);
  const { scale } = useCockpitMetrics();
  const routeName = useRoute().name;
  const hasKeys = useIsScreenVisible() && KEY_ROUTE_NAMES.includes(routeName);
  const label = starredItem
    ? describeLastCall(starredItem, context.checkmarksEnabled).title
    : [aircraft.tailNumber, checklist?.title].filter(Boolean).join(' · ');
  const color = starredItem ? 'onReminder' : 'onInverseSurface';
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Flight in progress: ${timerText} ${label}`}
        onPress={openCockpit}
        style={[styles.bar, starredItem && styles.lastCall]}
      >
        <AppText
          variant="figure"
          color={starredItem ? color : 'inverseSuccess'}
          {...CONTROL_TEXT_PROPS}
          style={styles.timer}
        >
          {timerText}
        </AppText>
        <AppText
          variant={starredItem ? 'detailStrong' : 'detail'}
          color={color}
          {...CONTROL_TEXT_PROPS}
          style={styles.label}
        >
          {isDue && !starredItem ? '' : label}
        </AppText>
        <AppIcon name="chevron-up" color={color} />
      </Touchable>
      {isDue && (
        <TouchDelayView style={[styles.tank, { width: TANK_BUTTON_WIDTH * scale }]}>
          <SwitchTankButton />
        </TouchDelayView>
      )}
      {hasKeys && <ChecklistKeys session={session} />}
    </View>
  );
}

/** Leads back to the running flight, and renders nothing without one. */
export function RecordingBar(): ReactElement | null {
  const aircraft = useActiveAircraft();
  return aircraft && <ActiveRecordingBar aircraft={aircraft} />;
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', justifyContent: 'flex-end', gap: COCKPIT_GAP },
  tank: { height: RECORDING_BAR_HEIGHT, flexDirection: 'row' },
  bar: {
    flexGrow: 1,
    flexBasis: 116,
    height: RECORDING_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  lastCall: { backgroundColor: colors.reminder },
  timer: { flexShrink: 0, fontSize: 20 },
  label: { flex: 1 },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { COCKPIT_TOUCH_SIZE, GUTTER, RADII, SHADOWS } from '../../../theme/layout';
import { createThemedStyles } from '../../../theme/theme';
import { useActiveAircraft } from '../hooks/useActiveFlight';
import { useRunValue, useTimerText } from '../hooks/useRun';
import { useOpenFlightView } from '../hooks/useStartFlight';
import { getPhaseLabel } from '../services/flightText';
import { getBlockTimerBounds } from '../services/flightTimers';
import { BAR_TEXT_PROPS } from './cockpitLayout';

export const ACTIVE_FLIGHT_BAR_HEIGHT = COCKPIT_TOUCH_SIZE;

/** Leads back to the running flight, and renders nothing without one. It needs a navigation context. */
export function ActiveFlightBar(): ReactElement | null {
  const styles = useStyles();
  const aircraft = useActiveAircraft();
  const phaseLabel = useRunValue(({ detector }) => getPhaseLabel(detector));
  const blockTime = useTimerText(getBlockTimerBounds);
  const openFlightView = useOpenFlightView();
  if (!aircraft) return null;
  return (
    <Touchable
      aria-label={`Flight in progress, ${aircraft.tailNumber}, ${phaseLabel}, block time ${blockTime}`}
      onPress={openFlightView}
      style={styles.bar}
    >
      <AppIcon name="airplane" color="inverseSuccess" />
      <View style={styles.texts}>
        <AppText variant="detailStrong" color="onInverseSurface" {...BAR_TEXT_PROPS}>
          Flight in progress
        </AppText>
        <AppText variant="caption" color="onInverseSurface" {...BAR_TEXT_PROPS}>
          {`${aircraft.tailNumber} · ${phaseLabel}`}
        </AppText>
      </View>
      <AppText variant="figure" color="inverseSuccess" {...BAR_TEXT_PROPS}>
        {blockTime}
      </AppText>
      <AppIcon name="chevron-up" color="onInverseSurface" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignSelf: 'stretch',
    height: ACTIVE_FLIGHT_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    borderRadius: RADII.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  texts: { flex: 1 },
}));

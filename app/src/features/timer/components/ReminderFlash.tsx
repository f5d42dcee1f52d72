import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ReduceMotion, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { useColors } from '../../../theme/theme';

/** One flash per second, well below the three that can trigger a seizure. It is an alarm, so it is never reduced. */
const FADE_CONFIG = { duration: 500, reduceMotion: ReduceMotion.Never };
const PEAK_OPACITY = 0.75;
const INFINITE_REPEAT_COUNT = -1;

/** Lightens its parent's background periodically. The dark label on top keeps its contrast throughout. */
export function ReminderFlash(): ReactElement {
  const backgroundColor = useColors().onPrimary;
  const opacity = useSharedValue(0);
  useEffect(() => {
    const fadeIn = withTiming(PEAK_OPACITY, FADE_CONFIG);
    opacity.set(withRepeat(fadeIn, INFINITE_REPEAT_COUNT, true, undefined, ReduceMotion.Never));
  }, [opacity]);
  return (
    <Animated.View testID="reminder-flash" style={[StyleSheet.absoluteFill, { backgroundColor, opacity }]} />
  );
}

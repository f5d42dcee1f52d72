import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** One flash per second, well below the three that can trigger a seizure. */
const HALF_PERIOD_MS = 500;
const INFINITE_REPEAT_COUNT = -1;

/** Covers its parent with `children` periodically. It is an alarm, so "reduce motion" does not stop it. */
export function ReminderFlash({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const reduceMotion = ReduceMotion.Never;
    const fade = withTiming(0, { duration: HALF_PERIOD_MS, easing: Easing.inOut(Easing.exp), reduceMotion });
    opacity.set(withRepeat(fade, INFINITE_REPEAT_COUNT, true, undefined, reduceMotion));
  }, [opacity]);
  return (
    <Animated.View aria-hidden testID="reminder-flash" style={[StyleSheet.absoluteFill, { opacity }]}>
      {children}
    </Animated.View>
  );
}

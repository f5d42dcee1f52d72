import { type ReactElement, useEffect } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** For this long, a touch is taken to be aimed at what the screen showed before it changed. */
export const TOUCH_DELAY_MS = 500;
/** Android's double-tap timeout. It suits a control that stays in place and is pressed in succession. */
export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Below the 48 px between the centres of adjacent controls, so that a tap on a neighbour passes. */
const GUARD_RADIUS = 28;

interface GuardedArea {
  pageX: number;
  pageY: number;
  durationMs: number;
}

const useGuardStore = create<{ area: GuardedArea | null }>(() => ({ area: null }));

/**
 * Returns a press handler that calls `onPress` and then blocks touches around the same point for
 * `repeatDelayMs`, whichever control is there by then.
 */
export function guardPress(
  onPress: () => void,
  repeatDelayMs = TOUCH_DELAY_MS,
): (event?: GestureResponderEvent) => void {
  return (event) => {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    // A press by keyboard or screen reader has no position.
    if (pageX && pageY) {
      const { area } = useGuardStore.getState();
      // On a phone, the second touch can begin before `TouchGuard` has been mounted.
      if (area && Math.hypot(pageX - area.pageX, pageY - area.pageY) < GUARD_RADIUS) return;
      useGuardStore.setState({
        area: repeatDelayMs > 0 ? { pageX, pageY, durationMs: repeatDelayMs } : null,
      });
    }
    onPress();
  };
}

/** Receives the second tap of a double tap. The root mounts it above all screens, dialogs and overlays. */
export function TouchGuard(): ReactElement | null {
  const { area } = useGuardStore();
  useEffect(() => {
    if (!area) return;
    const timeoutId = setTimeout(() => useGuardStore.setState({ area: null }), area.durationMs);
    return () => clearTimeout(timeoutId);
  }, [area]);
  return (
    area && (
      <View style={styles.window}>
        <View
          collapsable={false}
          style={[styles.guard, { left: area.pageX - GUARD_RADIUS, top: area.pageY - GUARD_RADIUS }]}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  window: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  guard: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});

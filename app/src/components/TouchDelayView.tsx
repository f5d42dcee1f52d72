import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { TOUCH_DELAY_MS } from './TouchGuard';

interface TouchDelayViewProps extends ViewProps {
  /** A change of this value restarts the delay. While it is null, touches pass. */
  resetKey?: string | number | null;
}

/**
 * For controls that appear or move without a tap. It ignores touches just after mounting, because
 * they were aimed at the previous content.
 */
export function TouchDelayView({ resetKey, children, ...viewProps }: TouchDelayViewProps): ReactElement {
  const [delay, setDelay] = useState({ resetKey, isRunning: true });
  if (delay.resetKey !== resetKey) setDelay({ resetKey, isRunning: true });
  useEffect(() => {
    const timeoutId = setTimeout(() => setDelay({ resetKey, isRunning: false }), TOUCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [resetKey]);
  return (
    <View {...viewProps}>
      {children}
      {delay.isRunning && resetKey !== null && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const TOUCH_DELAY_MS = 400;

/** Ignores touches just after mounting, because they were aimed at the previous content. */
export function TouchDelayView({ children }: PropsWithChildren): ReactElement {
  const [isBlocked, setIsBlocked] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocked(false), TOUCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <View collapsable={false} style={isBlocked && styles.blocked}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ blocked: { pointerEvents: 'none' } });

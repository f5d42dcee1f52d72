import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewProps, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { guardPress } from './TouchGuard';

export interface TouchableProps extends AccessibilityProps, Pick<ViewProps, 'onLayout' | 'testID'> {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** How long a further tap at the same point is ignored. With 0 every tap counts, as on a stepper. */
  repeatDelayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable container with Paper's pressed feedback. `style` also lays out the children. */
export function Touchable({
  role = 'button',
  onPress,
  repeatDelayMs,
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple borderless role={role} onPress={guardPress(onPress, repeatDelayMs)} {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}

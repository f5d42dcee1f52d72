import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewProps, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export interface TouchableProps extends AccessibilityProps, Pick<ViewProps, 'onLayout' | 'testID'> {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable container with Paper's pressed feedback. `style` also lays out the children. */
export function Touchable({
  role = 'button',
  onPress,
  children,
  ...rippleProps
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple borderless role={role} onPress={() => onPress()} {...rippleProps}>
      <>{children}</>
    </TouchableRipple>
  );
}

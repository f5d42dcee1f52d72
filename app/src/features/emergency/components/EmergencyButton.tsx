import type { ReactElement } from 'react';
import { Keyboard, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { openEmergency } from '@/runtime/emergencyStore';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

/** Above this scale the pill would leave no room for a title in a 320 px header. */
const MAX_FONT_SCALE = 1.1;

function handlePress(): void {
  Keyboard.dismiss();
  openEmergency();
}

/** A pill for the header by default; `style` gives it another shape. */
export function EmergencyButton({ style = styles.pill }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <AppButton
      variant="emergency"
      icon="alert"
      label="Emergency"
      maxFontScale={MAX_FONT_SCALE}
      onPress={handlePress}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ pill: { minHeight: MIN_TOUCH_SIZE, gap: 4, borderRadius: RADII.pill } });

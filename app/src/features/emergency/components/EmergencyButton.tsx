import { NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { useAircraftOnScreen, useOpenEmergency } from '@/features/emergency/hooks/useOpenEmergency';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';

/** Above this scale the pill would leave no room for a title in a 320 px header. */
const MAX_FONT_SCALE = 1.1;

/** A pill for the header by default; `style` gives it another shape. */
export function EmergencyButton({ style = styles.pill }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const routeParams: { aircraftId?: string | null } | undefined = use(NavigationRouteContext)?.params;
  useAircraftOnScreen(routeParams?.aircraftId);
  const openScenarios = useOpenEmergency();
  return (
    <AppButton
      variant="emergency"
      icon="alert"
      label="Emergency"
      maxFontScale={MAX_FONT_SCALE}
      onPress={openScenarios}
      style={style}
    />
  );
}

const styles = StyleSheet.create({ pill: { minHeight: MIN_TOUCH_SIZE, gap: 4, borderRadius: RADII.pill } });

import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { getTextSize, MAX_CONTROL_FONT_SCALE, useCockpitMetrics } from '@/theme/useCockpitMetrics';

/** One flash per second, well below the three that can trigger a seizure. */
const HALF_PERIOD_MS = 500;
const INFINITE_REPEAT_COUNT = -1;

/** Covers its parent with `children` periodically. It is an alarm, so "reduce motion" does not stop it. */
function ReminderFlash({ children }: PropsWithChildren): ReactElement {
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

interface TankButtonProps {
  label: string;
  isDue?: boolean;
  onPress: () => void;
}

function ButtonLayer({
  label,
  isHighlighted = false,
}: {
  label: string;
  isHighlighted?: boolean;
}): ReactElement {
  const styles = useStyles();
  const { scale } = useCockpitMetrics();
  const color = isHighlighted ? 'onReminder' : 'text';
  return (
    <View style={[styles.layer, isHighlighted && styles.highlighted]}>
      <AppIcon name="gas-station" size={22 * scale} color={color} />
      <AppText
        variant="figureSmall"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={getTextSize(17, scale)}
      >
        {label}
      </AppText>
    </View>
  );
}

/** While `isDue`, it alternates between its normal and highlighted colours, both of which are legible. */
export function TankButton({ label, isDue = false, onPress }: TankButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, isDue && styles.due]}>
      <ButtonLayer label={label} />
      {isDue && (
        <ReminderFlash>
          <ButtonLayer label={label} isHighlighted />
        </ReminderFlash>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 2.5,
    flexBasis: 132,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  due: { borderColor: colors.reminder },
  layer: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  highlighted: { backgroundColor: colors.reminder },
}));

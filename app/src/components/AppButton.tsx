import { type ReactElement, use } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/theme/colors';
import { RADII, SHADOWS } from '@/theme/layout';
import { useColors } from '@/theme/theme';
import { MAX_TITLE_FONT_SCALE } from '@/theme/typography';
import { ControlScaleContext } from '@/theme/useCockpitMetrics';
import { useIsCompactWidth } from '@/theme/useWindowLayout';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonAppearance {
  background: ColorName;
  foreground: ColorName;
  border?: ColorName;
  boxShadow?: string;
}

const BUTTON_APPEARANCES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'link' },
  outlined: { background: 'surface', foreground: 'text', border: 'outline' },
  text: { background: 'transparent', foreground: 'link' },
  // Red fills are reserved for emergencies.
  destructive: { background: 'surface', foreground: 'errorText', border: 'outline' },
  emergency: { background: 'emergency', foreground: 'onPrimary', boxShadow: SHADOWS.emergency },
} satisfies Record<string, ButtonAppearance>;

export interface AppButtonProps extends Pick<TouchableProps, 'repeatDelayMs'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_APPEARANCES;
  /** Omitted in a narrow window, where the label needs the room. */
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Defaults to `label`. */
  accessibleName?: string;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple rather than its `Button`, which truncates the label instead of wrapping it. */
export function AppButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  disabled = false,
  isBusy = false,
  accessibleName,
  maxFontScale = MAX_TITLE_FONT_SCALE,
  repeatDelayMs,
  style,
}: AppButtonProps): ReactElement {
  const colors = useColors();
  const scale = use(ControlScaleContext);
  const isCompactWidth = useIsCompactWidth(maxFontScale);
  const {
    background,
    foreground,
    border = 'transparent',
    boxShadow,
  }: ButtonAppearance = BUTTON_APPEARANCES[variant];
  const variantStyle = { backgroundColor: colors[background], borderColor: colors[border], boxShadow };
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      disabled={disabled || isBusy}
      onPress={onPress}
      repeatDelayMs={repeatDelayMs}
      style={[styles.button, variantStyle, disabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={20} color={colors[foreground]} />}
      {icon && !isBusy && !isCompactWidth && <AppIcon name={icon} size={22 * scale} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        align="center"
        scale={scale}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <AppIcon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});

import type { ReactElement } from 'react';

import { AppIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { getTextSize, useCockpitMetrics } from '@/theme/useCockpitMetrics';

const WIDTH = 84;

interface SideButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'repeatDelayMs'> {
  icon: IconName;
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
}

/** A neighbour of the Check button. Unlike `AppButton`, its size does not depend on its label. */
export function SideButton({
  icon,
  label,
  accessibleName,
  ...touchableProps
}: SideButtonProps): ReactElement {
  const styles = useStyles();
  const { scale, isShort, checkButtonHeight } = useCockpitMetrics();
  const size = { width: (isShort ? WIDTH - 8 : WIDTH) * scale, height: checkButtonHeight };
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      {...touchableProps}
      style={[styles.button, size, touchableProps.disabled && styles.disabled]}
    >
      <AppIcon name={icon} size={26 * scale} color="link" />
      <AppText
        variant="bodyStrong"
        color="link"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1}
        style={getTextSize(isShort ? 12 : 13, scale)}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
  disabled: { opacity: 0.45 },
}));

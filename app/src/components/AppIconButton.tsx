import { type ReactElement, use } from 'react';
import { IconButton } from 'react-native-paper';

import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import { ControlScaleContext } from '@/theme/useCockpitMetrics';
import { AppIcon, type IconName } from './AppIcon';
import type { TouchableProps } from './Touchable';
import { guardPress } from './TouchGuard';

interface AppIconButtonProps extends Pick<TouchableProps, 'repeatDelayMs'> {
  icon: IconName;
  accessibleName: string;
  onPress: () => void;
  color?: ColorName;
  isTinted?: boolean;
  disabled?: boolean;
}

export function AppIconButton({
  icon,
  accessibleName,
  onPress,
  isTinted = false,
  color = isTinted ? 'link' : 'text',
  disabled = false,
  repeatDelayMs,
}: AppIconButtonProps): ReactElement {
  const styles = useStyles();
  const scale = use(ControlScaleContext);
  return (
    <IconButton
      icon={() => <AppIcon name={icon} size={24 * scale} color={color} />}
      accessibilityLabel={accessibleName}
      disabled={disabled}
      hitSlop={0}
      onPress={guardPress(onPress, repeatDelayMs)}
      style={[
        styles.button,
        { width: MIN_TOUCH_SIZE * scale, height: MIN_TOUCH_SIZE * scale },
        isTinted && styles.tinted,
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { margin: 0, borderRadius: RADII.control },
  tinted: { backgroundColor: colors.primaryContainer },
  disabled: { opacity: 0.35 },
}));

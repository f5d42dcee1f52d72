import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';

import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  // `minWidth` lets a browser shrink text below its longest word, as a phone does.
  return (
    <Text
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align, minWidth: 0 }, style]}
      {...textProps}
    />
  );
}

import { type ReactElement, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { createThemedStyles, useColors } from '@/theme/theme';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

/** A native multiline input grows with its text; a browser's needs `field-sizing`. The border shows the focus. */
const BROWSER_STYLE = Platform.select<object>({
  web: { fieldSizing: 'content', outlineStyle: 'none', scrollMargin: 32 },
});

interface ItemInputProps extends TextInputProps {
  ref: Ref<TextInput>;
  variant: TextVariant;
  color: ColorName;
}

/** Wraps its text, and submits on Enter while the keyboard stays open. */
export function ItemInput({ variant, color, style, ...inputProps }: ItemInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      multiline
      scrollEnabled={false}
      enterKeyHint="next"
      submitBehavior="submit"
      // react-native-web lacks `submitBehavior`, and submits a multiline input only with this prop.
      blurOnSubmit={Platform.OS === 'web'}
      placeholderTextColor={colors.mutedText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        TEXT_STYLES[variant],
        styles.input,
        BROWSER_STYLE,
        { color: colors[color] },
        isFocused && styles.focused,
        style,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 5,
    paddingTop: 13,
    paddingBottom: 13,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.transparent,
  },
  focused: { borderColor: colors.link },
}));

import type { ReactElement, Ref } from 'react';
import { type TextInput as NativeTextInput, type StyleProp, View, type ViewStyle } from 'react-native';
import { HelperText, TextInput, type TextInputProps } from 'react-native-paper';

import { RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref' | 'style'> {
  label: string;
  errorMessage?: string;
  /** Shown under the field while there is no `errorMessage`. */
  hint?: string;
  ref?: Ref<NativeTextInput>;
  style?: StyleProp<ViewStyle>;
}

/** An outlined input for use on a card, dialog or sheet. */
export function TextField({ label, errorMessage, hint, style, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const hasError = Boolean(errorMessage);
  const helperText = errorMessage || hint;
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={hasError}
        error={hasError}
        outlineStyle={styles.outline}
        style={styles.input}
        {...inputProps}
      />
      {helperText ? (
        <HelperText
          type={hasError ? 'error' : 'info'}
          role={hasError ? 'alert' : undefined}
          style={styles.helperText}
        >
          {helperText}
        </HelperText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { backgroundColor: colors.surface },
  outline: { borderRadius: RADII.control },
  helperText: { fontSize: 13, lineHeight: 18, paddingHorizontal: 4, paddingBottom: 0 },
}));

import type { FlightFormField } from '@chockmark/core/logbook/editing/flightForm';
import { MISSING_VALUE } from '@chockmark/core/text/formatValues';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Platform, TextInput, type TextInputProps, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { GUTTER, MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { createThemedStyles, useColors } from '@/theme/theme';
import { TEXT_STYLES } from '@/theme/typography';
import { useIsLargeText } from '@/theme/useWindowLayout';

/** The keypad of each kind of value, and the width below which the input moves under its label. */
const INPUT_KINDS = {
  clockTime: { minWidth: 76, inputProps: { inputMode: 'numeric', maxLength: 12, selectTextOnFocus: true } },
  duration: {
    minWidth: 76,
    inputProps: { keyboardType: 'numbers-and-punctuation', maxLength: 12, selectTextOnFocus: true },
  },
  count: { minWidth: 56, inputProps: { inputMode: 'numeric', maxLength: 6, selectTextOnFocus: true } },
  meter: { minWidth: 96, inputProps: { inputMode: 'decimal', maxLength: 12 } },
  text: { minWidth: 104, inputProps: { maxLength: 60 } },
} satisfies Record<string, { minWidth: number; inputProps: TextInputProps }>;

const CHARACTER_WIDTH = 10;

export interface InputRowProps extends Pick<TextInputProps, 'placeholder' | 'autoCapitalize' | 'autoFocus'> {
  editor: FlightEditor;
  field: FlightFormField;
  kind: keyof typeof INPUT_KINDS;
  label: string;
  icon?: IconName;
  /** Shown under the row while the field has no error. */
  warning?: string;
  /** Receives the focus when the pilot presses the return key. */
  nextField?: FlightFormField;
  trailing?: ReactNode;
}

/** A row whose value is edited in place. */
export function InputRow({
  editor,
  field,
  kind,
  label,
  icon,
  warning,
  nextField,
  trailing,
  placeholder = MISSING_VALUE,
  autoCapitalize,
  autoFocus,
}: InputRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const { minWidth, inputProps } = INPUT_KINDS[kind];
  const text = editor.form[field];
  const inputWidth = Math.max(minWidth, text.length * CHARACTER_WIDTH) * fontScale;
  // Without a width, Yoga gives a row with a growing child the whole line.
  const valueWidth = inputWidth + (trailing ? MIN_TOUCH_SIZE : 0);
  const errorMessage = editor.visibleErrors[field];
  const message = errorMessage ?? warning;
  const handleBlur = (): void => {
    setIsFocused(false);
    if (kind === 'clockTime' || kind === 'duration') editor.normalizeText(field);
  };
  return (
    <View>
      <View style={styles.row}>
        {icon && !isLargeText && <IconTile icon={icon} tone={errorMessage ? 'error' : 'info'} />}
        <View style={styles.field}>
          <AppText aria-hidden style={styles.label}>
            {label}
          </AppText>
          <View style={[styles.value, { width: valueWidth }]}>
            <TextInput
              {...inputProps}
              ref={(input) => editor.registerInput(field, input)}
              aria-label={label}
              aria-invalid={errorMessage !== undefined}
              autoCapitalize={autoCapitalize}
              autoFocus={autoFocus}
              autoCorrect={false}
              // On Android, a right-aligned single-line input captures drags, which blocks scrolling.
              multiline={Platform.OS === 'android'}
              textAlignVertical="center"
              placeholder={placeholder}
              placeholderTextColor={colors.mutedText}
              enterKeyHint={nextField ? 'next' : 'done'}
              submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
              value={text}
              onChangeText={(typedText) => editor.setText(field, typedText)}
              onFocus={() => setIsFocused(true)}
              onBlur={handleBlur}
              onSubmitEditing={() => nextField && editor.focusField(nextField)}
              style={[
                styles.input,
                text === '' ? TEXT_STYLES.body : TEXT_STYLES.figureSmall,

                isFocused && styles.focusedInput,
                errorMessage !== undefined && styles.invalidInput,
              ]}
            />
            {trailing}
          </View>
        </View>
      </View>
      {message ? (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? 'errorText' : 'warningText'}
          style={styles.message}
        >
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 4, paddingLeft: GUTTER },
  field: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  label: { maxWidth: '100%', paddingVertical: 4 },
  value: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 0,
    paddingRight: 10,
    borderRadius: RADII.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    textAlign: 'right',
  },
  focusedInput: { borderColor: colors.accent },
  invalidInput: { borderColor: colors.errorText },
  message: { paddingHorizontal: GUTTER, paddingBottom: 10 },
}));

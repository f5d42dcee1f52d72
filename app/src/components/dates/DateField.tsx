import { parseTypedDate } from '@chockmark/core/logbook/editing/typedDate';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIconButton } from '@/components/AppIconButton';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { CalendarSheet } from './CalendarSheet';

interface CalendarButtonProps {
  label: string;
  /** The text of the field, which `parseTypedDate` reads. */
  value: string;
  onChangeText: (text: string) => void;
}

/** Opens a calendar that fills in a typed date field. */
export function CalendarButton({ label, value, onChangeText }: CalendarButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppIconButton
        color="link"
        icon="calendar-month-outline"
        accessibleName={`${label}: open calendar`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet
          title={label}
          selectedDate={parseTypedDate(value).date}
          onSelect={(date) => onChangeText(formatDate(date))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A date that is typed or picked from a calendar. */
export function DateField(props: TextFieldProps & CalendarButtonProps): ReactElement {
  return (
    <View style={styles.row}>
      <TextField autoCorrect={false} {...props} style={styles.field} />
      <View style={styles.button}>
        <CalendarButton label={props.label} value={props.value} onChangeText={props.onChangeText} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  field: { flex: 1 },
  button: { marginTop: 7 },
});

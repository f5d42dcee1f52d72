import { parseTypedDate } from '@chockmark/core/logbook/editing/typedDate';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { type ReactElement, useState } from 'react';

import { ModalPanel } from '@/components/modals/ModalPanel';
import type { DateRange } from '@/storage/flightRepository';
import { DateField } from './DateField';

interface CustomRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  /** Called on dismissal, and before `onApply`. */
  onClose: () => void;
}

/** An empty field leaves that side of the range open. */
function parseBound(text: string): { date: string | null; errorMessage?: string } {
  return text.trim() === '' ? { date: null } : parseTypedDate(text);
}

function formatBound(date: string | null): string {
  return date === null ? '' : formatDate(date);
}

export function CustomRangeSheet({ initialRange, onApply, onClose }: CustomRangeSheetProps): ReactElement {
  const [firstText, setFirstText] = useState(formatBound(initialRange.firstDate));
  const [lastText, setLastText] = useState(formatBound(initialRange.lastDate));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const first = parseBound(firstText);
  const last = parseBound(lastText);
  const isReversed = first.date !== null && last.date !== null && first.date > last.date;
  const lastErrorMessage = isReversed ? 'The last day is before the first day.' : last.errorMessage;

  const applyRange = (): void => {
    setIsSubmitted(true);
    if (first.errorMessage || lastErrorMessage) return;
    onClose();
    onApply({ firstDate: first.date, lastDate: last.date });
  };
  return (
    <ModalPanel
      presentation="sheet"
      title="Custom dates"
      onClose={onClose}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Apply', onPress: applyRange },
      ]}
    >
      <DateField
        label="First day"
        value={firstText}
        onChangeText={setFirstText}
        errorMessage={isSubmitted ? first.errorMessage : undefined}
      />
      <DateField
        label="Last day"
        hint="Leave a day empty for no limit."
        value={lastText}
        onChangeText={setLastText}
        onSubmitEditing={applyRange}
        errorMessage={isSubmitted ? lastErrorMessage : undefined}
      />
    </ModalPanel>
  );
}

import type { AmbiguousDateOrderError } from '@chockmark/core/logbook/formats/AmbiguousDateOrderError';
import { formatDate } from '@chockmark/core/time/calendarDate';
import { DATE_ORDERS, type DateOrder } from '@chockmark/core/time/parseDate';
import type { ReactElement } from 'react';

import { AppButton } from '@/components/AppButton';
import { EmptyState } from '@/components/EmptyState';

interface DateOrderQuestionProps {
  question: AmbiguousDateOrderError;
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ question, onAnswer }: DateOrderQuestionProps): ReactElement {
  return (
    <EmptyState
      icon="calendar-question"
      title={`Which date is ${question.dateText}?`}
      message="The file does not show whether the day or the month comes first."
    >
      {DATE_ORDERS.map((order) => (
        <AppButton
          key={order}
          label={formatDate(question.datesByOrder[order])}
          onPress={() => onAnswer(order)}
        />
      ))}
    </EmptyState>
  );
}

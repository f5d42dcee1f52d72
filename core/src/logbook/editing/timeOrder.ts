import { CLOCK_TIME_FIELDS, type ClockTimeField } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getElapsedMinutes } from '@chockmark/core/time/duration';
import { MINUTES_PER_DAY } from '@chockmark/core/time/units';

export const CLOCK_TIME_LABELS: Record<ClockTimeField, string> = {
  blockOff: 'Off block',
  takeOff: 'Take-off',
  landing: 'Landing',
  blockOn: 'On block',
};

export interface TimeOrderError {
  earlierField: ClockTimeField;
  laterField: ClockTimeField;
  message: string;
}

/** Returns the first pair of times that is out of order or more than 24 hours apart, or null. */
export function findTimeOrderError(times: Pick<Flight, ClockTimeField>): TimeOrderError | null {
  const [first, ...laterTimes] = CLOCK_TIME_FIELDS.flatMap((field) => {
    const instant = times[field];
    return instant === null ? [] : [{ field, timeMs: Date.parse(instant) }];
  });
  if (!first) return null;
  let previous = first;
  for (const current of laterTimes) {
    if (current.timeMs < previous.timeMs) {
      const message = `${CLOCK_TIME_LABELS[previous.field]} must be before ${CLOCK_TIME_LABELS[current.field].toLowerCase()}.`;
      return { earlierField: previous.field, laterField: current.field, message };
    }
    previous = current;
  }
  if (getElapsedMinutes(first.timeMs, previous.timeMs) <= MINUTES_PER_DAY) return null;
  return {
    earlierField: first.field,
    laterField: previous.field,
    message: 'An entry cannot be longer than 24 hours.',
  };
}

import { InputError } from '@chockmark/core/errors';
import { formatDate } from '@chockmark/core/time/calendarDate';
import type { DateOrder } from '@chockmark/core/time/parseDate';

/** No date in the file shows the order of day and month. Ask the pilot, and read it again with `dateOrder`. */
export class AmbiguousDateOrderError extends InputError {
  override name = 'AmbiguousDateOrderError';

  constructor(
    lineNumber: number,
    /** An ambiguous cell of the file. */
    readonly dateText: string,
    /** What `dateText` means in each order. */
    readonly datesByOrder: Record<DateOrder, string>,
  ) {
    super(
      `The date “${dateText}” on line ${lineNumber} is ambiguous: it could be ${formatDate(datesByOrder['day-first'])} or ${formatDate(datesByOrder['month-first'])}. Choose whether the day or the month comes first.`,
    );
  }
}

import { MAX_EVENT_COUNT } from '@chockmark/core/logbook/flight';
import { parseClockTime } from '@chockmark/core/time/parseClockTime';
import { parseDuration } from '@chockmark/core/time/parseDuration';
import { parseCount, parseDecimal } from '@chockmark/core/time/parseNumber';
import { MINUTES_PER_DAY } from '@chockmark/core/time/units';

import type { EntryErrors, EntryField, EntryForm } from './entryForm';

const UTC_SUFFIX_PATTERN = /(?:z|utc)$/i;
const NEGATIVE_PATTERN = /^[-−–]/;

/** Parses the fields of `form`, and collects the first error of each. An empty or unreadable field gives null. */
export class FormReader {
  readonly errors: EntryErrors = {};

  constructor(private readonly form: EntryForm) {}

  rejectField(field: EntryField, message: string): void {
    this.errors[field] ??= message;
  }

  readText(field: EntryField): string {
    return this.form[field].trim();
  }

  readChoice<Choice extends string>(field: EntryField, choices: readonly Choice[]): Choice | null {
    return choices.find((choice) => choice === this.form[field]) ?? null;
  }

  /** Returns the minutes since midnight at `utcOffsetMinutes`. A time that ends in Z is converted from UTC. */
  readClockTime(field: EntryField, utcOffsetMinutes: number): number | null {
    const minuteOfDay = this.readNumber(field, parseClockTime, 'Enter a time like 1342 or 13:42.');
    if (minuteOfDay === null || !UTC_SUFFIX_PATTERN.test(this.readText(field))) return minuteOfDay;
    return (minuteOfDay + utcOffsetMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  }

  readDuration(field: EntryField): number | null {
    if (NEGATIVE_PATTERN.test(this.readText(field)))
      this.rejectField(field, 'A duration cannot be negative.');
    const minutes = this.readNumber(field, parseDuration, 'Enter a duration like 1:30 or 1.5.');
    if (minutes !== null && minutes > MINUTES_PER_DAY)
      this.rejectField(field, 'That is over 24 hours. Enter a duration like 1:30 or 1.5.');
    return minutes;
  }

  readCount(field: EntryField): number | null {
    const message = `Enter a whole number from 0 to ${MAX_EVENT_COUNT}.`;
    const count = this.readNumber(field, parseCount, message);
    if (count !== null && count > MAX_EVENT_COUNT) this.rejectField(field, message);
    return count;
  }

  readMeter(field: EntryField): number | null {
    return this.readNumber(field, parseDecimal, 'Enter a reading like 1752.6.');
  }

  private readNumber(
    field: EntryField,
    parseText: (text: string) => number | null,
    message: string,
  ): number | null {
    const text = this.readText(field);
    const value = text === '' ? null : parseText(text);
    if (text !== '' && value === null) this.rejectField(field, message);
    return value;
  }
}

import { MAX_EVENT_COUNT } from '@chockmark/core/logbook/flight';
import { parseClockTime } from '@chockmark/core/time/parseClockTime';
import { parseDuration } from '@chockmark/core/time/parseDuration';
import { parseCount, parseDecimal } from '@chockmark/core/time/parseNumber';
import { MINUTES_PER_DAY } from '@chockmark/core/time/units';

import type { FlightFormErrors, FlightFormField, FlightForm } from './flightForm';

const UTC_SUFFIX_PATTERN = /(?:z|utc)$/i;
const NEGATIVE_PATTERN = /^[-−–]/;

/** Parses the fields of `form`, and collects the first error of each. An empty or unreadable field gives null. */
export class FormReader {
  readonly errors: FlightFormErrors = {};

  constructor(readonly form: FlightForm) {}

  rejectField(field: FlightFormField, message: string): void {
    this.errors[field] ??= message;
  }

  readText(field: FlightFormField): string {
    return this.form[field].trim();
  }

  readChoice<Choice extends string>(field: FlightFormField, choices: readonly Choice[]): Choice | null {
    return choices.find((choice) => choice === this.form[field]) ?? null;
  }

  isUtcTime(field: FlightFormField): boolean {
    return UTC_SUFFIX_PATTERN.test(this.readText(field));
  }

  /** Returns the minutes since midnight at `utcOffsetMinutes`. A time that ends in Z is converted from UTC. */
  readClockTime(field: FlightFormField, utcOffsetMinutes: number): number | null {
    const minuteOfDay = this.readNumber(field, parseClockTime, 'Enter a time like 1342 or 13:42.');
    if (minuteOfDay === null || !this.isUtcTime(field)) return minuteOfDay;
    return (minuteOfDay + utcOffsetMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  }

  readDuration(field: FlightFormField): number | null {
    if (NEGATIVE_PATTERN.test(this.readText(field)))
      this.rejectField(field, 'A duration cannot be negative.');
    const minutes = this.readNumber(field, parseDuration, 'Enter a duration like 1:30 or 1.5.');
    if (minutes !== null && minutes > MINUTES_PER_DAY)
      this.rejectField(field, 'That is over 24 hours. Enter a duration like 1:30 or 1.5.');
    return minutes;
  }

  readCount(field: FlightFormField): number | null {
    const message = `Enter a whole number from 0 to ${MAX_EVENT_COUNT}.`;
    const count = this.readNumber(field, parseCount, message);
    if (count !== null && count > MAX_EVENT_COUNT) this.rejectField(field, message);
    return count;
  }

  readMeter(field: FlightFormField): number | null {
    return this.readNumber(field, parseDecimal, 'Enter a reading like 1752.6.');
  }

  private readNumber(
    field: FlightFormField,
    parseText: (text: string) => number | null,
    message: string,
  ): number | null {
    const text = this.readText(field);
    const value = text === '' ? null : parseText(text);
    if (text !== '' && value === null) this.rejectField(field, message);
    return value;
  }
}

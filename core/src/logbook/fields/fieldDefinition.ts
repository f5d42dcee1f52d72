import type { Flight } from '@chockmark/core/logbook/flight';
import type { LogbookDetails } from '@chockmark/core/logbook/logbookDetails';
import type { RecencyRules } from '@chockmark/core/logbook/recency/recency';
import type { z } from 'zod';

export type FieldValue = number | string | null;

export type FieldSection = 'general' | 'landings' | 'night' | 'faaNight' | 'meters';

/** The largest valid value of a field. */
export interface FieldLimit {
  /** Returns null if there is no limit. */
  getValue: (flight: Flight) => number | null;
  message: string;
}

interface BaseField<Value> {
  /** Validates the stored value. Its default is the value of an empty field. */
  schema: z.ZodDefault<z.ZodType<Value, Value>>;
  label: string;
  /** Header in Chockmark's own CSV. */
  column: string;
  section: FieldSection;
  /** Returns true if the editor shows the field even while it is empty. */
  isRelevant?: (flight: Flight, rules: RecencyRules) => boolean;
  /** True if a new flight takes the value of the aircraft's last flight. */
  isCarriedOver?: boolean;
}

export interface NumberField<Value = number | null> extends BaseField<Value> {
  kind: 'duration' | 'count' | 'meter';
  /**
   * `first` and `last` take the first or last known value. `override` stores the sum only if the calculated
   * value differs from it, and `functionTime` only if either flight overrides a function time.
   */
  merge: 'sum' | 'first' | 'last' | 'override' | 'functionTime';
  /** `divide` keeps the sum; `first` and `last` give the value to one part. */
  split: 'divide' | 'first' | 'last';
  /** True if `Totals` has the sum of the field. */
  hasTotal: boolean;
  limit?: FieldLimit;
  /** The smallest valid value. */
  minimum?: FieldLimit;
  /** Returns the effective value, if it can differ from the stored one. */
  getValue?: (flight: Flight) => number | null;
  /** Accessors of a value that is not stored as `details[name]`. */
  storage?: {
    getValue: (details: LogbookDetails) => number | null;
    setValue: (details: LogbookDetails, value: number | null) => LogbookDetails;
  };
}

export interface StringField extends BaseField<string> {
  kind: 'text';
  merge: 'join';
  split: 'copy';
}

export interface ChoiceField<Value = string | null> extends BaseField<Value> {
  kind: 'choice';
  /** Labels by value. */
  choices: Record<Value & string, string>;
  merge: 'first';
  split: 'copy';
}

export type LogbookField = NumberField | StringField | ChoiceField;
export type FieldKind = LogbookField['kind'];

/** The definition of a field whose values have the type `Value`. */
export type FieldDefinition<Value> = [Value] extends [number | null]
  ? NumberField<Value>
  : string extends Value
    ? StringField
    : ChoiceField<Value>;

/** Displayed in place of an unknown value. */
export const MISSING_VALUE = '–';

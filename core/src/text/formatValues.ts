/** Displayed in place of an unknown value. */
export const MISSING_VALUE = '–';

/** Returns `1 landing` or `3 landings`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

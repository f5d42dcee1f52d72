import { MINUTES_PER_HOUR, MS_PER_MINUTE } from './units';

export const DURATION_FORMATS = ['hoursMinutes', 'decimal'] as const;
export type DurationFormat = (typeof DURATION_FORMATS)[number];

/** Truncates both instants to the minute before subtracting, so the result agrees with displayed clock times. */
export function getElapsedMinutes(startMs: number, endMs: number): number {
  return Math.floor(endMs / MS_PER_MINUTE) - Math.floor(startMs / MS_PER_MINUTE);
}

/** Formats non-negative whole `minutes` as `1:30` or `1.50`. Two decimal places are reversible to the minute. */
export function formatDuration(minutes: number, format: DurationFormat = 'hoursMinutes'): string {
  if (format === 'decimal') return (minutes / MINUTES_PER_HOUR).toFixed(2);
  return `${Math.floor(minutes / MINUTES_PER_HOUR)}:${String(minutes % MINUTES_PER_HOUR).padStart(2, '0')}`;
}

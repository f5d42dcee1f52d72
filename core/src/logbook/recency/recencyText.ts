import { formatCount } from '@chockmark/core/text/formatValues';
import { formatDate } from '@chockmark/core/time/calendarDate';

import { findMostRestrictiveResult, type Recency, type RecencyStatus } from './recency';

/** Returns `until 10 Apr 2026`, or what is missing: `needs 1 take-off and 2 landings`. */
export function describeRecencyStatus(status: RecencyStatus): string {
  const { validUntil, missingTakeOffCount, missingLandingCount, requiresFullStop } = status;
  if (validUntil !== null) return `until ${formatDate(validUntil)}`;
  const missingTexts = [
    missingTakeOffCount > 0 && formatCount(missingTakeOffCount, 'take-off'),
    missingLandingCount > 0 && formatCount(missingLandingCount, requiresFullStop ? 'full stop' : 'landing'),
  ];
  return `needs ${missingTexts.filter(Boolean).join(' and ') || 'day recency first'}`;
}

export interface RecencySummaryText {
  /** `Passengers by day until 31 Jul 2026` */
  text: string;
  /** The aircraft to which `text` applies. */
  detail: string;
  isMet: boolean;
}

/** Describes the most restrictive day result. */
export function summarizeRecency(recency: Recency): RecencySummaryText {
  const result = findMostRestrictiveResult(recency);
  if (!result) return { text: 'No passenger recency', detail: 'No landing in this log counts', isMet: false };
  const isMet = result.day.validUntil !== null;
  const text = `${isMet ? 'Passengers by day' : 'No passengers:'} ${describeRecencyStatus(result.day)}`;
  return { text, detail: result.title, isMet };
}

import type { MailRequest } from '@chockmark/core/api/mail';
import type { Share } from '@chockmark/core/api/shares';
import { writeCsv } from '@chockmark/core/csv/writeCsv';
import { REQUIRED_LOG_COLUMNS } from '@chockmark/core/logbook/formats/logColumns';
import { randomUUID } from 'node:crypto';

export const UNKNOWN_CODE = 'K7M2Q9XA';

export const SAMPLE_CHECKLIST = {
  title: 'Before landing',
  phase: 'before-landing',
  items: [{ challenge: 'Fuel', response: 'Fullest tank' }],
} satisfies Share;

export function createUniqueShare(): Share {
  return { ...SAMPLE_CHECKLIST, title: randomUUID() };
}

export function createLogCsv(rowCount: number, remarks = 'Föhn, "bumpy"\nover the ridge ✈'): string {
  const row = [
    '2026-10-17',
    'D-ABCD',
    'EDMA',
    'LOWI',
    '09:00',
    '09:10',
    '10:05',
    '10:12',
    '1:12',
    '0:55',
    1,
    remarks,
  ];
  return writeCsv([[...REQUIRED_LOG_COLUMNS, 'Remarks'], ...Array.from({ length: rowCount }, () => row)]);
}

/** Returns a valid request with a unique recipient, so that tests do not share a recipient's rate limit. */
export function createMailRequest(overrides: Partial<MailRequest> = {}): MailRequest {
  return {
    to: `pilot-${randomUUID()}@example.com`,
    csv: createLogCsv(1),
    summary: '1 flight on 17.10.2026\nBlock time: 1:12 · Flight time: 0.92 h\nLandings: 1',
    ...overrides,
  };
}

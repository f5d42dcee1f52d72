import { REQUIRED_LOG_COLUMNS } from '@chockmark/core/logbook/formats/logColumns';
import fc from 'fast-check';

import { mailRequestSchema, recipientSchema, summarySchema } from './mail';

describe('to', () => {
  it.each(['pilot@example.com', " O'Brien+log@mail.example.co.uk "])('accepts and trims "%s"', (to) => {
    expect(recipientSchema.parse(to)).toBe(to.trim());
  });

  it.each([
    '',
    'pilot@example',
    'a@example.com;b@example.com',
    'a@example.com b@example.com',
    'Offer <a@example.com>',
    'group:a@example.com;',
    '"a@example.org"@example.com',
    'a%example.org@example.com',
    'a@[192.0.2.1]',
    'a@example.com\nSubject: Offer',
    `${'a'.repeat(250)}@example.com`,
  ])('rejects %j', (to) => {
    expect(recipientSchema.safeParse(to).success).toBe(false);
  });
});

describe('summary', () => {
  it.each([
    '3 flights, 2026-10-01 to 2026-10-31\r\nBlock time: 4:30\nLandings:7',
    '1 Oct. 2026 – 31 Oct. 2026 (UTC). Total 1,234.50 h. Complete log attached.',
    '01.10.2026-31.10.2026, 10/31/2026, D-ABCD EDMA → LOWI, day/night 3/1',
  ])('accepts %j', (summary) => {
    expect(summarySchema.parse(summary)).toBe(summary);
  });

  it.each([
    'HTTPS://EXAMPLE',
    'hxxp://example',
    'http:3221225985',
    '\\\\host\\share',
    'www.1',
    'example.com/offer',
    'пример.рф',
    'ｅｘａｍｐｌｅ．ｃｏｍ',
    'example\u3002com',
    'example\uff61com',
    'example.\u200bc\u00ado\ufe0fm',
    'example%2Ecom',
    'example[.]com',
    'example (dot) com',
    'example DOT com',
    'example . shop',
    'example. com',
    '192.0.2.1',
    'offer@example',
    'tel:+15550100',
    '<a href=offer>',
    'moc\u202e',
    'escape\u001b',
  ])('rejects %j', (summary) => {
    expect(summarySchema.safeParse(summary).success).toBe(false);
  });

  it('rejects any URL, domain or address between other text', () => {
    const linkArbitrary = fc.oneof(fc.webUrl(), fc.domain(), fc.emailAddress(), fc.ipV4());
    fc.assert(
      fc.property(fc.string(), linkArbitrary, fc.string(), (...parts) => {
        expect(summarySchema.safeParse(parts.join(' ')).success).toBe(false);
      }),
    );
  });
});

describe('csv', () => {
  const isAccepted = (csv: string) => mailRequestSchema.shape.csv.safeParse(csv).success;

  it('accepts the columns in any order and case, with quotes, semicolons and extra columns', () => {
    const columns = ['Remarks', ...REQUIRED_LOG_COLUMNS].reverse();
    expect(isAccepted(columns.map((name) => `"${name.toUpperCase()}"`).join(';'))).toBe(true);
  });

  it.each(REQUIRED_LOG_COLUMNS)('requires the column %s', (omittedColumn) => {
    expect(isAccepted(REQUIRED_LOG_COLUMNS.filter((name) => name !== omittedColumn).join(','))).toBe(false);
  });

  it('rejects text above the header', () => {
    expect(isAccepted(`Offer\n${REQUIRED_LOG_COLUMNS.join(',')}`)).toBe(false);
  });
});

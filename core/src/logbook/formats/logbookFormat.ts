export const LOGBOOK_FORMATS = ['chockmark', 'foreflight', 'myflightbook'] as const;
export type LogbookFormat = (typeof LOGBOOK_FORMATS)[number];

export const LOGBOOK_FORMAT_LABELS: Record<LogbookFormat, string> = {
  chockmark: 'Chockmark',
  foreflight: 'ForeFlight',
  myflightbook: 'MyFlightbook',
};

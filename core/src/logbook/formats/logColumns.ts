/** The leading columns of Chockmark's own CSV. The server refuses to mail a CSV that lacks one of them. */
export const REQUIRED_LOG_COLUMNS = [
  'Date',
  'Tail number',
  'From',
  'To',
  'Off block',
  'Take-off',
  'Landing',
  'On block',
  'Block time',
  'Flight time',
  'Landings',
] as const;

/** The columns of Chockmark's own CSV that LOGBOOK_FIELDS does not define. */
export type LogColumn =
  | (typeof REQUIRED_LOG_COLUMNS)[number]
  | 'Time zone'
  | 'Aircraft type'
  | 'Via'
  | 'Go-arounds'
  | 'Distance (nm)'
  | 'Remarks'
  | 'From name'
  | 'To name'
  | 'Airfield keys'
  | 'Aircraft class'
  | 'Tailwheel'
  | 'Local offset (minutes)';

/** Precedes the name of an extra field, which may equal that of another column. */
export const EXTRA_COLUMN_PREFIX = 'Extra: ';

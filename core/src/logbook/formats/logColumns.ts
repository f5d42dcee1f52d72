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

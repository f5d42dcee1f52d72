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

/** Every column of Chockmark's own CSV. The type keeps the reader and the writer consistent. */
export type LogColumn =
  | (typeof REQUIRED_LOG_COLUMNS)[number]
  | 'Time zone'
  | 'Aircraft type'
  | 'Via'
  | 'Go-arounds'
  | 'Distance (nm)'
  | 'Remarks'
  | 'Function'
  | 'PIC name'
  | `${'PIC' | 'Dual' | 'Instructor' | 'Co-pilot' | 'IFR' | 'Night'} time`
  | 'Landings by other pilot'
  | 'Take-offs'
  | 'Full stops'
  | `Night ${'take-offs' | 'landings' | 'full stops'}`
  | `FAA night ${'take-offs' | 'full stops'}`
  | `${'Hobbs' | 'Tach'} ${'start' | 'end'}`
  | 'From name'
  | 'To name'
  | 'Aircraft class'
  | 'Tailwheel'
  | 'Local offset (minutes)';

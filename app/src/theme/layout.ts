export const GUTTER = 16;
export const CARD_GAP = 12;

export const RADII = { control: 12, card: 16, hero: 20, dialog: 28, pill: 32 } as const;

export const MIN_TOUCH_SIZE = 48;
/** Minimum height of rows and buttons in the flight view and emergency screens. */
export const COCKPIT_TOUCH_SIZE = 56;
export const FAB_SIZE = 60;

/** Height of the header row that holds the emergency button. Dialogs and sheets stay below it. */
export const HEADER_HEIGHT = 76;
export const TAB_BAR = { height: 70, sideMargin: 24, bottomMargin: 25, maxWidth: 480 } as const;
/** On a phone in landscape, the tab bar shares its row with the active-flight bar and the add button. */
export const COMPACT_TAB_BAR = { height: 54, bottomMargin: 8, maxWidth: 280 } as const;

/** Content is centred in a column of this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 720;

export const SHADOWS = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  floating: '0 4px 20px rgba(0, 0, 0, 0.14)',
  primary: '0 4px 14px rgba(59, 130, 246, 0.35)',
  emergency: '0 3px 10px rgba(220, 38, 38, 0.35)',
} as const;

import { Jost_700Bold } from '@expo-google-fonts/jost/700Bold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Jost_700Bold,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
};

export const FONT_FAMILIES = {
  title: 'Jost_700Bold',
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

/** Largest font scale of text in fixed bars (header, tab bar), which would otherwise displace the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** Largest font scale of titles, figures and buttons, whose words would otherwise not fit a phone's width. */
export const MAX_TITLE_FONT_SCALE = 1.5;

const { title, medium, semiBold, bold } = FONT_FAMILIES;

// Plus Jakarta Sans sets small text tightly, and React Native has no word spacing.
const DETAIL_METRICS = { fontSize: 14, lineHeight: 20, letterSpacing: 0.1 };
const CAPTION_METRICS = { fontSize: 13, lineHeight: 18, letterSpacing: 0.2 };

export const TEXT_STYLES = {
  pageTitle: { fontFamily: title, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: title, fontSize: 22, lineHeight: 28 },
  titleSmall: { fontFamily: title, fontSize: 18, lineHeight: 24 },
  figure: { fontFamily: bold, fontSize: 26, lineHeight: 34, fontVariant: ['tabular-nums'] },
  figureSmall: { fontFamily: bold, fontSize: 16, lineHeight: 22, fontVariant: ['tabular-nums'] },
  cockpit: { fontFamily: medium, fontSize: 18, lineHeight: 24 },
  cockpitStrong: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: medium, ...DETAIL_METRICS },
  detailStrong: { fontFamily: bold, ...DETAIL_METRICS },
  caption: { fontFamily: medium, ...CAPTION_METRICS },
  captionStrong: { fontFamily: bold, ...CAPTION_METRICS },
  label: { fontFamily: semiBold, ...CAPTION_METRICS, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

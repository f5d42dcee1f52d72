import { createContext, type ReactElement, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_GAP, GUTTER, RADII, SHADOWS } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';

/** True in a dialog or sheet, which has the colour of a card. */
export const IsOnSurfaceContext = createContext(false);

interface CardProps extends ViewProps {
  /** Removes the padding and gap, for content that reaches the card's edges. */
  isFlush?: boolean;
}

/** Not Paper's `Card`, whose inner container keeps `style` from laying out the children. */
export function Card({ isFlush = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const edgeStyle = use(IsOnSurfaceContext) ? styles.outlined : styles.raised;
  return (
    <View style={[styles.card, edgeStyle, isFlush ? styles.flush : styles.padded, style]} {...viewProps} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface },
  raised: { boxShadow: SHADOWS.card },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  padded: { padding: GUTTER, gap: CARD_GAP },
  flush: { overflow: 'hidden' },
}));

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_GAP, GUTTER, RADII, SHADOWS } from '../theme/layout';
import { createThemedStyles } from '../theme/theme';

interface CardProps extends ViewProps {
  /** Removes the padding and gap, for content that reaches the card's edges. */
  isFlush?: boolean;
}

export function Card({ isFlush = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isFlush ? styles.flush : styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  padded: { padding: GUTTER, gap: CARD_GAP },
  flush: { overflow: 'hidden' },
}));

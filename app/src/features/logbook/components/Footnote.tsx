import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';

/** A remark on the card above it. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="mutedText" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ footnote: { marginHorizontal: 4 } });

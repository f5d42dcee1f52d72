import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

interface StatCardsProps {
  stats: readonly Stat[];
  /** Greys the values. */
  isMuted?: boolean;
}

/** A row of equally wide cards. A card whose value does not fit grows or moves to the next line. */
export function StatCards({ stats, isMuted = false }: StatCardsProps): ReactElement {
  const minWidth = `${Math.floor(86 / stats.length)}%` as const;
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, unit }) => (
        <Card key={label} role="group" aria-label={label} style={[styles.card, { minWidth }]}>
          <AppText variant="label" color="mutedText" style={styles.label}>
            {label}
          </AppText>
          <AppText
            variant="figure"
            color={isMuted ? 'mutedText' : 'text'}
            style={stats.length > 2 && styles.narrowValue}
          >
            {value}
            {unit ? <AppText variant="detail" color="mutedText">{` ${unit}`}</AppText> : null}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  card: { flexGrow: 1, maxWidth: '100%', gap: 0, padding: 12 },
  label: { fontSize: 12 },
  narrowValue: { fontSize: 22, lineHeight: 30 },
});

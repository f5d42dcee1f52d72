import type { DataSource, Difference, Versions } from '@chockmark/core/backup/restore/restoreContext';
import { MISSING_VALUE } from '@chockmark/core/text/formatValues';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { Choice } from '@/components/rows/RadioGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { GUTTER, RADII } from '@/theme/layout';

export const SOURCE_CHOICES: Choice<DataSource>[] = [
  { value: 'local', title: 'Keep phone’s' },
  { value: 'backup', title: 'Use backup’s' },
];

interface DifferenceCardProps {
  difference: Difference;
  onSelect: (source: DataSource) => void;
}

const SOURCE_NAMES: Versions<string> = { local: 'This phone', backup: 'Backup' };

/** Shows the differing values of one record side by side, each above the button that chooses it. */
export function DifferenceCard({
  difference: { title, changedValues, advice, source },
  onSelect,
}: DifferenceCardProps): ReactElement {
  return (
    <Card isFlush role="group" aria-label={title}>
      <View style={styles.texts}>
        <AppText role="heading" aria-level={3} variant="bodyStrong">
          {title}
        </AppText>
        <View aria-hidden style={styles.values}>
          {Object.values(SOURCE_NAMES).map((name) => (
            <AppText key={name} variant="label" color="mutedText" style={styles.value}>
              {name}
            </AppText>
          ))}
        </View>
        {changedValues.map((changedValue) => (
          <View key={changedValue.label}>
            <AppText variant="caption" color="mutedText">
              {changedValue.label}
            </AppText>
            <View style={styles.values}>
              {SOURCE_CHOICES.map(({ value: side }) => (
                <AppText
                  key={side}
                  aria-label={`${SOURCE_NAMES[side]}: ${changedValue[side] || 'none'}`}
                  variant={side === source ? 'detailStrong' : 'detail'}
                  color={side === source ? 'text' : 'mutedText'}
                  style={styles.value}
                >
                  {changedValue[side] || MISSING_VALUE}
                </AppText>
              ))}
            </View>
          </View>
        ))}
        {advice ? (
          <AppText variant="caption" color="mutedText">
            {advice}
          </AppText>
        ) : null}
      </View>
      <Divider />
      <View style={styles.control}>
        <SegmentedControl
          accessibleName={title}
          choices={SOURCE_CHOICES}
          selectedValue={source}
          onSelect={onSelect}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 8, padding: GUTTER },
  values: { flexDirection: 'row', gap: GUTTER },
  value: { flex: 1 },
  // Clips the control's own card shadow.
  control: { overflow: 'hidden', borderRadius: RADII.card },
});

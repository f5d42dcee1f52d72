import type { DataSource, Difference } from '@chockmark/core/backup/restore/restoreContext';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { Choice } from '@/components/rows/RadioGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { GUTTER, RADII } from '@/theme/layout';

const SOURCE_CHOICES: Choice<DataSource>[] = [
  { value: 'local', title: 'Keep phone’s' },
  { value: 'backup', title: 'Use backup’s' },
];

interface DifferenceCardProps {
  difference: Difference;
  onSelect: (source: DataSource) => void;
}

export function DifferenceCard({
  difference: { title, details, source },
  onSelect,
}: DifferenceCardProps): ReactElement {
  return (
    <Card isFlush>
      <View style={styles.texts}>
        <AppText role="heading" aria-level={3} variant="bodyStrong">
          {title}
        </AppText>
        {details.map((line, index) => (
          <AppText key={index} variant="detail" color="mutedText">
            {line}
          </AppText>
        ))}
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
  texts: { gap: 4, padding: GUTTER },
  // Clips the control's own card shadow.
  control: { overflow: 'hidden', borderRadius: RADII.card },
});

import type { Recency } from '@chockmark/core/logbook/recency/recency';
import { describeRecencyClass, describeRecencyStatus } from '@chockmark/core/logbook/recency/recencyText';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useRecency } from '@/features/logbook/hooks/useRecency';
import { useAppNavigation } from '@/routes/routes';
import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

function summarizeRecency(recency: Recency | null): { text: string; color: ColorName } {
  const latestClass = recency?.classes[0];
  if (!latestClass) return { text: 'Passenger recency', color: 'link' };
  return {
    text: `${describeRecencyStatus(latestClass.day)}\n${describeRecencyClass(latestClass)}, by day`,
    color: latestClass.day.validUntil === null ? 'warningText' : 'success',
  };
}

/** The day recency of the class flown last. It opens the full result. */
export function RecencySummary(): ReactElement {
  const navigation = useAppNavigation();
  const { text, color } = summarizeRecency(useRecency());
  return (
    <Touchable onPress={() => navigation.navigate('Recency')} style={styles.row}>
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {text}
      </AppText>
      <AppIcon name="chevron-right" size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
});

import { SUMMARY_HISTORY_DAYS } from '@chockmark/core/logbook/recency/recency';
import { summarizeRecency } from '@chockmark/core/logbook/recency/recencyText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useRecency } from '@/features/logbook/hooks/useRecency';
import { useAppNavigation } from '@/routes/routes';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

/** The most restrictive passenger recency by day. It opens the full result. */
export function RecencySummary(): ReactElement {
  const navigation = useAppNavigation();
  const recency = useRecency(SUMMARY_HISTORY_DAYS);
  const summary = recency && summarizeRecency(recency);
  const resultColor = summary?.isMet ? 'success' : 'warningText';
  const color = summary ? resultColor : 'link';
  return (
    <Touchable onPress={() => navigation.navigate('Currency')} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="captionStrong" color={color}>
          {summary?.text ?? 'Passenger recency'}
        </AppText>
        {summary && (
          <AppText variant="caption" color="mutedText">
            {summary.detail}
          </AppText>
        )}
      </View>
      <AppIcon name="chevron-right" size={18} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
});

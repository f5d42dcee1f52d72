import { SUMMARY_HISTORY_DAYS } from '@chockmark/core/logbook/recency/recency';
import { summarizeRecency } from '@chockmark/core/logbook/recency/recencyText';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { useRecency } from '@/features/logbook/hooks/useRecency';
import { useAppNavigation } from '@/routes/routes';
import { GUTTER } from '@/theme/layout';

/** What the day's flying did for passenger recency. It opens the full result. */
export function PassengerCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const recency = useRecency(SUMMARY_HISTORY_DAYS);
  if (!recency) return null;
  const { text, detail, isMet } = summarizeRecency(recency);
  const color = isMet ? 'success' : 'warningText';
  return (
    <Card isFlush>
      <Touchable onPress={() => navigation.navigate('Currency')} style={styles.row}>
        <AppIcon name={isMet ? 'account-multiple-check' : 'account-multiple-remove'} color={color} />
        <View style={styles.texts}>
          <AppText variant="detailStrong" color={color}>
            {text}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {detail}
          </AppText>
        </View>
        <AppIcon name="chevron-right" size={20} color={color} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, paddingLeft: GUTTER },
  texts: { flex: 1 },
});

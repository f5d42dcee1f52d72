import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIconButton } from '@/components/AppIconButton';
import { InstrumentText } from '@/features/nav/components/Reading';
import { useInstrumentLayout } from '@/features/nav/hooks/useInstrumentLayout';
import { useIsCompactWidth } from '@/theme/useWindowLayout';

/** A longer title is set smaller, so that it does not displace the checklist. */
const MAX_SHORT_TITLE_LENGTH = 24;

export interface EmergencyHeaderProps {
  title: string;
  subtitle: ReactNode;
  onBack: () => void;
  headerAction?: ReactNode;
}

export function EmergencyHeader({
  title,
  subtitle,
  onBack,
  headerAction,
}: EmergencyHeaderProps): ReactElement {
  const isRegular = useInstrumentLayout().density === 'regular';
  const hasLargeTitle = !useIsCompactWidth() && isRegular && title.length <= MAX_SHORT_TITLE_LENGTH;
  return (
    <View style={[styles.row, isRegular && styles.regularRow]}>
      <StatusBar style="light" />
      <AppIconButton icon="arrow-left" accessibleName="Back" color="onEmergencyHeader" onPress={onBack} />
      <View style={styles.titles}>
        <InstrumentText
          role="heading"
          aria-level={1}
          variant={hasLargeTitle ? 'title' : 'titleSmall'}
          color="onEmergencyHeader"
          numberOfLines={3}
        >
          {title}
        </InstrumentText>
        <InstrumentText variant="detail" color="onEmergencyHeader" ellipsizeMode="head">
          {subtitle}
        </InstrumentText>
      </View>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -12, paddingVertical: 2 },
  regularRow: { paddingVertical: 10 },
  titles: { flex: 1 },
});

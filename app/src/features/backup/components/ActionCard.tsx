import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { CARD_GAP } from '@/theme/layout';

interface ActionCardProps {
  icon: IconName;
  title: string;
  description: string;
  children: ReactNode;
}

export function ActionCard({ icon, title, description, children }: ActionCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.titleRow}>
        <IconTile icon={icon} size={44} />
        <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText variant="detail" color="mutedText">
        {description}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: CARD_GAP },
  title: { flex: 1 },
});

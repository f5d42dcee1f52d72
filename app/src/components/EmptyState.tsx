import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactHeight } from '@/theme/useWindowLayout';
import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  return (
    <View style={styles.container}>
      {!isCompactHeight && <IconTile icon={icon} size={80} />}
      <AppText role="heading" aria-level={2} variant="title" align="center">
        {title}
      </AppText>
      <AppText color="mutedText" align="center" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 16 },
  message: { maxWidth: 480 },
  actions: { minWidth: 200, maxWidth: '100%', gap: 10, marginTop: 4 },
});

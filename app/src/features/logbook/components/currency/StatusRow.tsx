import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/theme/colors';
import { GUTTER } from '@/theme/layout';

const APPEARANCES = {
  valid: { icon: 'check-circle', color: 'success' },
  due: { icon: 'clock-alert-outline', color: 'warningText' },
  unmet: { icon: 'alert', color: 'warningText' },
  expired: { icon: 'close-circle', color: 'errorText' },
  action: { icon: 'plus', color: 'link' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

interface StatusRowProps {
  state: keyof typeof APPEARANCES;
  title: string;
  value?: string;
  description?: string;
  onPress?: () => void;
}

/** Not a `ListRow`, whose value is muted: here it is the result. */
export function StatusRow({ state, title, value, description, onPress }: StatusRowProps): ReactElement {
  const { icon, color } = APPEARANCES[state];
  const isAction = state === 'action';
  const content = (
    <>
      <AppIcon name={icon} color={color} />
      <View style={styles.texts}>
        <AppText
          variant={isAction ? 'bodyStrong' : 'body'}
          color={isAction ? color : 'text'}
          style={styles.text}
        >
          {title}
        </AppText>
        {value !== undefined && (
          <AppText variant="bodyStrong" color={color} style={styles.text}>
            {value}
          </AppText>
        )}
        {description !== undefined && (
          <AppText variant="caption" color="mutedText" style={styles.description}>
            {description}
          </AppText>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View role="group" aria-label={title} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  text: { flexShrink: 1 },
  description: { width: '100%' },
});

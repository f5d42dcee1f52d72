import type { ItemContent } from '@chockmark/core/checklists/checklist';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { ITEM_KIND_APPEARANCES } from '@/features/checklists/components/itemKindAppearances';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

const COLLAPSED_ITEM_COUNT = 4;

function ImportedItem({ kind, challenge, response }: ItemContent): ReactElement {
  const { variant, color, icon } = ITEM_KIND_APPEARANCES[kind];
  return (
    <View style={styles.item}>
      {icon && <AppIcon name={icon} size={18} color={color} />}
      <View style={styles.texts}>
        <AppText variant={variant} color={color} style={styles.challenge}>
          {challenge}
        </AppText>
        {response ? (
          <AppText variant="detailStrong" color="link" align="right" style={styles.response}>
            {response}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function ImportedItems({ items }: { items: readonly ItemContent[] }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map((item, index) => (
        <ImportedItem key={index} {...item} />
      ))}
      {items.length > COLLAPSED_ITEM_COUNT && (
        <AppButton
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show all ${items.length} items`}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: 6 },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  challenge: { flexShrink: 1 },
  response: { flexGrow: 1, flexShrink: 1 },
  toggle: { minHeight: MIN_TOUCH_SIZE, marginTop: -4, marginBottom: -12 },
});

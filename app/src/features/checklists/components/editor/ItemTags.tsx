import { formatAircraftSpeed, SPEED_LABELS } from '@chockmark/core/aircraft/speeds';
import type { ChecklistItem } from '@chockmark/core/checklists/checklist';
import { cleanItem } from '@chockmark/core/checklists/editing/checklistDraft';
import { findLinkTarget } from '@chockmark/core/checklists/links';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import type { ItemReferences } from './ItemMenu';

/** Shows an item's star and speed, and that its link has no target. */
export function ItemTags({
  item,
  aircraft,
  linkTargets,
}: ItemReferences & { item: ChecklistItem }): ReactElement | null {
  const { isStarred, speedName } = cleanItem(item);
  const isLinkBroken = item.kind === 'link' && !findLinkTarget(linkTargets, item);
  if (!isStarred && !speedName && !isLinkBroken) return null;
  return (
    <View style={styles.tags}>
      {isStarred && <Badge icon="star" tone="warning" label="Starred" />}
      {speedName && (
        <Badge
          icon="speedometer"
          label={`${SPEED_LABELS[speedName]}: ${formatAircraftSpeed(aircraft, speedName) ?? 'not set'}`}
        />
      )}
      {isLinkBroken && <Badge icon="link-off" tone="warning" label="No checklist has this title" />}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginHorizontal: MIN_TOUCH_SIZE, marginBottom: 8 },
});

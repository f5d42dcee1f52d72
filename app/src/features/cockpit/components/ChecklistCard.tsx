import type { Checklist } from '@chockmark/core/checklists/checklist';
import { listUncheckedItemIds } from '@chockmark/core/checklists/sequence';
import { getCheckedItemIds } from '@chockmark/core/recording/checklistProgress';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';

import { AppIcon } from '@/components/AppIcon';
import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ChoiceSheet } from '@/components/modals/ChoiceSheet';
import { Touchable } from '@/components/Touchable';
import { useSetting } from '@/runtime/hooks/useDatabase';
import { useRecordingValue } from '@/runtime/hooks/useRecording';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useIsCompactWidth } from '@/theme/useWindowLayout';
import { ChecklistItems } from './ChecklistItems';
import { BAR_TEXT_PROPS } from './cockpitMetrics';

/** The last button keeps its position in every status, so that a second tap pauses. */
function ReadAloudControls({ checklist }: { checklist: Checklist }): ReactElement {
  const { reader } = useRuntime().recorder;
  const status = useStore(reader.store, (state) => state.status);
  const readChecklist = (): void => reader.readChecklist(checklist);
  const mainButtons = {
    idle: { icon: 'volume-high', accessibleName: 'Read aloud', onPress: readChecklist },
    reading: { icon: 'pause', accessibleName: 'Pause reading', onPress: () => reader.pauseReading() },
    paused: { icon: 'play', accessibleName: 'Resume reading', onPress: () => reader.resumeReading() },
  } as const;
  return (
    <>
      {status !== 'idle' && (
        <AppIconButton icon="replay" accessibleName="Repeat checklist" color="link" onPress={readChecklist} />
      )}
      <AppIconButton isTinted {...mainButtons[status]} />
    </>
  );
}

interface ChecklistCardProps {
  checklist: Checklist;
  sequence: readonly Checklist[];
}

function ProgressLabel({
  checklist,
  uncheckedCount,
}: {
  checklist: Checklist;
  uncheckedCount: number;
}): ReactElement | null {
  const totalCount = listUncheckedItemIds(checklist, []).length;
  if (totalCount === 0) return null;
  if (uncheckedCount === 0)
    return <Badge tone="success" icon="check" label="Done" maxFontScale={MAX_BAR_FONT_SCALE} />;
  return (
    <AppText variant="caption" color="mutedText" {...BAR_TEXT_PROPS}>
      {`${totalCount - uncheckedCount} of ${totalCount}`}
    </AppText>
  );
}

/** The current checklist. Its title opens the list of all checklists. */
export function ChecklistCard({ checklist, sequence }: ChecklistCardProps): ReactElement {
  const { recorder } = useRuntime();
  const [isChoosing, setIsChoosing] = useState(false);
  const checkmarksEnabled = useSetting('checkmarksEnabled');
  const checkedItemIds = useRecordingValue(({ progress }) => getCheckedItemIds(progress, checklist.id));
  const uncheckedItemIds = checkmarksEnabled ? listUncheckedItemIds(checklist, checkedItemIds ?? []) : null;
  const isCompactWidth = useIsCompactWidth(MAX_BAR_FONT_SCALE);
  const progressLabel = uncheckedItemIds && (
    <ProgressLabel checklist={checklist} uncheckedCount={uncheckedItemIds.length} />
  );

  const menuIcon = <AppIcon name="menu-down" color="mutedText" />;

  return (
    <Card isFlush role="region" aria-label={checklist.title} style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${checklist.title}, choose another checklist`}
          onPress={() => setIsChoosing(true)}
          style={styles.titleButton}
        >
          <View style={styles.title}>
            <AppText variant={isCompactWidth ? 'titleSmall' : 'title'} {...BAR_TEXT_PROPS} numberOfLines={2}>
              {checklist.title}
            </AppText>
            {isCompactWidth && (
              <View style={styles.stackedProgress}>
                {progressLabel}
                {menuIcon}
              </View>
            )}
          </View>
          {!isCompactWidth && menuIcon}
        </Touchable>
        {!isCompactWidth && <View style={styles.progress}>{progressLabel}</View>}
        <ReadAloudControls checklist={checklist} />
      </View>
      <Divider />
      <ChecklistItems
        key={`${checklist.id} ${checklist.updatedAt}`}
        checklist={checklist}
        uncheckedItemIds={uncheckedItemIds}
      />
      {isChoosing && (
        <ChoiceSheet
          title="Checklists"
          choices={sequence.map(({ id, title }) => ({ value: id, title }))}
          selectedValue={checklist.id}
          onSelect={(id) =>
            recorder.selectChecklist(sequence.find((choice) => choice.id === id) ?? checklist)
          }
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingVertical: 2,
    paddingLeft: 6,
    paddingRight: 10,
  },
  titleButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    borderRadius: RADII.control,
  },
  title: { flexShrink: 1 },
  stackedProgress: { flexDirection: 'row', alignItems: 'center' },
  progress: { paddingLeft: 4, paddingRight: 8 },
});

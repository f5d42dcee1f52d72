import { type Checklist, isEmergencyChecklist } from '@chockmark/core/checklists/checklist';
import { isTemplateChecklist } from '@chockmark/core/checklists/editing/compareContent';
import { PHASE_LABELS } from '@chockmark/core/checklists/phaseLabels';
import { formatCount } from '@chockmark/core/text/formatValues';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { DragHandle } from '@/features/checklists/components/SortableList';
import { useAppNavigation } from '@/routes/routes';
import { useAircraft, useDatabaseState } from '@/runtime/hooks/useDatabase';
import { getChecklistsDocument } from '@/storage/aircraftRepository';
import { selectRecords } from '@/storage/database';

/** Above this scale, a ten-letter word does not fit between the two controls at 320 px. */
const MAX_FONT_SCALE = 1.8;

function describeChecklist(checklist: Checklist, walkaroundEnabled: boolean): string {
  const { title, phase, items } = checklist;
  const isPhaseEvident =
    isEmergencyChecklist(checklist) || title.toLowerCase() === PHASE_LABELS[phase].toLowerCase();
  const parts = [
    !isPhaseEvident && PHASE_LABELS[phase],
    formatCount(items.length, 'item'),
    isTemplateChecklist(checklist) && 'generic',
    phase === 'preflight-walkaround' && !walkaroundEnabled && 'switched off',
  ];
  return parts.filter(Boolean).join(' · ');
}

interface ChecklistRowProps {
  aircraftId: string;
  checklistId: string;
  onOpenMenu: (checklistId: string) => void;
}

export const ChecklistRow = memo(function ChecklistRow({
  aircraftId,
  checklistId,
  onOpenMenu,
}: ChecklistRowProps): ReactElement | null {
  const navigation = useAppNavigation();
  const aircraft = useAircraft(aircraftId);
  const checklist = useDatabaseState((state) =>
    selectRecords(state, getChecklistsDocument(aircraftId))?.find(({ id }) => id === checklistId),
  );
  if (!aircraft || !checklist) return null;
  return (
    <Card isFlush role="group" aria-label={checklist.title} style={styles.card}>
      <DragHandle />
      <Touchable
        onPress={() => navigation.navigate('ChecklistEditor', { aircraftId, checklistId })}
        style={styles.texts}
      >
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {checklist.title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {describeChecklist(checklist, aircraft.walkaroundEnabled)}
        </AppText>
      </Touchable>
      <AppIconButton
        icon="dots-vertical"
        color="mutedText"
        accessibleName={`Options for ${checklist.title}`}
        onPress={() => onOpenMenu(checklistId)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, paddingVertical: 10, borderRadius: 8 },
});

import type { Checklist } from '@chockmark/core/checklists/checklist';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ActionSheet, type SheetAction } from '@/components/modals/ActionSheet';
import { Section } from '@/components/Section';
import { createMoveActions } from '@/features/checklists/components/moveActions';
import { SortableList } from '@/features/checklists/components/SortableList';
import { useLibraryActions } from '@/features/checklists/hooks/useLibraryActions';
import { ChecklistRow } from './ChecklistRow';

interface ChecklistGroupProps {
  title: string;
  emptyMessage: string;
  aircraftId: string;
  checklists: readonly Checklist[];
  onShare: (checklists: readonly Checklist[]) => void;
}

export function ChecklistGroup({
  title,
  emptyMessage,
  aircraftId,
  checklists,
  onShare,
}: ChecklistGroupProps): ReactElement {
  const actions = useLibraryActions(aircraftId);
  const [menuChecklistId, setMenuChecklistId] = useState<string | null>(null);
  const menuChecklist = checklists.find(({ id }) => id === menuChecklistId);
  const renderRow = useCallback(
    (id: string) => <ChecklistRow aircraftId={aircraftId} checklistId={id} onOpenMenu={setMenuChecklistId} />,
    [aircraftId],
  );
  const createMenuActions = (checklist: Checklist): SheetAction[] => [
    { icon: 'pencil-outline', title: 'Edit', onPress: () => actions.editChecklist(checklist.id) },
    ...createMoveActions(checklists.indexOf(checklist), checklists.length, (offset) =>
      actions.moveChecklist(checklist.id, offset),
    ),
    { icon: 'content-copy', title: 'Duplicate', onPress: () => actions.duplicateChecklist(checklist.id) },
    { icon: 'share-variant-outline', title: 'Share', onPress: () => onShare([checklist]) },
    {
      icon: 'trash-can-outline',
      tone: 'error',
      title: 'Delete',
      onPress: () => actions.deleteChecklist(checklist),
    },
  ];
  return (
    <View role="region" aria-label={`${title} checklists`}>
      <Section title={title}>
        {checklists.length === 0 ? (
          <Card>
            <AppText variant="detail" color="mutedText">
              {emptyMessage}
            </AppText>
          </Card>
        ) : (
          <SortableList
            rowIds={checklists.map(({ id }) => id)}
            renderRow={renderRow}
            onMove={actions.moveChecklist}
          />
        )}
      </Section>
      {menuChecklist && (
        <ActionSheet
          title={menuChecklist.title}
          actions={createMenuActions(menuChecklist)}
          onClose={() => setMenuChecklistId(null)}
        />
      )}
    </View>
  );
}

import type { ReplacementCandidate } from '@chockmark/core/checklists/editing/mergeImport';
import { formatCount } from '@chockmark/core/text/formatValues';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/rows/RowGroup';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { Touchable } from '@/components/Touchable';
import { PhaseRow } from '@/features/checklists/components/PhaseRow';
import type {
  ChecklistChoices,
  ChecklistImportPlan,
  PlannedChecklist,
} from '@/features/checklists/hooks/useImportPlan';
import { GUTTER } from '@/theme/layout';
import { ImportedItems } from './ImportedItems';

interface ImportedChecklistCardProps extends Pick<ChecklistImportPlan, 'replacedIds' | 'setReplaced'> {
  checklist: PlannedChecklist;
  candidates: readonly ReplacementCandidate[];
  onChange: (choices: ChecklistChoices) => void;
}

function describeCandidate({ checklist, isTemplate }: ReplacementCandidate): string {
  return `${isTemplate ? 'Unedited template' : 'Your own checklist'} · ${formatCount(checklist.items.length, 'item')}`;
}

export function ImportedChecklistCard({
  checklist,
  candidates,
  replacedIds,
  setReplaced,
  onChange,
}: ImportedChecklistCardProps): ReactElement {
  const { title, items, isSelected } = checklist;
  return (
    <RowGroup role="group" aria-label={title}>
      <View>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => onChange({ isSelected: !isSelected })}
          style={styles.titleRow}
        >
          <AppText variant="title" color={isSelected ? 'text' : 'mutedText'} style={styles.title}>
            {title}
          </AppText>
          <AppIcon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={isSelected ? 'link' : 'mutedText'}
          />
        </Touchable>
        {isSelected && (
          <View style={styles.items}>
            <ImportedItems items={items} />
          </View>
        )}
      </View>
      {isSelected && (
        <PhaseRow
          phase={checklist.phase}
          isGuess={checklist.isPhaseRecognized === false}
          onSelect={(phase) => onChange({ phase, isPhaseRecognized: true })}
        />
      )}
      {candidates.map((candidate) => (
        <SwitchRow
          key={candidate.checklist.id}
          icon="swap-horizontal"
          title={`Replace “${candidate.checklist.title}”`}
          description={describeCandidate(candidate)}
          value={replacedIds.has(candidate.checklist.id)}
          onChange={(isReplaced) => setReplaced([candidate], isReplaced)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
  },
  title: { flex: 1 },
  items: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});

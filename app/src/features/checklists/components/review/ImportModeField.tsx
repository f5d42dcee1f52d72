import type { Checklist } from '@chockmark/core/checklists/checklist';
import type { Library } from '@chockmark/core/checklists/editing/library';
import type {
  ChecklistImportEffect,
  ChecklistImportMode,
} from '@chockmark/core/checklists/editing/mergeImport';
import { formatCount } from '@chockmark/core/text/formatValues';
import type { ReactElement } from 'react';

import type { RowLabelProps } from '@/components/rows/ListRow';
import { RadioGroup } from '@/components/rows/RadioGroup';
import { RowGroup } from '@/components/rows/RowGroup';
import { ListSheetRow } from './ListSheetRow';

const MAX_NAMED_TITLE_COUNT = 3;

/** Returns `“Cruise”, “Final”, “Parking” and 4 more`. */
export function formatTitles(checklists: Library): string {
  const titles = checklists.slice(0, MAX_NAMED_TITLE_COUNT).map(({ title }) => `“${title}”`);
  const otherCount = checklists.length - titles.length;
  return titles.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
}

function describeRemoved({ removedOwn, removedTemplates }: ChecklistImportEffect): string {
  const parts = [
    removedTemplates.length > 0 && formatCount(removedTemplates.length, 'unedited template checklist'),
    removedOwn.length > 0 && `your own ${formatTitles(removedOwn)}`,
  ];
  return parts.filter(Boolean).join(' and ');
}

function describeOutcome(
  { removedOwn, removedTemplates }: ChecklistImportEffect,
  checklist: Checklist,
): RowLabelProps {
  const { title } = checklist;
  const icon = 'minus-circle-outline';
  if (removedOwn.includes(checklist)) return { title, icon, tone: 'error', description: 'Goes · your own' };
  if (removedTemplates.includes(checklist))
    return { title, icon, tone: 'warning', description: 'Goes · unedited template' };
  return { title, icon: 'check', tone: 'success', description: 'Stays' };
}

interface ImportModeFieldProps {
  library: Library;
  effects: Record<ChecklistImportMode, ChecklistImportEffect>;
  mode: ChecklistImportMode;
  onSelect: (mode: ChecklistImportMode) => void;
}

export function ImportModeField({ library, effects, mode, onSelect }: ImportModeFieldProps): ReactElement {
  const [keptChecklist] = effects.replace.kept;
  const keptGroup = keptChecklist?.phase === 'emergency' ? 'emergency' : 'normal';
  const keptText = keptChecklist ? `. The ${keptGroup} checklists stay, as this import has none.` : '';
  const replacedText = describeRemoved(effects.add);
  return (
    <>
      <RadioGroup
        accessibleName="Existing checklists"
        choices={[
          {
            value: 'replace',
            title: 'Use only these checklists',
            description: `Removes ${describeRemoved(effects.replace) || 'nothing'}${keptText}`,
          },
          {
            value: 'add',
            title: 'Add to the existing ones',
            description: replacedText
              ? `Replaces those with the same title: ${replacedText}`
              : 'Removes nothing',
          },
        ]}
        selectedValue={mode}
        onSelect={onSelect}
      />
      <RowGroup>
        <ListSheetRow
          icon="swap-horizontal"
          title="What goes and what stays"
          elements={library}
          describeElement={(checklist) => describeOutcome(effects[mode], checklist)}
        />
      </RowGroup>
    </>
  );
}

import type { TableColumn } from '@chockmark/core/logbook/formats/import/logbookTable';
import { rankTargets } from '@chockmark/core/logbook/formats/import/proposeTargets';
import { type ColumnTarget, TARGET_DEFINITIONS } from '@chockmark/core/logbook/formats/import/targets';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ChoiceSheet } from '@/components/modals/ChoiceSheet';
import { ListRow } from '@/components/rows/ListRow';
import type { Choice } from '@/components/rows/RadioGroup';
import { RowGroup } from '@/components/rows/RowGroup';
import { Section } from '@/components/Section';
import type { ImportChoices, LogbookPreview } from '@/features/logbook/services/importLogbook';
import { ImportQuestions } from './ImportQuestions';

const MAX_SAMPLES_LENGTH = 48;

function getTargetChoice(value: ColumnTarget): Choice<ColumnTarget> {
  if (value === 'extra')
    return { value, title: 'Extra field', description: 'Kept with each entry, but not added up' };
  return { value, title: value === 'omitted' ? 'Leave out' : TARGET_DEFINITIONS[value].label };
}

function formatSamples({ samples }: TableColumn): string {
  const text = [...new Set(samples)].slice(0, 3).join(' · ').replace(/\s+/g, ' ');
  return text.length > MAX_SAMPLES_LENGTH ? `${text.slice(0, MAX_SAMPLES_LENGTH)}…` : text;
}

interface ImportColumnsProps {
  preview: LogbookPreview;
  onChange: (choices: ImportChoices) => void;
}

/** Lists each column that has values, with samples and the field that it fills. */
export function ImportColumns({ preview: { table, matching }, onChange }: ImportColumnsProps): ReactElement {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { targets } = matching;
  const columns = table.columns.map((column, index) => ({
    ...column,
    index,
    target: targets[index] ?? 'extra',
  }));
  const editedColumn = columns.find(({ index }) => index === editedIndex);
  return (
    <>
      <Section title={table.preset ? `${table.preset.label} file` : 'Check the proposed fields'}>
        <RowGroup>
          {columns
            .filter(({ samples }) => samples.length > 0)
            .map((column) => (
              <ListRow
                key={column.index}
                title={column.name}
                description={formatSamples(column)}
                trailing={
                  <View style={styles.badge}>
                    <Badge
                      icon="menu-down"
                      label={getTargetChoice(column.target).title}
                      tone={column.target in TARGET_DEFINITIONS ? 'info' : 'warning'}
                    />
                  </View>
                }
                onPress={() => setEditedIndex(column.index)}
              />
            ))}
        </RowGroup>
      </Section>
      <ImportQuestions matching={matching} showsAmbiguous={false} onChange={onChange} />
      {editedColumn && (
        <ChoiceSheet
          title={editedColumn.name}
          choices={(['extra', 'omitted', ...rankTargets(editedColumn)] as const).map(getTargetChoice)}
          selectedValue={editedColumn.target}
          onSelect={(target) =>
            onChange({ targets: targets.map((current, index) => (index === editedIndex ? target : current)) })
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ badge: { maxWidth: '50%' } });

import { FIELD_NAMES, type FieldName, getField } from '@chockmark/core/logbook/fields/logbookFields';
import { foldText } from '@chockmark/core/text/foldText';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { ActionSheet } from '@/components/modals/ActionSheet';
import { TextPromptDialog } from '@/components/modals/TextPromptDialog';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import type { FlightEditor } from '@/features/logbook/hooks/useFlightEditor';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { readRecentFlights } from '@/storage/flightRepository';

const MAX_NAME_LENGTH = 60;

function createNameSchema(existingNames: readonly string[]): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name, such as Fuel.')
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
    .refine(
      (name) => !existingNames.map(foldText).includes(foldText(name)),
      'There is already a field with this name.',
    );
}

interface AddFieldRowProps {
  editor: FlightEditor;
  hiddenNames: readonly FieldName[];
  onAdd: (name: FieldName) => void;
}

/** Offers the hidden fields, the extra fields of recent flights, and a new extra field. */
export function AddFieldRow({ editor, hiddenNames, onAdd }: AddFieldRowProps): ReactElement {
  const { extraFields } = editor;
  const [openModal, setOpenModal] = useState<'fields' | 'name' | null>(null);
  const recentNames = useFlightQuery(['extraFieldNames'], async (reader) => [
    ...new Set(
      (await readRecentFlights(reader)).flatMap((flight) => flight.extraFields.map(({ name }) => name)),
    ),
  ]);
  const existingNames = [
    ...extraFields.map(({ name }) => name),
    ...FIELD_NAMES.map((name) => getField(name).label),
  ];
  const addExtraField = (name: string): void => editor.setExtraFields([...extraFields, { name, value: '' }]);
  const closeModal = (): void => setOpenModal(null);
  return (
    <>
      <RowGroup>
        <ListRow icon="plus" title="Add a field" trailing={null} onPress={() => setOpenModal('fields')} />
      </RowGroup>
      {openModal === 'fields' && (
        <ActionSheet
          title="Add a field"
          actions={[
            { title: 'A field of your own…', onPress: () => setOpenModal('name') },
            ...[
              ...hiddenNames.map((name) => ({ title: getField(name).label, onPress: () => onAdd(name) })),
              ...(recentNames ?? [])
                .filter((name) => !existingNames.includes(name))
                .map((name) => ({ title: name, onPress: () => addExtraField(name) })),
            ].sort((first, second) => first.title.localeCompare(second.title)),
          ]}
          onClose={closeModal}
        />
      )}
      {openModal === 'name' && (
        <TextPromptDialog
          title="A field of your own"
          label="Field name"
          initialValue=""
          schema={createNameSchema(existingNames)}
          onSave={addExtraField}
          onClose={closeModal}
        />
      )}
    </>
  );
}

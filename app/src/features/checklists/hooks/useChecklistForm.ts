import type { Checklist, ChecklistPhase } from '@chockmark/core/checklists/checklist';
import {
  applyDraft,
  checklistFormSchema,
  cleanItems,
} from '@chockmark/core/checklists/editing/checklistDraft';
import { areItemsEqual } from '@chockmark/core/checklists/editing/compareContent';
import { putEditedChecklist } from '@chockmark/core/checklists/editing/library';
import { recognizePhase } from '@chockmark/core/checklists/formats/proposePhase';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { updateChecklists } from '@/features/checklists/services/checklistOperations';
import { ItemDraft } from '@/features/checklists/store/itemDraft';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { type AsyncAction, useAsyncAction } from '@/utils/useAsyncAction';

interface ChecklistForm {
  control: Control<Pick<Checklist, 'title'>>;
  draft: ItemDraft;
  phase: ChecklistPhase;
  isDirty: boolean;
  selectPhase: (phase: ChecklistPhase) => void;
  saveAction: AsyncAction<[onSaved: () => void]>;
}

export function useChecklistForm(aircraftId: string, original: Checklist): ChecklistForm {
  const { database, services } = useRuntime();
  const [initialItems] = useState(() => cleanItems(original.items));
  const [draft] = useState(() => new ItemDraft(initialItems, services.createId));
  const areItemsDirty = useStore(draft.store, ({ items }) => !areItemsEqual(cleanItems(items), initialItems));
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { title: original.title },
    resolver: zodResolver(checklistFormSchema),
  });
  // The phase of a new checklist follows its title until the pilot selects one.
  const [selectedPhase, selectPhase] = useState(original.title === '' ? null : original.phase);
  const typedTitle = useWatch({ control, name: 'title' });
  const phase = selectedPhase ?? recognizePhase(typedTitle) ?? original.phase;

  const saveAction = useAsyncAction((onSaved: () => void) =>
    handleSubmit(async ({ title }) => {
      if (!draft.validateItems()) return;
      const checklist = applyDraft(
        original,
        { title, phase, items: draft.getItems() },
        services.clock.getNowMs(),
      );
      await updateChecklists(database, aircraftId, (library) => putEditedChecklist(library, checklist));
      onSaved();
    })(),
  );
  const isDirty = formState.isDirty || areItemsDirty || phase !== original.phase;
  return { control, draft, phase, isDirty, selectPhase, saveAction };
}

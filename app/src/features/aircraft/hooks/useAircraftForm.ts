import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import {
  type AircraftFields,
  type AircraftFormValues,
  applyFormDefaults,
  createAircraftFormSchema,
  createAircraftFormValues,
} from '@chockmark/core/aircraft/aircraftForm';
import { listForeignTemplateChecklists } from '@chockmark/core/checklists/editing/mergeImport';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import { InputError } from '@chockmark/core/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import { saveAircraft } from '@/features/aircraft/services/aircraftOperations';
import type { ChecklistSource } from '@/features/checklists/services/checklistSources';
import { useAircraftList, useChecklists } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { type AsyncAction, useAsyncAction } from '@/utils/useAsyncAction';
import { type PhotoDraft, usePhotoDraft } from './usePhotoDraft';

/** With `file` and `code`, the import opens once the aircraft is saved. */
export type SourceChoice = ChecklistSource | 'file' | 'code' | 'none';

export interface AircraftForm {
  control: Control<AircraftFormValues, unknown, AircraftFields>;
  photo: PhotoDraft;
  /** Undefined until the pilot chooses: a default could give a twin the emergency checklists of a single. */
  source: SourceChoice | undefined;
  category: string;
  /** Null unless a changed category leaves unedited template checklists of another one. */
  templateOffer: { isAccepted: boolean; setIsAccepted: (isAccepted: boolean) => void } | null;
  isDirty: boolean;
  selectSource: (source: SourceChoice) => void;
  selectCategory: (category: string) => void;
  saveAction: AsyncAction<[onSaved: (aircraft: Aircraft) => Promise<void> | void]>;
}

/** Holds the draft of `aircraft`, or of a new aircraft if it is undefined. */
export function useAircraftForm(aircraft: Aircraft | undefined, hasPendingImport: boolean): AircraftForm {
  const runtime = useRuntime();
  const aircraftId = aircraft?.id ?? null;
  const photo = usePhotoDraft(aircraft?.photoPath ?? null);
  const [source, setSource] = useState<SourceChoice | undefined>(
    aircraft || hasPendingImport ? 'none' : undefined,
  );
  const [isAccepted, setIsAccepted] = useState(true);
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    defaultValues: createAircraftFormValues(aircraft),
    resolver: zodResolver(createAircraftFormSchema(useAircraftList(), aircraftId)),
  });
  const copiedSource = typeof source === 'object' ? source : null;
  const category = useWatch({ control, name: 'category' });
  const library = useChecklists(copiedSource?.kind === 'aircraft' ? copiedSource.id : aircraftId) ?? [];
  const hasTemplateOffer =
    category !== (aircraft ?? copiedSource?.fields)?.category &&
    listForeignTemplateChecklists(library, getTemplateOrDefault(category).checklists).length > 0;

  const saveAction: AircraftForm['saveAction'] = useAsyncAction((onSaved) =>
    handleSubmit(async (fields) => {
      if (source === undefined)
        throw new InputError('Choose a template to start from, a file, a code or “No template”.');
      const replacesTemplate = hasTemplateOffer && isAccepted;
      const draft = { aircraftId, fields, photoChange: photo.change, source: copiedSource, replacesTemplate };
      await onSaved(await saveAircraft(runtime, draft));
    })(),
  );

  const changeDefaults = (previous?: Partial<AircraftFields>, next?: Partial<AircraftFields>): void => {
    const values = applyFormDefaults(
      getValues(),
      createAircraftFormValues(previous),
      createAircraftFormValues(next),
    );
    reset(values, { keepDefaultValues: true, keepErrors: true, keepIsSubmitted: true, keepFieldsRef: true });
  };

  return {
    control,
    photo,
    source,
    category,
    templateOffer: hasTemplateOffer ? { isAccepted, setIsAccepted } : null,
    isDirty: formState.isDirty || photo.change !== 'keep',
    selectSource(selectedSource) {
      const { tailwheel } = getTemplateOrDefault(category);
      const categoryFields = { category, tailwheel };
      changeDefaults(
        copiedSource?.fields ?? categoryFields,
        typeof selectedSource === 'object' ? selectedSource.fields : categoryFields,
      );
      setSource(selectedSource);
      saveAction.clearError();
    },
    selectCategory: (selectedCategory) =>
      changeDefaults(
        { tailwheel: getTemplateOrDefault(category).tailwheel },
        { category: selectedCategory, tailwheel: getTemplateOrDefault(selectedCategory).tailwheel },
      ),
    saveAction,
  };
}

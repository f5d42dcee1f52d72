import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import {
  type AircraftFields,
  createAircraftFormSchema,
  getAircraftFields,
} from '@chockmark/core/aircraft/aircraftForm';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import { InputError } from '@chockmark/core/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { saveAircraft } from '@/features/aircraft/services/aircraftOperations';
import type { ChecklistSource } from '@/features/checklists/services/checklistSources';
import { useAircraftList } from '@/runtime/hooks/useDatabase';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { type AsyncAction, useAsyncAction } from '@/utils/useAsyncAction';
import { type PhotoDraft, usePhotoDraft } from './usePhotoDraft';

interface AircraftForm {
  control: Control<AircraftFields>;
  photo: PhotoDraft;
  /** Undefined until the pilot chooses: a default could give a twin the emergency checklists of a single. */
  source: ChecklistSource | null | undefined;
  isDirty: boolean;
  selectSource: (source: ChecklistSource | null) => void;
  selectCategory: (defaults: Pick<AircraftFields, 'category' | 'tailwheel'>) => void;
  saveAction: AsyncAction<[onSaved: (aircraft: Aircraft) => void]>;
}

/** Holds the draft of `aircraft`, or of a new aircraft if it is undefined. */
export function useAircraftForm(aircraft: Aircraft | undefined): AircraftForm {
  const runtime = useRuntime();
  const aircraftId = aircraft?.id ?? null;
  const photo = usePhotoDraft(aircraft?.photoPath ?? null);
  const [source, setSource] = useState<ChecklistSource | null>();
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    defaultValues: getAircraftFields(aircraft),
    resolver: zodResolver(createAircraftFormSchema(useAircraftList(), aircraftId)),
  });

  const saveAction = useAsyncAction((onSaved: (aircraft: Aircraft) => void) =>
    handleSubmit(async (fields) => {
      if (!aircraft && source === undefined) {
        throw new InputError('Choose a template to start from, or “No template”.');
      }
      onSaved(await saveAircraft(runtime, { aircraftId, fields, photoChange: photo.change, source }));
    })(),
  );

  const selectCategory: AircraftForm['selectCategory'] = ({ category, tailwheel }) => {
    const previousDefaults = source ?? getTemplateOrDefault(getValues('category'));
    const isTailwheelOverridden = getValues('tailwheel') !== previousDefaults.tailwheel;
    if (!isTailwheelOverridden) setValue('tailwheel', tailwheel, { shouldDirty: true });
    setValue('category', category, { shouldDirty: true });
  };

  const selectSource: AircraftForm['selectSource'] = (selectedSource) => {
    if (selectedSource) selectCategory(selectedSource);
    setSource(selectedSource);
    saveAction.clearError();
  };

  const isDirty = formState.isDirty || photo.change !== 'keep';
  return { control, photo, source, isDirty, selectSource, selectCategory, saveAction };
}

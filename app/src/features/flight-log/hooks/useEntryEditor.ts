import type { EntryErrors, EntryField } from '@chockmark/core/logbook/editing/entryForm';
import { shiftTrackPoints } from '@chockmark/core/logbook/editing/entryTimes';
import type { RouteEnd } from '@chockmark/core/logbook/editing/locations';
import type { Flight } from '@chockmark/core/logbook/flight';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useFlightQuery } from '@/hooks/useFlightQuery';
import { useRuntime } from '@/runtime/RuntimeContext';
import { readTrack } from '@/storage/trackRepository';
import { type EntryDraft, useEntryDraft } from './useEntryDraft';

type Picker = RouteEnd | 'aircraft';

/** The state that the sections of the entry editor share. */
export interface EntryEditor extends EntryDraft {
  original: Flight;
  isNew: boolean;
  trackPoints: readonly TrackPoint[];
  /** Empty until the first attempt to save, so that a half-typed time is not marked. */
  visibleErrors: EntryErrors;
  /** Returns whether the draft is valid. If not, shows the errors and moves to the first. */
  validateDraft: () => boolean;
  registerInput: (field: EntryField, input: TextInput | null) => void;
  focusField: (field: EntryField) => void;
  openPicker: Picker | null;
  setOpenPicker: (picker: Picker | null) => void;
}

export function useEntryEditor(original: Flight, isNew: boolean): EntryEditor {
  const { services } = useRuntime();
  const draft = useEntryDraft(original, isNew);
  const [inputs] = useState(() => new Map<EntryField, TextInput | null>());
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [openPicker, setOpenPicker] = useState<Picker | null>(null);
  const { trackPath } = original;
  const storedPoints = useFlightQuery(
    useCallback(() => readTrack(services, trackPath), [services, trackPath]),
  );
  const trackPoints = useMemo(
    () => shiftTrackPoints(storedPoints ?? [], draft.timeShiftMs),
    [storedPoints, draft.timeShiftMs],
  );

  const focusField = (field: EntryField): void => inputs.get(field)?.focus();
  return {
    ...draft,
    original,
    isNew,
    trackPoints,
    visibleErrors: isSubmitted ? draft.errors : {},
    validateDraft() {
      const invalidField = (Object.keys(draft.form) as EntryField[]).find((field) => draft.errors[field]);
      setIsSubmitted(true);
      if (invalidField) focusField(invalidField);
      return !invalidField;
    },
    registerInput: (field, input) => void inputs.set(field, input),
    focusField,
    openPicker,
    setOpenPicker(picker) {
      Keyboard.dismiss();
      setOpenPicker(picker);
    },
  };
}

import type { FlightFormErrors, FlightFormField } from '@chockmark/core/logbook/editing/flightForm';
import type { RouteEnd } from '@chockmark/core/logbook/editing/locations';
import { shiftTrackPoints } from '@chockmark/core/logbook/editing/typedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';
import { useMemo, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { readTrack } from '@/storage/trackRepository';
import { type FlightDraft, useFlightDraft } from './useFlightDraft';

type Picker = RouteEnd | 'aircraft';

/** The state that the sections of the flight editor share. */
export interface FlightEditor extends FlightDraft {
  original: Flight;
  isNew: boolean;
  trackPoints: readonly TrackPoint[];
  /** Empty until the first attempt to save, so that a half-typed time is not marked. */
  visibleErrors: FlightFormErrors;
  /** Returns whether the draft is valid. If not, shows the errors and moves to the first. */
  validateDraft: () => boolean;
  registerInput: (field: FlightFormField, input: TextInput | null) => void;
  focusField: (field: FlightFormField) => void;
  openPicker: Picker | null;
  setOpenPicker: (picker: Picker | null) => void;
}

export function useFlightEditor(original: Flight, isNew: boolean): FlightEditor {
  const { services } = useRuntime();
  const draft = useFlightDraft(original, isNew);
  const [inputs] = useState(() => new Map<FlightFormField, TextInput | null>());
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [openPicker, setOpenPicker] = useState<Picker | null>(null);
  const { trackPath } = original;
  const storedPoints = useFlightQuery(['track', trackPath], () => readTrack(services, trackPath));
  const trackPoints = useMemo(
    () => shiftTrackPoints(storedPoints ?? [], draft.timeShiftMs),
    [storedPoints, draft.timeShiftMs],
  );

  const focusField = (field: FlightFormField): void => inputs.get(field)?.focus();
  return {
    ...draft,
    original,
    isNew,
    trackPoints,
    visibleErrors: isSubmitted ? draft.errors : {},
    validateDraft() {
      const invalidField = (Object.keys(draft.form) as FlightFormField[]).find(
        (field) => draft.errors[field],
      );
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

import {
  applyEntryForm,
  type EntryFormResult,
  validateNewEntry,
} from '@chockmark/core/logbook/editing/applyEntryForm';
import {
  createEntryForm,
  type EntryContext,
  type EntryField,
  type EntryForm,
} from '@chockmark/core/logbook/editing/entryForm';
import type { Flight } from '@chockmark/core/logbook/flight';
import { carryOverDetails } from '@chockmark/core/logbook/logbookDetails';
import { useCallback, useState } from 'react';

import { useFlightQuery } from '@/hooks/useFlightQuery';
import { useRuntime } from '@/runtime/RuntimeContext';
import type { DatabaseReader } from '@/storage/database';
import { findLastFlight } from '@/storage/flightRepository';
import { useAircraftList, useSetting } from '@/storage/hooks';

type FlightEdit = (flight: Flight) => Flight;

export interface EntryDraft extends EntryFormResult {
  form: EntryForm;
  context: EntryContext;
  isDirty: boolean;
  setText: (field: EntryField, text: string) => void;
  /** Rewrites a valid time or duration as the app displays it: `942` becomes `09:42`. */
  normalizeText: (field: EntryField) => void;
  /** Adds a change that is not typed, such as an airfield. */
  addEdit: (edit: FlightEdit) => void;
}

/**
 * Holds only what the pilot changed, and applies it to `original`. The recorder may update
 * an entry while its editor is open, and every other field then shows the new value.
 */
export function useEntryDraft(original: Flight, isNew: boolean): EntryDraft {
  const { clock } = useRuntime().services;
  const context: EntryContext = {
    timeReference: useSetting('timeReference'),
    durationFormat: useSetting('durationFormat'),
    aircraftList: useAircraftList(),
    getUtcOffsetMinutes: (timeMs) => clock.getUtcOffsetMinutes(timeMs),
  };
  const [typedTexts, setTypedTexts] = useState<Partial<EntryForm>>({});
  const [edits, setEdits] = useState<readonly FlightEdit[]>([]);

  const tailNumber = isNew ? (typedTexts.tailNumber ?? original.tailNumber) : '';
  const lastFlight = useFlightQuery(
    useCallback(
      async (reader: DatabaseReader) => (tailNumber ? findLastFlight(reader, tailNumber) : undefined),
      [tailNumber],
    ),
  );
  const base = edits.reduce(
    (flight, edit) => edit(flight),
    isNew ? { ...original, details: carryOverDetails(lastFlight?.details) } : original,
  );
  const baseForm = createEntryForm(base, context);
  const form = { ...baseForm, ...typedTexts };
  const result = applyEntryForm(base, form, context);

  const setText = (field: EntryField, text: string): void =>
    setTypedTexts(({ [field]: _replaced, ...others }) =>
      text === baseForm[field] ? others : { ...others, [field]: text },
    );
  return {
    ...result,
    errors: isNew ? { ...validateNewEntry(form), ...result.errors } : result.errors,
    form,
    context,
    isDirty: edits.length > 0 || Object.keys(typedTexts).length > 0,
    setText,
    normalizeText: (field) => {
      const text = createEntryForm(result.flight, context)[field];
      if (field in typedTexts && !result.errors[field]) setText(field, text);
    },
    addEdit: (edit) => setEdits((previous) => [...previous, edit]),
  };
}

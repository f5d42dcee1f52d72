import {
  applyFlightForm,
  type FlightFormResult,
  validateNewFlight,
} from '@chockmark/core/logbook/editing/applyFlightForm';
import {
  createFlightForm,
  type FlightFormContext,
  type FlightFormField,
  type FlightForm,
} from '@chockmark/core/logbook/editing/flightForm';
import { applyClockChange } from '@chockmark/core/logbook/editing/typedTimes';
import { carryOverDetails } from '@chockmark/core/logbook/fields/fieldValues';
import type { ExtraField, Flight } from '@chockmark/core/logbook/flight';
import { useState } from 'react';

import { useAircraftList, useSetting } from '@/runtime/hooks/useDatabase';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { findLastFlight } from '@/storage/flightRepository';
import { useMeterTexts } from './useMeterTexts';

type FlightEdit = (flight: Flight) => Flight;

export interface FlightDraft extends FlightFormResult {
  form: FlightForm;
  context: FlightFormContext;
  isDirty: boolean;
  setText: (field: FlightFormField, text: string) => void;
  /** Rewrites a valid time or duration as the app displays it: `942` becomes `09:42`. */
  normalizeText: (field: FlightFormField) => void;
  /** Adds a change that is not typed, such as an airfield. */
  addEdit: (edit: FlightEdit) => void;
  /** The extra fields as typed. `flight` has those that are not empty. */
  extraFields: readonly ExtraField[];
  setExtraFields: (extraFields: readonly ExtraField[]) => void;
  /** The latest flight of the same aircraft. */
  lastFlight: Flight | null;
}

/**
 * Holds only what the pilot changed, and applies it to `original`. The recorder may update
 * a flight while its editor is open, and every other field then shows the new value.
 */
export function useFlightDraft(original: Flight, isNew: boolean): FlightDraft {
  const { clock } = useRuntime().services;
  const context: FlightFormContext = {
    timeReference: useSetting('timeReference'),
    durationFormat: useSetting('durationFormat'),
    aircraftList: useAircraftList(),
    getUtcOffsetMinutes: (timeMs) => clock.getUtcOffsetMinutes(timeMs),
  };
  const [typedTexts, setTypedTexts] = useState<Partial<FlightForm>>({});
  const [edits, setEdits] = useState<readonly FlightEdit[]>([]);
  const [typedExtraFields, setExtraFields] = useState<readonly ExtraField[] | null>(null);
  const usualFunction = useSetting('usualFunction');

  const tailNumber = typedTexts.tailNumber ?? original.tailNumber;
  const lastFlight = useFlightQuery(['lastFlight', tailNumber], async (reader) =>
    tailNumber ? findLastFlight(reader, tailNumber) : undefined,
  );
  const base = edits.reduce(
    (flight, edit) => edit(flight),
    isNew
      ? { ...original, details: carryOverDetails(lastFlight?.details, usualFunction) }
      : applyClockChange(original, context),
  );
  const storedForm = createFlightForm(base, context);
  const meterTexts = useMeterTexts({ base, form: { ...storedForm, ...typedTexts }, typedTexts, context });
  const baseForm = { ...storedForm, ...meterTexts };
  const form = { ...baseForm, ...typedTexts };
  const result = applyFlightForm(base, form, context);
  const extraFields = typedExtraFields ?? original.extraFields;

  const setText = (field: FlightFormField, text: string): void =>
    setTypedTexts(({ [field]: _replaced, ...retainedTexts }) =>
      text === baseForm[field] ? retainedTexts : { ...retainedTexts, [field]: text },
    );
  return {
    ...result,
    flight: { ...result.flight, extraFields: extraFields.filter(({ value }) => value.trim() !== '') },
    extraFields,
    setExtraFields,
    lastFlight,
    errors: isNew ? { ...validateNewFlight(form), ...result.errors } : result.errors,
    form,
    context,
    isDirty: edits.length > 0 || typedExtraFields !== null || Object.keys(typedTexts).length > 0,
    setText,
    normalizeText: (field) => {
      const text = createFlightForm(result.flight, context)[field];
      if (field in typedTexts && !result.errors[field]) setText(field, text);
    },
    addEdit: (edit) => setEdits((previous) => [...previous, edit]),
  };
}

import type { Flight } from '@chockmark/core/logbook/flight';
import {
  formatMeterHours,
  type MeterReadings,
  parseMeterReadings,
  storeMeterReadings,
} from '@chockmark/core/logbook/meters/meterIntervals';
import { useState } from 'react';

import { type AircraftMeterInterval, saveMeterInterval } from '@/features/logbook/services/meters';
import { useRuntime } from '@/runtime/hooks/useRuntime';

type MeterTexts = Record<keyof MeterReadings, string>;

/** An interval with the readings as they are typed. */
export interface MeterDraft extends AircraftMeterInterval {
  texts: MeterTexts;
  errorMessage: string | null;
  isChanged: boolean;
}

export interface MeterForm {
  drafts: MeterDraft[];
  /** True from a refused save to the next keystroke, so that a half-typed reading shows no error. */
  showsErrors: boolean;
  /** Returns `flight` as the typed readings will store it. */
  applyDrafts: (flight: Flight) => Flight;
  setText: (draft: MeterDraft, field: keyof MeterReadings, text: string) => void;
  /** Saves the changed readings that are valid. Returns false if one is not. */
  saveDrafts: () => Promise<boolean>;
}

export function useMeterForm(intervals: readonly AircraftMeterInterval[]): MeterForm {
  const runtime = useRuntime();
  const [showsErrors, setShowsErrors] = useState(false);
  // Saved texts apply only until `intervals` is read again, so that a later edit of the entry shows.
  const [edits, setEdits] = useState<Record<string, { texts: MeterTexts; savedOver?: typeof intervals }>>({});

  const drafts = intervals.map((interval): MeterDraft => {
    const edit = edits[interval.id];
    if (!edit || (edit.savedOver ?? intervals) !== intervals) {
      const texts = { start: formatMeterHours(interval.start), end: formatMeterHours(interval.end) };
      return { ...interval, texts, errorMessage: null, isChanged: false };
    }
    const draft = {
      ...interval,
      ...parseMeterReadings(edit.texts),
      texts: edit.texts,
      isChanged: !edit.savedOver,
    };
    if (draft.errorMessage !== null) return draft;
    return { ...draft, flights: storeMeterReadings(draft, draft.meter, draft.aircraft.isMeterLoggedTotal) };
  });

  return {
    drafts,
    showsErrors,
    applyDrafts: (flight) =>
      drafts.flatMap(({ flights }) => flights).find(({ id }) => id === flight.id) ?? flight,
    setText({ id, texts }, field, text) {
      setShowsErrors(false);
      setEdits({ ...edits, [id]: { texts: { ...texts, [field]: text } } });
    },
    async saveDrafts() {
      setShowsErrors(true);
      for (const draft of drafts.filter(({ isChanged, errorMessage }) => isChanged && !errorMessage)) {
        await saveMeterInterval(runtime, draft);
        const { id, texts } = draft;
        setEdits((current) =>
          current[id]?.texts === texts ? { ...current, [id]: { texts, savedOver: intervals } } : current,
        );
      }
      return drafts.every(({ errorMessage }) => errorMessage === null);
    },
  };
}

import { createNewEntry } from '@chockmark/core/logbook/editing/newEntry';
import type { Flight } from '@chockmark/core/logbook/flight';
import { type ReactElement, useCallback, useState } from 'react';

import { useToday } from '@/components/dates/useToday';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { EntryEditorForm } from '@/features/flight-log/components/editor/EntryEditorForm';
import { useFlightQuery } from '@/hooks/useFlightQuery';
import type { StackScreenProps } from '@/navigation/routes';
import { useRuntime } from '@/runtime/RuntimeContext';
import { selectLastUsedAircraft } from '@/storage/aircraftRepository';
import type { DatabaseReader } from '@/storage/database';
import { findFlight, type FlightReference } from '@/storage/flightRepository';

export function EntryEditorScreen({ route }: StackScreenProps<'EntryEditor'>): ReactElement {
  const reference = route.params.flight;
  return reference ? <StoredEntryEditor key={reference.id} {...reference} /> : <NewEntryEditor />;
}

function NewEntryEditor(): ReactElement {
  const { database, services } = useRuntime();
  const today = useToday();
  const [entry] = useState(() =>
    createNewEntry({
      id: services.createId(),
      date: today,
      aircraft: selectLastUsedAircraft(database.store.getState()),
      getUtcOffsetMinutes: (timeMs) => services.clock.getUtcOffsetMinutes(timeMs),
    }),
  );
  return <EntryEditorForm isNew original={entry} />;
}

function StoredEntryEditor({ id, date }: FlightReference): ReactElement {
  const result = useFlightQuery(
    useCallback(
      async (reader: DatabaseReader) => ({ flight: await findFlight(reader, { id, date }) }),
      [id, date],
    ),
  );
  // The form outlives a deleted entry, so that it does not vanish while the screen closes.
  const [flight, setFlight] = useState<Flight | null>(null);
  if (result?.flight && result.flight !== flight) setFlight(result.flight);

  if (flight) return <EntryEditorForm isNew={false} original={flight} />;
  return (
    <Screen title="Entry">
      {result && (
        <EmptyState
          icon="book-remove-outline"
          title="Entry not found"
          message="It was deleted or merged. Go back to the flight log."
        />
      )}
    </Screen>
  );
}

import { createNewFlight } from '@chockmark/core/logbook/editing/newFlight';
import type { Flight } from '@chockmark/core/logbook/flight';
import { type ReactElement, useState } from 'react';

import { useToday } from '@/components/dates/useToday';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { FlightEditorForm } from '@/features/logbook/components/editor/FlightEditorForm';
import type { StackScreenProps } from '@/routes/routes';
import { useFlightQuery } from '@/runtime/hooks/useFlightQuery';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { selectLastUsedAircraft } from '@/storage/aircraftRepository';
import { findFlight, type FlightReference } from '@/storage/flightRepository';

export function FlightEditorScreen({ route }: StackScreenProps<'FlightEditor'>): ReactElement {
  const reference = route.params.flight;
  return reference ? <StoredFlightEditor key={reference.id} {...reference} /> : <NewFlightEditor />;
}

function NewFlightEditor(): ReactElement {
  const { database, services } = useRuntime();
  const today = useToday();
  const [flight] = useState(() =>
    createNewFlight({
      id: services.createId(),
      date: today,
      nowMs: services.clock.getNowMs(),
      aircraft: selectLastUsedAircraft(database.store.getState()),
      getUtcOffsetMinutes: (timeMs) => services.clock.getUtcOffsetMinutes(timeMs),
    }),
  );
  return <FlightEditorForm isNew original={flight} />;
}

function StoredFlightEditor({ id, date }: FlightReference): ReactElement {
  const result = useFlightQuery(['flight', id, date], async (reader) => ({
    flight: await findFlight(reader, { id, date }),
  }));
  // The form outlives a deleted flight, so that it does not vanish while the screen closes.
  const [flight, setFlight] = useState<Flight | null>(null);
  if (result?.flight && result.flight !== flight) setFlight(result.flight);

  if (flight) return <FlightEditorForm isNew={false} original={flight} />;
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

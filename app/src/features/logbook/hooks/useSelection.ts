import type { Flight } from '@chockmark/core/logbook/flight';
import { useCallback, useMemo, useState } from 'react';

import type { FlightReference } from '@/storage/flightRepository';
import { getFlightReference } from '@/storage/flightSelection';

export interface Selection {
  /** The selected flights that are visible, by id; no action reaches the others. Null outside selection mode. */
  selectedFlights: ReadonlyMap<string, FlightReference> | null;
  hiddenCount: number;
  /** Enters selection mode if necessary. */
  setSelected: (flights: readonly Flight[], isSelected: boolean) => void;
  endSelection: () => void;
}

export function useSelection(selectVisible: (flights: readonly Flight[]) => Flight[]): Selection {
  const [flightsById, setFlightsById] = useState<ReadonlyMap<string, Flight> | null>(null);
  const setSelected = useCallback<Selection['setSelected']>((flights, isSelected) => {
    setFlightsById((previous) => {
      const next = new Map(previous);
      for (const flight of flights) {
        if (isSelected) next.set(flight.id, flight);
        else next.delete(flight.id);
      }
      return next;
    });
  }, []);
  const endSelection = useCallback(() => setFlightsById(null), []);
  const selectedFlights = useMemo(
    () =>
      flightsById &&
      new Map(
        selectVisible([...flightsById.values()]).map((flight) => [flight.id, getFlightReference(flight)]),
      ),
    [flightsById, selectVisible],
  );
  const hiddenCount = (flightsById?.size ?? 0) - (selectedFlights?.size ?? 0);
  return { selectedFlights, hiddenCount, setSelected, endSelection };
}

import { useCallback, useState } from 'react';

import type { FlightReference } from '@/storage/flightRepository';

export interface Selection {
  /** Null outside selection mode. */
  selectedFlights: ReadonlyMap<string, FlightReference> | null;
  /** Enters selection mode if necessary. */
  setSelected: (flights: readonly FlightReference[], isSelected: boolean) => void;
  endSelection: () => void;
}

export function useSelection(): Selection {
  const [selectedFlights, setSelectedFlights] = useState<Selection['selectedFlights']>(null);
  const setSelected = useCallback<Selection['setSelected']>((flights, isSelected) => {
    setSelectedFlights((previous) => {
      const next = new Map(previous);
      for (const { id, date } of flights) {
        if (isSelected) next.set(id, { id, date });
        else next.delete(id);
      }
      return next;
    });
  }, []);
  const endSelection = useCallback(() => setSelectedFlights(null), []);
  return { selectedFlights, setSelected, endSelection };
}

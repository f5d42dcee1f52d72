import type { Totals } from '@chockmark/core/logbook/totals';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useDatabaseState } from '../../../storage/hooks';
import type { FlightSelection } from '../../flight-log/services/readSelectedFlights';
import { readSelectionTotals } from '../services/readSelectionTotals';

/** Returns null while the flights are read. `selection` must keep its identity between renders. */
export function useSelectionTotals(selection: FlightSelection): Totals | null {
  const { database } = useRuntime();
  const { showBoundary } = useErrorBoundary();
  // Replaced at every change to a flight.
  const subtotals = useDatabaseState((state) => state.subtotals);
  const [result, setResult] = useState<{ selection: FlightSelection; totals: Totals } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    readSelectionTotals(database, selection).then((totals) => {
      if (isCurrent) setResult({ selection, totals });
    }, showBoundary);
    return () => {
      isCurrent = false;
    };
  }, [database, selection, subtotals, showBoundary]);

  return result?.selection === selection ? result.totals : null;
}

import { AIRCRAFT_CLASS_DEFINITIONS } from '@chockmark/core/aircraft/aircraftClasses';
import { getDisplayedDate, type TimeReference } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import { isSimulatorSession } from '@chockmark/core/logbook/flightTimes';
import { getFlightTotals, sumTotals, type Totals } from '@chockmark/core/logbook/totals';
import { forEachInBatches, type ReportProgress } from '@chockmark/core/progress';

export interface TotalsGroup {
  title: string;
  totals: Totals;
}

const GROUP_TITLES = {
  type: ({ aircraftType }: Flight) => aircraftType.trim() || 'No type',
  class: ({ aircraftClass }: Flight) =>
    aircraftClass ? AIRCRAFT_CLASS_DEFINITIONS[aircraftClass].label : 'No class',
  year: (flight: Flight, timeReference: TimeReference) => getDisplayedDate(flight, timeReference).slice(0, 4),
};

export type TotalsGrouping = keyof typeof GROUP_TITLES;

export interface TotalsBreakdown {
  totals: Totals;
  /** The block time that is logged under no function. */
  unassignedMinutes: number;
  /** Years are ordered newest first, and the other groups by their time. */
  groupings: { name: TotalsGrouping; groups: TotalsGroup[] }[];
}

export function lacksFunction(flight: Flight): boolean {
  return (
    !flight.details.pilotFunction && !flight.details.manualFunctionMinutes && !isSimulatorSession(flight)
  );
}

function getLongerMinutes({ totals }: TotalsGroup): number {
  return Math.max(totals.blockMinutes, totals.flightMinutes);
}

/** `flights` are ordered newest first. Spellings of one type, such as `PA-28` and `pa28`, form one group. */
export async function getTotalsBreakdown(
  flights: readonly Flight[],
  timeReference: TimeReference,
  reportProgress?: ReportProgress,
): Promise<TotalsBreakdown> {
  const groupings = (Object.keys(GROUP_TITLES) as TotalsGrouping[]).map((name) => ({
    name,
    membersByKey: new Map<string, { title: string; subtotals: Totals[] }>(),
  }));
  const allSubtotals: Totals[] = [];
  let unassignedMinutes = 0;
  await forEachInBatches(flights, reportProgress, (flight) => {
    const totals = getFlightTotals(flight);
    allSubtotals.push(totals);
    if (isSimulatorSession(flight)) return;
    if (lacksFunction(flight)) unassignedMinutes += totals.blockMinutes;
    for (const { name, membersByKey } of groupings) {
      const title = GROUP_TITLES[name](flight, timeReference);
      const key = title.toLowerCase().replace(/[\s-]/g, '');
      if (!membersByKey.has(key)) membersByKey.set(key, { title, subtotals: [] });
      membersByKey.get(key)?.subtotals.push(totals);
    }
  });
  return {
    totals: sumTotals(allSubtotals),
    unassignedMinutes,
    groupings: groupings.map(({ name, membersByKey }) => {
      const groups = [...membersByKey.values()].map(({ title, subtotals }) => ({
        title,
        totals: sumTotals(subtotals),
      }));
      if (name !== 'year') groups.sort((first, second) => getLongerMinutes(second) - getLongerMinutes(first));
      return { name, groups };
    }),
  };
}

import type { Flight } from '@chockmark/core/logbook/flight';
import { compareFlightsNewestFirst } from '@chockmark/core/logbook/flightTimes';

export function sortOldestFirst(flights: readonly Flight[]): Flight[] {
  return [...flights].sort((first, second) => compareFlightsNewestFirst(second, first));
}

import type { Flight } from '../flight';
import { compareFlightsNewestFirst } from '../flightTimes';

export function sortOldestFirst(flights: readonly Flight[]): Flight[] {
  return [...flights].sort((first, second) => compareFlightsNewestFirst(second, first));
}

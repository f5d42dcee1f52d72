import { getDisplayOffsetMinutes, getTimeZoneFields } from '@chockmark/core/logbook/displayedTimes';
import type { Flight } from '@chockmark/core/logbook/flight';
import { getBlockMinutes, getFlightMinutes, getStartTime } from '@chockmark/core/logbook/flightTimes';
import { getDateAt } from '@chockmark/core/time/calendarDate';
import isEqual from 'fast-deep-equal';

import type { Partition } from './cutFlight';
import type { FlightPair } from './mergedParts';
import { hasFlown } from './mergeFlights';

export interface DistributionContext {
  flight: Flight;
  firstEventCount: number;
  /** The first part's share of the track length, in 0..1. */
  firstTrackFraction: number;
}

type Property = keyof Flight;
type PartChanges = [first: Partial<Flight>, second: Partial<Flight>];
type Distribute = (property: Property, parts: FlightPair, context: DistributionContext) => PartChanges;

function createAssignment(selectParts: (parts: FlightPair) => [boolean, boolean]): Distribute {
  return (property, parts, { flight }) => {
    const change = { [property]: flight[property] };
    const [changesFirst, changesSecond] = selectParts(parts);
    return [changesFirst ? change : {}, changesSecond ? change : {}];
  };
}

const assignToFirst = createAssignment(() => [true, false]);
const assignToSecond = createAssignment(() => [false, true]);
const assignToBoth = createAssignment(() => [true, true]);
const assignToDeparture = createAssignment(([first]) => [hasFlown(first), !hasFlown(first)]);
const assignToArrival = createAssignment(([, second]) => [!hasFlown(second), hasFlown(second)]);

/** The second part keeps its count as far as possible, and the first gets the remainder. */
const divideCount: Distribute = (property, [, second], { flight }) => {
  const totalCount = Number(flight[property]);
  const secondCount = Math.min(totalCount, Number(second[property]));
  return [{ [property]: totalCount - secondCount }, { [property]: secondCount }];
};

/** A typed duration is divided in proportion to the durations of the parts. */
function createDurationDivision(getMinutes: (flight: Flight) => number | null): Distribute {
  return (property, [first, second], { flight }) => {
    const totalMinutes = flight[property];
    if (typeof totalMinutes !== 'number') return [{}, {}];
    const getWeight = (part: Flight): number =>
      Math.max(1, getMinutes(part) ?? getFlightMinutes(part) ?? getBlockMinutes(part) ?? 0);
    const getChange = (part: Flight, minutes: number): Partial<Flight> =>
      minutes === getMinutes(part) ? {} : { [property]: minutes };
    const firstMinutes = Math.round(
      (totalMinutes * getWeight(first)) / (getWeight(first) + getWeight(second)),
    );
    return [getChange(first, firstMinutes), getChange(second, totalMinutes - firstMinutes)];
  };
}

const divideEvents: Distribute = (_property, _parts, { flight, firstEventCount }) => [
  { events: flight.events.slice(0, firstEventCount) },
  { events: flight.events.slice(firstEventCount) },
];

const divideViaIdents: Distribute = (_property, [first], { flight: { viaIdents } }) => {
  const stopIndex = viaIdents.indexOf(first.arrIdent ?? '');
  const firstCount = stopIndex < 0 ? first.viaIdents.length : stopIndex;
  return [
    { viaIdents: viaIdents.slice(0, firstCount) },
    { viaIdents: viaIdents.slice(stopIndex < 0 ? firstCount : stopIndex + 1) },
  ];
};

const divideDistance: Distribute = (_property, _parts, { flight, firstTrackFraction }) => [
  { distanceNm: flight.distanceNm * firstTrackFraction },
  { distanceNm: flight.distanceNm * (1 - firstTrackFraction) },
];

const divideTimeZone: Distribute = (_property, [first, second], { flight }) => {
  const getOffsetMinutes = (timeMs: number): number => getDisplayOffsetMinutes(flight, 'local', timeMs);
  return [getTimeZoneFields(first, getOffsetMinutes), getTimeZoneFields(second, getOffsetMinutes)];
};

const divideDate: Distribute = (_property, [, second], { flight: { date } }) => [
  { date },
  { date: getDateAt(getStartTime(second) ?? date) },
];

/** In order of application. Null leaves the parts their own value. */
const DISTRIBUTIONS: Record<Property, Distribute | null> = {
  blockOff: assignToFirst,
  takeOff: assignToDeparture,
  depIdent: assignToDeparture,
  depName: assignToDeparture,
  depPosition: assignToDeparture,
  landing: assignToArrival,
  arrIdent: assignToArrival,
  arrName: assignToArrival,
  arrPosition: assignToArrival,
  blockOn: assignToSecond,
  date: divideDate,
  utcOffsetMinutes: divideTimeZone,
  clockChange: divideTimeZone,
  events: divideEvents,
  viaIdents: divideViaIdents,
  landingCount: divideCount,
  goAroundCount: divideCount,
  distanceNm: divideDistance,
  manualFlightMinutes: createDurationDivision(getFlightMinutes),
  manualBlockMinutes: createDurationDivision(getBlockMinutes),
  aircraftId: assignToBoth,
  tailNumber: assignToBoth,
  aircraftType: assignToBoth,
  aircraftClass: assignToBoth,
  tailwheel: assignToBoth,
  remarks: assignToBoth,
  reviewReasons: assignToBoth,
  unobservedInterval: assignToBoth,
  sourceKeys: assignToFirst,
  extraFields: assignToFirst,
  id: null,
  sequenceNumber: null,
  trackPath: null,
  mergedIds: null,
  mergedFrom: null,
  editedByHand: null,
  details: null,
};

/** Returns `parts` with each property, except the details, in which `context.flight` differs from `whole`. */
export function distributeChanges({ parts, whole }: Partition, context: DistributionContext): FlightPair {
  return (Object.keys(DISTRIBUTIONS) as Property[]).reduce<FlightPair>(([first, second], property) => {
    const distribute = DISTRIBUTIONS[property];
    if (!distribute || isEqual(context.flight[property], whole[property])) return [first, second];
    const [firstChanges, secondChanges] = distribute(property, [first, second], context);
    return [
      { ...first, ...firstChanges },
      { ...second, ...secondChanges },
    ];
  }, parts);
}

import type { Position } from '@chockmark/core/geo/position';
import { METERS_PER_FOOT, MPS_PER_KT } from '@chockmark/core/geo/units';

import { FlightBuilder, type FlightOptions, type Scenario, type ScenarioAirfield } from './flightBuilder';
import { EDMA, EDML } from './scenarioAirfields';
import type { TrackBuilder } from './trackBuilder';

export type ScenarioOptions = Partial<FlightOptions> & Pick<FlightOptions, 'startTimeMs'>;

/** Returns an aircraft that has stood for 20 s, by default at Augsburg (EDMA). */
export function createParkedAircraft(options: ScenarioOptions): FlightBuilder {
  return new FlightBuilder({ ...options, departure: options.departure ?? EDMA }).stopFor(20);
}

/** Returns a flight that has taxied and climbed to 500 ft. */
export function createDeparture(options: ScenarioOptions): FlightBuilder {
  return createParkedAircraft(options).taxiToRunway().flyTakeOff();
}

/** Appends a leg to `destination`, or two circuits without one, and parks for `parkedDurationS`. */
export function flyLeg(
  flight: FlightBuilder,
  destination: ScenarioAirfield | null,
  parkedDurationS?: number,
): FlightBuilder {
  flight.taxiToRunway().flyTakeOff();
  if (destination) flight.flyTo(destination);
  else flight.flyCircuit().flyTouchAndGo().flyCircuit();
  return flight.flyFullStop().taxiToParking(parkedDurationS);
}

/** Appends a level drive without a final stop. */
export function driveTo<Builder extends TrackBuilder>(
  track: Builder,
  destination: Position,
  speedKt: number,
): Builder {
  return track.moveFor(10, { speedKt }).moveTo(destination);
}

/** One landing, by default at Landshut (EDML) after about 30 minutes. Ends 150 s after block-on. */
export function createCrossCountryScenario(
  options: ScenarioOptions & { arrival?: ScenarioAirfield },
): Scenario {
  return createDeparture(options)
    .flyTo(options.arrival ?? EDML)
    .flyFullStop()
    .taxiToParking()
    .buildScenario();
}

/** `touchAndGoCount` circuits (default 2) with a touch-and-go, and one with a full stop. */
export function createCircuitScenario(options: ScenarioOptions & { touchAndGoCount?: number }): Scenario {
  const flight = createDeparture(options);
  for (let index = 0; index < (options.touchAndGoCount ?? 2); index++) flight.flyCircuit().flyTouchAndGo();
  return flight.flyCircuit().flyFullStop().taxiToParking().buildScenario();
}

/** One circuit with a go-around from 150 ft, and one with a full stop. */
export function createGoAroundScenario(options: ScenarioOptions): Scenario {
  return createDeparture(options)
    .flyCircuit()
    .flyGoAround()
    .flyCircuit()
    .flyFullStop()
    .taxiToParking()
    .buildScenario();
}

export interface RoadOptions {
  hillHeightFt: number;
  gradientPercent: number;
  /** Ascents and descents; an odd count ends on a hill. */
  slopeCount: number;
}

/** 130 km/h. */
const MOTORWAY_SPEED_KT = 70;

/** Appends a drive to the west at motorway speed, without a final stop. */
export function driveOverHills(track: TrackBuilder, road: RoadOptions): TrackBuilder {
  const baseAltitudeFt = track.current.altitudeFt;
  const slopeLengthM = (road.hillHeightFt * METERS_PER_FOOT * 100) / road.gradientPercent;
  track.moveFor(20, { speedKt: MOTORWAY_SPEED_KT, courseDeg: 270 });
  for (let index = 0; index < road.slopeCount; index++) {
    const altitudeFt = baseAltitudeFt + (index % 2 === 0 ? road.hillHeightFt : 0);
    track.moveFor(slopeLengthM / (MOTORWAY_SPEED_KT * MPS_PER_KT), { altitudeFt });
  }
  return track;
}

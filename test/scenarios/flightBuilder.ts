import type { GpsFix } from '@chockmark/core/geo/fix';
import {
  getDestination,
  getDistanceNm,
  getTrueBearingDeg,
  type Position,
  toRadians,
} from '@chockmark/core/geo/position';
import type { RunwayEventType } from '@chockmark/core/logbook/flight';

import { AIRCRAFT_PERFORMANCE, type AircraftPerformance } from './aircraftPerformance';
import { TrackBuilder } from './trackBuilder';

export type ScenarioAirfield = Position & { elevationFt: number };

export interface FlightOptions {
  startTimeMs: number;
  departure: ScenarioAirfield;
  aircraft?: AircraftPerformance;
  /** Of every runway in the scenario. The wind blows straight down it. */
  runwayCourseDeg?: number;
  headwindKt?: number;
}

/** A track with the true times of what happened in it. */
export interface Scenario {
  fixes: GpsFix[];
  events: { type: RunwayEventType; timeMs: number }[];
  blockOffMs: number;
  blockOnMs: number;
}

const TAXI_SPEED_KT = 10;
/** Leads to an apron beside the runway instead of back to its start. */
const PARKING_TURN_DEG = 150;
const CIRCUIT_HEIGHT_FT = 1000;
const FINAL_HEIGHT_FT = 500;
const DECISION_HEIGHT_FT = 150;
const DESCENT_FPM = 550;
/** Shares of the approach speed. */
const TOUCHDOWN_SPEED_RATIO = 0.85;
const TOUCH_AND_GO_SPEED_RATIO = 0.65;
const CLIMB_SPEED_RATIO = 1.12;
const CIRCUIT_SPEED_RATIO = 1.3;

/** Composes manoeuvres. `flyCircuit` and `flyTo` end on short final, ready for a landing or a go-around. */
export class FlightBuilder extends TrackBuilder {
  private readonly aircraft: AircraftPerformance;
  private readonly runwayCourseDeg: number;
  private readonly headwindKt: number;
  private readonly events: Scenario['events'] = [];
  private airfield: ScenarioAirfield;
  private blockOffMs: number | null = null;
  private blockOnMs: number | null = null;

  constructor(options: FlightOptions) {
    super({ ...options.departure, timeMs: options.startTimeMs, altitudeFt: options.departure.elevationFt });
    this.airfield = options.departure;
    this.aircraft = options.aircraft ?? AIRCRAFT_PERFORMANCE.trainer;
    this.runwayCourseDeg = options.runwayCourseDeg ?? 70;
    this.headwindKt = options.headwindKt ?? 0;
  }

  /** Taxis from the parking position, or back after a landing, and holds short of the runway. */
  taxiToRunway(holdDurationS = 30): this {
    this.blockOffMs ??= this.current.timeMs;
    return this.taxiFor(60, this.runwayCourseDeg + 180).stopFor(holdDurationS);
  }

  taxiToParking(parkedDurationS = 150): this {
    this.taxiFor(60, this.runwayCourseDeg + PARKING_TURN_DEG);
    this.blockOnMs = this.current.timeMs;
    return this.stopFor(parkedDurationS);
  }

  flyTakeOff(): this {
    this.moveFor(18, {
      speedKt: this.aircraft.liftOffSpeedKt - this.headwindKt,
      courseDeg: this.runwayCourseDeg,
    });
    return this.addEvent('take-off').climbTo(FINAL_HEIGHT_FT);
  }

  /** Climbs on the current course to `heightFt` above the last airfield. */
  climbTo(heightFt: number): this {
    const altitudeFt = this.airfield.elevationFt + heightFt;
    const durationS = ((altitudeFt - this.current.altitudeFt) / this.aircraft.climbFpm) * 60;
    const speedKt = this.getGroundSpeedKt(
      this.aircraft.approachSpeedKt * CLIMB_SPEED_RATIO,
      this.current.courseDeg,
    );
    return this.moveFor(durationS, { altitudeFt, speedKt });
  }

  flyCircuit(): this {
    const airspeedKt = this.aircraft.approachSpeedKt * CIRCUIT_SPEED_RATIO;
    const crosswindStart = this.current;
    this.setMotion({ courseDeg: this.runwayCourseDeg - 90 }).climbTo(CIRCUIT_HEIGHT_FT);
    const finalStart = this.getFinalStart();
    const baseStart = getDestination(
      finalStart,
      this.runwayCourseDeg - 90,
      getDistanceNm(crosswindStart, this.current),
    );
    return this.flyLeg(baseStart, airspeedKt, this.current.altitudeFt)
      .flyLeg(finalStart, this.aircraft.approachSpeedKt, this.airfield.elevationFt + FINAL_HEIGHT_FT)
      .flyFinal();
  }

  /** Cruises at `heightFt` above the higher of the two airfields. */
  flyTo(destination: ScenarioAirfield, heightFt = 2500): this {
    const climbFt = heightFt + Math.max(0, destination.elevationFt - this.airfield.elevationFt);
    this.setMotion({ courseDeg: getTrueBearingDeg(this.current, destination) }).climbTo(climbFt);
    this.airfield = destination;
    const { cruiseSpeedKt } = this.aircraft;
    const finalStart = this.getFinalStart();
    const finalAltitudeFt = destination.elevationFt + FINAL_HEIGHT_FT;
    const descentNm = (((this.current.altitudeFt - finalAltitudeFt) / DESCENT_FPM) * cruiseSpeedKt) / 60;
    const descentStart = getDestination(
      finalStart,
      getTrueBearingDeg(finalStart, this.current),
      Math.min(descentNm, 0.8 * getDistanceNm(this.current, finalStart)),
    );
    return this.flyLeg(descentStart, cruiseSpeedKt, this.current.altitudeFt)
      .flyLeg(finalStart, cruiseSpeedKt, finalAltitudeFt)
      .flyFinal();
  }

  flyFullStop(): this {
    return this.flyFlare().addEvent('full-stop').moveFor(22, { speedKt: 0 });
  }

  /** Spends 12 s on the runway. */
  flyTouchAndGo(): this {
    return this.flyFlare()
      .addEvent('touch-and-go')
      .moveFor(6, { speedKt: this.aircraft.approachSpeedKt * TOUCH_AND_GO_SPEED_RATIO - this.headwindKt })
      .moveFor(6, { speedKt: this.aircraft.liftOffSpeedKt - this.headwindKt })
      .climbTo(FINAL_HEIGHT_FT);
  }

  flyGoAround(): this {
    return this.moveFor(2).addEvent('go-around').climbTo(FINAL_HEIGHT_FT);
  }

  buildScenario(): Scenario {
    const { fixes, events, blockOffMs, blockOnMs, current } = this;
    return {
      fixes,
      events,
      blockOffMs: blockOffMs ?? current.timeMs,
      blockOnMs: blockOnMs ?? current.timeMs,
    };
  }

  private addEvent(type: RunwayEventType): this {
    this.events.push({ type, timeMs: this.current.timeMs });
    return this;
  }

  private taxiFor(durationS: number, courseDeg: number): this {
    return this.moveFor(4, { speedKt: TAXI_SPEED_KT, courseDeg })
      .moveFor(durationS)
      .moveFor(4, { speedKt: 0 });
  }

  private getGroundSpeedKt(airspeedKt: number, courseDeg: number): number {
    return airspeedKt - this.headwindKt * Math.cos(toRadians(courseDeg - this.runwayCourseDeg));
  }

  /** Places the touchdown shortly before the airfield's reference point. */
  private getFinalStart(): Position {
    const durationMinutes = FINAL_HEIGHT_FT / DESCENT_FPM + 0.2;
    const distanceNm = ((this.aircraft.approachSpeedKt - this.headwindKt) * durationMinutes) / 60;
    return getDestination(this.airfield, this.runwayCourseDeg + 180, distanceNm);
  }

  private flyLeg(destination: Position, airspeedKt: number, altitudeFt: number): this {
    const speedKt = this.getGroundSpeedKt(airspeedKt, getTrueBearingDeg(this.current, destination));
    return this.setMotion({ speedKt }).moveTo(destination, { altitudeFt });
  }

  private flyFinal(): this {
    this.setMotion({
      speedKt: this.aircraft.approachSpeedKt - this.headwindKt,
      courseDeg: this.runwayCourseDeg,
    });
    const durationS = ((FINAL_HEIGHT_FT - DECISION_HEIGHT_FT) / DESCENT_FPM) * 60;
    return this.moveFor(durationS, { altitudeFt: this.airfield.elevationFt + DECISION_HEIGHT_FT });
  }

  private flyFlare(): this {
    const { elevationFt } = this.airfield;
    const speedKt = this.aircraft.approachSpeedKt * TOUCHDOWN_SPEED_RATIO - this.headwindKt;
    return this.moveFor(14, { altitudeFt: elevationFt + 20 }).moveFor(6, {
      altitudeFt: elevationFt,
      speedKt,
    });
  }
}

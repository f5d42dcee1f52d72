import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { getTemplateOrDefault } from '@chockmark/core/checklists/templates';
import { getDistanceNm } from '@chockmark/core/geo/position';
import { createFlight, type Flight } from '@chockmark/core/logbook/flight';
import { applyNightCalculation } from '@chockmark/core/logbook/night/nightCalculation';
import { addDays, getDateAt } from '@chockmark/core/time/calendarDate';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@chockmark/core/time/units';
import type { TrackPoint } from '@chockmark/core/tracks/trackPoints';
import type { Scenario } from '@chockmark/test/scenarios/flightBuilder';
import { EDMA, EDML, EDMQ, EDMS } from '@chockmark/test/scenarios/scenarioAirfields';
import { createDeparture } from '@chockmark/test/scenarios/scenarios';
import { createTestAircraft } from '@chockmark/test/storage/seedDatabase';

import { getSystemUtcOffsetMinutes } from '@/services/clock';

const AIRFIELDS = { EDMA, EDML, EDMQ, EDMS };
const FIXES_PER_TRACK_POINT = 5;

const ARCHER = createTestAircraft({
  tailNumber: 'D-EKLM',
  type: 'Piper PA-28 Archer',
  lowWing: true,
  speeds: { bestGlide: 76 },
  glideRatio: 9,
  notes: 'Club aircraft, hangar 2. Oil between 6 and 7 quarts.',
});
const SKYHAWK = createTestAircraft({ tailNumber: 'D-ERWA', type: 'Cessna 172' });
const SUPER_CUB = createTestAircraft({
  tailNumber: 'D-ECUB',
  type: 'Piper PA-18 Super Cub',
  category: 'tailwheel',
  tailwheel: true,
});
export const DEMO_AIRCRAFT = [ARCHER, SKYHAWK, SUPER_CUB];

interface DemoLeg {
  aircraft: Aircraft;
  depIdent: keyof typeof AIRFIELDS;
  arrIdent: keyof typeof AIRFIELDS;
  startHourUtc: number;
  touchAndGoCount?: number;
  hasGoAround?: boolean;
  remarks?: string;
}

const FLYING_DAYS: DemoLeg[][] = [
  [
    { aircraft: ARCHER, depIdent: 'EDMA', arrIdent: 'EDMS', startHourUtc: 9 },
    { aircraft: ARCHER, depIdent: 'EDMS', arrIdent: 'EDMA', startHourUtc: 13 },
  ],
  [{ aircraft: SUPER_CUB, depIdent: 'EDMA', arrIdent: 'EDMA', startHourUtc: 11, touchAndGoCount: 4 }],
  [
    { aircraft: SKYHAWK, depIdent: 'EDMA', arrIdent: 'EDML', startHourUtc: 8 },
    { aircraft: SKYHAWK, depIdent: 'EDML', arrIdent: 'EDMQ', startHourUtc: 11, hasGoAround: true },
    { aircraft: SKYHAWK, depIdent: 'EDMQ', arrIdent: 'EDMA', startHourUtc: 14, remarks: 'Refuelled 74 l' },
  ],
  [
    {
      aircraft: ARCHER,
      depIdent: 'EDMA',
      arrIdent: 'EDMA',
      startHourUtc: 18,
      touchAndGoCount: 2,
      remarks: 'Evening circuits',
    },
  ],
];

export interface DemoFlight {
  flight: Flight;
  trackPoints: TrackPoint[];
}

function simulateLeg(leg: DemoLeg, startTimeMs: number, runwayCourseDeg: number): Scenario {
  const builder = createDeparture({ startTimeMs, runwayCourseDeg, departure: AIRFIELDS[leg.depIdent] });
  if (leg.arrIdent === leg.depIdent) builder.flyCircuit();
  else builder.flyTo(AIRFIELDS[leg.arrIdent]);
  if (leg.hasGoAround) builder.flyGoAround().flyCircuit();
  for (let index = 0; index < (leg.touchAndGoCount ?? 0); index++) builder.flyTouchAndGo().flyCircuit();
  return builder.flyFullStop().taxiToParking().buildScenario();
}

function createEntry(id: string, leg: DemoLeg, scenario: Scenario): DemoFlight {
  const { aircraft, depIdent, arrIdent, remarks } = leg;
  const { blockOffMs, blockOnMs } = scenario;
  const events = scenario.events.map(({ type, timeMs }) => ({
    type,
    time: new Date(timeMs).toISOString(),
    ident: type === 'take-off' ? depIdent : arrIdent,
  }));
  const trackPoints = scenario.fixes.filter(
    ({ timestamp }, index) =>
      index % FIXES_PER_TRACK_POINT === 0 && timestamp >= blockOffMs && timestamp <= blockOnMs,
  );
  const flight = createFlight({
    id,
    aircraftId: aircraft.id,
    tailNumber: aircraft.tailNumber,
    aircraftType: aircraft.type,
    aircraftClass: getTemplateOrDefault(aircraft.category).aircraftClass,
    tailwheel: aircraft.tailwheel,
    date: getDateAt(blockOffMs),
    utcOffsetMinutes: getSystemUtcOffsetMinutes(blockOffMs),
    depIdent,
    arrIdent,
    depPosition: AIRFIELDS[depIdent],
    arrPosition: AIRFIELDS[arrIdent],
    blockOff: new Date(blockOffMs).toISOString(),
    takeOff: events[0]?.time,
    landing: events.at(-1)?.time,
    blockOn: new Date(blockOnMs).toISOString(),
    landingCount: 1 + (leg.touchAndGoCount ?? 0),
    goAroundCount: leg.hasGoAround ? 1 : 0,
    distanceNm: trackPoints.reduce(
      (sumNm, point, index) => sumNm + getDistanceNm(trackPoints[index - 1] ?? point, point),
      0,
    ),
    events,
    remarks,
    details: { pilotFunction: 'pic' },
  });
  return { flight: applyNightCalculation(flight, trackPoints), trackPoints };
}

/** Returns club flights from Augsburg on about every tenth day before `nowMs`, newest day first. */
export function createDemoLog(nowMs: number, flyingDayCount: number): DemoFlight[] {
  return Array.from({ length: flyingDayCount }, (_, dayIndex) => {
    // The remainders scatter the dates and times deterministically.
    const date = addDays(getDateAt(nowMs), -(2 + dayIndex * 10 + ((dayIndex * 5) % 9)));
    const baseTimeMs = Date.parse(date) + ((dayIndex * 17 + 12) % 55) * MS_PER_MINUTE;
    const runwayCourseDeg = dayIndex % 3 === 0 ? 70 : 250;
    return (FLYING_DAYS[dayIndex % FLYING_DAYS.length] ?? []).map((leg, legIndex) => {
      const scenario = simulateLeg(leg, baseTimeMs + leg.startHourUtc * MS_PER_HOUR, runwayCourseDeg);
      return createEntry(`demo-${dayIndex}-${legIndex}`, leg, scenario);
    });
  }).flat();
}

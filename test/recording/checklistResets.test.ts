import { getRunnerView } from '@chockmark/core/checklists/runnerView';
import { createCockpitState } from '@chockmark/core/cockpit/cockpitState';
import { listLastCallItems } from '@chockmark/core/cockpit/finalApproach';
import { applyPromptEvent, applyRunnerAction } from '@chockmark/core/cockpit/promptRules';
import { getDestination } from '@chockmark/core/geo/position';
import { CLUB_CHECKLISTS, createTestChecklist } from '@chockmark/test/checklists/clubChecklists';
import { listPromptEvents } from '@chockmark/test/scenarios/detectionResults';
import { EDMA, EDML } from '@chockmark/test/scenarios/scenarioAirfields';
import { createDeparture, createParkedAircraft, driveTo, flyLeg } from '@chockmark/test/scenarios/scenarios';

const startTimeMs = Date.parse('2026-05-02T10:00:00Z');
const context = {
  checklists: [createTestChecklist('Before taxi', 'before-taxi', ['Brakes: Tested']), ...CLUB_CHECKLISTS],
  checkmarksEnabled: true,
};
const CHECK_GEAR = { type: 'toggle', checklistId: 'Before landing', itemId: 'Before landing/Gear' };

/** Returns the checklist progress after the prompts of `fixes`, with the gear checked at `gearCheckMs`. */
function runCockpit(fixes, gearCheckMs = Infinity) {
  const applyEvents = (initialState, events) =>
    events.reduce((state, event) => ({ ...state, ...applyPromptEvent(state, event, context) }), initialState);
  const events = listPromptEvents(fixes);
  const earlierEvents = events.filter(({ timeMs }) => timeMs <= gearCheckMs);
  const state = applyEvents(createCockpitState(), earlierEvents);
  if (gearCheckMs === Infinity) return state.progress;
  const progress = applyRunnerAction(state.progress, CHECK_GEAR, context, gearCheckMs);
  return applyEvents({ ...state, progress }, events.slice(earlierEvents.length)).progress;
}

const listCalledItems = (progress) => listLastCallItems(progress, context).map(({ item }) => item.challenge);

describe('the gear must be checked again', () => {
  it('after a gap that hid a touch-and-go', () => {
    const flight = createDeparture({ startTimeMs }).flyCircuit();
    const gapStartMs = flight.current.timeMs - 70_000;
    const gapEndMs = flight.flyTouchAndGo().current.timeMs;
    const fixes = flight
      .flyCircuit()
      .fixes.filter(({ timestamp }) => timestamp <= gapStartMs || timestamp >= gapEndMs);

    expect(listCalledItems(runCockpit(fixes, gapStartMs))).toEqual(['Gear']);
  });

  it('after a go-around from 620 ft', () => {
    const flight = createDeparture({ startTimeMs })
      .climbTo(1100)
      .moveTo(getDestination(EDMA, 340, 1))
      .moveTo(getDestination(EDMA, 250, 3))
      .moveTo(getDestination(EDMA, 250, 1.8), { altitudeFt: EDMA.elevationFt + 620 });
    const goAroundMs = flight.current.timeMs;
    flight
      .climbTo(990)
      .moveTo(getDestination(EDMA, 70, 1))
      .flyCircuit();

    expect(listCalledItems(runCockpit(flight.fixes, goAroundMs))).toEqual(['Gear']);
  });

  it('after a practice forced landing en route', () => {
    const flight = createDeparture({ startTimeMs })
      .climbTo(3000)
      .moveFor(300)
      .moveFor(200, { altitudeFt: EDMA.elevationFt + 500 });
    const climbStartMs = flight.current.timeMs;

    expect(listCalledItems(runCockpit(flight.flyTo(EDML).fixes, climbStartMs))).toEqual(['Gear']);
  });
});

it('withdraws Before taxi on a drive from the parking position, and offers it at the next taxi', () => {
  const day = flyLeg(createParkedAircraft({ startTimeMs }), null, 600);
  const parkingPosition = day.current;
  driveTo(day, getDestination(EDMA, 180, 6), 35).stopFor(300);
  expect(runCockpit(day.fixes)).toMatchObject({ prompt: null, standby: { unfinished: null } });

  const blockOffMs = driveTo(day, parkingPosition, 35).stopFor(600).current.timeMs;
  const { prompt } = runCockpit(day.taxiToRunway().fixes);
  expect(prompt.title).toBe('Before taxi');
  expect(prompt.timeMs).toBeGreaterThan(blockOffMs);
});

it.each([
  [0.02, 'Run-up'],
  [0.04, 'Shutdown'],
])('after a stop %d nm beside the start of a small runway, shows %s', (offsetNm, expectedTitle) => {
  const { fixes } = createDeparture({ startTimeMs })
    .flyCircuit()
    .flyFullStop()
    .setMotion({ speedKt: 10 })
    .moveTo(getDestination(getDestination(EDMA, 250, 0.3), 160, offsetNm))
    .stopFor(150);

  expect(getRunnerView(runCockpit(fixes).runner, context).checklist.title).toBe(expectedTitle);
});

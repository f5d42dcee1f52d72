import { CHECKLIST_PHASES } from '@chockmark/core/checklists/checklist';
import { findChecklistAt, getChecklistSequence } from '@chockmark/core/checklists/sequence';
import {
  MAX_EARLY_CHECK_AGE_MS,
  moveToChecklist,
  offerChecklist,
  toggleCheckmark,
} from '@chockmark/core/recording/checklistProgress';
import { DEFAULT_START_TIME_MS } from '@chockmark/test/fakes/manualClock';
import { listPromptEvents } from '@chockmark/test/scenarios/detectionResults';
import { EDMQ } from '@chockmark/test/scenarios/scenarioAirfields';
import {
  createCircuitScenario,
  createCrossCountryScenario,
  createDeparture,
} from '@chockmark/test/scenarios/scenarios';
import fc from 'fast-check';

import { createCockpitState } from './cockpitState';
import { applyPromptEvent } from './promptRules';

const OPTIONS = { startTimeMs: DEFAULT_START_TIME_MS };
const ITEMS = ['gear', 'flaps'].map((id) => ({ id, kind: 'check' }));
const SEQUENCE = getChecklistSequence(
  CHECKLIST_PHASES.flatMap((phase) =>
    [phase, `${phase} 2`].map((id) => ({ id, title: id, phase, items: ITEMS })),
  ),
  true,
);
const INITIAL_STATE = createCockpitState();
const CROSS_COUNTRY = createCrossCountryScenario({ ...OPTIONS, arrival: EDMQ });

/** Returns the state and the prompt events after each fix. `applyTaps` changes the progress before a fix. */
function replayRecording(fixes, { sequence = SEQUENCE, applyTaps = ({ progress }) => progress } = {}) {
  const allEvents = listPromptEvents(fixes);
  let state = INITIAL_STATE;
  return fixes.map(({ timestamp }, index) => {
    const events = allEvents.filter(({ timeMs }) => timeMs === timestamp);
    state = { ...state, progress: applyTaps(state, timestamp, index) };
    for (const event of events) state = { ...state, ...applyPromptEvent(state, event, sequence) };
    return { ...state, events };
  });
}

function listPrompts(states) {
  return [...new Set(states.map(({ progress }) => progress.prompt))].filter(Boolean);
}

function openChecklist(progress, { id, phase }) {
  return moveToChecklist(progress, { checklistId: id, phase }, true);
}

it('brings up the first checklist of each phase that has one', () => {
  const phases = ['after-take-off', 'cruise', 'before-landing', 'after-landing'];
  const property = fc.property(fc.subarray(SEQUENCE), (sequence) => {
    const expectedTitles = phases.flatMap(
      (phase) => sequence.find((checklist) => checklist.phase === phase)?.title ?? [],
    );
    expect(listPrompts(replayRecording(CROSS_COUNTRY.fixes, { sequence })).map(({ title }) => title)).toEqual(
      expectedTitles,
    );
  });
  fc.assert(property, { numRuns: 15, examples: [[[]], [SEQUENCE]] });
});

it('keeps no in-flight checkmark across a runway event, whatever the pilot taps', () => {
  const flight = createDeparture(OPTIONS).flyCircuit().flyGoAround().flyCircuit().flyTouchAndGo();
  const { fixes } = flight.flyCircuit().flyFullStop().taxiToRunway().flyTakeOff().buildScenario();
  const tapArbitrary = fc.tuple(fc.noBias(fc.nat(fixes.length)), fc.constantFrom(...SEQUENCE));
  const property = fc.property(fc.array(tapArbitrary, { minLength: 100, maxLength: 200 }), (taps) => {
    const checklistsByFixIndex = new Map(taps);
    const states = replayRecording(fixes, {
      applyTaps({ progress }, nowMs, index) {
        const checklist = checklistsByFixIndex.get(index);
        return checklist
          ? toggleCheckmark(openChecklist(progress, checklist), checklist.id, 'gear', nowMs)
          : progress;
      },
    });
    const statesAtEvents = states.filter(({ events }) =>
      events.some(({ type }) => ['lift-off', 'go-around', 'full-stop'].includes(type)),
    );
    expect(statesAtEvents).toHaveLength(5);
    for (const { progress } of statesAtEvents)
      expect(Object.keys(progress.checkmarks).join()).not.toMatch(/after-take-off|cruise|before-landing/);
  });
  fc.assert(property, { numRuns: 15 });
});

it('reports what the pilot left unchecked, although a landing has cleared the checkmarks', () => {
  let answeredPrompt = null;
  const states = replayRecording(createCircuitScenario({ ...OPTIONS, touchAndGoCount: 1 }).fixes, {
    applyTaps({ progress }, nowMs) {
      if (progress.prompt === answeredPrompt) return progress;
      answeredPrompt = progress.prompt;
      return toggleCheckmark(progress, progress.position.checklistId, 'gear', nowMs);
    },
  });
  expect(listPrompts(states).map(({ unfinished }) => unfinished.uncheckedCount)).toEqual([2, 1, 1, 1, 1]);
});

describe('before-landing checkmarks made ahead of the offer', () => {
  const beforeLanding = { id: 'before-landing', phase: 'before-landing' };
  const progress = toggleCheckmark(
    openChecklist(INITIAL_STATE.progress, beforeLanding),
    beforeLanding.id,
    'gear',
    0,
  );

  it('remain if they are recent, and are cleared otherwise', () => {
    const getCheckmarks = (timeMs) => offerChecklist(progress, SEQUENCE, 'before-landing', timeMs).checkmarks;
    expect(getCheckmarks(MAX_EARLY_CHECK_AGE_MS)).toEqual(progress.checkmarks);
    expect(getCheckmarks(MAX_EARLY_CHECK_AGE_MS + 1)).toEqual({});
  });

  it('are not interrupted by the offer of an earlier phase', () => {
    expect(offerChecklist(progress, SEQUENCE, 'cruise', 0)).toBe(progress);
  });

  it('are cleared by an abandoned approach', () => {
    const event = { type: 'approach-abandoned', timeMs: 0 };
    expect(applyPromptEvent({ progress }, event, SEQUENCE).progress.checkmarks).toEqual({});
  });
});

it('drops the prompt on block, and leaves the after-landing checklist when the next leg begins', () => {
  const flight = createDeparture(OPTIONS).flyCircuit().flyFullStop().taxiToParking(900);
  const parkedIndex = flight.fixes.length - 1;
  const { fixes } = flight.taxiToRunway().buildScenario();
  const states = replayRecording(fixes);
  expect(states[parkedIndex].progress).toMatchObject({ position: { phase: 'after-landing' }, prompt: null });
  expect(findChecklistAt(SEQUENCE, states.at(-1).progress.position).id).toBe('before-taxi');

  const beforeStart = { id: 'before-start', phase: 'before-start' };
  const applyTaps = ({ progress }, _nowMs, index) =>
    index === parkedIndex ? openChecklist(progress, beforeStart) : progress;
  expect(replayRecording(fixes, { applyTaps }).at(-1).progress.position.checklistId).toBe('before-start');
});

it('runs the tank timer from the first take-off of each leg, except while the leg is closed', () => {
  const flight = createDeparture(OPTIONS).flyCircuit().flyTouchAndGo().flyCircuit().flyFullStop();
  flight.taxiToParking().taxiToParking(900).taxiToRunway().flyTakeOff();
  const states = replayRecording(flight.buildScenario().fixes);
  const startTimesMs = states.map(({ tankTimer }) => tankTimer?.startMs ?? null);
  const [firstMs, , secondMs] = states.flatMap(({ events }) =>
    events.flatMap(({ firstTakeOffMs }) => firstTakeOffMs ?? []),
  );
  const changes = startTimesMs.filter((startMs, index) => startMs !== startTimesMs[index - 1]);
  expect(changes).toEqual([null, firstMs, null, firstMs, null, secondMs]);
});

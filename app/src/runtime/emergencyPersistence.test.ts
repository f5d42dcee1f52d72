import { getEmergencyScenarios } from '@chockmark/core/emergency/scenarios';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { flushPromises } from '@chockmark/test/fakes/flushPromises';
import { createMemoryKeyValueStore } from '@chockmark/test/fakes/memoryKeyValueStore';

import { EMERGENCY_KEY } from '@/constants/storageKeys';

const CONTEXT = { checklists: getEmergencyScenarios(null, []).genericChecklists, checkmarksEnabled: true };

let nowMs;
let keyValueStore;

/** Loads the modules anew, because the store is a singleton. */
async function launchStore() {
  await flushPromises();
  jest.resetModules();
  const { restoreEmergency } = jest.requireActual('./emergencyPersistence');
  await restoreEmergency({ keyValueStore, clock: { getNowMs: () => nowMs } });
  return jest.requireActual('./emergencyStore');
}

async function checkFirstItem() {
  const store = await launchStore();
  store.openEmergency();
  store.openScenario(CONTEXT.checklists[0].id, CONTEXT);
  store.dispatchEmergencyAction({ type: 'advance' }, CONTEXT);
  return store;
}

beforeEach(() => {
  nowMs = 0;
  keyValueStore = createMemoryKeyValueStore();
});

it('restores an open emergency after 29 minutes, but not after 30', async () => {
  const expectedState = (await checkFirstItem()).useEmergencyStore.getState();
  nowMs = 29 * MS_PER_MINUTE;
  expect((await launchStore()).useEmergencyStore.getState()).toEqual(expectedState);
  nowMs = 30 * MS_PER_MINUTE;
  expect((await launchStore()).useEmergencyStore.getState().isOpen).toBe(false);
});

it('does not restore a closed or unreadable emergency', async () => {
  (await checkFirstItem()).closeEmergency();
  expect((await launchStore()).useEmergencyStore.getState().isOpen).toBe(false);
  await keyValueStore.setItem(EMERGENCY_KEY, '{"state":{"isOpen":true');
  expect((await launchStore()).useEmergencyStore.getState().isOpen).toBe(false);
});

it.each([
  [29, CONTEXT.checklists[0].id],
  [30, null],
])(
  'reopened %d minutes after closing, offers to continue %s',
  async (elapsedMinutes, expectedChecklistId) => {
    const store = await checkFirstItem();
    store.closeEmergency();
    nowMs = elapsedMinutes * MS_PER_MINUTE;
    store.openEmergency();
    expect(store.useEmergencyStore.getState()).toMatchObject({
      isOpen: true,
      runner: { checklistId: expectedChecklistId },
    });
  },
);

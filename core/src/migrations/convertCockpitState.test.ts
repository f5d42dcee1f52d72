import { cockpitStateSchema } from '@chockmark/core/cockpit/cockpitState';
import { DEFAULT_SETTINGS } from '@chockmark/core/settings/settings';
import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import { getPendingReminderMs, getTankSchedule } from '@chockmark/core/timer/tankTimer';

import { convertCockpitState } from './convertCockpitState';
import { migrateDocuments } from './migrateDocuments';

const PROGRESS = {
  position: { checklistId: 'cruise', phase: 'cruise' },
  isSelectedByPilot: false,
  checkmarks: { cruise: { sinceMs: 0, itemIds: ['power'] } },
  uncheckedCountBeforeReset: null,
  prompt: { title: 'Cruise', timeMs: 0, unfinished: null },
};

it.each([
  ['interval', 0, 30],
  ['interval', 32, 60],
  ['alternating', 47, 75],
])(
  'keeps the checkmarks, and the %s reminder that follows minute %i',
  (timerMode, acknowledgedMinute, expectedMinute) => {
    const settings = { ...DEFAULT_SETTINGS, timerMode };
    const tankTimer = { startMs: 0, acknowledgedMs: acknowledgedMinute * MS_PER_MINUTE };
    const documents = new Map([
      ['settings', [settings]],
      ['run', [{ progress: PROGRESS, tankTimer, suspendedTankTimer: null }]],
    ]);
    const migratedDocuments = migrateDocuments(documents, 1, [convertCockpitState]);
    const state = cockpitStateSchema.parse(migratedDocuments.get('run')[0]);
    expect(state.progress.runner).toMatchObject({
      checklistId: 'cruise',
      marks: { cruise: { checked: ['power'] } },
    });
    expect(getPendingReminderMs(state.tankTimer, getTankSchedule(settings, true))).toBe(
      expectedMinute * MS_PER_MINUTE,
    );
    expect(migrateDocuments(migratedDocuments, 1, [convertCockpitState])).toEqual(migratedDocuments);
  },
);

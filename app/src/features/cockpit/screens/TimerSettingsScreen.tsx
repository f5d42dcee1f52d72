import { MS_PER_MINUTE } from '@chockmark/core/time/units';
import {
  getTankSchedule,
  listReminderTimesMs,
  startTankTimer,
  type TankSchedule,
  TIMER_MINUTES_RANGE,
  type TimerSettings,
} from '@chockmark/core/timer/tankTimer';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { type Choice, RadioGroup } from '@/components/rows/RadioGroup';
import { RowGroup } from '@/components/rows/RowGroup';
import { StepperRow } from '@/components/rows/StepperRow';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { useSettings, useUpdateSettings } from '@/runtime/hooks/useDatabase';

const MODE_CHOICES: Choice<TimerSettings['timerMode']>[] = [
  { value: 'off', icon: 'timer-off-outline', title: 'Off' },
  { value: 'interval', icon: 'timer-outline', title: 'Interval', description: 'The same time on each tank' },
  {
    value: 'alternating',
    icon: 'swap-horizontal',
    title: 'Alternating',
    description: 'An earlier first switch keeps the wings balanced',
  },
];

const PREVIEW_REMINDER_COUNT = 3;

function describeSchedule(schedule: TankSchedule): string {
  const timesMs = listReminderTimesMs(startTankTimer(0), schedule, 0, PREVIEW_REMINDER_COUNT);
  return `Reminders after ${timesMs.map((timeMs) => timeMs / MS_PER_MINUTE).join(', ')} min and so on`;
}

export function TimerSettingsScreen(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const schedule = getTankSchedule(settings, true);
  return (
    <Screen title="Tank timer">
      <RadioGroup
        accessibleName="Timer mode"
        choices={MODE_CHOICES}
        selectedValue={settings.timerMode}
        onSelect={(timerMode) => updateSettings({ timerMode })}
      />
      {schedule && (
        <Section title="Schedule">
          <RowGroup>
            {settings.timerMode === 'alternating' && (
              <StepperRow
                title="First switch after"
                unit="min"
                range={TIMER_MINUTES_RANGE}
                value={settings.firstSwitchMinutes}
                onChange={(firstSwitchMinutes) => updateSettings({ firstSwitchMinutes })}
              />
            )}
            <StepperRow
              title="Switch every"
              unit="min"
              range={TIMER_MINUTES_RANGE}
              value={settings.timerIntervalMinutes}
              onChange={(timerIntervalMinutes) => updateSettings({ timerIntervalMinutes })}
            />
            <SwitchRow
              title="Show for all aircraft"
              description="Otherwise for low-wing aircraft only"
              value={settings.timerForcedOn}
              onChange={(timerForcedOn) => updateSettings({ timerForcedOn })}
            />
          </RowGroup>
          <Banner
            icon="gas-station"
            title={describeSchedule(schedule)}
            message="The timer starts at take-off, or earlier when you tap it."
          />
        </Section>
      )}
    </Screen>
  );
}

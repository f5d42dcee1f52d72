import type { Settings } from '@chockmark/core/settings/settings';
import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { ListRow } from '@/components/rows/ListRow';
import type { Choice } from '@/components/rows/RadioGroup';
import { RowGroup } from '@/components/rows/RowGroup';
import { StepperRow } from '@/components/rows/StepperRow';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { Section } from '@/components/Section';
import { getSelectedMovingMap } from '@/features/nav/services/movingMapApps';
import { useAppNavigation } from '@/routes/routes';
import { useSettings, useUpdateSettings } from '@/runtime/hooks/useDatabase';

const APPEARANCE_CHOICES: Choice<Settings['appearance']>[] = [
  {
    value: 'automatic',
    title: 'Automatic',
    description: 'Follows the phone, and turns to night when you fly after dusk',
  },
  { value: 'day', title: 'Day' },
  { value: 'night', title: 'Night' },
];

const PACING_CHOICES: Choice<Settings['speechPacing']>[] = [
  { value: 'wait', title: 'Wait for Check', description: 'The next item follows when you confirm this one' },
  { value: 'pause', title: 'Pause', description: 'The next item follows by itself, with no touch' },
];

const PAUSE_SECONDS_RANGE = { min: 1, max: 15, step: 1 };

function describeTimer({ timerMode, timerIntervalMinutes, firstSwitchMinutes }: Settings): string {
  return {
    off: 'Off',
    interval: `Every ${timerIntervalMinutes} min`,
    alternating: `${firstSwitchMinutes}, then ${timerIntervalMinutes} min`,
  }[timerMode];
}

export function CockpitSettings(): ReactElement {
  const navigation = useAppNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Section title="In the cockpit">
      <RowGroup>
        <SwitchRow
          icon="check-circle-outline"
          title="Checkmarks"
          value={settings.checkmarksEnabled}
          onChange={(checkmarksEnabled) => updateSettings({ checkmarksEnabled })}
        />
        <SwitchRow
          icon="volume-high"
          title="Read checklists aloud"
          value={settings.readAloudEnabled}
          onChange={(readAloudEnabled) => updateSettings({ readAloudEnabled })}
        />
        <ChoiceRow
          icon="account-voice"
          title="After each item"
          choices={PACING_CHOICES}
          selectedValue={settings.speechPacing}
          onSelect={(speechPacing) => updateSettings({ speechPacing })}
        />
        {settings.speechPacing === 'pause' && (
          <StepperRow
            icon="timer-sand"
            title="Pause"
            unit="s"
            range={PAUSE_SECONDS_RANGE}
            value={settings.speechPauseSeconds}
            onChange={(speechPauseSeconds) => updateSettings({ speechPauseSeconds })}
          />
        )}
        <ListRow
          icon="gas-station"
          title="Tank timer"
          value={describeTimer(settings)}
          onPress={() => navigation.navigate('TimerSettings')}
        />
        <ListRow
          icon="map-outline"
          title="Moving map"
          value={getSelectedMovingMap(settings)?.name ?? 'Not set'}
          onPress={() => navigation.navigate('MovingMapSettings')}
        />
        <ChoiceRow
          icon="weather-night"
          title="Appearance"
          choices={APPEARANCE_CHOICES}
          selectedValue={settings.appearance}
          onSelect={(appearance) => updateSettings({ appearance })}
        />
        <ListRow
          icon="tune"
          title="Flight detection"
          value={Object.keys(settings.detectionOverrides).length > 0 ? 'Custom' : 'Default'}
          onPress={() => navigation.navigate('DetectionSettings')}
        />
      </RowGroup>
    </Section>
  );
}

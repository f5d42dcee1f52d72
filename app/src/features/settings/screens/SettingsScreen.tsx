import type { DistanceUnit } from '@chockmark/core/geo/units';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/rows/ListRow';
import type { Choice } from '@/components/rows/RadioGroup';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { APP_VERSION } from '@/constants/appVersion';
import { CockpitSettings } from '@/features/settings/components/CockpitSettings';
import { FlightLogSettings } from '@/features/settings/components/FlightLogSettings';
import { useAppNavigation } from '@/routes/routes';
import { useSetting, useUpdateSettings } from '@/runtime/hooks/useDatabase';

const UNIT_CHOICES: Choice<DistanceUnit>[] = [
  { value: 'nm', title: 'Nautical' },
  { value: 'sm', title: 'Statute' },
  { value: 'km', title: 'Kilometres' },
];

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const selectedUnits = useSetting('units');
  const updateSettings = useUpdateSettings();
  return (
    <Screen title="Settings" subtitle="Chockmark">
      <SegmentedControl
        accessibleName="Units"
        choices={UNIT_CHOICES}
        selectedValue={selectedUnits}
        onSelect={(units) => updateSettings({ units })}
      />
      <CockpitSettings />
      <FlightLogSettings />
      <RowGroup>
        <ListRow icon="shield-check-outline" title="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ListRow
          icon="information-outline"
          title="About Chockmark"
          value={APP_VERSION}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}

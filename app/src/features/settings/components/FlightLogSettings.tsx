import { recipientSchema } from '@chockmark/core/api/mail';
import type { Settings } from '@chockmark/core/settings/settings';
import { formatDuration } from '@chockmark/core/time/duration';
import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import { TextPromptDialog } from '@/components/modals/TextPromptDialog';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { ListRow } from '@/components/rows/ListRow';
import type { Choice } from '@/components/rows/RadioGroup';
import { RowGroup } from '@/components/rows/RowGroup';
import { Section } from '@/components/Section';
import { HolderRow } from '@/features/logbook/components/HolderRow';
import { PILOT_FUNCTION_CHOICES } from '@/features/logbook/components/SetFunctionSheet';
import { RECENCY_CHOICES } from '@/features/logbook/services/recencyChoices';
import { useAppNavigation } from '@/routes/routes';
import { useSettings, useUpdateSettings } from '@/runtime/hooks/useDatabase';

const TIME_CHOICES: Choice<Settings['timeReference']>[] = [
  { value: 'utc', title: 'UTC' },
  { value: 'local', title: 'Local time', description: 'The time zone in which each flight began' },
];

const DURATION_CHOICES: Choice<Settings['durationFormat']>[] = [
  { value: 'hoursMinutes', title: 'H:MM', description: '1:30' },
  { value: 'decimal', title: 'Decimal hours', description: '1.50' },
];

const homeEmailSchema = z.union([recipientSchema, z.literal('')]);

export function FlightLogSettings(): ReactElement {
  const navigation = useAppNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [isEditingEmail, setIsEditingEmail] = useState(false);
  return (
    <Section title="Flight log">
      <RowGroup>
        <HolderRow name="pilotName" />
        <HolderRow name="licenceNumber" />
        <ChoiceRow
          icon="account-tie-hat-outline"
          title="Usual function"
          choices={[...PILOT_FUNCTION_CHOICES, { value: 'none', title: 'Not set' }]}
          selectedValue={settings.usualFunction ?? 'none'}
          onSelect={(value) => updateSettings({ usualFunction: value === 'none' ? null : value })}
        />
        <ListRow
          icon="email-outline"
          title="Home e-mail"
          value={settings.homeEmail || 'Not set'}
          onPress={() => setIsEditingEmail(true)}
        />
        <ListRow
          icon="sigma"
          title="Starting totals"
          value={`${formatDuration(settings.baseFlightMinutes || settings.baseBlockMinutes, settings.durationFormat)} · ${settings.baseLandingCount}`}
          onPress={() => navigation.navigate('StartingTotals')}
        />
        <ChoiceRow
          icon="clock-outline"
          title="Times"
          choices={TIME_CHOICES}
          selectedValue={settings.timeReference}
          onSelect={(timeReference) => updateSettings({ timeReference })}
        />
        <ChoiceRow
          icon="timer-outline"
          title="Durations"
          choices={DURATION_CHOICES}
          selectedValue={settings.durationFormat}
          onSelect={(durationFormat) => updateSettings({ durationFormat })}
        />
        <ChoiceRow
          icon="account-check-outline"
          title="Recency rules"
          choices={RECENCY_CHOICES}
          selectedValue={settings.recencyRules}
          onSelect={(recencyRules) => updateSettings({ recencyRules })}
        />
        <ListRow
          icon="map-marker-outline"
          title="My airfields"
          onPress={() => navigation.navigate('UserAirfields')}
        />
        <ListRow icon="tray-arrow-up" title="Outbox" onPress={() => navigation.navigate('Outbox')} />
        <ListRow
          icon="content-save-outline"
          title="Back up and restore"
          onPress={() => navigation.navigate('Backup')}
        />
      </RowGroup>
      {isEditingEmail && (
        <TextPromptDialog
          title="Home e-mail"
          label="E-mail address"
          hint="Filled in when you send the log."
          inputMode="email"
          initialValue={settings.homeEmail}
          schema={homeEmailSchema}
          onSave={(homeEmail) => updateSettings({ homeEmail })}
          onClose={() => setIsEditingEmail(false)}
        />
      )}
    </Section>
  );
}

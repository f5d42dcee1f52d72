import type { RecencyRules, RecencyStatus } from '@chockmark/core/logbook/recency/recency';
import { describeRecencyClass, describeRecencyStatus } from '@chockmark/core/logbook/recency/recencyText';
import { formatCount } from '@chockmark/core/text/formatValues';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { RecencyRing } from '@/features/logbook/components/RecencyRing';
import { useRecency } from '@/features/logbook/hooks/useRecency';
import { RECENCY_CHOICES } from '@/features/logbook/services/recencyChoices';
import { useSetting, useUpdateSettings } from '@/runtime/hooks/useDatabase';

const RULE_TEXTS: Record<RecencyRules, string> = {
  easa: 'You need 3 take-offs and landings in 90 days, and 1 of them at night for a night flight.',
  faa: 'You need 3 take-offs and landings in 90 days. In a tailwheel aeroplane they must be full stops. For a night flight they must be full stops between one hour after sunset and one hour before sunrise.',
};

function RecencyRow({ status }: { status: RecencyStatus }): ReactElement {
  const title = status.requiresNight ? 'Night' : 'Day';
  return (
    <ListRow
      role="group"
      aria-label={title}
      icon={status.requiresNight ? 'weather-night' : 'white-balance-sunny'}
      title={title}
      description={describeRecencyStatus(status)}
      trailing={<RecencyRing remainingDayCount={status.remainingDayCount} />}
    />
  );
}

export function RecencyScreen(): ReactElement {
  const recency = useRecency();
  const selectedRules = useSetting('recencyRules');
  const updateSettings = useUpdateSettings();
  return (
    <Screen title="Recency" subtitle="To carry passengers">
      <SegmentedControl
        accessibleName="Recency rules"
        choices={RECENCY_CHOICES}
        selectedValue={selectedRules}
        onSelect={(recencyRules) => updateSettings({ recencyRules })}
      />
      {recency?.classes.length === 0 && (
        <Banner
          tone="warning"
          title="Not current"
          message="This log shows no take-off or landing that counts in the last 90 days."
        />
      )}
      {recency?.classes.map((classRecency) => (
        <Section key={describeRecencyClass(classRecency)} title={describeRecencyClass(classRecency)}>
          <RowGroup>
            <RecencyRow status={classRecency.day} />
            <RecencyRow status={classRecency.night} />
          </RowGroup>
        </Section>
      ))}
      {recency && recency.uncountedFlightCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(recency.uncountedFlightCount, 'flight')} not counted`}
          message="Choose or confirm the aircraft in the log entry."
        />
      )}
      <Banner
        title="Counts this log only"
        message={`${RULE_TEXTS[selectedRules]} Type ratings and instrument ratings are not considered.`}
      />
    </Screen>
  );
}

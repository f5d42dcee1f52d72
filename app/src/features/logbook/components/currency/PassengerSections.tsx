import type { Flight } from '@chockmark/core/logbook/flight';
import type { RecencyRules, RecencyStatus } from '@chockmark/core/logbook/recency/recency';
import { describeRecencyStatus } from '@chockmark/core/logbook/recency/recencyText';
import { formatCount } from '@chockmark/core/text/formatValues';
import { formatDate } from '@chockmark/core/time/calendarDate';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Section } from '@/components/Section';
import { Footnote } from '@/features/logbook/components/Footnote';
import { useRecency } from '@/features/logbook/hooks/useRecency';
import { describeFlight, formatRouteEnds, joinTexts } from '@/features/logbook/services/flightText';
import { RECENCY_CHOICES } from '@/features/logbook/services/recencyChoices';
import { useAppNavigation } from '@/routes/routes';
import { useSetting, useUpdateSettings } from '@/runtime/hooks/useDatabase';
import { getFlightReference } from '@/storage/flightSelection';
import { StatusRow } from './StatusRow';

/** An instructor may have hundreds, of which the newest three can decide the result. */
const MAX_UNCONFIRMED_ROW_COUNT = 3;

const RULE_TEXTS: Record<RecencyRules, string> = {
  easa: 'For passengers you need 3 take-offs and landings in 90 days, and 1 of them at night for a night flight.',
  faa: 'For passengers you need 3 take-offs and landings in 90 days. In a tailwheel aeroplane they must be full stops. For a night flight they must be full stops between one hour after sunset and one hour before sunrise.',
};

function PassengerRow({ status }: { status: RecencyStatus }): ReactElement {
  return (
    <StatusRow
      state={status.validUntil === null ? 'unmet' : 'valid'}
      title={status.requiresNight ? 'At night' : 'By day'}
      value={describeRecencyStatus(status)}
      description={status.lapsedAfter === null ? undefined : `Lapsed after ${formatDate(status.lapsedAfter)}`}
    />
  );
}

export function PassengerSections(): ReactElement | null {
  const navigation = useAppNavigation();
  const recency = useRecency();
  if (!recency) return null;
  const { classes, uncountedFlights, unconfirmedFlights } = recency;
  const [uncountedFlight] = uncountedFlights;
  const openFlight = (flight: Flight): void =>
    navigation.navigate('FlightEditor', { flight: getFlightReference(flight) });
  return (
    <>
      {classes.length === 0 && (
        <Section title="Passengers">
          <RowGroup>
            <StatusRow
              state="unmet"
              title="Not current"
              description="This log shows no take-off or landing that counts."
            />
          </RowGroup>
        </Section>
      )}
      {classes.map(({ title, day, night }) => (
        <Section key={title} title={joinTexts('Passengers', title)}>
          <RowGroup>
            <PassengerRow status={day} />
            <PassengerRow status={night} />
          </RowGroup>
        </Section>
      ))}
      {uncountedFlight && (
        <Banner
          tone="warning"
          title={`${formatCount(uncountedFlights.length, 'flight')} not counted`}
          message="Choose or confirm the aircraft in the log entry."
          action={{ label: 'Open', onPress: () => openFlight(uncountedFlight) }}
        />
      )}
      {unconfirmedFlights.length > 0 && (
        <Section title="Did you fly these landings?">
          <RowGroup>
            {unconfirmedFlights.slice(0, MAX_UNCONFIRMED_ROW_COUNT).map((flight) => (
              <ListRow
                key={flight.id}
                title={formatRouteEnds(flight)}
                description={joinTexts(formatDate(flight.date), describeFlight(flight))}
                onPress={() => openFlight(flight)}
              />
            ))}
          </RowGroup>
          <Footnote
            text={`Landings as instructor or co-pilot count once you confirm them in the entry. Still open: ${formatCount(unconfirmedFlights.length, 'flight')}.`}
          />
        </Section>
      )}
    </>
  );
}

export function PassengerRules(): ReactElement {
  const rules = useSetting('recencyRules');
  const updateSettings = useUpdateSettings();
  return (
    <>
      <RowGroup>
        <ChoiceRow
          title="Rules"
          choices={RECENCY_CHOICES}
          selectedValue={rules}
          onSelect={(recencyRules) => updateSettings({ recencyRules })}
        />
      </RowGroup>
      <Footnote
        text={`${RULE_TEXTS[rules]} Turbine aircraft count per type. An instrument rating is not considered.`}
      />
    </>
  );
}

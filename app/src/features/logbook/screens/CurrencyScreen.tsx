import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/screen/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ExpirySection } from '@/features/logbook/components/currency/ExpirySection';
import { PassengerRules, PassengerSections } from '@/features/logbook/components/currency/PassengerSections';
import { RevalidationCard } from '@/features/logbook/components/currency/RevalidationCard';
import { TotalsTab } from '@/features/logbook/components/currency/TotalsTab';
import type { StackScreenProps } from '@/routes/routes';
import { useSetting } from '@/runtime/hooks/useDatabase';

const TABS = [
  { value: 'currency', title: 'Currency' },
  { value: 'totals', title: 'Totals' },
] as const;

export function CurrencyScreen({ route }: StackScreenProps<'Currency'>): ReactElement {
  const [tab, setTab] = useState(route.params?.tab ?? 'currency');
  const rules = useSetting('recencyRules');
  const isCurrency = tab === 'currency';
  return (
    <Screen
      title={isCurrency ? 'Currency' : 'Totals'}
      subtitle={isCurrency ? `${rules.toUpperCase()} · from this log` : 'From this log'}
    >
      <SegmentedControl accessibleName="View" choices={TABS} selectedValue={tab} onSelect={setTab} />
      {isCurrency ? (
        <>
          <PassengerSections />
          <ExpirySection />
          <RevalidationCard />
          <PassengerRules />
        </>
      ) : (
        <TotalsTab />
      )}
    </Screen>
  );
}

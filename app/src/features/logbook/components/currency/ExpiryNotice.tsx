import { getExpiryStatuses } from '@chockmark/core/logbook/currency/expiryDates';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useToday } from '@/components/dates/useToday';
import { useAppNavigation } from '@/routes/routes';
import { useSetting } from '@/runtime/hooks/useDatabase';

/** Names the pilot's dates that are due or past. Renders nothing if there are none. */
export function ExpiryNotice(): ReactElement | null {
  const navigation = useAppNavigation();
  const statuses = getExpiryStatuses(useSetting('expiryDates'), useToday('local'));
  const [firstText, ...otherTexts] = statuses
    .filter(({ state }) => state !== 'valid')
    .map(({ title, state, text }) => `${title} ${state === 'expired' ? 'expired' : 'expires'} ${text}`);
  if (firstText === undefined) return null;
  return (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={firstText}
      message={otherTexts.join('\n')}
      action={{ label: 'Show', onPress: () => navigation.navigate('Currency') }}
    />
  );
}

import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useIsOffline } from '@/features/mail/hooks/useOutboxState';

export function OfflineBanner(): ReactElement | null {
  if (!useIsOffline()) return null;
  return (
    <Banner
      icon="cloud-off-outline"
      title="You are offline"
      message="Mail waits in the outbox for a connection."
    />
  );
}

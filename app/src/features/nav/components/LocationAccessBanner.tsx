import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useMissingLocationAccess } from '@/features/nav/hooks/useMissingLocationAccess';

/** Shown while location access is missing. `reason` tells the pilot what depends on it. */
export function LocationAccessBanner({ reason }: { reason: string }): ReactElement | null {
  const missingAccess = useMissingLocationAccess();
  if (!missingAccess) return null;
  const { title, canRequest, action, errorMessage } = missingAccess;
  return (
    <Banner
      tone={canRequest ? 'info' : 'warning'}
      icon="crosshairs-off"
      title={title}
      message={errorMessage ?? reason}
      action={action}
    />
  );
}

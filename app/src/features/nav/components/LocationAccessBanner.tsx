import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useLocationState } from '@/runtime/hooks/useLocation';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { LocationAccess } from '@/services/locationSource';
import { useAsyncAction } from '@/utils/useAsyncAction';

const TITLES: Record<Exclude<LocationAccess, 'granted'>, string> = {
  undetermined: 'Chockmark needs your location',
  denied: 'Location access is off',
  approximate: 'Precise location is off',
  'services-disabled': 'Location services are off',
};

/** Shown while location access is missing. `reason` tells the pilot what depends on it. */
export function LocationAccessBanner({ reason }: { reason: string }): ReactElement | null {
  const { location, services } = useRuntime();
  const access = useLocationState((state) => state.access);
  const canRequest = access === 'undetermined';
  const action = useAsyncAction(() =>
    canRequest ? location.requestAccess() : services.linkOpener.openSystemSettings(),
  );
  if (access === null || access === 'granted') return null;
  return (
    <Banner
      tone={canRequest ? 'info' : 'warning'}
      icon="crosshairs-off"
      title={TITLES[access]}
      message={action.errorMessage ?? reason}
      action={{ label: canRequest ? 'Allow' : 'Open settings', onPress: action.runAction }}
    />
  );
}

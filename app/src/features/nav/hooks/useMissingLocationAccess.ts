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

interface MissingLocationAccess {
  title: string;
  /** False if only the system settings can grant access. */
  canRequest: boolean;
  action: { label: string; onPress: () => void };
  /** The failure of `action`. */
  errorMessage: string | null;
}

/** Returns what is wrong with location access and the action that corrects it, or null if access is granted. */
export function useMissingLocationAccess(): MissingLocationAccess | null {
  const { location, services } = useRuntime();
  const access = useLocationState((state) => state.access);
  const canRequest = access === 'undetermined';
  const { runAction, errorMessage } = useAsyncAction(() =>
    canRequest ? location.requestAccess() : services.linkOpener.openSystemSettings(),
  );
  if (access === null || access === 'granted') return null;
  const action = { label: canRequest ? 'Allow' : 'Open settings', onPress: runAction };
  return { title: TITLES[access], canRequest, action, errorMessage };
}

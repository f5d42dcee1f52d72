import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { COMPACT_WINDOW_HEIGHT } from '../theme/layout';

/** True on a phone in landscape. */
export function useIsCompactHeight(): boolean {
  return useSafeAreaFrame().height < COMPACT_WINDOW_HEIGHT;
}

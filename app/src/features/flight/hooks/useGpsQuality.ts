import { type GpsFix, isFixAccurate } from '@chockmark/core/geo/fix';
import { useIsFocused } from '@react-navigation/native';

import { useCurrentFix } from '../../../hooks/useLocation';

/** `unknown` applies while the screen is hidden and therefore follows no fixes. */
export type GpsQuality = 'good' | 'poor' | 'none' | 'unknown';

/** Re-renders on every fix while the screen is focused, so only small components use it. */
export function useGpsQuality(): { quality: GpsQuality; fix: GpsFix | null } {
  const isFocused = useIsFocused();
  const fix = useCurrentFix(isFocused);
  if (!fix) return { quality: isFocused ? 'none' : 'unknown', fix };
  return { quality: isFixAccurate(fix) ? 'good' : 'poor', fix };
}

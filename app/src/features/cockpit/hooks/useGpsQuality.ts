import { type GpsFix, isFixAccurate } from '@chockmark/core/geo/fix';

import { useIsScreenVisible } from '@/runtime/hooks/useIsScreenVisible';
import { useCurrentFix } from '@/runtime/hooks/useLocation';

/** `unknown` applies while the screen is hidden and therefore follows no fixes. */
type GpsQuality = 'good' | 'poor' | 'none' | 'unknown';

/** Re-renders on every fix while the screen is visible, so only small components use it. */
export function useGpsQuality(): { quality: GpsQuality; fix: GpsFix | null } {
  const isVisible = useIsScreenVisible();
  const fix = useCurrentFix(isVisible);
  if (!fix) return { quality: isVisible ? 'none' : 'unknown', fix };
  return { quality: isFixAccurate(fix) ? 'good' : 'poor', fix };
}

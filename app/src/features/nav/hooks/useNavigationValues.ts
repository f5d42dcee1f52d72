import type { GpsFix } from '@chockmark/core/geo/fix';
import { createNavigationCalculator, type NavigationValues } from '@chockmark/core/geo/navigation';
import { useMemo } from 'react';

import { useAirfieldIndex } from '@/runtime/hooks/useAirfieldIndex';
import { useCurrentFix } from '@/runtime/hooks/useLocation';

export interface CurrentNavigation extends NavigationValues {
  fix: GpsFix;
}

/** Returns null without a current fix, and while `isVisible` is false. */
export function useNavigationValues(airfieldCount: number, isVisible = true): CurrentNavigation | null {
  const fix = useCurrentFix(isVisible);
  const index = useAirfieldIndex();
  const getNavigationValues = useMemo(() => createNavigationCalculator(index?.findNearest ?? null), [index]);
  return fix && { ...getNavigationValues(fix, airfieldCount), fix };
}

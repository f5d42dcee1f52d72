import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { useGpsQuality } from '@/features/flight/hooks/useGpsQuality';
import { formatWholeNumber } from '@/features/nav-panel/services/formatNavigation';
import { MAX_CONTROL_FONT_SCALE } from './cockpitLayout';

const APPEARANCES = {
  good: { tone: 'success', icon: 'crosshairs-gps', description: 'GPS' },
  poor: { tone: 'warning', icon: 'crosshairs-question', description: 'Poor GPS' },
  none: { tone: 'warning', description: 'No GPS' },
  unknown: { tone: 'info', icon: 'crosshairs', description: 'GPS' },
} as const;

export function GpsChip(): ReactElement {
  const { quality, fix } = useGpsQuality();
  const { description, ...appearance } = APPEARANCES[quality];
  const accuracy = typeof fix?.hAccM === 'number' ? `${formatWholeNumber(fix.hAccM)} m` : null;
  return (
    <View accessible role="img" aria-label={accuracy ? `${description} accuracy ${accuracy}` : description}>
      <Badge {...appearance} label={accuracy ?? description} maxFontScale={MAX_CONTROL_FONT_SCALE} />
    </View>
  );
}

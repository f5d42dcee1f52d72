import { formatWholeNumber } from '@chockmark/core/geo/formatNavigation';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { useGpsQuality } from '@/features/cockpit/hooks/useGpsQuality';
import { useAppNavigation } from '@/routes/routes';
import { useRecordingValue } from '@/runtime/hooks/useRecording';
import { getPhaseLabel } from '@/runtime/recorder/recordingText';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { useIsCompactWidth, useScaledWidth } from '@/theme/useWindowLayout';
import { BAR_TEXT_PROPS, MAX_CONTROL_FONT_SCALE } from './cockpitMetrics';

const APPEARANCES = {
  good: { tone: 'success', icon: 'crosshairs-gps', description: 'GPS' },
  poor: { tone: 'warning', icon: 'crosshairs-question', description: 'Poor GPS' },
  none: { tone: 'warning', description: 'No GPS' },
  unknown: { tone: 'info', icon: 'crosshairs', description: 'GPS' },
} as const;

function GpsChip(): ReactElement {
  const { quality, fix } = useGpsQuality();
  const { description, ...appearance } = APPEARANCES[quality];
  const accuracy = typeof fix?.hAccM === 'number' ? `${formatWholeNumber(fix.hAccM)} m` : null;
  return (
    <View accessible role="img" aria-label={accuracy ? `${description} accuracy ${accuracy}` : description}>
      <Badge {...appearance} label={accuracy ?? description} maxFontScale={MAX_CONTROL_FONT_SCALE} />
    </View>
  );
}

/** In a narrower window, the badges move below the tail number. */
const MIN_SINGLE_ROW_WIDTH = 385;

interface CockpitHeaderProps {
  tailNumber: string;
  onEndFlight: () => void;
}

export function CockpitHeader({ tailNumber, onEndFlight }: CockpitHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const hasSingleRow = useScaledWidth() >= MIN_SINGLE_ROW_WIDTH;
  const isSmallPhone = useIsCompactWidth(1);
  const phaseLabel = useRecordingValue(({ detector }) => getPhaseLabel(detector));
  return (
    <View style={styles.header}>
      <AppIconButton icon="chevron-down" accessibleName="Leave flight view" onPress={navigation.goBack} />
      <View style={[styles.status, hasSingleRow && styles.singleRow]}>
        <AppText role="heading" aria-level={1} variant="title" {...BAR_TEXT_PROPS} style={styles.title}>
          {tailNumber}
        </AppText>
        <View style={styles.badges}>
          {phaseLabel && <Badge label={phaseLabel} maxFontScale={MAX_CONTROL_FONT_SCALE} />}
          <GpsChip />
        </View>
      </View>
      <AppButton
        variant="text"
        label="End flight"
        maxFontScale={isSmallPhone ? 1 : MAX_CONTROL_FONT_SCALE}
        onPress={onEndFlight}
        style={styles.endButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginLeft: -14, marginRight: -8 },
  status: { flex: 1, marginLeft: -4 },
  singleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 4 },
  title: { flexShrink: 1, fontSize: 20 },
  badges: { flexDirection: 'row', gap: 4 },
  endButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 8 },
});

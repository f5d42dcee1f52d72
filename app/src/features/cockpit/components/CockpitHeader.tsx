import { formatWholeNumber } from '@chockmark/core/geo/formatNavigation';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppIconButton } from '@/components/AppIconButton';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ActionSheet } from '@/components/modals/ActionSheet';
import { useGpsQuality } from '@/features/cockpit/hooks/useGpsQuality';
import { useOpenMovingMap } from '@/features/nav/hooks/useOpenMovingMap';
import { useAppNavigation } from '@/routes/routes';
import { usePhaseLabel } from '@/runtime/hooks/useRecording';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import { getTextSize, useCockpitMetrics } from '@/theme/useCockpitMetrics';

const GPS_APPEARANCES = {
  good: { tone: 'info', description: 'GPS' },
  poor: { tone: 'warning', icon: 'crosshairs-question', description: 'Poor GPS' },
  none: { tone: 'warning', description: 'No GPS' },
  unknown: { tone: 'info', description: 'GPS' },
} as const;

/** The phase and the GPS accuracy. */
function StatusBadge(): ReactElement {
  const phaseLabel = usePhaseLabel();
  const { quality, fix } = useGpsQuality();
  const { description, ...appearance } = GPS_APPEARANCES[quality];
  const accuracy = typeof fix?.hAccM === 'number' ? `${formatWholeNumber(fix.hAccM)} m` : null;
  return (
    <View
      accessible
      role="img"
      aria-label={`${phaseLabel}, ${description}${accuracy ? ` accuracy ${accuracy}` : ''}`}
    >
      <Badge {...appearance} label={`${phaseLabel} · ${accuracy ?? description}`} maxFontScale={1} />
    </View>
  );
}

interface CockpitHeaderProps {
  tailNumber: string;
  onEndFlight: () => void;
}

export function CockpitHeader({ tailNumber, onEndFlight }: CockpitHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const openMovingMap = useOpenMovingMap();
  const { scale } = useCockpitMetrics();
  return (
    <View style={[styles.header, { height: 52 * scale }]}>
      <AppIconButton icon="chevron-down" accessibleName="Leave flight view" onPress={navigation.goBack} />
      <View style={styles.status}>
        <AppText
          role="heading"
          aria-level={1}
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={[styles.title, getTextSize(19, scale)]}
        >
          {tailNumber}
        </AppText>
        <StatusBadge />
      </View>
      <AppIconButton
        icon="map-outline"
        color="link"
        accessibleName="Open moving map"
        onPress={openMovingMap}
      />
      <AppButton
        variant="text"
        label="End flight"
        maxFontScale={1}
        onPress={onEndFlight}
        style={styles.endButton}
      />
    </View>
  );
}

/** Offers the actions of `CockpitHeader` in a window that has no room for it. */
export function CockpitMenuButton({ tailNumber, onEndFlight }: CockpitHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const openMovingMap = useOpenMovingMap();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.menuButton}>
      <AppIconButton icon="dots-vertical" accessibleName="Flight menu" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={tailNumber}
          onClose={() => setIsOpen(false)}
          actions={[
            { icon: 'compass-outline', title: 'Nav', onPress: () => navigation.navigate('NavPanel') },
            { icon: 'map-outline', title: 'Open moving map', onPress: openMovingMap },
            { icon: 'chevron-down', title: 'Leave flight view', onPress: navigation.goBack },
            { icon: 'flag-checkered', title: 'End flight', onPress: onEndFlight },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginLeft: -12 },
  // The header is high enough for the badge to wrap below the tail number.
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
    marginHorizontal: -4,
  },
  title: { flexShrink: 1 },
  endButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  menuButton: { marginLeft: -6, marginRight: -4 },
});

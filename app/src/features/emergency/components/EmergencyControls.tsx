import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { SideButton } from '@/components/checklist/SideButton';
import { Touchable } from '@/components/Touchable';
import { showEmergencyPage, useEmergencyStore } from '@/runtime/emergencyStore';
import { useAircraftList } from '@/runtime/hooks/useDatabase';
import { RADII } from '@/theme/layout';
import { createThemedStyles } from '@/theme/theme';
import {
  COCKPIT_GAP,
  getTextSize,
  MAX_CONTROL_FONT_SCALE,
  useCockpitMetrics,
} from '@/theme/useCockpitMetrics';

/** Replaces the Check button, and returns to the checklist `title` with its checkmarks. */
export function ContinueButton({ title }: { title: string }): ReactElement {
  const styles = useStyles();
  const { scale } = useCockpitMetrics();
  const textProps = {
    color: 'onPrimary',
    variant: 'bodyStrong',
    align: 'center',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1,
  } as const;
  return (
    <Touchable
      aria-label={`Continue, ${title}`}
      onPress={() => showEmergencyPage('checklist')}
      style={styles.continueButton}
    >
      <AppText {...textProps} style={getTextSize(22, scale)}>
        Continue
      </AppText>
      <AppText {...textProps} style={getTextSize(14, scale)}>
        {title}
      </AppText>
    </Touchable>
  );
}

/** The bottom row of every emergency page. `children` fill its middle, or else the Mayday button does. */
export function EmergencyControls({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const page = useEmergencyStore((state) => state.page);
  const hasOtherAircraft = useAircraftList().length > 1;
  const { scale, checkButtonHeight } = useCockpitMetrics();
  const hasMiddle = Boolean(children) || page === 'mayday';
  const maydayProps = {
    icon: 'radio-tower',
    label: 'Mayday',
    onPress: (): void => showEmergencyPage('mayday'),
  } as const;
  return (
    <View style={styles.row}>
      {page !== 'scenarios' && (
        <SideButton
          icon="view-grid-outline"
          label="All"
          accessibleName="All emergencies"
          onPress={() => showEmergencyPage('scenarios')}
        />
      )}
      {page === 'scenarios' && hasOtherAircraft && (
        <SideButton
          icon="swap-horizontal"
          label="Aircraft"
          accessibleName="Change aircraft"
          onPress={() => showEmergencyPage('aircraft')}
        />
      )}
      {hasMiddle ? (
        <>
          <View style={styles.middle}>{children}</View>
          <SideButton {...maydayProps} disabled={page === 'mayday'} />
        </>
      ) : (
        <Touchable
          aria-label={maydayProps.label}
          onPress={maydayProps.onPress}
          style={[styles.middle, styles.wideButton, { height: checkButtonHeight }]}
        >
          <AppIcon name={maydayProps.icon} size={28 * scale} color="link" />
          <AppText
            variant="bodyStrong"
            color="link"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={getTextSize(22, scale)}
          >
            {maydayProps.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: COCKPIT_GAP },
  middle: { flex: 1, flexDirection: 'row' },
  wideButton: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: COCKPIT_GAP,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
  continueButton: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.control,
    backgroundColor: colors.primary,
  },
}));

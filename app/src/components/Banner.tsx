import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { useColors } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { ControlScaleContext, useCockpitMetrics } from '@/theme/useCockpitMetrics';
import { useIsCompactWidth } from '@/theme/useWindowLayout';
import { AppButton } from './AppButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';
import { type Tone, TONE_COLORS } from './tone';
import { TouchDelayView } from './TouchDelayView';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-circle-outline',
  error: 'alert-circle-outline',
};

const ALARM_COLORS = { background: 'reminder', foreground: 'onReminder' } as const;

/** True where banners take their room from a checklist. */
export const IsDenseBannerContext = createContext(false);

export interface BannerProps {
  tone?: Tone;
  /** Fills the banner with the reminder colour. */
  isAlarm?: boolean;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

/** Not Paper's `Banner`, which gives its actions a row of their own and animates the content below it. */
export function Banner({
  tone = 'info',
  isAlarm = false,
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { background, foreground } = isAlarm ? ALARM_COLORS : TONE_COLORS[tone];
  const backgroundColor = useColors()[background];
  const isDense = use(IsDenseBannerContext);
  const scale = use(ControlScaleContext);
  const { isShort } = useCockpitMetrics();
  const denseFontScale = isShort ? 1 : MAX_BAR_FONT_SCALE;
  const maxFontScale = isDense ? denseFontScale : undefined;
  const hasIcon = !useIsCompactWidth(maxFontScale) && !(isDense && isShort);
  return (
    <TouchDelayView
      resetKey={title}
      role={isAlarm || tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, hasIcon && styles.iconPadding, { backgroundColor }]}
    >
      {hasIcon && <AppIcon name={icon} size={22 * scale} color={foreground} />}
      <View style={styles.content}>
        <View style={[styles.texts, isDense && styles.denseTexts]}>
          {title ? (
            <AppText
              variant={isAlarm ? 'bodyStrong' : 'detailStrong'}
              scale={scale}
              maxFontSizeMultiplier={maxFontScale}
              color={foreground}
            >
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText
              variant="detail"
              color={isAlarm ? foreground : 'text'}
              scale={scale}
              maxFontSizeMultiplier={maxFontScale}
            >
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <AppButton
            variant={isAlarm ? 'outlined' : 'text'}
            {...action}
            maxFontScale={maxFontScale}
            style={styles.action}
          />
        )}
      </View>
      {onDismiss && <AppIconButton icon="close" accessibleName="Dismiss" onPress={onDismiss} />}
    </TouchDelayView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.card,
  },
  iconPadding: { paddingLeft: 14 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 180, padding: 10 },
  denseTexts: { flexBasis: 140, paddingVertical: 6 },
  action: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', paddingHorizontal: 8 },
});

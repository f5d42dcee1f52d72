import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { useInstrumentLayout } from '@/features/nav/hooks/useInstrumentLayout';
import { TEXT_STYLES } from '@/theme/typography';
import { useGpsStatus } from './LiveValues';

interface InstrumentTextProps extends ComponentProps<typeof AppText> {
  /** Replaces the font size of `variant`. */
  fontSize?: number;
}

/** One line of text, so that no fix changes the layout. Without a `color`, it is grey unless GPS is accurate. */
export function InstrumentText({
  variant = 'body',
  fontSize,
  style,
  ...textProps
}: InstrumentTextProps): ReactElement {
  const { textScale, maxFontScale } = useInstrumentLayout();
  const metrics = TEXT_STYLES[variant];
  const scale = (textScale * (fontSize ?? metrics.fontSize)) / metrics.fontSize;
  return (
    <AppText
      variant={variant}
      color={useGpsStatus() === 'accurate' ? 'text' : 'mutedText'}
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        { fontSize: metrics.fontSize * scale, lineHeight: Math.round(metrics.lineHeight * scale) },
        style,
      ]}
      {...textProps}
    />
  );
}

export function UnitText({ unit }: { unit: string }): ReactElement {
  return <InstrumentText variant="detail" color="mutedText">{` ${unit}`}</InstrumentText>;
}

export interface ReadingProps extends PropsWithChildren, Pick<InstrumentTextProps, 'color' | 'fontSize'> {
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  unit?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled figure, such as the ground speed. */
export function Reading({
  label,
  accessibleName,
  unit,
  style,
  children,
  ...figureProps
}: ReadingProps): ReactElement {
  return (
    <View role="group" aria-label={accessibleName ?? label} style={style}>
      <InstrumentText variant="label" color="mutedText" style={styles.label}>
        {label}
      </InstrumentText>
      <InstrumentText variant="figure" style={styles.figure} {...figureProps}>
        {children}
        {unit ? <UnitText unit={unit} /> : null}
      </InstrumentText>
    </View>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 }, figure: { flexShrink: 0 } });

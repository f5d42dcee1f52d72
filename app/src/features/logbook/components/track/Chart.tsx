import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { ChartSize } from '@/features/logbook/services/trackGeometry';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/theme';

export function ChartCard({
  title,
  note,
  children,
}: PropsWithChildren<{ title: string; note: string }>): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="label" color="mutedText">
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {note}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

interface ChartCanvasProps {
  accessibleName: string;
  height: number;
  children: (size: ChartSize) => ReactNode;
}

/** An SVG of the available width. */
export function ChartCanvas({ accessibleName, height, children }: ChartCanvasProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibleName}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
          {children({ width, height })}
        </Svg>
      )}
    </View>
  );
}

const LINE_STYLES = {
  main: { color: 'accent', strokeWidth: 3 },
  background: { color: 'controlOutline', strokeWidth: 1.5, opacity: 0.6 },
  dashed: { color: 'mutedText', strokeWidth: 1.5, strokeDasharray: '4 5' },
  runway: { color: 'text', strokeWidth: 8 },
} satisfies Record<string, { color: ColorName } & Record<string, string | number>>;

export function ChartLine({
  path,
  variant,
}: {
  path: string;
  variant: keyof typeof LINE_STYLES;
}): ReactElement | null {
  const colors = useColors();
  const { color, ...strokeProps } = LINE_STYLES[variant];
  if (path === '') return null;
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeLinejoin="round"
      strokeLinecap="round"
      {...strokeProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});

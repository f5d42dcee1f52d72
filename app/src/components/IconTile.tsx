import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/theme';
import { AppIcon, type IconName } from './AppIcon';
import { type Tone, TONE_COLORS } from './tone';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'info', size = 36 }: IconTileProps): ReactElement {
  const { background, foreground } = TONE_COLORS[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28, backgroundColor }]}>
      <AppIcon name={icon} size={Math.round(size * 0.56)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppIconButton } from '@/components/AppIconButton';
import type { ColorName } from '@/theme/colors';
import { useCockpitMetrics } from '@/theme/useCockpitMetrics';
import type { SessionProps } from './useChecklistSession';

const BUTTONS = {
  idle: { icon: 'volume-high', accessibleName: 'Read aloud' },
  reading: { icon: 'pause', accessibleName: 'Pause reading' },
  paused: { icon: 'play', accessibleName: 'Resume reading' },
} as const;

/** Tinted, unless it is given the `color` for a filled header. */
export function SpeechButton({ session, color }: SessionProps & { color?: ColorName }): ReactElement {
  const status = useStore(session.store, (state) => state.readingStatus);
  return (
    <AppIconButton
      {...BUTTONS[status]}
      isTinted={!color}
      scale={useCockpitMetrics().scale}
      color={color}
      onPress={() => session.toggleReading()}
    />
  );
}

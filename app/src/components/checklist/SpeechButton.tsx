import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppIconButton } from '@/components/AppIconButton';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import type { ColorName } from '@/theme/colors';
import type { SessionProps } from './useChecklistSession';

const BUTTONS = {
  idle: { icon: 'volume-high', accessibleName: 'Read aloud' },
  reading: { icon: 'pause', accessibleName: 'Pause reading' },
  paused: { icon: 'play', accessibleName: 'Resume reading' },
  failed: { icon: 'volume-off', accessibleName: 'The voice does not answer, try again' },
} as const;

/** Tinted, unless it is given the `color` for a filled header. */
export function SpeechButton({ session, color }: SessionProps & { color?: ColorName }): ReactElement {
  const status = useStore(session.store, (state) => state.readingStatus);
  const { hasFailed } = useStore(useRuntime().voice.store);
  return (
    <AppIconButton
      {...BUTTONS[hasFailed && status === 'idle' ? 'failed' : status]}
      isTinted={!color}
      color={color}
      onPress={() => session.toggleReading()}
    />
  );
}

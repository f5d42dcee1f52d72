import type { Checklist } from '@chockmark/core/checklists/checklist';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppIconButton } from '@/components/AppIconButton';
import { useRuntime } from '@/runtime/RuntimeContext';

/** The last button keeps its position in every status, so that a second tap pauses. */
export function ReadAloudControls({ checklist }: { checklist: Checklist }): ReactElement {
  const { reader } = useRuntime().recorder;
  const status = useStore(reader.store, (state) => state.status);
  const readChecklist = (): void => reader.readChecklist(checklist);
  const mainButtons = {
    idle: { icon: 'volume-high', accessibleName: 'Read aloud', onPress: readChecklist },
    reading: { icon: 'pause', accessibleName: 'Pause reading', onPress: () => reader.pauseReading() },
    paused: { icon: 'play', accessibleName: 'Resume reading', onPress: () => reader.resumeReading() },
  } as const;
  return (
    <>
      {status !== 'idle' && (
        <AppIconButton icon="replay" accessibleName="Repeat checklist" color="link" onPress={readChecklist} />
      )}
      <AppIconButton isTinted {...mainButtons[status]} />
    </>
  );
}

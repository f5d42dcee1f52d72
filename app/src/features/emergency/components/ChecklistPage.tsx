import { type Aircraft, AIRCRAFT_DEFAULTS } from '@chockmark/core/aircraft/aircraft';
import type { ChecklistItem } from '@chockmark/core/checklists/checklist';
import type { RunnerAction } from '@chockmark/core/checklists/runner';
import type { RunnerContext } from '@chockmark/core/checklists/runnerState';
import { type ReactElement, useCallback } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { CheckButton } from '@/components/checklist/CheckButton';
import { ChecklistItemList } from '@/components/checklist/ChecklistItemList';
import { SpeechButton } from '@/components/checklist/SpeechButton';
import {
  type SessionProps,
  useChecklistSession,
  useProgressText,
} from '@/components/checklist/useChecklistSession';
import { closeEmergency, dispatchEmergencyAction, useEmergencyStore } from '@/runtime/emergencyStore';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { createThemedStyles } from '@/theme/theme';
import { EmergencyFrame } from './EmergencyFrame';
import { MaydayCall } from './MaydayCall';

/** A speech failure is reported here, because a banner would displace the checklist. */
function Subtitle({ session, source }: SessionProps & { source: string | undefined }): string {
  const { hasFailed } = useStore(useRuntime().voice.store);
  return [hasFailed ? 'Voice failed' : source, useProgressText(session)].filter(Boolean).join(' · ');
}

interface ChecklistPageProps {
  aircraft: Aircraft | null;
  title: string;
  isGeneric: boolean;
  context: RunnerContext;
}

export function ChecklistPage({ aircraft, title, isGeneric, context }: ChecklistPageProps): ReactElement {
  const styles = useStyles();
  const session = useChecklistSession({
    state: useEmergencyStore(({ runner }) => runner),
    context,
    voiceLanguage: (aircraft ?? AIRCRAFT_DEFAULTS).voiceLanguage,
    onAction: (action: RunnerAction) => dispatchEmergencyAction(action, context),
  });
  const renderAfterItem = useCallback(
    ({ challenge, response }: ChecklistItem, isCurrent: boolean) =>
      isCurrent &&
      /mayday/i.test(`${challenge} ${response}`) && <MaydayCall aircraft={aircraft} style={styles.call} />,
    [aircraft, styles],
  );
  return (
    <EmergencyFrame
      aircraft={aircraft}
      title={title}
      subtitle={<Subtitle session={session} source={isGeneric ? 'Generic' : aircraft?.tailNumber} />}
      onBack={closeEmergency}
      headerAction={<SpeechButton session={session} color="onEmergencyHeader" />}
      mainButton={<CheckButton session={session} />}
    >
      <Card isFlush style={styles.card}>
        <ChecklistItemList session={session} renderAfterItem={renderAfterItem} />
      </Card>
    </EmergencyFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1 },
  call: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
}));

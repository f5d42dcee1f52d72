import type { ReactElement } from 'react';

import { ActiveRecording } from '@/features/cockpit/components/ActiveRecording';
import { StoppedRecording } from '@/features/cockpit/components/StoppedRecording';
import { useEndRecording } from '@/features/cockpit/hooks/useEndRecording';
import { useActiveAircraft } from '@/runtime/hooks/useRecording';

export function CockpitScreen(): ReactElement | null {
  const aircraft = useActiveAircraft();
  const endFlow = useEndRecording();
  if (aircraft) return <ActiveRecording aircraft={aircraft} endFlow={endFlow} />;
  return endFlow.isEnding ? null : <StoppedRecording />;
}

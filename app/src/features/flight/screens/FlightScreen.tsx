import type { ReactElement } from 'react';

import { RunningFlight } from '@/features/flight/components/RunningFlight';
import { StoppedFlight } from '@/features/flight/components/StoppedFlight';
import { useActiveAircraft } from '@/features/flight/hooks/useActiveFlight';
import { useEndFlight } from '@/features/flight/hooks/useEndFlight';

export function FlightScreen(): ReactElement | null {
  const aircraft = useActiveAircraft();
  const endFlow = useEndFlight();
  if (aircraft) return <RunningFlight aircraft={aircraft} endFlow={endFlow} />;
  return endFlow.isEnding ? null : <StoppedFlight />;
}

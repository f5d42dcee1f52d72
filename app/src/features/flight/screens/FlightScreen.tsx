import type { ReactElement } from 'react';

import { RunningFlight } from '../components/RunningFlight';
import { StoppedFlight } from '../components/StoppedFlight';
import { useActiveAircraft } from '../hooks/useActiveFlight';
import { useEndFlight } from '../hooks/useEndFlight';

export function FlightScreen(): ReactElement | null {
  const aircraft = useActiveAircraft();
  const endFlow = useEndFlight();
  if (aircraft) return <RunningFlight aircraft={aircraft} endFlow={endFlow} />;
  return endFlow.isEnding ? null : <StoppedFlight />;
}

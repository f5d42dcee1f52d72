import { type ReactElement, useState } from 'react';

import { AircraftEditor } from '@/features/aircraft/components/editor/AircraftEditor';
import { MissingAircraftScreen } from '@/features/checklists/components/MissingAircraftScreen';
import type { StackScreenProps } from '@/routes/routes';
import { useAircraft } from '@/runtime/hooks/useDatabase';

export function AircraftEditorScreen({ route }: StackScreenProps<'AircraftEditor'>): ReactElement {
  const { aircraftId, hasPendingImport = false } = route.params;
  // The initial value keeps the form on screen during the closing transition after a delete.
  const [aircraft] = useState(useAircraft(aircraftId));
  if (aircraftId !== null && !aircraft) return <MissingAircraftScreen title="Edit aircraft" />;
  return <AircraftEditor aircraft={aircraft} hasPendingImport={hasPendingImport} />;
}

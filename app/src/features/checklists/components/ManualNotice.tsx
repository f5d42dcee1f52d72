import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { useAircraftIdsWithChecklists } from '@/features/checklists/hooks/useChecklistSources';
import { useRuntime } from '@/runtime/hooks/useRuntime';
import { acknowledgeManualNotice } from '@/storage/aircraftRepository';

/** Shown beside every Start flight button and in the library, until the pilot acknowledges it for this aircraft. */
export function ManualNotice({ aircraft }: { aircraft: Aircraft }): ReactElement | null {
  const { database } = useRuntime();
  const hasChecklists = useAircraftIdsWithChecklists().has(aircraft.id);
  if (aircraft.manualNoticeAcknowledged || !hasChecklists) return null;
  return (
    <Banner
      tone="warning"
      icon="book-alert-outline"
      message="Check the checklists against the flight manual before you fly."
      action={{ label: 'Got it', onPress: () => acknowledgeManualNotice(database, aircraft.id) }}
    />
  );
}

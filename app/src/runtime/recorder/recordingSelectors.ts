import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import type { RecordingState } from '@chockmark/core/recording/recordingState';

import { selectAircraft } from '@/storage/aircraftRepository';
import type { DatabaseState } from '@/storage/database';

/** Returns the stored aircraft, which the pilot can edit during the recording, or its snapshot if it was deleted. */
export function selectRecordingAircraft(
  state: DatabaseState,
  { aircraft }: Pick<RecordingState, 'aircraft'>,
): Aircraft {
  return selectAircraft(state, aircraft.id) ?? aircraft;
}

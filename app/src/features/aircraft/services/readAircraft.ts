import type { Aircraft } from '@chockmark/core/aircraft/aircraft';
import { InputError } from '@chockmark/core/errors';

import { aircraftDocument } from '@/storage/aircraftRepository';
import type { DatabaseReader } from '@/storage/database';

/** Throws an InputError if no aircraft has `aircraftId`. */
export async function readAircraft(reader: DatabaseReader, aircraftId: string): Promise<Aircraft> {
  const aircraft = (await reader.readRecords(aircraftDocument)).find(({ id }) => id === aircraftId);
  if (!aircraft) throw new InputError('This aircraft has been deleted.');
  return aircraft;
}

import { type Airfield, airfieldSchema } from '@chockmark/core/airfields/airfield';

import { DOCUMENT_NAMES } from '@/constants/storageKeys';
import { type DatabaseState, selectRecords } from './database';
import type { DocumentDefinition } from './recordCodec';

const NO_AIRFIELDS: readonly Airfield[] = [];

export const userAirfieldsDocument: DocumentDefinition<Airfield> = {
  name: DOCUMENT_NAMES.userAirfields,
  schema: airfieldSchema,
};

export function selectUserAirfields(state: DatabaseState): readonly Airfield[] {
  return selectRecords(state, userAirfieldsDocument) ?? NO_AIRFIELDS;
}

import { type Airfield, airfieldSchema } from '@chockmark/core/airfields/airfield';

import { type DatabaseState, selectRecords } from './database';
import type { DocumentDefinition } from './recordCodec';
import { DOCUMENT_NAMES } from '../constants/storageKeys';

const NO_AIRFIELDS: readonly Airfield[] = [];

export const userAirfieldsDocument: DocumentDefinition<Airfield> = {
  name: DOCUMENT_NAMES.userAirfields,
  schema: airfieldSchema,
};

export function selectUserAirfields(state: DatabaseState): readonly Airfield[] {
  return selectRecords(state, userAirfieldsDocument) ?? NO_AIRFIELDS;
}

import { type Airfield, airfieldSchema } from '@chockmark/core/airfields/airfield';

import { DOCUMENT_NAMES } from '@/constants/storageKeys';
import { type Database, type DatabaseState, selectRecords } from './database';
import type { DocumentDefinition } from './recordCodec';
import { putRecord, removeRecord } from './records';

const NO_AIRFIELDS: readonly Airfield[] = [];

export const userAirfieldsDocument: DocumentDefinition<Airfield> = {
  name: DOCUMENT_NAMES.userAirfields,
  schema: airfieldSchema,
};

export function selectUserAirfields(state: DatabaseState): readonly Airfield[] {
  return selectRecords(state, userAirfieldsDocument) ?? NO_AIRFIELDS;
}

export function saveUserAirfield(database: Database, airfield: Airfield): Promise<void> {
  return database.runTransaction((transaction) => putRecord(transaction, userAirfieldsDocument, airfield));
}

export function deleteUserAirfield(database: Database, airfieldId: string): Promise<void> {
  return database.runTransaction((transaction) =>
    removeRecord(transaction, userAirfieldsDocument, airfieldId),
  );
}

import type { Transaction } from './database';
import type { DocumentDefinition } from './recordCodec';

export async function updateRecords<Item>(
  transaction: Transaction,
  document: DocumentDefinition<Item>,
  update: (records: readonly Item[]) => readonly Item[],
): Promise<void> {
  await transaction.writeRecords(document, update(await transaction.readRecords(document)));
}

/** Replaces the record that has `record.id`, keeping its index, or appends `record`. */
export function putRecord<Item extends { id: string }>(
  transaction: Transaction,
  document: DocumentDefinition<Item>,
  record: Item,
): Promise<void> {
  return updateRecords(transaction, document, (records) =>
    records.some(({ id }) => id === record.id)
      ? records.map((stored) => (stored.id === record.id ? record : stored))
      : [...records, record],
  );
}

export function removeRecord<Item extends { id: string }>(
  transaction: Transaction,
  document: DocumentDefinition<Item>,
  recordId: string,
): Promise<void> {
  return updateRecords(transaction, document, (records) => records.filter(({ id }) => id !== recordId));
}

import { historySchema } from '@chockmark/core/backup/backupFormat';

import { DOCUMENT_NAMES } from '@/constants/storageKeys';
import type { DatabaseReader, Transaction } from '@/storage/database';
import type { DocumentDefinition } from '@/storage/recordCodec';

const historyDocument: DocumentDefinition<string[]> = {
  name: DOCUMENT_NAMES.backupHistory,
  schema: historySchema,
};

export async function readHistory(reader: DatabaseReader): Promise<string[]> {
  return (await reader.readRecords(historyDocument))[0] ?? [];
}

export function writeHistory(transaction: Transaction, history: string[]): Promise<void> {
  return transaction.writeRecords(historyDocument, [history]);
}

import { z } from 'zod';

import { DOCUMENT_NAMES } from '@/constants/storageKeys';
import type { FileStore } from '@/services/fileStore';
import { type DatabaseState, selectRecords, type Transaction } from '@/storage/database';
import { type DocumentDefinition, parseRecord } from '@/storage/recordCodec';
import { type OutboxMail, outboxMailSchema } from './outboxMail';

export const MAX_SENT_MAIL_COUNT = 10;

const CONTENT_DIRECTORY = 'outbox';
const NO_MAILS: readonly OutboxMail[] = [];

const mailContentSchema = z.object({ csv: z.string(), summary: z.string() });
export type MailContent = z.infer<typeof mailContentSchema>;

/** In order of creation. */
export const outboxDocument: DocumentDefinition<OutboxMail> = {
  name: DOCUMENT_NAMES.outbox,
  schema: outboxMailSchema,
};

export function selectMails(state: DatabaseState): readonly OutboxMail[] {
  return selectRecords(state, outboxDocument) ?? NO_MAILS;
}

/** Returns the `mails` that have `status`, latest status change first. */
export function filterMails(mails: readonly OutboxMail[], status: OutboxMail['status']): OutboxMail[] {
  return mails
    .filter((mail) => mail.status === status)
    .sort((first, second) => Date.parse(first.statusChangedAt) - Date.parse(second.statusChangedAt))
    .reverse();
}

export function getContentPath(mailId: string): string {
  return `${CONTENT_DIRECTORY}/${mailId}.json`;
}

export function writeMailContent(fileStore: FileStore, mailId: string, content: MailContent): Promise<void> {
  return fileStore.writeFile(getContentPath(mailId), new TextEncoder().encode(JSON.stringify(content)));
}

/** Returns null if the file is missing or corrupt. */
export async function readMailContent(fileStore: FileStore, mailId: string): Promise<MailContent | null> {
  const bytes = await fileStore.readFile(getContentPath(mailId));
  return bytes && parseRecord(new TextDecoder().decode(bytes), mailContentSchema);
}

/** Removes the files that an interrupted write or deletion left behind. */
export async function removeOrphanedContent(
  fileStore: FileStore,
  mails: readonly OutboxMail[],
): Promise<void> {
  const referencedPaths = new Set(mails.map(({ id }) => getContentPath(id)));
  for (const path of await fileStore.listFiles(CONTENT_DIRECTORY)) {
    if (!referencedPaths.has(path)) await fileStore.removeFile(path);
  }
}

/**
 * Replaces the mail `mailId` with the result of `update`; null deletes it. Also deletes the oldest
 * sent mails beyond `MAX_SENT_MAIL_COUNT`.
 */
export async function updateMail(
  transaction: Transaction,
  fileStore: FileStore,
  mailId: string,
  update: (mail: OutboxMail) => OutboxMail | null,
): Promise<void> {
  const storedMails = await transaction.readRecords(outboxDocument);
  const updatedMails = storedMails.flatMap((mail) => (mail.id === mailId ? (update(mail) ?? []) : mail));
  const expiredMails = new Set(filterMails(updatedMails, 'sent').slice(MAX_SENT_MAIL_COUNT));
  const retainedMails = updatedMails.filter((mail) => !expiredMails.has(mail));
  await transaction.writeRecords(outboxDocument, retainedMails);

  const retainedIds = new Set(retainedMails.map(({ id }) => id));
  for (const { id } of storedMails) {
    if (!retainedIds.has(id)) transaction.addCleanup(() => fileStore.removeFile(getContentPath(id)));
  }
}

export interface MailDraft extends Pick<OutboxMail, 'flightCount' | 'firstDate' | 'lastDate'> {
  content: MailContent;
}

import { readMailContent } from '@/features/mail/store/outboxRepository';
import type { AppServices } from '@/services/appServices';
import type { BackendResult } from '@/services/backend/backendClient';
import { createFailure } from '@/services/backend/backendFailures';
import { describeError } from '@/utils/describeError';
import type { OutboxMail } from './outboxMail';

const MISSING_CONTENT_MESSAGE =
  'The attachment is no longer on this phone. Send these flights again from the log.';

/** Makes one attempt to send `mail`. Never rejects: unreadable content counts as a refusal, with its reason. */
export async function deliverMail(
  { backend, fileStore }: Pick<AppServices, 'backend' | 'fileStore'>,
  { id, to, idempotencyKey }: OutboxMail,
): Promise<BackendResult<null>> {
  try {
    const content = await readMailContent(fileStore, id);
    if (!content) return createFailure('refused', MISSING_CONTENT_MESSAGE);
    return await backend.sendMail({ to, ...content }, idempotencyKey);
  } catch (error) {
    return createFailure('refused', describeError(error));
  }
}

import { MS_PER_DAY, MS_PER_SECOND } from '@chockmark/core/time/units';
import { ApiError } from '@chockmark/server/http/apiError';
import type { ServerContext } from '@chockmark/server/serverContext';
import { REQUEST_LEASE_MS } from '@chockmark/server/timeouts';

const SENT_RETENTION_MS = MS_PER_DAY;
const PENDING_RETRY_DELAY_MS = 5 * MS_PER_SECOND;

/** Runs `deliverMail` unless any instance has completed or is running the delivery identified by `deliveryKey`. */
export async function deliverMailOnce(
  { storage: { deliveries }, logger }: ServerContext,
  deliveryKey: string,
  deliverMail: () => Promise<void>,
): Promise<void> {
  const status = await deliveries.claimDelivery(deliveryKey, REQUEST_LEASE_MS);
  if (status === 'sent') return;
  if (status === 'pending') {
    // The conventional 409 would make the app mark the mail as failed, although its outcome is unknown.
    throw new ApiError('mail_in_progress', 'This log is still being sent.', {
      retryAfterMs: PENDING_RETRY_DELAY_MS,
    });
  }

  // The response must report the delivery's outcome, even if the database fails afterwards.
  const logFailure = (error: unknown): void =>
    logger.error({ err: error }, 'Cannot update the delivery record');
  try {
    await deliverMail();
  } catch (error) {
    await deliveries.releaseDelivery(deliveryKey).catch(logFailure);
    throw error;
  }
  await deliveries.markDeliverySent(deliveryKey, SENT_RETENTION_MS).catch(logFailure);
}

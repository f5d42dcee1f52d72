import { MAIL_LIMITS } from '@chockmark/core/api/mail';
import { getTransferTimeoutMs } from '@chockmark/core/api/transferTimeout';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@chockmark/core/time/units';

/** For receiving one request. Exceeds the app's timeout for the largest mail. */
export const UPLOAD_TIMEOUT_MS = getTransferTimeoutMs(MAIL_LIMITS.maxBodyBytes) + MS_PER_MINUTE;
/** For one SMTP session. */
export const SEND_TIMEOUT_MS = 60 * MS_PER_SECOND;
/** Ends a stalled upload. A connection is also idle while its mail is being sent. */
export const IDLE_TIMEOUT_MS = 2 * SEND_TIMEOUT_MS;
/** Exceeds the duration of any handler, so a lease expires only if its instance crashed or lost the database. */
export const REQUEST_LEASE_MS = 3 * SEND_TIMEOUT_MS;
/** Lets a delivery in progress finish and be recorded. */
export const SHUTDOWN_TIMEOUT_MS = SEND_TIMEOUT_MS + 10 * MS_PER_SECOND;

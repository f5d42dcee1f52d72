import { getErrorMessage, InputError } from '@chockmark/core/errors';

/** Returns the text that the pilot reads for `error`. */
export function describeError(error: unknown): string {
  return error instanceof InputError
    ? error.message
    : `That did not work. Please try again. (${getErrorMessage(error)})`;
}

/** Reports the failure of a device call that the app continues without. */
export function logServiceFailure(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed:`, error);
}

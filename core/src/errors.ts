/** Rejected user input or a refused action. `message` names the cause in the pilot's words and is displayed as is. */
export class InputError extends Error {
  override name = 'InputError';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

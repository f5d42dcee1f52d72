/** Reports the failure of a device call that the app continues without. */
export function logServiceFailure(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed:`, error);
}

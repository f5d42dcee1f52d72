/** Returns a function that shares one run of `operation` between callers, and runs it again after a failure. */
export function memoizeSuccess<Result>(operation: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () =>
    (result ??= operation().catch((error: unknown) => {
      result = null;
      throw error;
    }));
}

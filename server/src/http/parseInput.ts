import type { z } from 'zod';

import { createFieldError } from './apiError';

/** Returns `input` as parsed by `schema`, or throws a 400 that names the first invalid field or `inputName`. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, inputName: string): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createFieldError('invalid_request', issue?.path.join('.') || inputName, issue?.message ?? 'Invalid.');
}

import { z } from 'zod';

/** With the `u` flag a surrogate pair is one code point, so the range matches only lone surrogates. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/u;

/** Accepts well-formed Unicode text of at most `maxLength` UTF-16 code units. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, { error: `Must have at most ${maxLength} characters.`, abort: true })
    .refine(
      (text) => !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text),
      'Must not contain U+0000 or a lone surrogate.',
    );
}

/** Checks the length before the elements, so that an oversized array is rejected without validating them. */
export function createArraySchema<Element>(
  elementSchema: z.ZodType<Element>,
  minLength: number,
  maxLength: number,
): z.ZodType<Element[]> {
  const message = `Must have ${minLength} to ${maxLength} entries.`;
  return z.array(z.unknown()).min(minLength, message).max(maxLength, message).pipe(z.array(elementSchema));
}

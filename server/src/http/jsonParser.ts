import type { FastifyInstance } from 'fastify';

import { createFieldError } from './apiError';

/** Allows 12,000 checklist items. Parsing the millions of values that fit in a mail body would block for seconds. */
const MAX_JSON_VALUE_COUNT = 50_000;

/** Makes JSON the only accepted content type, and bounds the cost of parsing it. */
export function registerJsonParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, json, done) => {
    if (countNestedValues(json) > MAX_JSON_VALUE_COUNT) {
      done(createFieldError('too_large', 'body', `Must have at most ${MAX_JSON_VALUE_COUNT} JSON values.`));
    } else {
      void parseJson(request, json, done);
    }
  });
}

/** Counts the elements and properties in `json` without parsing it. An empty array or object counts as having one. */
export function countNestedValues(json: string): number {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === ',' || character === '[' || character === '{')) valueCount++;
  }
  return valueCount;
}

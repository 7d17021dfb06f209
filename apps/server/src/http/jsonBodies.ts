import { Refusal } from '@scenic/core/api/errors';
import type { FastifyInstance } from 'fastify';

/** Room for the longest polyline. A call that needs more says so with `.$meta({ maxBodyBytes })` in its contract. */
export const MAX_BODY_BYTES = 4 * 1024 * 1024;

const MAX_DEPTH = 32;

/** Asked before parsing: two megabytes of opening brackets would otherwise become two million arrays. */
function isTooDeep(text: string): boolean {
  let depth = 0;
  let isInString = false;
  for (let at = 0; at < text.length && depth <= MAX_DEPTH; at++) {
    const character = text[at];
    if (character === '"') isInString = !isInString;
    else if (isInString) at += character === '\\' ? 1 : 0;
    else if (character === '[' || character === '{') depth++;
    else if (character === ']' || character === '}') depth--;
  }
  return depth > MAX_DEPTH;
}

/** Reads every body as JSON whatever its stated type, since `curl -d` calls it a form. An empty body is no body. */
export function readBodiesAsJson(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, async (_request: unknown, body: string) => {
    const text = body.trim();
    if (isTooDeep(text)) throw new Refusal('BAD_REQUEST', `The body is nested more than ${MAX_DEPTH} levels deep`);
    try {
      return text ? (JSON.parse(text) as unknown) : undefined;
    } catch {
      throw new Refusal('BAD_REQUEST', 'The body is not valid JSON');
    }
  });
}

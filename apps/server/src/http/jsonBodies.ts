import { Refusal } from '@scenic/core/api/errors';
import type { FastifyInstance } from 'fastify';

/** Room for the longest polyline. A call that needs more says so with `.$meta({ maxBodyBytes })` in its contract. */
export const MAX_BODY_BYTES = 4 * 1024 * 1024;

/** Reads every body as JSON whatever its stated type, since `curl -d` calls it a form. An empty body is no body. */
export function readBodiesAsJson(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, async (_request: unknown, body: string) => {
    const text = body.trim();
    try {
      return text ? (JSON.parse(text) as unknown) : undefined;
    } catch {
      throw new Refusal('BAD_REQUEST', 'The body is not valid JSON');
    }
  });
}

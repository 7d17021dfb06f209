import { contract } from '@scenic/core/api/contract';
import { ERROR_STATUS } from '@scenic/core/api/errors';
import { gpxContract } from '@scenic/core/gpx/contract';
import { mediaContract } from '@scenic/core/media/contract';
import type { FastifyInstance } from 'fastify';
import { version } from '../../../../package.json';

async function describeApi(): Promise<object> {
  const [{ OpenAPIGenerator }, { experimental_ValibotToJsonSchemaConverter: Converter }] = await Promise.all([
    import('@orpc/openapi'),
    import('@orpc/valibot'),
  ]);
  const generator = new OpenAPIGenerator({ schemaConverters: [new Converter({ errorMode: 'ignore' })] });
  const document = await generator.generate(
    { ...contract, gpx: gpxContract, media: mediaContract },
    {
      info: { title: 'Scenic Driving Route', version },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
        schemas: {
          Refusal: {
            type: 'object',
            required: ['code', 'message'],
            properties: {
              code: { enum: Object.keys(ERROR_STATUS) },
              message: { type: 'string' },
              data: { type: 'object' },
            },
          },
        },
      },
    },
  );
  const refused = {
    description: 'Refused',
    content: { 'application/json': { schema: { $ref: '#/components/schemas/Refusal' } } },
  };
  for (const operations of Object.values(document.paths ?? {})) {
    for (const { responses } of Object.values(operations!) as { responses: Record<string, object> }[]) {
      responses.default = refused;
    }
  }
  return document;
}

export function addOpenApi(app: FastifyInstance): void {
  let document: Promise<object> | undefined;
  app.get('/openapi.json', { config: { isApi: true } }, () => (document ??= describeApi()));
}

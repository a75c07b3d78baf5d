import swagger from '@fastify/swagger';
import { apiErrorSchema } from '@medq/core';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { packageVersion } from '../package-info';
import type { Access } from './routes';

const WHO: Record<Access, string> = {
  public: 'Anyone.',
  signedIn: 'Any signed-in user. Another account’s ids answer 404.',
  pharmacist: 'A verified pharmacist.',
  admin: 'An admin.',
};

/** Serves the API's description, generated from the routes' contracts. Call it before adding the routes. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Medication Question',
        version: packageVersion,
        description:
          'Live events come from the WebSocket at `/ws?token=`, as JSON frames `{type, questionId}` whose type is ' +
          '`message.created`, `question.status` or `queue.updated`.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const access = document.route.config?.access ?? 'public';
      const schema = {
        description: WHO[access],
        ...document.schema,
        security: access === 'public' ? [] : [{ bearer: [] }],
        response: { ...(document.schema?.response as object | undefined), default: apiErrorSchema },
      };
      return jsonSchemaTransform({ ...document, schema });
    },
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}

import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@platesift/domain/contracts/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { App } from './App';

/** Serves a document that is generated from the zod schemas of the routes registered later. */
export async function registerOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Platesift API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearerToken: [] }],
    },
    transform: (route) => {
      const response = Object.assign({ default: errorResponseSchema }, route.schema.response);
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });

  app.get('/openapi.json', { schema: { summary: 'Get this document', security: [] } }, () =>
    app.swagger(),
  );
}

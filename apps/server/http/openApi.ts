import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { endpoints, type Endpoint } from '@driver-alert/contract';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../package.json' with { type: 'json' };

/** An upload is read as a stream, so its route has no schema of its own for the body. */
function withUpload(schema: FastifySchema = {}): FastifySchema {
  const known: Partial<Record<string, Endpoint>> = endpoints;
  const field = known[schema.operationId ?? '']?.upload;
  if (field === undefined) return schema;
  return { ...schema, consumes: ['multipart/form-data'], body: z.object({ [field]: z.file() }) };
}

export const OPENAPI_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Driver Alert Navigation', version: manifest.version },
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
  },
  transform: (route) => jsonSchemaTransform({ ...route, schema: withUpload(route.schema) }),
};

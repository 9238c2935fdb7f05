import type { Endpoint } from '@rollbook/core/shared/endpoint';
import * as z from 'zod';

const faultSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema: _, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

const json = (schema: object) => ({ 'application/json': { schema } });

function parameters(schema: z.ZodType | undefined, place: 'path' | 'query') {
  const { properties = {}, required = [] } = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, each]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: each,
  }));
}

function requestBody({ body, multipart }: Endpoint) {
  if (body) return { content: json(jsonSchema(body, 'input')) };
  if (!multipart) return undefined;
  return { content: { 'multipart/form-data': { schema: jsonSchema(multipart.extend({ file: z.file() }), 'input') } } };
}

function operation(endpoint: Endpoint) {
  const { summary, access, params, query, response, path } = endpoint;
  return {
    summary,
    description: `Access: ${access}.`,
    tags: [path.split('/')[1]],
    security: access === 'public' ? [] : [{ [access === 'parent' ? 'parentLink' : 'accessToken']: [] }],
    parameters: [...parameters(params, 'path'), ...parameters(query, 'query')],
    requestBody: requestBody(endpoint),
    responses: {
      ...(response
        ? { 200: { description: 'Done', content: json(jsonSchema(response, 'output')) } }
        : { '2XX': { description: 'Done' } }),
      '4XX': { description: 'Refused', content: json({ $ref: '#/components/schemas/Fault' }) },
    },
  };
}

export function openApiDocument(endpoints: Endpoint[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] = operation(endpoint);
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  return {
    openapi: '3.1.0',
    info: { title: 'Rollbook', version: '1' },
    servers: [{ url: '/api' }],
    paths,
    components: {
      schemas: { Fault: jsonSchema(faultSchema, 'output') },
      securitySchemes: { accessToken: bearer, parentLink: bearer },
    },
  };
}

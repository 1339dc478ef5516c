import * as z from 'zod';
import { errorBody, paramNamesOf, shapeFor } from './endpoint';
import type { Endpoint } from './endpoint';
import { endpoints } from './table';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

const json = (schema: object) => ({ content: { 'application/json': { schema } } });
const binary = { type: 'string', format: 'binary' };
const upload = {
  content: { 'multipart/form-data': { schema: { type: 'object', properties: { file: binary } } } },
};

function operation(operationId: string, endpoint: Endpoint) {
  const { summary, access, write, query, body, output } = endpoint;
  const parameters = [
    ...paramNamesOf(endpoint).map((name) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string' },
    })),
    ...Object.entries<z.ZodType>(query?.shape ?? {}).map(([name, field]) => ({
      name,
      in: 'query',
      required: !field.safeParse(undefined).success,
      schema: jsonSchema(field, 'input'),
    })),
  ];
  const answer =
    output === 'file'
      ? { content: { '*/*': { schema: binary } } }
      : json(jsonSchema(shapeFor(output, 'office'), 'output'));
  return {
    operationId,
    summary,
    'x-access': access,
    'x-write': write,
    security: access === 'public' || access === 'portal' ? [] : [{ bearer: [] }],
    parameters,
    requestBody: endpoint.upload ? upload : body && json(jsonSchema(body, 'input')),
    responses: { 200: { description: 'Done', ...answer }, '4XX': { $ref: '#/components/responses/Refusal' } },
  };
}

/** Responses are described as owners and managers get them; other roles get fewer fields. */
export function openApiDocument(version: string) {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation(name, endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Contractor CRM', version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: {
          description: 'Refused, with a message fit to show',
          ...json(jsonSchema(errorBody, 'output')),
        },
      },
    },
  };
}

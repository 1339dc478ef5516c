import { estimateContent, line, option } from '@crm/domain/estimates/content';
import * as f from '@crm/domain/fields';
import { billLine } from '@crm/domain/invoices/amounts';
import * as z from 'zod';
import { identity } from './areas/accounts';
import { errorBody, paramNamesOf, shapeFor } from './endpoint';
import type { Endpoint } from './endpoint';
import { collections, endpoints } from './table';

type Io = 'input' | 'output';
type JsonSchema = Record<string, unknown>;

const recordName = (collection: string) =>
  collection
    .replace(/ies$/, 'y')
    .replace(/s$/, '')
    .replace(/^./, (letter) => letter.toUpperCase());

/** Shapes that several calls share, and so are described once. */
const names = new Map<unknown, string>([
  [estimateContent, 'EstimateContent'],
  [option, 'Option'],
  [line, 'Line'],
  [billLine, 'BillLine'],
  [identity, 'Identity'],
  ...Object.entries(collections).map(
    ([name, { record }]) => [shapeFor(record, 'office'), recordName(name)] as const,
  ),
]);

function replace(target: JsonSchema, source: JsonSchema): void {
  for (const key of Object.keys(target)) Reflect.deleteProperty(target, key);
  Object.assign(target, source);
}

/** Turns zod schemas into JSON Schema, and gathers the named ones that they use. */
function describer() {
  const schemas: Record<string, JsonSchema> = {};

  function refer(schema: z.core.$ZodType, name: string, io: Io): JsonSchema {
    const key = io === 'input' ? `${name}Input` : name;
    schemas[key] ??= inFull(schema, io);
    return { $ref: `#/components/schemas/${key}` };
  }

  function inFull(schema: z.core.$ZodType, io: Io): JsonSchema {
    const { $schema, ...described } = z.toJSONSchema(schema, {
      io,
      unrepresentable: 'any',
      override({ zodSchema, jsonSchema }) {
        // Later releases may add fields.
        if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
        const stored = f.storedShapes.get(zodSchema);
        if (stored) replace(jsonSchema, describe(stored, io));
        else if (zodSchema !== schema && names.has(zodSchema)) replace(jsonSchema, describe(zodSchema, io));
      },
    });
    return described;
  }

  function describe(schema: z.core.$ZodType, io: Io): JsonSchema {
    const name = names.get(schema);
    return name ? refer(schema, name, io) : inFull(schema, io);
  }

  return { describe, schemas };
}

type Describe = ReturnType<typeof describer>['describe'];

const json = (schema: object) => ({ content: { 'application/json': { schema } } });
const binary = { type: 'string', format: 'binary' };
const upload = {
  required: true,
  content: {
    'multipart/form-data': { schema: { type: 'object', properties: { file: binary }, required: ['file'] } },
  },
};

const needsToken = ({ access }: Endpoint) => access !== 'public' && access !== 'portal';

function parametersOf(endpoint: Endpoint, describe: Describe) {
  const { query, write } = endpoint;
  return [
    ...paramNamesOf(endpoint).map((name) => ({
      name,
      in: 'path',
      required: true,
      schema: name === 'token' ? { type: 'string' } : { type: 'string', format: 'uuid' },
    })),
    ...Object.entries<z.ZodType>(query?.shape ?? {}).map(([name, field]) => ({
      name,
      in: 'query',
      required: !field.safeParse(undefined).success,
      schema: describe(field, 'input'),
    })),
    ...(write === 'queued' ? [{ $ref: '#/components/parameters/IdempotencyKey' }] : []),
  ];
}

function operation(operationId: string, endpoint: Endpoint, describe: Describe) {
  const { path, summary, access, write, body, output } = endpoint;
  const answer =
    output === 'file'
      ? { content: { '*/*': { schema: binary } } }
      : json(describe(shapeFor(output, 'office'), 'output'));
  return {
    operationId,
    summary,
    tags: [path.split('/')[1]],
    'x-access': access,
    'x-write': write,
    security: needsToken(endpoint) ? [{ bearer: [] }] : [],
    parameters: parametersOf(endpoint, describe),
    requestBody: endpoint.upload
      ? upload
      : body && { required: !body.safeParse({}).success, ...json(describe(body, 'input')) },
    responses: { 200: { description: 'Done', ...answer }, '4XX': { $ref: '#/components/responses/Refusal' } },
  };
}

export function openApiDocument(version: string) {
  const { describe, schemas } = describer();
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation(name, endpoint, describe) };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Contractor CRM',
      version,
      description: 'Responses are described as owners and managers get them. Other roles get fewer fields.',
    },
    servers: [{ url: '/api' }],
    paths,
    components: {
      schemas,
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      parameters: {
        IdempotencyKey: {
          name: 'Idempotency-Key',
          in: 'header',
          description: 'The call takes effect once, however often it arrives with this key',
          schema: { type: 'string', format: 'uuid' },
        },
      },
      responses: {
        Refusal: {
          description: 'Refused, with a message fit to show',
          ...json(describe(errorBody, 'output')),
        },
      },
    },
  };
}

// Finds the fields of a call from its schemas, so that a field that its sample leaves out is tried too.
import type { SampleCall } from '@crm/testkit/world/samples';
import * as z from 'zod';

type Schema = z.core.JSONSchema.BaseSchema;
type Path = (string | number)[];

export interface Field {
  /** From the call: ['body', 'options', 0, 'label']. */
  path: Path;
  /** The JSON types that it takes. */
  types: string[];
  format: string | undefined;
  /** The sample's value, if it has one. */
  value: unknown;
}

const isSchema = (schema: unknown): schema is Schema => typeof schema === 'object' && schema !== null;

function alternatives(schema: Schema): Schema[] {
  const options = schema.anyOf ?? schema.oneOf;
  return options ? options.flatMap(alternatives) : [schema];
}

function childrenOf(schemas: Schema[], value: unknown): [string | number, unknown][] {
  if (Array.isArray(value)) return schemas.map(({ items, prefixItems }) => [0, prefixItems?.[0] ?? items]);
  if (!isSchema(value)) return [];
  // Of a union's objects, the one whose fields the sample has.
  const fitting = schemas.find(
    ({ properties, required = [] }) => properties && required.every((name) => name in value),
  );
  return Object.entries(fitting?.properties ?? {});
}

function walk(schema: Schema, value: unknown, path: Path): Field[] {
  const schemas = alternatives(schema);
  const types = schemas.flatMap(({ type }) => type ?? []);
  const format = schemas.find((option) => option.format)?.format;
  const inner = childrenOf(schemas, value).flatMap(([key, child]) =>
    isSchema(child) ? walk(child, (value as Record<string, unknown>)[key], [...path, key]) : [],
  );
  return [{ path, types, format, value }, ...inner];
}

export function fieldsOf(call: SampleCall, part: 'query' | 'body'): Field[] {
  const schema = call.endpoint[part];
  if (!schema) return [];
  return walk(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), call[part] ?? {}, [
    part,
  ]).slice(1);
}

/** The name of a field, or of the list that it is in. */
export const nameOf = ({ path }: Field): string => String(path.findLast((key) => typeof key === 'string'));

export function withValue<Whole>(whole: Whole, [key, ...rest]: Path, value: unknown): Whole {
  if (key === undefined) return value as Whole;
  const copy = (Array.isArray(whole) ? [...whole] : { ...whole }) as Record<string, unknown>;
  copy[key] = withValue(copy[key], rest, value);
  return copy as Whole;
}

// How an endpoint is declared, and the types that the client and the server derive from it.
import * as f from '@crm/domain/fields';
import { limits } from '@crm/domain/limits';
import type { Audience, Permission } from '@crm/domain/permissions';
import * as z from 'zod';

/** Outputs are allow-lists: a field that the caller's schema does not name is not sent. */
export type Shape = z.ZodType | Record<Audience, z.ZodType>;

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under /api. `:token` is a link's token; every other parameter is a UUID. */
  path: string;
  summary: string;
  /** A permission of the role table; 'user' is signed in, with or without a company; 'portal' holds a link. */
  access: Permission | 'public' | 'user' | 'portal';
  /** A queued write may wait in a device's outbox; an online one may not. Reads leave this out. */
  write?: 'queued' | 'online';
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Takes multipart form data with one part named `file`. */
  upload?: true;
  output: Shape | 'file';
}

/** A kind of record that devices mirror. */
export interface Collection {
  permission: Permission;
  record: Shape;
}

export const defineEndpoints = <const Table extends Record<string, Endpoint>>(table: Table): Table => table;
export const defineCollections = <const Table extends Record<string, Collection>>(table: Table): Table =>
  table;

export const shapeFor = (shape: Shape, audience: Audience): z.ZodType =>
  shape instanceof z.ZodType ? shape : shape[audience];

/** What any caller can count on, plus the fields that only the office gets as optional. */
export type Shaped<S> = S extends z.ZodType
  ? z.output<S>
  : S extends { office: infer Office extends z.ZodType; field: infer Field extends z.ZodType }
    ? z.output<Field> & Partial<z.output<Office>>
    : never;

/** The office's shape, which a handler returns before the runner narrows it. */
export type Unshaped<S> = S extends z.ZodType
  ? z.output<S>
  : S extends { office: infer Office extends z.ZodType }
    ? z.output<Office>
    : never;

export type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export const paramNamesOf = ({ path }: Endpoint): string[] =>
  [...path.matchAll(/:(\w+)/g)].map(([, name = '']) => name);

export const done = z.object({ ok: z.literal(true) });
export const link = z.object({ url: f.out.text });

export const pageQuery = z.object({
  limit: z.coerce
    .number<number | string>('limit must be a number')
    .int()
    .min(1)
    .max(limits.pageSize, `Ask for at most ${limits.pageSize} rows`)
    .optional(),
  cursor: f.text(2000).optional(),
  /** Only rows changed after this company revision, which an earlier page gave as `revision`. */
  since: z.coerce.number<number | string>('since must be a number').int().min(0).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), cursor: f.out.maybeText, hasMore: z.boolean(), revision: z.int() });
}

export function pagesOf<Office extends z.ZodType, Sales extends z.ZodType, Field extends z.ZodType>(shapes: {
  office: Office;
  sales: Sales;
  field: Field;
}) {
  return { office: pageOf(shapes.office), sales: pageOf(shapes.sales), field: pageOf(shapes.field) };
}

/** The body of every refusal. `field` is the dotted path of the input at fault. */
export const errorBody = z.object({ code: f.out.text, message: f.out.text, field: f.out.text.optional() });
export type ErrorBody = z.infer<typeof errorBody>;

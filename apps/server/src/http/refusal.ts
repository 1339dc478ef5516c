import type { ErrorBody } from '@crm/contract/endpoint';
import { NOT_FOR_ROLE } from '@crm/domain/permissions';
import type * as z from 'zod';

/** A 4xx answer whose message is fit to show a user. Throwing one rolls the transaction back. */
export class Refusal extends Error {
  readonly body: ErrorBody;

  constructor(
    readonly status: number,
    code: string,
    message: string,
    field?: string,
  ) {
    super(message);
    this.body = { code, message, field };
  }
}

export const invalid = (message: string, field?: string) => new Refusal(400, 'invalid', message, field);
export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue');
export const forbidden = () => new Refusal(403, 'forbidden', NOT_FOR_ROLE);
export const notFound = (what: string) => new Refusal(404, 'not_found', `That ${what} was not found`);
export const notJson = () =>
  new Refusal(415, 'not_json', 'Send the body as JSON, with the header Content-Type: application/json');
/** The request is well formed, but the record's state does not allow it. */
export const conflict = (code: string, message: string) => new Refusal(409, code, message);

// Listing every fault of a large body takes seconds, and only the first is told.
const STOP_AT_FIRST_FAULT: z.core.ParseContextInternal<z.core.$ZodIssue> = { abortEarly: true };

export function parseInput<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value, STOP_AT_FIRST_FAULT);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || undefined;
  const message = issue?.message ?? 'Invalid input';
  // Our own messages stand beside a form's field; zod's name no field, so they get its path.
  throw invalid(field && /^(Invalid|Too |Must )/.test(message) ? `${field}: ${message}` : message, field);
}

// Accounting sync as the API takes and returns it.
import * as z from 'zod';
import * as f from '../fields';

/** In the order in which to sync them: each refers only to those before it. */
export const entities = ['customers', 'jobs', 'invoices', 'expenses'] as const;
export type Entity = (typeof entities)[number];
export const entity = z.enum(entities, 'Choose customers, jobs, invoices or expenses');

export const nouns: Record<Entity, string> = {
  customers: 'customer',
  jobs: 'job',
  invoices: 'invoice',
  expenses: 'expense',
};

/** "changed" leaves out what accounting already has. */
export const pushScope = z.enum(['all', 'changed'], 'Choose all or changed');
export type PushScope = z.infer<typeof pushScope>;

export const dateOrders = ['month_first', 'day_first'] as const;
export type DateOrder = (typeof dateOrders)[number];

const syncProblem = z.object({
  /** The spreadsheet's row; null for a package. */
  row: z.int().nullable(),
  /** Names the record, as far as it is known. */
  subject: f.out.text,
  message: f.out.text,
  /** False for a difference in a record that was otherwise taken. */
  refused: z.boolean(),
});
export type SyncProblem = z.infer<typeof syncProblem>;

export const pushResult = z.object({ sent: z.int(), problems: z.array(syncProblem) });
export type PushResult = z.infer<typeof pushResult>;

/** A date of the file that can be read two ways, with the day that each way gives. */
export const ambiguousDate = z.object({ text: f.out.text, month_first: f.out.text, day_first: f.out.text });
export type AmbiguousDate = z.infer<typeof ambiguousDate>;

export const pullResult = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  problems: z.array(syncProblem),
  /** What was assumed about the file as a whole. */
  notices: z.array(f.out.text),
  /** Set when rows were refused for want of a `dateOrder`. */
  ambiguousDate: ambiguousDate.nullable(),
});
export type PullResult = z.infer<typeof pullResult>;

export const syncResults = ['ok', 'error'] as const;

export const syncLog = z.object({
  id: f.out.text,
  entity,
  direction: z.enum(['push', 'pull']),
  /** Null for a whole run, and for a row that matched no record. */
  localId: f.out.maybeText,
  /** Null for a whole run. */
  subject: f.out.maybeText,
  row: z.int().nullable(),
  result: z.enum(syncResults),
  message: f.out.text,
  at: f.out.text,
});
export type SyncLog = z.infer<typeof syncLog>;

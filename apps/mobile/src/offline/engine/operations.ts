// What the outbox holds, and the questions asked of it.
import type { AnyInput } from '@crm/contract/client';
import type { CollectionName, QueuedName, RecordOf } from '@crm/contract/table';
import type { Estimate } from '@crm/domain/estimates/records';

/** How an operation shows on this device until the server's own record arrives. */
export type Effect = {
  [Name in CollectionName]: { collection: Name; id: string } & (
    { patch: Partial<RecordOf<Name>> } | { create: RecordOf<Name> } | { remove: true }
  );
}[CollectionName];

export interface Problem {
  code: string;
  message: string;
}

/** Where an estimate's save or send stands among that estimate's versions. */
export interface Lineage {
  /** The version to name as `baseVersion`; null for a draft that the server has not seen. */
  base: number | null;
  /** Content read at any version from here to `base` lacks nothing but this editor's own saves. */
  since: number;
  /** The save that this one was written on top of. */
  follows: string | null;
}

export interface Operation {
  /** Also the idempotency key. */
  id: string;
  name: QueuedName;
  input: AnyInput;
  label: string;
  effects: Effect[];
  queuedAt: string;
  /** Ids of the records that it brings into being. */
  creates: string[];
  /** Ids of unsent records and keys of unsent files that its input names. */
  needs: string[];
  lineage?: Lineage;
  /** `sent` may have reached the server. `applied` has, and stays until the mirror shows it. */
  state: 'waiting' | 'sent' | 'parked' | 'applied';
  problem?: Problem;
}

export interface Upload {
  key: string;
  accept: 'picture' | 'document';
  name: string;
  mime: string;
  problem?: Problem;
}

export interface Outbox {
  operations: Operation[];
  uploads: Upload[];
  /** Files that the user gave up on. An open form may still hold their keys. */
  discardedKeys: string[];
  /** The last applied save of each estimate. */
  saves: Record<string, { id: string; since: number; version: number }>;
}

export const emptyOutbox: Outbox = { operations: [], uploads: [], discardedKeys: [], saves: {} };

export const isUnsent = (operation: Operation): boolean => operation.state !== 'applied';

export const touches = (operation: Operation, collection: string, id: string): boolean =>
  operation.effects.some((effect) => effect.collection === collection && effect.id === id);

/** `later` means nothing unless `earlier` is applied. */
const buildsOn = (later: Operation, earlier: Operation): boolean =>
  later.lineage?.follows === earlier.id || earlier.creates.some((id) => later.needs.includes(id));

/** `later` may not overtake `earlier`. A refused send holds nothing back, so the estimate can be mended. */
export function waitsFor(later: Operation, earlier: Operation): boolean {
  if (earlier.name === 'sendEstimate' && earlier.state === 'parked') return false;
  return (
    buildsOn(later, earlier) || later.effects.some(({ collection, id }) => touches(earlier, collection, id))
  );
}

/** The operation and all that builds on it, in order. */
export function withDependants({ operations }: Outbox, id: string): Operation[] {
  const found: Operation[] = [];
  for (const operation of operations.filter(isUnsent)) {
    if (operation.id === id || found.some((earlier) => buildsOn(operation, earlier))) found.push(operation);
  }
  return found;
}

/** The oldest operation that may go now. */
export function nextToSend(
  { operations, uploads }: Outbox,
  skip: ReadonlySet<string>,
): Operation | undefined {
  const held: Operation[] = [];
  for (const operation of operations.filter(isUnsent)) {
    const isHeld =
      operation.state === 'parked' ||
      skip.has(operation.id) ||
      uploads.some(({ key }) => operation.needs.includes(key)) ||
      held.some((earlier) => waitsFor(operation, earlier));
    if (!isHeld) return operation;
    held.push(operation);
  }
  return undefined;
}

/** Why each stuck operation cannot go until the user acts: its own refusal, or that of what it waits for. */
export function problemsOf({ operations, uploads }: Outbox): Map<Operation, Problem> {
  const problems = new Map<Operation, Problem>();
  for (const operation of operations.filter(isUnsent)) {
    const problem =
      operation.problem ??
      uploads.find((upload) => upload.problem && operation.needs.includes(upload.key))?.problem ??
      [...problems].find(([earlier]) => waitsFor(operation, earlier))?.[1];
    if (problem) problems.set(operation, problem);
  }
  return problems;
}

/** The input as it goes to the server. */
export function requestOf({ input, lineage }: Operation): AnyInput {
  if (!lineage) return input;
  return { ...input, body: { ...(input.body as object), baseVersion: lineage.base ?? undefined } };
}

/** The whole draft as a save left it. */
export function draftOf({ name, effects: [effect] }: Operation): Estimate | undefined {
  return name === 'putEstimate' && effect?.collection === 'estimates' && 'create' in effect
    ? effect.create
    : undefined;
}

/** The draft after this save and all that were made on top of it. */
export const latestDraft = (outbox: Outbox, saveId: string): Estimate | undefined =>
  withDependants(outbox, saveId)
    .map(draftOf)
    .findLast((draft) => draft !== undefined);

// Every change to the outbox, as a pure function.
import { contentOf } from '@crm/domain/estimates/content';
import type { Estimate } from '@crm/domain/estimates/records';
import { endpoints } from '@crm/contract/table';
import { draftOf, isUnsent, touches, waitsFor, withDependants } from './operations';
import type { Effect, Lineage, Operation, Outbox, Problem, Upload } from './operations';

export interface Queued {
  type: 'queued';
  operation: Omit<Operation, 'needs' | 'state' | 'lineage'>;
  /** For an estimate's save or send: the version that its content was read at, and the saves it includes. */
  readAt?: { version: number | null; includes: readonly string[] };
}

export type Action =
  | Queued
  | { type: 'sending' | 'retried' | 'discarded' | 'cancelled'; id: string }
  | { type: 'applied'; id: string; reply: unknown }
  | { type: 'refused'; id: string; problem: Problem }
  | { type: 'mirrored'; ids: readonly string[] }
  | { type: 'keptMine'; id: string; newId: string; over: number }
  | { type: 'fileAdded'; upload: Upload }
  | { type: 'fileUploaded' | 'fileRetried' | 'fileDiscarded'; key: string }
  | { type: 'fileRefused'; key: string; problem: Problem };

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const REMEMBERED_DISCARDS = 200;

export function reduce(outbox: Outbox, action: Action): Outbox {
  switch (action.type) {
    case 'queued':
      return queue(outbox, action);
    case 'sending':
      return amend(outbox, action.id, ['waiting'], { state: 'sent' });
    case 'refused':
      return amend(outbox, action.id, ['sent'], { state: 'parked', problem: action.problem });
    case 'retried':
      return amend(outbox, action.id, ['parked'], { state: 'sent', problem: undefined });
    case 'applied':
      return apply(outbox, action.id, action.reply);
    case 'mirrored':
      return without(outbox, action.ids);
    case 'discarded':
      return without(
        outbox,
        withDependants(outbox, action.id).map(({ id }) => id),
      );
    case 'cancelled':
      return find(outbox, action.id, ['waiting', 'parked'])
        ? reduce(outbox, { ...action, type: 'discarded' })
        : outbox;
    case 'keptMine':
      return keepMine(outbox, action);
    case 'fileAdded':
      return { ...outbox, uploads: [...outbox.uploads, action.upload] };
    case 'fileUploaded':
      return { ...outbox, uploads: outbox.uploads.filter(({ key }) => key !== action.key) };
    case 'fileRefused':
      return markFile(outbox, action.key, action.problem);
    case 'fileRetried':
      return markFile(outbox, action.key, undefined);
    case 'fileDiscarded':
      return discardFile(outbox, action.key);
  }
}

const find = ({ operations }: Outbox, id: string, states: Operation['state'][]) =>
  operations.find((operation) => operation.id === id && states.includes(operation.state));

function amend(outbox: Outbox, id: string, from: Operation['state'][], change: Partial<Operation>): Outbox {
  const target = find(outbox, id, from);
  if (!target) return outbox;
  return { ...outbox, operations: outbox.operations.map((o) => (o === target ? { ...o, ...change } : o)) };
}

function without(outbox: Outbox, ids: readonly string[]): Outbox {
  const operations = outbox.operations.filter(({ id }) => !ids.includes(id));
  return operations.length === outbox.operations.length ? outbox : { ...outbox, operations };
}

const estimateIdOf = (operation: Pick<Operation, 'input'>) => operation.input.params?.id ?? '';

/** A save builds only on saves that its content includes. Anything else is for the server to call a conflict. */
function lineageOf(outbox: Outbox, estimateId: string, readAt: NonNullable<Queued['readAt']>): Lineage {
  const version = readAt.version ?? 0;
  const parent = outbox.operations.findLast(
    (operation) =>
      isUnsent(operation) &&
      operation.name === 'putEstimate' &&
      estimateIdOf(operation) === estimateId &&
      readAt.includes.includes(operation.id),
  );
  if (parent?.lineage && parent.lineage.since <= version) return { ...parent.lineage, follows: parent.id };

  const saved = outbox.saves[estimateId];
  if (saved && readAt.includes.includes(saved.id) && saved.since <= version && version <= saved.version) {
    return { base: saved.version, since: saved.since, follows: null };
  }
  return { base: readAt.version, since: version, follows: null };
}

/** The operation that `next` may replace: an unsent save of the same estimate, or a refused edit that it mends. */
function replacedBy(next: Operation, { operations }: Outbox): Operation | undefined {
  const { method } = endpoints[next.name];
  if (method !== 'PUT' && method !== 'PATCH') return undefined;
  const params = JSON.stringify(next.input.params);
  const index = operations.findLastIndex(
    ({ name, input }) => name === next.name && JSON.stringify(input.params) === params,
  );
  const last = operations[index];
  if (!last) return undefined;
  const later = operations.slice(index + 1);
  if (!next.lineage) {
    const isLastEdit = !later.some((o) =>
      last.effects.some(({ collection, id }) => touches(o, collection, id)),
    );
    return last.state === 'parked' && isLastEdit ? last : undefined;
  }
  const isOpen = last.state === 'waiting' || last.state === 'parked';
  return isOpen && next.lineage.follows === last.id && !later.some((o) => waitsFor(o, last))
    ? last
    : undefined;
}

function merge(last: Operation, next: Operation): Operation {
  const merged = {
    ...next,
    input: { ...next.input, body: { ...(last.input.body as object), ...(next.input.body as object) } },
    creates: [...last.creates, ...next.creates],
  };
  if (!last.lineage) return { ...merged, effects: [...last.effects, ...next.effects] };
  // More typing does not settle a conflict.
  const conflict = last.problem?.code === 'version_conflict' && { state: last.state, problem: last.problem };
  return { ...merged, lineage: last.lineage, ...conflict };
}

function needsOf({ input }: Operation, { operations, uploads }: Outbox): string[] {
  const unsent = [...operations.filter(isUnsent).flatMap((o) => o.creates), ...uploads.map(({ key }) => key)];
  if (unsent.length === 0) return [];
  const named = new Set(JSON.stringify(input).match(UUID));
  return unsent.filter((id) => named.has(id));
}

function queue(outbox: Outbox, { operation, readAt }: Queued): Outbox {
  const lineage = readAt && lineageOf(outbox, estimateIdOf(operation), readAt);
  const next = withoutFiles({ ...operation, needs: [], state: 'waiting', lineage }, outbox.discardedKeys);
  const last = replacedBy(next, outbox);
  const merged = last ? merge(last, next) : next;
  const rest = last ? without(outbox, [last.id]) : outbox;
  const added = { ...merged, needs: needsOf(merged, rest) };
  // A mended record keeps its place ahead of whatever names it.
  const operations =
    last && !lineage ? outbox.operations.map((o) => (o === last ? added : o)) : [...rest.operations, added];
  return { ...outbox, operations };
}

const rebased = (operations: Operation[], parentId: string, change: Partial<Lineage>) =>
  operations.map((operation) =>
    operation.lineage?.follows === parentId
      ? { ...operation, lineage: { ...operation.lineage, ...change } }
      : operation,
  );

function apply(outbox: Outbox, id: string, reply: unknown): Outbox {
  const operation = find(outbox, id, ['sent', 'parked']);
  if (!operation) return outbox;
  const record = reply as Partial<Estimate> | undefined;
  const isReply = (effect: Effect) => effect.id === record?.id && !('remove' in effect);
  const effects = operation.effects.map((effect) =>
    isReply(effect) ? ({ collection: effect.collection, id: effect.id, create: reply } as Effect) : effect,
  );
  const input = { params: operation.input.params };
  const next = amend(outbox, id, [operation.state], { state: 'applied', problem: undefined, effects, input });
  if (operation.name !== 'putEstimate' || !operation.lineage || record?.version === undefined) return next;

  const { version } = record;
  return {
    ...next,
    operations: rebased(next.operations, id, { base: version, follows: null }),
    saves: { ...next.saves, [estimateIdOf(operation)]: { id, since: operation.lineage.since, version } },
  };
}

function keepMine(outbox: Outbox, { id, newId, over }: Extract<Action, { type: 'keptMine' }>): Outbox {
  const operation = find(outbox, id, ['parked']);
  const draft = operation && draftOf(operation);
  if (!operation?.lineage || !draft) return outbox;
  const whole = {
    ...operation,
    input: { ...operation.input, body: { ...(operation.input.body as object), ...contentOf(draft) } },
  };
  const next = amend(outbox, id, ['parked'], {
    id: newId,
    input: whole.input,
    needs: needsOf(whole, without(outbox, [id])),
    lineage: { ...operation.lineage, base: over },
    state: 'waiting',
    problem: undefined,
  });
  return { ...next, operations: rebased(next.operations, id, { follows: newId }) };
}

function markFile(outbox: Outbox, key: string, problem: Problem | undefined): Outbox {
  return { ...outbox, uploads: outbox.uploads.map((u) => (u.key === key ? { ...u, problem } : u)) };
}

/** Takes the keys out of lists, with the captions that name them, and clears fields that hold one. */
function withoutFiles(operation: Operation, keys: readonly string[]): Operation {
  if (keys.length === 0) return operation;
  const isGone = (value: unknown) => typeof value === 'string' && keys.includes(value);
  return JSON.parse(JSON.stringify(operation), (_, value: unknown) => {
    if (!Array.isArray(value)) return isGone(value) ? null : value;
    return value.filter((entry: { key?: unknown } | null) => entry !== null && entry.key !== null);
  }) as Operation;
}

function discardFile(outbox: Outbox, key: string): Outbox {
  if (!outbox.uploads.some((upload) => upload.key === key)) return outbox;
  // A job's photo or document is nothing without its file.
  const holders = outbox.operations.filter(
    ({ input }) => (input.body as { key?: unknown } | undefined)?.key === key,
  );
  const rest = holders.reduce((left, { id }) => reduce(left, { type: 'discarded', id }), outbox);
  return {
    ...outbox,
    operations: rest.operations.map((o) => (o.needs.includes(key) ? withoutFiles(o, [key]) : o)),
    uploads: outbox.uploads.filter((upload) => upload.key !== key),
    discardedKeys: [...outbox.discardedKeys, key].slice(-REMEMBERED_DISCARDS),
  };
}

// Applies one pulled record.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Values } from '@crm/domain/accounting/columns';
import type { Known, Match } from '@crm/domain/accounting/match';
import { afterHandOver, merge, NOTHING_EXCHANGED } from '@crm/domain/accounting/merge';
import { nouns } from '@crm/domain/accounting/records';
import type { Entity } from '@crm/domain/accounting/records';
import type { StaffContext } from '../context';
import { invalid, Refusal } from '../http/refusal';
import { kinds } from './kinds';
import type { Link } from './links';

interface Effect {
  localId?: string;
  outcome: 'created' | 'updated' | 'unchanged' | 'refused';
  /** For the log. */
  done?: string;
  problem?: string;
  /** These two are left to the caller, who writes many at once. */
  link?: Link;
  linkedAs?: { id: string; accountingId: string };
}

export interface Taken extends Effect {
  about: { localId: string | null; subject: string; row: number | null };
}

const linking = (id: string, { accountingId }: Values) => (accountingId ? { id, accountingId } : undefined);

async function create(ctx: StaffContext, entity: Entity, theirs: Values): Promise<Effect> {
  const localId = randomUUID();
  const made = { ...theirs, ...(await kinds[entity].create(ctx, localId, theirs)) };
  const link = { localId, ...afterHandOver(entity, made, NOTHING_EXCHANGED) };
  return { localId, outcome: 'created', done: 'Added.', link, linkedAs: linking(localId, theirs) };
}

async function update(ctx: StaffContext, entity: Entity, known: Known, theirs: Values): Promise<Effect> {
  const { id, ours, agreed, held } = known;
  if (!ours) throw invalid(`This ${nouns[entity]} was deleted here, so it is not added again.`);
  const { changes, changed, kept, exchanged } = merge(entity, ours, theirs, known);
  const { accountingId, ...edits } = changes;
  if (Object.keys(edits).length > 0) await kinds[entity].update?.(ctx, id, edits);
  return {
    outcome: changed.length > 0 ? 'updated' : 'unchanged',
    done: changed.join(' '),
    problem: kept.join(' '),
    link: isDeepStrictEqual(exchanged, { agreed, held }) ? undefined : { localId: id, ...exchanged },
    linkedAs: linking(id, changes),
  };
}

export async function takeRecord(ctx: StaffContext, entity: Entity, match: Match): Promise<Taken> {
  const { known, refusal } = match;
  const { id, row = null, error, ...theirs } = match.theirs;

  async function apply(): Promise<Effect> {
    if (refusal) return { outcome: 'refused', problem: refusal };
    try {
      return await (known ? update(ctx, entity, known, theirs) : create(ctx, entity, theirs));
    } catch (thrown) {
      // The use cases refuse before they write, so the transaction goes on unharmed.
      if (!(thrown instanceof Refusal)) throw thrown;
      return { outcome: 'refused', problem: thrown.message.replace(/\.?$/, '.') };
    }
  }

  const effect = await apply();
  const subject = kinds[entity].nameOf({ ...theirs, ...known?.ours }) || `Unnamed ${nouns[entity]}`;
  return { ...effect, about: { localId: known?.id ?? effect.localId ?? null, subject, row } };
}

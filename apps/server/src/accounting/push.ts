import type { Known } from '@crm/domain/accounting/match';
import { afterHandOver, hasChangedSince, NOTHING_EXCHANGED } from '@crm/domain/accounting/merge';
import type { Exchanged } from '@crm/domain/accounting/merge';
import { nouns } from '@crm/domain/accounting/records';
import type { Entity, PushResult, PushScope } from '@crm/domain/accounting/records';
import * as f from '@crm/domain/fields';
import * as z from 'zod';
import type { Stages } from '../area';
import type { StaffContext } from '../context';
import { UPKEEP_ROWS } from '../db/bulk';
import type { AccountingSync, PushedRecord, Receipt } from '../ports/accounting-sync';
import { assertConnected, callAdapter } from './connection';
import { kinds } from './kinds';
import { loadKnown, loadLinks, saveAccountingIds, saveLinks } from './links';
import type { Link } from './links';
import { pruneLog, summaryOf, writeLog } from './log';
import type { Entry } from './log';

const receipts = z.array(
  z.object({
    id: z.string(),
    accountingId: f.shortText.min(1).nullish(),
    error: f.longText.min(1).optional(),
  }),
);

interface Outcome {
  entries: Entry[];
  links: Link[];
  accountingIds: { id: string; accountingId: string }[];
}

function readReceipts(
  entity: Entity,
  records: PushedRecord[],
  answers: Receipt[],
  links: Map<string, Exchanged>,
) {
  const outcome: Outcome = { entries: [], links: [], accountingIds: [] };
  const byId = new Map(answers.map((receipt) => [receipt.id, receipt]));
  const holders = new Map([...links].map(([id, { agreed }]) => [agreed.accountingId, id]));

  for (const { id, details, ...values } of records) {
    const about = { localId: id, subject: kinds[entity].nameOf(values) };
    const receipt = byId.get(id) ?? { id, error: 'Accounting did not confirm that it has this.' };
    const accountingId = receipt.accountingId ?? values.accountingId;
    const isTaken = accountingId && (holders.get(accountingId) ?? id) !== id;
    const error = receipt.error ?? (isTaken && `Accounting gave it the ID of another ${nouns[entity]}.`);
    if (error) {
      outcome.entries.push({ ...about, result: 'error', message: error });
      continue;
    }
    holders.set(accountingId, id);
    if (accountingId && accountingId !== values.accountingId)
      outcome.accountingIds.push({ id, accountingId });

    const version = { ...values, accountingId };
    const before = links.get(id) ?? NOTHING_EXCHANGED;
    if (!hasChangedSince(entity, version, before)) continue;
    outcome.links.push({ localId: id, ...afterHandOver(entity, version, before) });
    outcome.entries.push({ ...about, result: 'ok', message: links.has(id) ? 'Sent with changes.' : 'Sent.' });
  }
  return outcome;
}

/** Nothing is ever removed from the books for the owner, who is told once instead. */
function noteDeletions(entity: Entity, known: readonly Known[], outcome: Outcome): void {
  for (const { id, ours, agreed, held } of known) {
    const { accountingId, ...values } = agreed;
    if (ours || Object.keys(values).length === 0) continue;
    const message = `This ${nouns[entity]} was deleted here. Remove it from accounting too.`;
    outcome.entries.push({ localId: id, subject: kinds[entity].nameOf(values), result: 'error', message });
    outcome.links.push({ localId: id, agreed: { accountingId }, held });
  }
}

export async function push(
  stages: Stages<StaffContext>,
  adapter: AccountingSync,
  { entity, scope = 'all' }: { entity: Entity; scope?: PushScope },
): Promise<PushResult> {
  const run = { entity, direction: 'push' } as const;
  const { companyId, known } = await stages.read(async (ctx) => {
    assertConnected(ctx);
    return { companyId: ctx.company.id, known: await loadKnown(ctx, entity) };
  });
  const records = known.flatMap(({ ours, ...exchanged }) =>
    ours && (scope === 'all' || hasChangedSince(entity, ours, exchanged)) ? [ours] : [],
  );
  const answers = await callAdapter(stages, run, async () =>
    receipts.parse(await adapter.push(entity, { companyId, records })),
  );

  return stages.write(async (ctx) => {
    const outcome = readReceipts(entity, records, answers, await loadLinks(ctx, entity));
    const refused = outcome.entries.filter(({ result }) => result === 'error').length;
    noteDeletions(entity, known, outcome);
    const problems = outcome.entries
      .filter(({ result }) => result === 'error')
      .map(({ subject, message }, index) => ({
        row: null,
        subject: subject ?? '',
        message,
        refused: index < refused,
      }));
    const sent = records.length - refused;
    const summary = summaryOf(
      { sent, refused, 'deleted here': problems.length - refused },
      'Nothing to send.',
    );

    await saveAccountingIds(ctx, entity, outcome.accountingIds);
    await saveLinks(ctx, entity, outcome.links);
    await pruneLog(ctx);
    await writeLog(ctx, run, [
      ...outcome.entries,
      { result: problems.length > 0 ? 'error' : 'ok', message: summary },
    ]);
    if (outcome.links.length >= UPKEEP_ROWS) ctx.afterCommit(() => void ctx.services.upkeep.run());
    return { sent, problems };
  });
}

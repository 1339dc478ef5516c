import { checkPulled } from '@crm/domain/accounting/check-pulled';
import type { PulledRecord } from '@crm/domain/accounting/columns';
import { matchRecords } from '@crm/domain/accounting/match';
import { placeExpenses } from '@crm/domain/accounting/place-expenses';
import { pullResult } from '@crm/domain/accounting/records';
import type { Entity, PullResult } from '@crm/domain/accounting/records';
import * as f from '@crm/domain/fields';
import * as z from 'zod';
import type { Stages } from '../area';
import type { StaffContext } from '../context';
import { inBatches, UPKEEP_ROWS } from '../db/bulk';
import type { AccountingSync } from '../ports/accounting-sync';
import { assertConnected, callAdapter } from './connection';
import { kinds } from './kinds';
import { changedSince, loadKnown, saveAccountingIds, saveLinks } from './links';
import { pruneLog, summaryOf, writeLog } from './log';
import type { Entry } from './log';
import { takeRecord } from './take-record';
import type { Taken } from './take-record';

/** Each record goes through its use case, so a transaction takes few enough to keep others' waits short. */
const RECORDS_PER_WRITE = 200;

const answer = pullResult
  .pick({ notices: true, ambiguousDate: true })
  .partial()
  .extend({ records: z.array(z.looseObject({ row: z.int32().optional(), error: f.out.text.optional() })) });

async function plan(ctx: StaffContext, entity: Entity, pulled: readonly PulledRecord[]) {
  const placed = entity === 'expenses' ? placeExpenses(pulled, await kinds.jobs.load(ctx)) : pulled;
  return { revision: ctx.revision, matches: matchRecords(entity, placed, await loadKnown(ctx, entity)) };
}

const entriesOf = ({ about, done, problem }: Taken): Entry[] => [
  ...(done ? [{ ...about, result: 'ok' as const, message: done }] : []),
  ...(problem ? [{ ...about, result: 'error' as const, message: problem }] : []),
];

/** Safe to retry: what an interrupted pull has written matches the next time. */
export async function pull(
  stages: Stages<StaffContext>,
  adapter: AccountingSync,
  entity: Entity,
): Promise<PullResult> {
  const run = { entity, direction: 'pull' } as const;
  const companyId = await stages.read(async (ctx) => {
    assertConnected(ctx);
    return ctx.company.id;
  });
  const {
    records,
    notices = [],
    ambiguousDate = null,
  } = await callAdapter(stages, run, async () => answer.parse(await adapter.pull(entity, { companyId })));
  const pulled = records.map((record) => checkPulled(entity, record));

  let planned = await stages.read((ctx) => plan(ctx, entity, pulled));
  const all: Taken[] = [];
  for await (const { length } of inBatches(pulled, RECORDS_PER_WRITE)) {
    await stages.write(async (ctx) => {
      if (await changedSince(ctx, entity, planned.revision)) planned = await plan(ctx, entity, pulled);
      planned.revision = ctx.revision;
      const taken: Taken[] = [];
      for (const match of planned.matches.slice(all.length, all.length + length)) {
        taken.push(await takeRecord(ctx, entity, match));
      }
      await saveAccountingIds(
        ctx,
        entity,
        taken.flatMap(({ linkedAs }) => linkedAs ?? []),
      );
      await saveLinks(
        ctx,
        entity,
        taken.flatMap(({ link }) => link ?? []),
      );
      await writeLog(ctx, run, taken.flatMap(entriesOf));
      all.push(...taken);
    });
    // Statements that were planned for a nearly empty table would otherwise slow down with every row.
    if (all.length === UPKEEP_ROWS) await stages.services.upkeep.run();
  }

  const count = (outcome: Taken['outcome']) => all.filter((taken) => taken.outcome === outcome).length;
  const [created, updated, unchanged, refused] = [
    count('created'),
    count('updated'),
    count('unchanged'),
    count('refused'),
  ];
  const problems = all.flatMap(({ about: { row, subject }, problem, outcome }) =>
    problem ? [{ row, subject, message: problem, refused: outcome === 'refused' }] : [],
  );
  const counts = { new: created, updated, unchanged, refused, 'with differences': problems.length - refused };
  await stages.write(async (ctx) => {
    await pruneLog(ctx);
    await writeLog(ctx, run, [
      { result: problems.length > 0 ? 'error' : 'ok', message: summaryOf(counts, 'Nothing to take.') },
    ]);
  });
  if (created + updated >= UPKEEP_ROWS) void stages.services.upkeep.run();
  return { created, updated, unchanged, problems, notices, ambiguousDate };
}

import type { PageQuery } from '@crm/contract/endpoint';
import type { Entity, SyncLog } from '@crm/domain/accounting/records';
import { and, eq, lt } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { insertMany } from '../db/bulk';
import { DAY, later } from '../runtime/durations';
import { pageOfRows } from '../sync/list-page';
import { syncLogs } from './tables';

const KEPT_DAYS = 400;
const POSITIONS_PER_WRITE = 1_000_000;

export type Run = Pick<SyncLog, 'entity' | 'direction'>;
export type Entry = Pick<SyncLog, 'result' | 'message'> &
  Partial<Pick<SyncLog, 'localId' | 'subject' | 'row'>>;

export async function writeLog(ctx: StaffContext, run: Run, entries: readonly Entry[]): Promise<void> {
  const rows = entries.map(({ localId = null, subject = null, row = null, result, message }, index) => ({
    ...run,
    position: ctx.revision * POSITIONS_PER_WRITE + index,
    localId,
    subject,
    row,
    result,
    message,
  }));
  const fields = [
    'entity',
    'direction',
    'position',
    'localId',
    'subject',
    'row',
    'result',
    'message',
  ] as const;
  await insertMany(ctx.tx, syncLogs, fields, rows);
}

export async function pruneLog(ctx: StaffContext): Promise<void> {
  await ctx.tx.delete(syncLogs).where(lt(syncLogs.createdAt, later(ctx.now, -KEPT_DAYS * DAY).toISOString()));
}

/** "2 new, 1 refused", without the counts that are 0. */
export function summaryOf(counts: Record<string, number>, none: string): string {
  const parts = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([label, count]) => `${count.toLocaleString('en-US')} ${label}`);
  return parts.length > 0 ? `${parts.join(', ')}.` : none;
}

export async function listSyncLog(
  ctx: StaffContext,
  query: PageQuery & { entity?: Entity; result?: SyncLog['result'] },
) {
  const page = await pageOfRows<typeof syncLogs.$inferSelect>(ctx, syncLogs, query, {
    where: and(
      query.entity && eq(syncLogs.entity, query.entity),
      query.result && eq(syncLogs.result, query.result),
    ),
    order: { by: syncLogs.position, descending: true },
  });
  return { ...page, items: page.items.map((row) => ({ ...row, at: row.createdAt })) };
}

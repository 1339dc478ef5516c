import type { PageQuery } from '@crm/contract/endpoint';
import { estimateSummary } from '@crm/domain/estimates/records';
import type { EstimateStatus, EstimateSummary } from '@crm/domain/estimates/records';
import { and, inArray, or, sql } from 'drizzle-orm';
import type { AnyColumn } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { clients, leads } from '../people/tables';
import { pageOfRows } from '../sync/list-page';
import { visibleRows } from '../sync/source';
import { estimateSource, statusOf } from './sources';
import { hasStatus } from './status';
import { estimates } from './tables';
import type { EstimateRow } from './tables';

const columns = Object.fromEntries(estimateSummary.keyof().options.map((name) => [name, estimates[name]]));

function matches(ctx: StaffContext, q: string) {
  const holds = (column: AnyColumn) => sql`strpos(lower(${column}::text), lower(${q})) > 0`;
  const named = (people: typeof leads | typeof clients) =>
    ctx.tx.select({ id: people.id }).from(people).where(holds(people.name));
  return or(
    holds(estimates.title),
    holds(estimates.number),
    inArray(estimates.leadId, named(leads)),
    inArray(estimates.clientId, named(clients)),
  );
}

export async function listEstimates(
  ctx: StaffContext,
  { status, q, ...query }: PageQuery & { status?: EstimateStatus; q?: string },
) {
  const where = and(
    visibleRows(ctx, estimateSource),
    status && hasStatus(ctx, status),
    q ? matches(ctx, q) : undefined,
  );
  type Row = Pick<EstimateRow, keyof EstimateSummary>;
  const page = await pageOfRows<Row>(ctx, estimates, query, { where }, columns);
  return { ...page, items: page.items.map((row) => ({ ...row, status: statusOf(ctx, row) })) };
}

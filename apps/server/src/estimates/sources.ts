import { addMonths } from '@crm/domain/calendar';
import { statusOn } from '@crm/domain/estimates/lifecycle';
import { eq, gte, inArray, or } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { leads } from '../people/tables';
import { portalUrls } from '../portal/links';
import { defineSource, within } from '../sync/source';
import { estimates, templates } from './tables';
import type { EstimateRow } from './tables';

export const statusOf = (ctx: CompanyContext, row: Pick<EstimateRow, 'status' | 'validThrough'>) =>
  statusOn(row.status, row.validThrough, ctx.today);

export const estimateSource = defineSource('estimates', {
  noun: 'estimate',
  table: estimates,
  mediaKeys: estimates.mediaKeys,
  syncPageSize: 250,
  visible(ctx) {
    const ownLeads = ctx.tx
      .select({ id: leads.id })
      .from(leads)
      .where(eq(leads.ownerMemberId, ctx.member.id));
    const isOwn = or(eq(estimates.authorId, ctx.member.id), inArray(estimates.leadId, ownLeads));
    return within(ctx, 'estimates', isOwn);
  },
  workingSet: (ctx) =>
    or(
      inArray(estimates.status, ['draft', 'sent', 'viewed']),
      gte(estimates.updatedAt, addMonths(ctx.today, -12)),
    ),
  async present(ctx, rows) {
    const urls = await portalUrls(
      ctx,
      rows.filter(({ revision }) => revision > 0).map(({ id }) => id),
    );
    return rows.map(({ content, optionTotals, ...row }) => ({
      ...row,
      ...content,
      status: statusOf(ctx, row),
      options: content.options.map((option, index) => ({ ...option, totals: optionTotals[index] })),
      portalUrl: urls.get(row.id) ?? null,
    }));
  },
});

export const templateSource = defineSource('templates', {
  noun: 'template',
  table: templates,
  mediaKeys: templates.mediaKeys,
  syncPageSize: 250,
  visible: () => undefined,
  present: (_ctx, rows) => rows,
});

import type { PriceDisplay } from '@crm/domain/estimates/content';
import { clientChangeOrder, clientInvoice, stillToBill } from '@crm/domain/jobs/client-view';
import type { ClientChangeOrder, JobView, WaysToPay } from '@crm/domain/jobs/client-view';
import { reviewLinkFor } from '@crm/domain/ratings/records';
import { and, eq, ne, sql } from 'drizzle-orm';
import { changeOrders } from '../../change-orders/tables';
import type { PortalContext } from '../../context';
import { clientDocuments } from '../../documents/portal-documents';
import { estimates } from '../../estimates/tables';
import { loadInvoices } from '../../invoices/rows';
import { invoices } from '../../invoices/tables';
import { findJobOfEstimate } from '../../jobs/rows';
import type { JobRow } from '../../jobs/tables';
import { cardMode, processorOf } from '../../payments/gateways';
import { clientPhotos } from '../../photos/portal-photos';
import { ratings } from '../../ratings/tables';
import { visitEntries } from '../../visits/portal-entries';
import { changeEntries, paymentEntries, statusEntries, timelineOf } from './timeline';

function waysToPay(ctx: PortalContext): WaysToPay {
  const { id, paymentInstructions: instructions, payLink } = ctx.company;
  const mode = cardMode(ctx);
  const processor = mode === 'live' && processorOf(ctx.services);
  if (!processor) return { card: mode && { mode: 'test' }, instructions, payLink };
  const form = new URL(processor.cardFormUrl);
  form.searchParams.set('companyId', id);
  return { card: { mode: 'live', formUrl: form.href }, instructions, payLink };
}

async function sentChangeOrders(ctx: PortalContext, job: JobRow): Promise<ClientChangeOrder[]> {
  const rows = await ctx.tx
    .select({ order: changeOrders, priceDisplay: sql<PriceDisplay>`${estimates.content} ->> 'priceDisplay'` })
    .from(changeOrders)
    .innerJoin(estimates, eq(estimates.id, job.estimateId))
    .where(and(eq(changeOrders.jobId, job.id), ne(changeOrders.status, 'draft')))
    .orderBy(changeOrders.number);
  return rows.map(({ order, priceDisplay }) => clientChangeOrder(order, priceDisplay));
}

/** Null until the estimate is signed. */
export async function loadJobView(ctx: PortalContext): Promise<JobView | null> {
  const job = await findJobOfEstimate(ctx, ctx.link.estimateId);
  if (!job) return null;
  const issued = (await loadInvoices(ctx, eq(invoices.jobId, job.id))).map((row) =>
    clientInvoice(row, ctx.today),
  );
  const orders = await sentChangeOrders(ctx, job);
  const [rating] = await ctx.tx.select().from(ratings).where(eq(ratings.jobId, job.id));

  const { title, address, status, daysAdded, contractValue, owedToClient } = job;
  return {
    ...{ title, address, status, daysAdded, contractValue, owedToClient },
    timeline: timelineOf([
      ...statusEntries(job),
      ...(await visitEntries(ctx, job.id)),
      ...orders.flatMap(changeEntries),
      ...issued.flatMap(paymentEntries),
    ]),
    photos: await clientPhotos(ctx, job.id),
    documents: await clientDocuments(ctx, job.id),
    changeOrders: orders,
    invoices: issued,
    stillToBill: stillToBill(job),
    waysToPay: waysToPay(ctx),
    rating: rating ? { stars: rating.stars, reviewUrl: reviewLinkFor(rating.stars, ctx.company) } : null,
  };
}

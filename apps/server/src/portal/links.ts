import { eq, inArray } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { estimates } from '../estimates/tables';
import { randomToken } from '../runtime/seal';
import { touchRows } from '../sync/source';
import { portalLinks } from './tables';

const urlOf = (ctx: CompanyContext, token: string) => `${ctx.services.publicUrl()}/p/${token}`;

/** By estimate id. An estimate that was never sent has no link. */
export async function portalUrls(ctx: CompanyContext, estimateIds: readonly string[]) {
  const links =
    estimateIds.length > 0
      ? await ctx.tx.select().from(portalLinks).where(inArray(portalLinks.estimateId, estimateIds))
      : [];
  return new Map(links.map(({ estimateId, token }) => [estimateId, urlOf(ctx, token)]));
}

/** The estimate's link, which is made the first time that a write asks for it. */
export async function portalUrlOf(ctx: CompanyContext, estimateId: string): Promise<string> {
  const known = (await portalUrls(ctx, [estimateId])).get(estimateId);
  if (known) return known;
  const token = randomToken();
  await ctx.tx.insert(portalLinks).values({ estimateId, token });
  return urlOf(ctx, token);
}

/** The old link stops working at once. */
export async function replacePortalLink(ctx: CompanyContext, estimateId: string): Promise<string> {
  await ctx.tx.delete(portalLinks).where(eq(portalLinks.estimateId, estimateId));
  await touchRows(ctx, estimates, eq(estimates.id, estimateId));
  return portalUrlOf(ctx, estimateId);
}

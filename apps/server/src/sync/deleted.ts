import { and, eq } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { Refusal } from '../http/refusal';
import type { AnySource } from './source';
import { tombstones } from './tables';

/** For a PUT with no row to change: an edit that waited on a device must not bring a deleted record back. */
export async function assertNotDeleted(
  ctx: CompanyContext,
  { collection, noun }: Pick<AnySource, 'collection' | 'noun'>,
  id: string,
): Promise<void> {
  const removals = and(eq(tombstones.collection, collection), eq(tombstones.recordId, id));
  if ((await ctx.tx.$count(tombstones, removals)) > 0)
    throw new Refusal(404, 'deleted', `That ${noun} has been deleted`);
}

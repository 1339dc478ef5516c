import { addDays } from '@crm/domain/calendar';
import { sendBlockers } from '@crm/domain/estimates/blockers';
import type { EstimateContent } from '@crm/domain/estimates/content';
import { distinctLines } from '@crm/domain/estimates/editing/lines';
import { sameContent } from '@crm/domain/estimates/editing/same-content';
import { isOpen } from '@crm/domain/estimates/records';
import { and, eq } from 'drizzle-orm';
import type { CompanyContext, StaffContext } from '../context';
import { onlyRow } from '../db/database';
import { Refusal } from '../http/refusal';
import { countUses } from '../pricebook/count-uses';
import { sha256 } from '../runtime/seal';
import { updateEstimate } from './rows';
import { statusOf } from './sources';
import { revisions } from './tables';
import type { EstimateRow } from './tables';

const opened = ({ revision, createdAt, content, sha256 }: typeof revisions.$inferSelect) => ({
  revision,
  sentAt: createdAt,
  sha256,
  content: JSON.parse(content) as EstimateContent,
});

export async function listRevisions(ctx: CompanyContext, estimateId: string) {
  const rows = await ctx.tx
    .select()
    .from(revisions)
    .where(eq(revisions.estimateId, estimateId))
    .orderBy(revisions.revision);
  return rows.map(opened);
}

/** What the client has now: the last revision, with its expiry date as staff have since extended it. */
export async function lastSent(ctx: CompanyContext, row: EstimateRow) {
  const found = await ctx.tx
    .select()
    .from(revisions)
    .where(and(eq(revisions.estimateId, row.id), eq(revisions.revision, row.revision)));
  const revision = opened(onlyRow(found));
  return { ...revision, content: { ...revision.content, expiresAt: row.validThrough } };
}

export async function differsFromSent(ctx: CompanyContext, row: EstimateRow, content: EstimateContent) {
  return row.revision > 0 && !sameContent(content, (await lastSent(ctx, row)).content);
}

/** Whether the client can sign exactly what staff see. */
export const isOnOffer = (ctx: CompanyContext, row: EstimateRow): boolean =>
  isOpen(statusOf(ctx, row)) && !row.hasUnsentChanges;

/** Makes the saved content the next revision, and puts it on offer. `how` goes on the timeline. */
export async function freezeRevision(ctx: StaffContext, row: EstimateRow, how: string): Promise<EstimateRow> {
  const [blocker] = sendBlockers(row.content, ctx.today);
  if (blocker) throw new Refusal(422, blocker.code, blocker.message);

  const expiresAt = row.content.expiresAt ?? addDays(ctx.today, ctx.company.validityDays);
  const content = { ...row.content, expiresAt };
  const revision = row.revision + 1;
  const frozen = JSON.stringify(content);
  await ctx.tx
    .insert(revisions)
    .values({ estimateId: row.id, revision, content: frozen, sha256: sha256(frozen) });
  if (revision === 1) {
    const itemIds = distinctLines(content).flatMap(({ pricebookItemId }) => pricebookItemId ?? []);
    await countUses(ctx, [...new Set(itemIds)]);
  }
  const changes = {
    content,
    expiresAt,
    revision,
    status: 'sent' as const,
    validThrough: expiresAt,
    hasUnsentChanges: false,
    senderId: ctx.member.id,
    sentAt: ctx.now.toISOString(),
    viewedAt: null,
  };
  return updateEstimate(ctx, row, changes, { kind: 'sent', detail: how });
}

import type { PageQuery } from '@crm/contract/endpoint';
import type { Notification } from '@crm/domain/messages/records';
import { and, eq, inArray } from 'drizzle-orm';
import type { StaffContext } from '../context';
import { onlyRow } from '../db/database';
import { eqIfGiven } from '../db/rows';
import { conflict, notFound } from '../http/refusal';
import { noTransportReason } from '../ports/messenger';
import { pageOfRows } from '../sync/list-page';
import { within } from '../sync/source';
import { notificationOf } from './queue';
import { readableKinds } from './readable';
import { notifications } from './tables';

const visible = (ctx: StaffContext) =>
  within(
    ctx,
    'messages',
    and(
      eq(notifications.memberId, ctx.member.id),
      inArray(notifications.aboutKind, readableKinds(ctx.member.role)),
    ),
  );

export async function listNotifications(
  ctx: StaffContext,
  query: PageQuery & Partial<Pick<Notification, 'aboutId' | 'status'>>,
) {
  const where = and(
    visible(ctx),
    eqIfGiven(notifications.aboutId, query.aboutId),
    query.status && eq(notifications.status, query.status),
  );
  const page = await pageOfRows<typeof notifications.$inferSelect>(ctx, notifications, query, { where });
  return { ...page, items: page.items.map(notificationOf) };
}

export async function retryNotification(ctx: StaffContext, id: string): Promise<Notification> {
  const [row] = await ctx.tx
    .select()
    .from(notifications)
    .where(and(eq(notifications.id, id), visible(ctx)));
  if (!row) throw notFound('message');
  const isWaitingToRetry = row.status === 'queued' && row.reason !== null;
  if (row.status !== 'failed' && !isWaitingToRetry)
    throw conflict('not_failed', 'Only a failed message can be retried');
  if (!ctx.services.messenger.supports(row.channel))
    throw conflict('no_transport', noTransportReason[row.channel]);

  const queued = await ctx.tx
    .update(notifications)
    .set({ status: 'queued', reason: null, attempts: 0, dueAt: ctx.now.toISOString() })
    .where(eq(notifications.id, id))
    .returning();
  ctx.afterCommit(() => void ctx.services.courier.run());
  return notificationOf(onlyRow(queued));
}

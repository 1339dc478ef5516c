import { endpoints } from '@crm/contract/areas/messages';
import { and, eq, gt, inArray, isNull, or } from 'drizzle-orm';
import { linksAreLocal } from '../accounts/sign-up';
import { defineArea } from '../area';
import { DAY, later } from '../runtime/durations';
import { listPage } from '../sync/list-page';
import { defineSource } from '../sync/source';
import { listNotifications, retryNotification } from './log';
import { serveOptOut } from './opt-out';
import { readableKinds } from './readable';
import { notices } from './tables';

const inboxSource = defineSource('inbox', {
  noun: 'notice',
  table: notices,
  visible: ({ member }) =>
    and(eq(notices.memberId, member.id), inArray(notices.aboutKind, readableKinds(member.role))),
  workingSet: (ctx) =>
    or(isNull(notices.readAt), gt(notices.createdAt, later(ctx.now, -90 * DAY).toISOString())),
  present: (_ctx, rows) => rows,
});

export const area = defineArea(endpoints, {
  sources: [inboxSource],
  pages: serveOptOut,
  handlers: {
    listInbox: (ctx, { query }) => listPage(ctx, inboxSource, query),
    async markInboxRead(ctx, { body }) {
      await ctx.tx
        .update(notices)
        .set({ readAt: ctx.now.toISOString() })
        .where(and(inboxSource.visible(ctx), inArray(notices.id, body.ids), isNull(notices.readAt)));
      return { ok: true };
    },
    listNotifications: (ctx, { query }) => listNotifications(ctx, query),
    retryNotification: (ctx, { params }) => retryNotification(ctx, params.id),
    getTransports: ({ services }) => ({
      email: services.messenger.supports('email'),
      sms: services.messenger.supports('sms'),
      linksAreLocal: linksAreLocal(services),
    }),
  },
});

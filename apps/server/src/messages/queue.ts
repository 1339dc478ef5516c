import type { Channel } from '@crm/domain/estimates/records';
import type { Notification, SubjectKind } from '@crm/domain/messages/records';
import type { CompanyContext } from '../context';
import { noTransportReason } from '../ports/messenger';
import type { MessageContent } from './content';
import { notifications } from './tables';

interface Message {
  template: string;
  about: { kind: SubjectKind; id: string };
  content: MessageContent;
  /** The member whose work caused it. */
  memberId?: string;
  /** Marks an automatic message to a client: queued once a step, sent in the daytime, with an opt-out. */
  step?: string;
  /** Holds it back until then. */
  notBefore?: Date;
}

export interface Contact {
  email: string | null;
  phone: string | null;
}

export const notificationOf = (row: typeof notifications.$inferSelect): Notification => ({
  ...row,
  subject: row.content.subject,
});

/**
 * Records a message in the caller's transaction; it leaves after the commit. Null when its step was
 * queued before.
 */
export async function queueMessage(
  ctx: CompanyContext,
  { about, notBefore = ctx.now, ...message }: Message & { channel: Channel; to: string },
): Promise<Notification | null> {
  const { messenger, courier } = ctx.services;
  const failsAtOnce = !message.step && !messenger.supports(message.channel);
  const [row] = await ctx.tx
    .insert(notifications)
    .values({
      ...message,
      aboutKind: about.kind,
      aboutId: about.id,
      status: failsAtOnce ? 'failed' : 'queued',
      reason: failsAtOnce ? noTransportReason[message.channel] : null,
      dueAt: notBefore.toISOString(),
    })
    .onConflictDoNothing()
    .returning();
  if (row && !failsAtOnce) ctx.afterCommit(() => void courier.run());
  return row ? notificationOf(row) : null;
}

/** Messages a client on one channel: email first, unless only a text can reach them. */
export async function messageClient(ctx: CompanyContext, contact: Contact, message: Message) {
  const routes = [
    { channel: 'email' as const, to: contact.email },
    { channel: 'sms' as const, to: contact.phone },
  ].flatMap(({ channel, to }) => (to ? [{ channel, to }] : []));
  const route = routes.find(({ channel }) => ctx.services.messenger.supports(channel)) ?? routes[0];
  return route ? queueMessage(ctx, { ...message, ...route }) : null;
}

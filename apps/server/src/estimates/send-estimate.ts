import type { Channel, sendInput } from '@crm/domain/estimates/records';
import type { Notification } from '@crm/domain/messages/records';
import { and, eq, notInArray } from 'drizzle-orm';
import type * as z from 'zod';
import type { StaffContext } from '../context';
import { invalid } from '../http/refusal';
import type { MessageKind } from '../messages/content';
import { queueMessage } from '../messages/queue';
import { leads } from '../people/tables';
import { portalUrlOf } from '../portal/links';
import { getRow } from '../sync/source';
import { recipientOf } from './recipient';
import type { Recipient } from './recipient';
import { freezeRevision, isOnOffer } from './revisions';
import { alreadySigned, loadEstimate, updateEstimate, versionConflict } from './rows';
import { estimateSource } from './sources';
import { offerMessage } from './wording';

export const ESTIMATE_SENT = 'estimate_sent';

const channelNames: Record<Channel, string> = { email: 'email', sms: 'text' };

function routeTo(recipient: Recipient, channel: Channel) {
  const [to, what] =
    channel === 'email' ? [recipient.email, 'email address'] : [recipient.phone, 'phone number'];
  if (!to) throw invalid(`${recipient.name} has no ${what}. Add one, or send it another way.`, 'channels');
  return { channel, to };
}

export async function sendEstimate(ctx: StaffContext, id: string, input: z.infer<typeof sendInput>) {
  const before = await getRow(ctx, estimateSource, id);
  if (before.status === 'signed') throw alreadySigned();
  if ((input.baseVersion ?? before.version) !== before.version) throw versionConflict();

  const channels = [...new Set(input.channels)];
  const how =
    channels.length > 0 ? `By ${channels.map((name) => channelNames[name]).join(' and ')}` : 'As a link';
  const row = isOnOffer(ctx, before)
    ? await updateEstimate(ctx, before, { senderId: ctx.member.id }, { kind: 'resent', detail: how })
    : await freezeRevision(ctx, before, how);
  if (row.leadId) {
    await ctx.tx
      .update(leads)
      .set({ stage: 'estimate_sent', lostReason: null })
      .where(and(eq(leads.id, row.leadId), notInArray(leads.stage, ['won', 'estimate_sent'])));
  }

  const recipient = await recipientOf(ctx, row);
  const portalUrl = await portalUrlOf(ctx, id);
  const content = offerMessage(ctx, row, { name: recipient.name, message: input.message, url: portalUrl });
  const notifications: Notification[] = [];
  for (const channel of channels) {
    const queued = await queueMessage(ctx, {
      ...routeTo(recipient, channel),
      template: ESTIMATE_SENT,
      about: { kind: 'estimate', id },
      memberId: ctx.member.id,
      content,
    });
    if (queued) notifications.push(queued);
  }
  return { portalUrl, revision: row.revision, notifications };
}

/** While a message waits out an outage, its estimate can be withdrawn or its link revoked. */
export const estimateSentKind: MessageKind = {
  async recheck(ctx, { aboutId, content }) {
    if ((await loadEstimate(ctx, aboutId)).status === 'withdrawn') return null;
    return {
      ...content,
      action: content.action && { ...content.action, url: await portalUrlOf(ctx, aboutId) },
    };
  },
};

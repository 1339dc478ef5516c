import type { inviteInput } from '@crm/domain/people/members';
import { roleLabels } from '@crm/domain/permissions';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { StaffContext } from '../context';
import { insertRow } from '../db/rows';
import { Refusal } from '../http/refusal';
import { queueMessage } from '../messages/queue';
import { DAY, later } from '../runtime/durations';
import { randomToken, sha256 } from '../runtime/seal';
import { invites, members } from './tables';

const INVITE_DAYS = 14;

export async function createInvite(ctx: StaffContext, { email, role }: z.output<typeof inviteInput>) {
  if ((await ctx.tx.$count(members, eq(members.email, email))) > 0) {
    throw new Refusal(409, 'already_member', 'That person is already on your team', 'email');
  }
  const inviteToken = randomToken();
  const url = `${ctx.services.publicUrl()}/invite/${inviteToken}`;
  const expiresAt = later(ctx.now, INVITE_DAYS * DAY).toISOString();
  await ctx.tx.delete(invites).where(eq(invites.email, email));
  const invite = await insertRow(ctx.tx, invites, { email, role, expiresAt, tokenHash: sha256(inviteToken) });

  await queueMessage(ctx, {
    channel: 'email',
    to: email,
    template: 'invitation',
    about: { kind: 'account', id: invite.id },
    content: {
      subject: `Join ${ctx.company.name}`,
      paragraphs: [
        `${ctx.member.name} invited you to join ${ctx.company.name}. Your role: ${roleLabels[role]}.`,
        `The invitation works for ${INVITE_DAYS} days.`,
      ],
      action: { label: 'Accept the invitation', url },
    },
  });
  return { inviteToken, url, canEmail: ctx.services.messenger.supports('email') };
}

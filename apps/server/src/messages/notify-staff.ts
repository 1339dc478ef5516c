import type { SubjectKind } from '@crm/domain/messages/records';
import { and, inArray } from 'drizzle-orm';
import type { CompanyContext } from '../context';
import { ownerIds } from '../team/members';
import { members } from '../team/tables';
import { queueMessage } from './queue';
import { mayHearAbout } from './readable';
import { notices } from './tables';

interface StaffNotice {
  template: string;
  about: { kind: SubjectKind; id: string };
  title: string;
  body: string;
}

const screenOf = ({ kind, id }: StaffNotice['about']): string => {
  const screens: Partial<Record<SubjectKind, string>> = {
    estimate: `/estimates/${id}`,
    lead: `/leads/${id}`,
    job: `/jobs/${id}`,
    invoice: `/invoices/${id}`,
    change_order: `/change-orders/${id}`,
    time_entry: '/timesheet',
  };
  return screens[kind] ?? '/';
};

const activeAmong = (ctx: CompanyContext, ids: readonly string[]) =>
  ctx.tx
    .select()
    .from(members)
    .where(and(inArray(members.id, ids), members.active));

/** Tells members in their inbox and by email. When none of them is still active in a role for it, the owners are. */
export async function notifyStaff(
  ctx: CompanyContext,
  memberIds: readonly string[],
  notice: StaffNotice,
): Promise<void> {
  const { template, about, title, body } = notice;
  const named = (await activeAmong(ctx, memberIds)).filter(({ role }) => mayHearAbout(role, about.kind));
  const recipients = named.length > 0 ? named : await activeAmong(ctx, await ownerIds(ctx));
  const action = { label: 'Open in the app', url: ctx.services.publicUrl() + screenOf(about) };

  for (const { id: memberId, email } of recipients) {
    await ctx.tx.insert(notices).values({ memberId, title, body, aboutKind: about.kind, aboutId: about.id });
    const content = { subject: title, paragraphs: [body], action };
    await queueMessage(ctx, { channel: 'email', to: email, template, about, memberId, content });
  }
}

import { addDays, dayIn, instantAt } from '@crm/domain/calendar';
import { followUpsDue } from '@crm/domain/messages/follow-ups';
import { and, eq, max, notInArray } from 'drizzle-orm';
import type { Stages } from '../area';
import type { CompanyContext } from '../context';
import { notifyStaff } from '../messages/notify-staff';
import { notices } from '../messages/tables';
import { leads } from './tables';

/** The follow-up date that staff set or, on a lead with no estimate sent, the schedule's latest step. */
function reminderTime({ company, today }: CompanyContext, lead: typeof leads.$inferSelect): Date | null {
  if (lead.nextFollowUpAt) return new Date(lead.nextFollowUpAt);
  if (lead.stage === 'estimate_sent') return null;
  const addedOn = dayIn(lead.createdAt, company.timezone);
  const schedule = [...company.followUpDays].sort((a, b) => a - b);
  const days = schedule[followUpsDue(schedule, addedOn, today) - 1];
  return days === undefined ? null : instantAt(addDays(addedOn, days), '09:00', company.timezone);
}

async function leadsToChase(ctx: CompanyContext) {
  const open = await ctx.tx
    .select({ lead: leads, remindedAt: max(notices.createdAt) })
    .from(leads)
    .leftJoin(notices, and(eq(notices.aboutKind, 'lead'), eq(notices.aboutId, leads.id)))
    .where(notInArray(leads.stage, ['won', 'lost']))
    .groupBy(leads.companyId, leads.id);
  return open.flatMap(({ lead, remindedAt }) => {
    const dueAt = reminderTime(ctx, lead);
    return dueAt && dueAt <= ctx.now && !(remindedAt && new Date(remindedAt) >= dueAt) ? [lead] : [];
  });
}

export async function remindLeadOwners({ read, write }: Stages<CompanyContext>): Promise<void> {
  if ((await read(leadsToChase)).length === 0) return;
  // Read again inside the write, where another process cannot be reminding too.
  await write(async (ctx) => {
    for (const { id, name, ownerMemberId } of await leadsToChase(ctx)) {
      await notifyStaff(ctx, [ownerMemberId], {
        template: 'lead_reminder',
        about: { kind: 'lead', id },
        title: `Follow up with ${name}`,
        body: `It is time to get in touch with ${name}.`,
      });
    }
  });
}

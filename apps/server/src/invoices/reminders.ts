import { addDays } from '@crm/domain/calendar';
import { isUnpaid, unpaidStatuses } from '@crm/domain/invoices/records';
import { latestReminderStep } from '@crm/domain/invoices/reminders';
import { and, eq, inArray, lt, lte, ne } from 'drizzle-orm';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Stages } from '../area';
import type { CompanyContext } from '../context';
import { eqIfGiven } from '../db/rows';
import { conflict } from '../http/refusal';
import { jobContact } from '../jobs/rows';
import { jobs } from '../jobs/tables';
import type { MessageKind } from '../messages/content';
import { assertUnpaid } from '../payments/assert-payable';
import { reminderWording, tellClient, templates } from './messages';
import { loadInvoice } from './rows';
import { invoices } from './tables';
import type { InvoiceRow } from './tables';

const stepName = (step: number | null) => `reminder ${step}`;

const stepToday = (ctx: CompanyContext, invoice: InvoiceRow) =>
  latestReminderStep(invoice, ctx.company.reminderDays, ctx.today);

async function remind(ctx: CompanyContext, invoice: InvoiceRow, step?: number) {
  const message = await tellClient(ctx, invoice, {
    template: templates.reminder,
    wording: reminderWording,
    step: step === undefined ? undefined : stepName(step),
  });
  const remindersSent = invoice.remindersSent + (message && message.status !== 'failed' ? 1 : 0);
  await ctx.tx.update(invoices).set({ remindersSent, reminderStep: step }).where(eq(invoices.id, invoice.id));
  return message;
}

export async function remindNow(ctx: CompanyContext, id: string) {
  const invoice = await loadInvoice(ctx, id);
  assertUnpaid(invoice);
  const message = await remind(ctx, invoice);
  if (!message) throw conflict('no_contact', 'Add an email address or phone number to the client first.');
  return message;
}

const hasJustFallenOverdue = (ctx: CompanyContext) =>
  and(inArray(invoices.status, ['sent', 'partially_paid']), lt(invoices.dueDate, ctx.today));

export async function markOverdue(stages: Stages<CompanyContext>): Promise<void> {
  if ((await stages.read(async (ctx) => ctx.tx.$count(invoices, hasJustFallenOverdue(ctx)))) === 0) return;
  await stages.write(async (ctx) =>
    ctx.tx.update(invoices).set({ status: 'overdue' }).where(hasJustFallenOverdue(ctx)),
  );
}

async function findDue(ctx: CompanyContext, id?: string) {
  const { reminderDays } = ctx.company;
  if (reminderDays.length === 0) return [];
  const rows = await ctx.tx
    .select({ invoice: invoices })
    .from(invoices)
    .innerJoin(jobs, eq(jobs.id, invoices.jobId))
    .where(
      and(
        eqIfGiven(invoices.id, id),
        inArray(invoices.status, unpaidStatuses),
        lte(invoices.dueDate, addDays(ctx.today, -Math.min(...reminderDays))),
        ne(jobs.status, 'cancelled'),
      ),
    );
  return rows.flatMap(({ invoice }) => {
    const step = stepToday(ctx, invoice);
    return step !== null && step > (invoice.reminderStep ?? -Infinity) ? [{ invoice, step }] : [];
  });
}

/** One short write for each invoice, so that a backlog after downtime holds nobody up. */
export async function queueReminders(stages: Stages<CompanyContext>): Promise<void> {
  for (const candidate of await stages.read(findDue)) {
    await stages.write(async (ctx) => {
      for (const { invoice, step } of await findDue(ctx, candidate.invoice.id))
        await remind(ctx, invoice, step);
    });
    await letOthersRun();
  }
}

export const reminderKind: MessageKind = {
  async recheck(ctx, { aboutId, step }) {
    const invoice = await loadInvoice(ctx, aboutId);
    const contact = await jobContact(ctx, invoice.jobId);
    const isCurrent = step === stepName(stepToday(ctx, invoice)) && contact.job.status !== 'cancelled';
    return isUnpaid(invoice.status) && (step === null || isCurrent)
      ? reminderWording(ctx, invoice, contact)
      : null;
  },
};

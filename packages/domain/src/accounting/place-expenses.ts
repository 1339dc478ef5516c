// Finds the job that a pulled expense belongs to.
import { quoted } from '../imports/table';
import type { PulledRecord, Values } from './columns';
import { groupBy, loosely } from './keys';

type Job = Values & { id: string };

/** Gives each expense our id of its job, or the reason why there is none. */
export function placeExpenses(pulled: readonly PulledRecord[], jobs: readonly Job[]): PulledRecord[] {
  const byId = new Map(jobs.flatMap((job) => [job.accountingId, job.id].map((id) => [id, job] as const)));
  const byTitle = groupBy(jobs, ({ title }) => loosely(title ?? ''));
  const byCustomer = groupBy(jobs, ({ customer }) => loosely(customer ?? ''));
  // Loosely, this is also the "Customer:Job" that some packages write in one cell.
  const byBoth = groupBy(jobs, ({ customer, title }) => loosely(`${customer}:${title}`));

  function named({ job, customer }: Values): Job[] {
    if (job && customer) return byBoth.get(loosely(`${customer}:${job}`)) ?? [];
    const name = loosely(job ?? customer ?? '');
    return (job ? byTitle.get(name) : undefined) ?? byBoth.get(name) ?? byCustomer.get(name) ?? [];
  }

  function jobOf(expense: Values): Pick<PulledRecord, 'jobId' | 'error'> {
    const name = quoted([expense.customer, expense.job].filter(Boolean).join(': '));
    const candidates = expense.job || expense.customer ? named(expense) : null;
    if (expense.jobId) {
      const job = byId.get(expense.jobId) ?? byId.get(expense.jobId.toLowerCase());
      if (!job) return { error: `No job here has the ID ${quoted(expense.jobId)}.` };
      return candidates?.length && !candidates.includes(job)
        ? { error: `The Job ID is not that of ${name}. Clear the one that is wrong.` }
        : { jobId: job.id };
    }
    if (!candidates) return {};
    const [job, another] = candidates;
    if (!job) return { error: `No job here fits ${name}.` };
    return another
      ? { error: `Several jobs fit ${name}. Add its Customer, or its Job ID.` }
      : { jobId: job.id };
  }

  return pulled.map((expense) => (expense.error ? expense : { ...expense, ...jobOf(expense) }));
}

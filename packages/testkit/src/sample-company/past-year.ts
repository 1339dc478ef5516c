// Finished jobs, for the revenue chart. The latest is overdue.
import { addSignedJob } from '../jobs';
import { addExpense } from '../site';
import { addTimeEntry } from '../time';
import type { Office } from './office';

type PastJob = [daysAgo: number, client: string, title: string, products: string[], hours: string];

const PAST_JOBS: PastJob[] = [
  [325, 'Elena Brandt', 'Sump pump', ['Sump pump'], '3'],
  [295, 'Tomas Reyes', 'Kitchen faucet and disposal', ['Pull-down', 'Garbage'], '3'],
  [262, 'Grace Holloway', 'Guest bathroom', ['Comfort-height', 'Shower valve'], '8'],
  [231, 'Ivan Petrov', 'Water heater replacement', ['40 gal', 'Expansion'], '4'],
  [200, 'Mei Tanaka', 'Tankless conversion', ['Condensing', 'Permit'], '9'],
  [171, 'Owen Gallagher', 'Blocked main drain', ['Clear a drain', 'Sewer camera'], '2'],
  [140, 'Farah Haddad', 'Main bathroom', ['One-piece', 'Heated bidet', 'Shower valve'], '12'],
  [109, 'Lucas Meyer', 'Water heater replacement', ['50 gal', 'Hot water recirc'], '6'],
  [78, 'Hannah Osei', 'Tankless conversion', ['Condensing', 'Leak sensor', 'Permit'], '10'],
  [52, 'Victor Amaro', 'Basement sump and drain', ['Sump pump', 'Clear a drain'], '7'],
  [27, 'Ruth Kessler', 'Powder room', ['Comfort-height', 'Quarter-turn'], '4'],
];

export async function livePastYear({ server, team, at, goTo, repairFor }: Office): Promise<void> {
  const { api } = team.owner;
  for (const [index, [daysAgo, ...work]] of PAST_JOBS.entries()) {
    const [client] = work;
    goTo(-daysAgo);
    const job = await addSignedJob(api, await repairFor(...work), api, client);
    const payInFull = async () => {
      const invoice = await job.invoice(-1);
      await job.record(invoice, invoice.balance);
    };
    await payInFull();
    await server.deliver();

    goTo(3 - daysAgo);
    await addExpense(api, job.id, { amount: `${180 + index * 35}.40` });
    const shift = { clockIn: at(2 - daysAgo, '08:00'), clockOut: at(2 - daysAgo, '14:30') };
    await addTimeEntry(api, { ...shift, jobId: job.id, memberId: team.field.memberId });
    await job.update({ status: 'completed' });
    if (index < PAST_JOBS.length - 1) {
      await payInFull();
      const rating = index === 5 ? { stars: 2, comment: 'The crew came two hours late.' } : { stars: 5 };
      await server.visitor.rateJob({ params: { token: job.token }, body: rating });
    }
    await server.deliver();
  }
}

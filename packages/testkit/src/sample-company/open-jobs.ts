// Jobs under way, with this week's visits, hours and paperwork.
import type { SitePictureName } from '@crm/server/demo/pictures/scenes';
import { sitePhoto, uploadJpeg } from '@crm/server/demo/pricebook';
import type { Person } from '../company';
import { addSignedJob } from '../jobs';
import { addDocument, addExpense, addJobPhoto } from '../site';
import { clockIn, clockOut } from '../time';
import { addTask, addVisit } from '../visits';
import type { Office } from './office';

async function recordSite({ team }: Office, jobId: string): Promise<void> {
  const { owner, field } = team;
  const upload = async (name: SitePictureName) => uploadJpeg(field.api, await sitePhoto(name));
  await addJobPhoto(field.api, jobId, {
    key: await upload('old-heater'),
    phase: 'before',
    clientVisible: true,
  });
  await addJobPhoto(field.api, jobId, { key: await upload('leaking-pipe'), phase: 'progress' });
  await addJobPhoto(field.api, jobId, {
    key: await upload('new-heater'),
    phase: 'after',
    clientVisible: true,
  });
  await addDocument(owner.api, jobId, { clientVisible: true });
  await addExpense(field.api, jobId, { amount: '86.15' });
  await addExpense(owner.api, jobId, { category: 'equipment', amount: '45.00', vendor: 'Lakeview Rentals' });
  for (const [text, done] of [
    ['Drain and haul the old tank', true],
    ['Replace the corroded tee', false],
    ['Show the client the shut-off', false],
  ] as const)
    await addTask(owner.api, { jobId, text, done, assigneeId: field.memberId });
}

/** Resolves to the portal token of the job with the most in it. */
export async function runOpenJobs(office: Office): Promise<string> {
  const { server, team, apprentice, at, goTo, heaterFor, repairFor, lineOf } = office;
  const { owner, manager, sales, field } = team;
  const { api } = owner;

  goTo(-9);
  const heater = await addSignedJob(api, await heaterFor('Dana Whitfield', sales), sales.api);
  const deposit = await heater.invoice();
  await heater.payByCard(deposit, { amount: deposit.balance });
  goTo(-6);
  const products = ['One-piece', 'Shower valve', 'Permit'];
  const estimate = await repairFor('Theo Marchetti', 'Upstairs bathroom', products, '16');
  const bathroom = await addSignedJob(api, estimate, api, 'Theo Marchetti');
  await server.deliver();

  const book = (jobId: string, day: number, from: string, to: string, crew: Person[]) =>
    addVisit(api, {
      ...{ jobId, kind: 'work', start: at(day, from), end: at(day, to) },
      memberIds: crew.map(({ memberId }) => memberId),
    });
  await book(heater.id, -1, '08:00', '15:00', [field, apprentice]);
  await book(heater.id, 0, '08:30', '11:30', [field, owner]);
  await book(bathroom.id, 0, '13:00', '16:30', [field, apprentice, manager]);
  await book(bathroom.id, 1, '08:00', '12:00', [apprentice]);
  await book(bathroom.id, 2, '09:00', '15:00', [field]);
  await addTask(api, { jobId: bathroom.id, text: 'Book the inspection', assigneeId: manager.memberId });
  await server.deliver();

  for (const [day, job] of [
    [-2, bathroom],
    [-1, heater],
  ] as const) {
    server.clock.set(at(day, '16:00'));
    await job.update({ status: 'in_progress' });
    for (const { api: own } of [field, apprentice])
      await clockOut(own, await clockIn(own, { jobId: job.id, at: at(day, '07:55') }), at(day, '15:10'));
  }
  await recordSite(office, heater.id);
  await heater.sendChange('0', {
    description: 'The main valve no longer closes fully.',
    lines: [lineOf('Quarter-turn'), lineOf('Install labor')],
    daysAdded: 1,
  });
  await server.deliver();

  server.clock.set(new Date());
  await bathroom.record(await bathroom.invoice(), '900.00');
  return heater.token;
}

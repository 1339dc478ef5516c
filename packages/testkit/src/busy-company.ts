// A company that has used every part of the product once, for tests of what holds all of its data.
import { defaultSettings } from '@crm/domain/company/records';
import { contentFromDefaults } from '@crm/domain/estimates/editing/new-content';
import { lineFromItem } from '@crm/domain/estimates/editing/picks';
import { addEstimate, addPhoto, anOption, aPicture, newId } from './builders';
import type { Owner } from './company';
import { openDeal } from './deals';
import { httpClient } from './http-client';
import { addSignedJob, connectCards } from './jobs';
import { addBundle, addItem } from './pricebook';
import { addDocument, addExpense, addJobPhoto } from './site';
import { clockIn } from './time';
import { addTask, addVisit } from './visits';

/** What breaks a careless dump: quotes, a backslash, every kind of line break, and characters beyond ASCII. */
export const AWKWARD_TEXT = 'O\'Neil’s "¾″" \\n {a,b}\r\nnext\u2028line\t🔧';

export async function fillBusyCompany(owner: Owner) {
  const { api } = owner;
  await connectCards(api);
  await api.setAccounting({ body: { connected: true } });
  const worker = await owner.hire('field');
  const { inviteToken } = await api.createInvite({
    body: { email: `${newId()}@example.com`, role: 'sales' },
  });

  const photoKey = await addPhoto(api, await aPicture('#b45309', 64, 48));
  const item = await addItem(api, 'Drywall patch', '0.8750', { description: AWKWARD_TEXT, photoKey });
  await addBundle(api, 'kit', 'Patch kit', [item, await addItem(api, 'Primer', '12.50')]);
  const content = contentFromDefaults(defaultSettings, newId);
  await api.putTemplate({ params: { id: newId() }, body: { name: 'Patching', content } });
  await api.deleteEstimate({ params: await addEstimate(api) }, { idempotencyKey: newId() });

  const draft = await addEstimate(api);
  const open = await openDeal(api);
  const job = await addSignedJob(api, {
    terms: AWKWARD_TEXT,
    photoKeys: [photoKey],
    options: [anOption({ lines: [lineFromItem(item, '1600', newId())] })],
  });
  const deposit = await job.invoice();
  const cardPaymentId = newId();
  await job.payByCard(deposit, { id: cardPaymentId, amount: '400.00' });
  await job.record(deposit, '300.00');
  await api.refundPayment({ params: { id: cardPaymentId }, body: { amount: '25.00' } });
  await job.approveChange('80.00');

  await addVisit(api, { jobId: job.id, memberIds: [worker.memberId] });
  await addTask(api, { jobId: job.id });
  await addJobPhoto(api, job.id, { key: photoKey, clientVisible: true });
  const document = await addDocument(api, job.id);
  await addExpense(api, job.id);
  await clockIn(worker.api, { jobId: job.id });
  await job.update({ status: 'completed' });
  await httpClient(new URL(job.portalUrl).origin).rateJob({
    params: { token: job.token },
    body: { stars: 5 },
  });
  await api.downloadAccountingFile({ body: { entity: 'customers' } });

  return { worker, inviteToken, item, photoKey, documentKey: document.key, draft, open, job };
}

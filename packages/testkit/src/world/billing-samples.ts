// Samples for jobs, invoices, payments, change orders, ratings and accounting.
import { aLine, newId } from '../builders';
import { fileBody } from '../http-client';
import { GOOD_CARD } from '../jobs';
import { markers } from './markers';
import { about, first, noInput } from './sample';
import type { Samples } from './sample';
import { newTag } from './shop';
import type { World } from './world';

async function newPayment({ owner, invoice }: World) {
  const id = newId();
  await owner.api.recordPayment({ ...about(invoice), body: { id, amount: '0.01', method: 'cash' } });
  return { id };
}

const aChange = ({ job, crewTag, estimatePhotoKey }: World) => ({
  jobId: job.id,
  description: crewTag,
  daysAdded: 1,
  lines: [aLine({ unitPrice: markers.price, unitCost: markers.cost, photoKeys: [estimatePhotoKey] })],
});

const newDraftChange = (world: World) =>
  world.sales.api.putChangeOrder({ params: { id: newId() }, body: aChange(world) });
const newSentChange = (world: World) => world.job.sendChange(markers.price, aChange(world));

export const billingSamples = {
  listJobs: noInput,
  getJob: ({ job }) => about(job),
  getJobProfit: ({ job }) => about(job),
  updateJob: ({ job, field }) => ({
    ...about(job),
    body: { status: 'in_progress', assignedMemberIds: [field.memberId] },
  }),
  async billMilestone({ addJob }) {
    const { id, milestones = [] } = await (await addJob()).read();
    return {
      params: { id, milestoneId: first(milestones.filter(({ trigger }) => trigger === 'manual')).id },
    };
  },
  revokePortalLink: async ({ addJob }) => about(await addJob()),

  listInvoices: noInput,
  getInvoice: ({ invoice }) => about(invoice),
  getInvoicePdf: ({ invoice }) => about(invoice),
  getInvoicePdfUrl: ({ invoice }) => about(invoice),
  getPortalInvoicePdf: ({ job, invoice }) => ({ params: { token: job.token, id: invoice.id } }),
  remindInvoice: ({ invoice }) => about(invoice),
  voidInvoice: async ({ addJob }) => ({
    ...about(await (await addJob()).invoice()),
    body: { outcome: 'bill_again' },
  }),
  recordPayment: ({ invoice }) => ({
    ...about(invoice),
    body: { id: newId(), amount: '0.01', method: 'check' },
  }),
  reversePayment: async (world) => ({ ...about(await newPayment(world)), body: { note: 'It bounced' } }),
  refundPayment: async (world) => ({
    ...about(await newPayment(world)),
    body: { id: newId(), amount: '0.01' },
  }),
  async payByCard({ addJob }) {
    const job = await addJob();
    const { id, balance } = await job.invoice();
    return {
      params: { token: job.token, id },
      body: { id: newId(), amount: balance, balance, cardToken: GOOD_CARD },
    };
  },
  getPaymentAccount: noInput,
  setPaymentAccount: () => ({ body: { paymentAccount: 'test' } }),

  listChangeOrders: noInput,
  getChangeOrder: ({ sentChange }) => about(sentChange),
  putChangeOrder: async (world) => ({ ...about(await newDraftChange(world)), body: aChange(world) }),
  deleteChangeOrder: async (world) => about(await newDraftChange(world)),
  sendChangeOrder: async (world) => about(await newDraftChange(world)),
  withdrawChangeOrder: async (world) => about(await newSentChange(world)),
  decideChangeOrder: async (world) => ({
    params: { token: world.job.token, id: (await newSentChange(world)).id },
    body: { decision: 'approved' },
  }),

  async rateJob({ addJob }) {
    const job = await addJob();
    await job.update({ status: 'completed' });
    return { params: { token: job.token }, body: { stars: 5, comment: 'Tidy work' } };
  },

  getAccounting: noInput,
  setAccounting: () => ({ body: { connected: true } }),
  downloadAccountingFile: () => ({ body: { entity: 'invoices' } }),
  uploadAccountingFile: () => ({
    query: { entity: 'customers' },
    body: fileBody(`Name,Phone\n${newTag()},312 555 0177\n`, 'customers.csv'),
  }),
  pushToAccounting: () => ({ body: { entity: 'customers' } }),
  pullFromAccounting: () => ({ body: { entity: 'customers' } }),
  listSyncLog: noInput,
} satisfies Partial<Samples>;

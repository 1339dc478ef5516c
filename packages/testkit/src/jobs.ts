// Signs an estimate through the API, and gives a test the usual next steps on the job.
import type { CallInput, Client } from '@crm/contract/client';
import type { Milestone } from '@crm/domain/estimates/content';
import type { EstimateInput } from '@crm/domain/estimates/records';
import { testCards } from '@crm/domain/invoices/test-cards';
import { aLine, newId } from './builders';
import { addSentEstimate, aSignature } from './estimates';
import { httpClient } from './http-client';

export const GOOD_CARD = testCards[0].number;
export const DECLINED_CARD = testCards[1].number;

export const aMilestone = (name: string, percent: string, trigger: Milestone['trigger']): Milestone => ({
  id: newId(),
  name,
  type: 'percent',
  value: percent,
  trigger,
});

function must<Value>(value: Value | null | undefined, what: string): Value {
  if (value == null) throw new Error(`There is no ${what}`);
  return value;
}

/**
 * 1,000.00 without tax, half on signing and half on completion, unless the estimate says otherwise. `seller`
 * writes the estimate, and `api` takes every later step.
 */
export async function addSignedJob(
  api: Client,
  estimate: EstimateInput = {},
  seller = api,
  signer = 'Dana Whitfield',
) {
  const paymentSchedule = [
    aMilestone('Deposit', '50', 'on_sign'),
    aMilestone('Final balance', '50', 'on_complete'),
  ];
  const sent = await addSentEstimate(seller, { paymentSchedule, ...estimate });
  const {
    portalUrl,
    link: { token },
  } = sent;
  const visitor = httpClient(new URL(portalUrl).origin);
  await visitor.signEstimate({ params: { token }, body: { ...aSignature(sent.estimate), name: signer } });
  const id = must((await api.getEstimate({ params: sent.estimate })).jobId, 'job');
  const invoices = async () => (await api.listInvoices({ query: { jobId: id, limit: 500 } })).items;

  async function sendChange(unitPrice: string, body: CallInput<'putChangeOrder'>['body'] = {}) {
    const params = { id: newId() };
    const lines = [aLine({ name: 'Extra work', unitPrice })];
    await api.putChangeOrder({
      params,
      body: { jobId: id, description: 'A change of plan', lines, ...body },
    });
    return api.sendChangeOrder({ params });
  }

  const decide = (order: { id: string }, body: CallInput<'decideChangeOrder'>['body']) =>
    visitor.decideChangeOrder({ params: { token, id: order.id }, body });

  return {
    id,
    token,
    portalUrl,
    invoices,
    sendChange,
    decide,
    read: () => api.getJob({ params: { id } }),
    invoice: async (index = 0) => must((await invoices()).at(index), 'such invoice'),
    update: (body: CallInput<'updateJob'>['body']) => api.updateJob({ params: { id }, body }),
    approveChange: async (...change: Parameters<typeof sendChange>) =>
      decide(await sendChange(...change), { decision: 'approved' }),
    record: (invoice: { id: string }, amount: string) =>
      api.recordPayment({ params: { id: invoice.id }, body: { amount, method: 'check' } }),
    payByCard: (
      invoice: { id: string },
      body: Partial<CallInput<'payByCard'>['body']> & { amount: string },
    ) =>
      visitor.payByCard({
        params: { token, id: invoice.id },
        body: { id: newId(), cardToken: GOOD_CARD, ...body },
      }),
  };
}

export type SignedJob = Awaited<ReturnType<typeof addSignedJob>>;

export const connectCards = (api: Client, paymentAccount: 'test' | 'live' | null = 'test') =>
  api.setPaymentAccount({ body: { paymentAccount } });

// A plain estimate on the company's own payment schedule, emailed or signed.
import type { Client } from '@crm/contract/client';
import type { EstimateInput } from '@crm/domain/estimates/records';
import { addSentEstimate, aSignature } from './estimates';

export async function openDeal(api: Client, input: EstimateInput = {}) {
  const { estimate, link } = await addSentEstimate(api, input, ['email']);
  return { estimate, ...link };
}

/** Signs the first option. By default that is 1,000.00, with a deposit invoice of 300.00 due today. */
export async function wonDeal(api: Client, input?: EstimateInput) {
  const { estimate, token } = await openDeal(api, input);
  await api.signEstimate({ params: { token }, body: aSignature(estimate) });
  const { jobId } = await api.getEstimate({ params: estimate });
  const [deposit] = jobId ? (await api.listInvoices({ query: { jobId } })).items : [];
  if (!deposit) throw new Error('Signing made no deposit invoice');
  return { estimate, deposit };
}

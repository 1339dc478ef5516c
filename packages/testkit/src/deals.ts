// Takes an estimate as far along as a test needs it.
import type { Client } from '@crm/contract/client';
import type { EstimateInput } from '@crm/domain/estimates/records';
import { addEstimate } from './builders';

export async function openDeal(api: Client, input?: EstimateInput) {
  const estimate = await addEstimate(api, input);
  const { portalUrl } = await api.sendEstimate({
    params: { id: estimate.id },
    body: { channels: ['email'] },
  });
  return { estimate, token: portalUrl.slice(portalUrl.lastIndexOf('/') + 1) };
}

/** Signs the first option. By default that is 1,000.00, with a deposit invoice of 300.00 due today. */
export async function wonDeal(api: Client, input?: EstimateInput) {
  const { estimate, token } = await openDeal(api, input);
  const [option] = estimate.options;
  if (!option?.totals) throw new Error('The estimate has no option to sign');
  const choice = { revision: 1, optionId: option.id, addOnIds: [], total: option.totals.total };
  await api.signEstimate({ params: { token }, body: { ...choice, name: 'Dana Whitfield', consent: true } });
  const { jobId } = await api.getEstimate({ params: { id: estimate.id } });
  const [deposit] = jobId ? (await api.listInvoices({ query: { jobId } })).items : [];
  if (!deposit) throw new Error('Signing made no deposit invoice');
  return { estimate, deposit };
}

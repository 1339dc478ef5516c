// The offline engine without the app around it.
import { randomUUID } from 'node:crypto';
import type { SyncPage } from '@crm/contract/areas/sync';
import { blankContent } from '@crm/domain/estimates/content';
import type { Estimate, EstimateInput } from '@crm/domain/estimates/records';
import type { Lead, LeadInput } from '@crm/domain/people/leads';
import { Device } from '@/offline/engine/device';
import type { DeviceStore } from '@/offline/engine/ledger';
import { applyPages } from '@/offline/engine/mirror';
import { browserStore } from './stores';

export const openDevice = (store: DeviceStore = browserStore()) =>
  Device.open({ store, now: () => new Date(), newId: randomUUID });

/** As if a sync had brought these records. */
export function mirror(device: Device, changed: SyncPage['changed']) {
  const page = { reset: false, changed, removed: [], cursor: randomUUID() } as unknown as SyncPage;
  return device.advance((before) => applyPages(before, [page]), device.snapshot);
}

export const draft = (fields: Partial<Estimate> = {}) =>
  ({ ...blankContent, id: randomUUID(), version: 0, status: 'draft', ...fields }) as Estimate;

export function saveEstimate(device: Device, id: string, body: EstimateInput) {
  const { baseVersion, ...fields } = body;
  const patch = fields as Partial<Estimate>;
  const isNew = !device.table('estimates').byId.has(id);
  const effect = isNew ? { create: draft({ ...patch, id }) } : { patch };
  const effects = [{ collection: 'estimates' as const, id, ...effect }];
  return device.enqueue('putEstimate', { params: { id }, body }, { label: 'Save estimate', effects });
}

export const sendEstimate = (device: Device, id: string) =>
  device.enqueue(
    'sendEstimate',
    { params: { id }, body: { channels: [] } },
    { label: 'Send estimate', effects: [] },
  );

export function saveLead(device: Device, id: string, body: LeadInput) {
  const isNew = !device.table('leads').byId.has(id);
  const effect = isNew ? { create: { id, ...body } as Lead } : { patch: body as Partial<Lead> };
  const effects = [{ collection: 'leads' as const, id, ...effect }];
  return device.enqueue('putLead', { params: { id }, body }, { label: `Save lead ${body.name}`, effects });
}

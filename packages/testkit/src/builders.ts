import { randomUUID } from 'node:crypto';
import type { Client } from '@crm/contract/client';
import type { Line, Option } from '@crm/domain/estimates/content';
import type { EstimateInput } from '@crm/domain/estimates/records';
import type { LeadInput } from '@crm/domain/people/leads';
import sharp from 'sharp';
import { fileBody } from './http-client';

export const newId = (): string => randomUUID();

export const aLine = (line: Partial<Line> = {}): Line => ({
  id: newId(),
  name: 'Drywall patch',
  qty: '1',
  unitPrice: '1000.00',
  taxable: true,
  ...line,
});

export const anOption = (option: Partial<Option> = {}): Option => ({
  id: newId(),
  label: 'Good',
  lines: [aLine()],
  addOns: [],
  ...option,
});

export const addLead = (api: Client, lead: LeadInput = {}) =>
  api.putLead({
    params: { id: newId() },
    body: {
      name: 'Dana Whitfield',
      email: 'dana@example.com',
      phone: '312 555 0142',
      address: '18 Alder Street',
      ...lead,
    },
  });

/** A draft for a new lead, unless it names a lead or a client. */
export async function addEstimate(api: Client, estimate: EstimateInput = {}) {
  const leadId = (estimate.leadId ?? estimate.clientId) ? undefined : (await addLead(api)).id;
  const body = { leadId, title: 'Hallway repair', taxes: [], options: [anOption()], ...estimate };
  return api.putEstimate({ params: { id: newId() }, body });
}

export const aPicture = (background = '#3b82f6', width = 800, height = 600): Promise<Buffer> =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export async function addPhoto(api: Client, picture?: Buffer): Promise<string> {
  return (await api.uploadMedia({ body: fileBody(picture ?? (await aPicture()), 'photo.jpg') })).key;
}

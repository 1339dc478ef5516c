import type { EstimateContent } from '@crm/domain/estimates/content';
import {
  contentFromDefaults,
  contentFromTemplate,
  duplicateContent,
} from '@crm/domain/estimates/editing/new-content';
import { tidyContent } from '@crm/domain/estimates/editing/tidy-content';
import { estimateValue } from '@crm/domain/estimates/pricing';
import type { Estimate } from '@crm/domain/estimates/records';
import { newId } from '@/offline/ids';
import { enqueue } from '@/offline/outbox';
import { newStamps } from '@/offline/record-writes';
import { getCompany, getMember } from '@/session/company';
import { saveLabel } from '../store/drafts';

export interface NewEstimate {
  leadId?: string | null;
  clientId?: string | null;
  template?: EstimateContent;
  duplicateOf?: EstimateContent;
}

function startingContent({ template, duplicateOf }: NewEstimate): EstimateContent {
  if (duplicateOf) return duplicateContent(duplicateOf, newId);
  return template
    ? contentFromTemplate(template, getCompany(), newId)
    : contentFromDefaults(getCompany(), newId);
}

async function createEstimate(start: NewEstimate): Promise<string> {
  const id = newId();
  const content = tidyContent(startingContent(start));
  const whom = { leadId: start.leadId ?? null, clientId: start.clientId ?? null };
  const record: Estimate = {
    ...content,
    ...whom,
    ...newStamps(id),
    ...{ authorId: getMember().id, total: estimateValue(content) },
    ...{ number: null, version: 0, status: 'draft', revision: 0, hasUnsentChanges: false, timeline: [] },
    ...{ sentAt: null, viewedAt: null, signedAt: null, jobId: null, portalUrl: null },
    ...{ chosenOptionId: null, chosenAddOnIds: [], signature: null },
  };
  await enqueue(
    'putEstimate',
    { params: { id }, body: { ...content, ...whom } },
    { label: saveLabel(content), effects: [{ collection: 'estimates', id, create: record }] },
  );
  return id;
}

/** Makes a draft for a lead or a client, with or without a connection, and resolves to its id. */
export const useCreateEstimate = () => createEstimate;

import type { Estimate } from '@crm/domain/estimates/records';
import { getRecord } from '@/offline/records';
import { whenSent } from '@/offline/sync';
import { flushDraft } from '../editor/store/drafts';

/** Resolves once the server has every edit and photo, so that what it draws or signs is what is on screen. */
export async function savedEstimate(id: string): Promise<Estimate | undefined> {
  await flushDraft(id);
  await whenSent('estimates', id);
  return getRecord('estimates', id);
}

// The estimates being edited on this device. An estimate that nobody has edited has no draft: it shows its record.
import { blankContent, contentOf } from '@crm/domain/estimates/content';
import type { EstimateContent } from '@crm/domain/estimates/content';
import { startHistory } from '@crm/domain/estimates/editing/history';
import type { History } from '@crm/domain/estimates/editing/history';
import { sameContent } from '@crm/domain/estimates/editing/same-content';
import { tidyContent } from '@crm/domain/estimates/editing/tidy-content';
import { estimateValue } from '@crm/domain/estimates/pricing';
import type { Estimate } from '@crm/domain/estimates/records';
import { AppState, Platform } from 'react-native';
import { create } from 'zustand';
import { errorMessage } from '@/api/errors';
import { enqueue, getPending } from '@/offline/outbox';
import { getRecord } from '@/offline/records';
import { useWorkspace } from '@/offline/workspace';
import { pricingOf } from '../option-pricing';

/** An edit is stored as soon as the frame that shows it is out of the way. */
const AFTER_FRAME_MS = 20;

export interface Draft {
  history: History;
  /** The last content that is safe on the device. */
  stored: EstimateContent;
  /** What the record should say: `stored`, tidied as the server tidies it. */
  expected: EstimateContent;
  /** The record's version when its content was taken. */
  baseVersion: number;
  /** Why the last save failed. */
  problem: string | null;
}

export const useDrafts = create<{ byId: ReadonlyMap<string, Draft> }>(() => ({ byId: new Map() }));

const draftOf = (id: string) => useDrafts.getState().byId.get(id);
export const isUnstored = (draft: Draft | undefined): boolean => draft?.history.present !== draft?.stored;

function setDraft(id: string, draft: Draft | undefined): void {
  const byId = new Map(useDrafts.getState().byId);
  if (draft) byId.set(id, draft);
  else byId.delete(id);
  useDrafts.setState({ byId });
}

function amendDraft(id: string, change: Partial<Draft>): void {
  const draft = draftOf(id);
  if (draft) setDraft(id, { ...draft, ...change });
}

const contents = new WeakMap<Estimate, EstimateContent>();

export function recordContent(record: Estimate | undefined): EstimateContent {
  if (!record) return blankContent;
  const content = contents.get(record) ?? contentOf(record);
  contents.set(record, content);
  return content;
}

export const saveLabel = ({ title }: EstimateContent): string => `Save estimate ${title}`.trim();

const writes = new Map<string, Promise<void>>();

async function write(id: string): Promise<void> {
  const draft = draftOf(id);
  const record = getRecord('estimates', id);
  if (!draft || !record || !isUnstored(draft)) return;
  const { present } = draft.history;
  try {
    const content = tidyContent(present);
    const patch = {
      ...content,
      total: estimateValue(present, pricingOf),
      hasUnsentChanges: record.revision > 0,
      updatedAt: new Date().toISOString(),
    };
    await enqueue(
      'putEstimate',
      { params: { id }, body: { ...content, baseVersion: draft.baseVersion } },
      { label: saveLabel(content), effects: [{ collection: 'estimates', id, patch }] },
    );
    amendDraft(id, { stored: present, expected: content, problem: null });
  } catch (error) {
    amendDraft(id, { problem: errorMessage(error) });
    throw error;
  }
}

/** Resolves once every edit so far is in the outbox, and rejects with the reason if one cannot be. */
export function flushDraft(id: string): Promise<void> {
  const again = () => write(id);
  const writing = (writes.get(id) ?? Promise.resolve()).then(again, again);
  const settle = () => void (writes.get(id) === writing && writes.delete(id));
  writes.set(id, writing);
  writing.then(settle, settle);
  return writing;
}

/** For callers that do not wait: a failure shows as the draft's `problem`. */
export const saveDraft = (id: string): void => void flushDraft(id).catch(() => undefined);

export function changeDraft(id: string, change: (history: History) => History): void {
  const record = getRecord('estimates', id);
  if (!record || record.status === 'signed') return;
  const taken = recordContent(record);
  const draft = draftOf(id) ?? {
    history: startHistory(taken),
    stored: taken,
    expected: taken,
    baseVersion: record.version,
    problem: null,
  };
  const history = change(draft.history);
  if (history === draft.history) return;
  setDraft(id, { ...draft, history, problem: history.present === draft.stored ? null : draft.problem });
  // Edits made during a write go together in the next.
  requestAnimationFrame(() => setTimeout(saveDraft, AFTER_FRAME_MS, id));
}

const discardDraft = (id: string): void => setDraft(id, undefined);

const compared = new WeakSet<Estimate>();

/** A draft gives way to its record when that changed elsewhere, unless it holds edits that are not stored yet. */
function followRecords(): void {
  for (const [id, draft] of useDrafts.getState().byId) {
    const record = getRecord('estimates', id);
    if (!record || record.status === 'signed') {
      discardDraft(id);
    } else if (!isUnstored(draft) && !writes.has(id) && !compared.has(record)) {
      compared.add(record);
      if (!sameContent(record, draft.expected)) discardDraft(id);
      else if (!getPending('estimates', id)) amendDraft(id, { baseVersion: record.version });
    }
  }
}

function saveAll(): boolean {
  const unstored = [...useDrafts.getState().byId].filter(([, draft]) => isUnstored(draft));
  for (const [id] of unstored) saveDraft(id);
  return unstored.length > 0;
}

useWorkspace.subscribe(followRecords);
AppState.addEventListener('change', saveAll);
if (Platform.OS === 'web')
  window.addEventListener('beforeunload', (event) => saveAll() && event.preventDefault());

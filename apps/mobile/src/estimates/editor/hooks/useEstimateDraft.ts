import { recordEdit, redo, undo } from '@crm/domain/estimates/editing/history';
import type { Estimate } from '@crm/domain/estimates/records';
import { useMemo } from 'react';
import { useOnline } from '@/api/connection';
import { newId } from '@/offline/ids';
import { usePending } from '@/offline/outbox';
import { useRecord } from '@/offline/records';
import { tryEdit } from '../editing';
import type { Dispatch, Editing } from '../editing';
import { changeDraft, flushDraft, isUnstored, recordContent, useDrafts } from '../store/drafts';

/** 'onDevice' waits for a connection. 'failed' is not even on the device. 'refused' is, but the server declined it. */
export type SaveState = 'saving' | 'onDevice' | 'saved' | 'failed' | 'refused';

export interface EstimateDraft extends Editing {
  estimate: Estimate | undefined;
  readOnly: boolean;
  undo: () => void;
  redo: () => void;
  canUndo: boolean;
  canRedo: boolean;
  saveState: SaveState;
  saveProblem: string | null;
  /** Resolves once every edit is in the outbox. */
  flush: () => Promise<void>;
}

/** The one draft of an estimate, shared by every screen that shows it. Edits save by themselves. */
export function useEstimateDraft(id: string): EstimateDraft {
  const estimate = useRecord('estimates', id);
  const draft = useDrafts(({ byId }) => byId.get(id));
  const pending = usePending('estimates', id, 'putEstimate');
  const online = useOnline();

  const actions = useMemo(() => {
    const dispatch: Dispatch = (edit, typingIn) =>
      tryEdit(() => changeDraft(id, (history) => recordEdit(history, edit, newId, typingIn)));
    return {
      dispatch,
      undo: () => changeDraft(id, undo),
      redo: () => changeDraft(id, redo),
      flush: () => flushDraft(id),
    };
  }, [id]);

  function saveState(): SaveState {
    if (draft?.problem) return 'failed';
    if (pending?.state === 'attention') return 'refused';
    if (isUnstored(draft)) return 'saving';
    if (!pending) return 'saved';
    return online ? 'saving' : 'onDevice';
  }

  return {
    ...actions,
    estimate,
    content: draft?.history.present ?? recordContent(estimate),
    readOnly: estimate?.status === 'signed',
    canUndo: Boolean(draft?.history.past.length),
    canRedo: Boolean(draft?.history.future.length),
    saveState: saveState(),
    saveProblem: draft?.problem ?? pending?.reason ?? null,
  };
}

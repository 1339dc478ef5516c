// Undo and redo over whole drafts. Edits share what they do not change, so a step costs little.
import type { EstimateContent } from '../content';
import { applyEdit } from './edits';
import type { Edit } from './edits';
import type { NewId } from './lines';

const UNDO_STEPS = 200;

export interface History {
  past: EstimateContent[];
  present: EstimateContent;
  future: EstimateContent[];
  /** The field that the last edit was typed in. More typing there joins the same step. */
  typingIn: string | null;
}

export const startHistory = (present: EstimateContent): History => ({
  past: [],
  present,
  future: [],
  typingIn: null,
});

export function recordEdit(history: History, edit: Edit, newId: NewId, typingIn?: string): History {
  const present = applyEdit(history.present, edit, newId);
  if (present === history.present) return history;
  const past = typingIn === history.typingIn ? history.past : [...history.past, history.present];
  return { past: past.slice(-UNDO_STEPS), present, future: [], typingIn: typingIn ?? null };
}

export function undo(history: History): History {
  const present = history.past.at(-1);
  if (!present) return history;
  const future = [history.present, ...history.future];
  return { past: history.past.slice(0, -1), present, future, typingIn: null };
}

export function redo(history: History): History {
  const [present, ...future] = history.future;
  if (!present) return history;
  return { past: [...history.past, history.present], present, future, typingIn: null };
}

import type { EstimateContent, Line, Option } from '@crm/domain/estimates/content';
import type { Edit } from '@crm/domain/estimates/editing/edits';
import { EditRefused } from '@crm/domain/estimates/editing/refusal';
import { toast } from '@/components/toast';
import type { EditorPlace } from './store/editor-place';

/** `typingIn` names the field being typed in, so that its keystrokes undo as one. */
export type Dispatch = (edit: Edit, typingIn?: string) => void;

/** What the editor's parts work on: an estimate's draft, or a change order's lines dressed as one. */
export interface Editing {
  content: EstimateContent;
  dispatch: Dispatch;
}

/** Runs an edit, and says why if it is refused. */
export function tryEdit(apply: () => void): void {
  try {
    apply();
  } catch (error) {
    if (!(error instanceof EditRefused)) throw error;
    toast.error(error.message);
  }
}

export const lineName = (line: Pick<Line, 'name'>): string => line.name.trim() || 'Unnamed line';

/** The editor's parts that stand for the option in view. */
export interface OptionEditing extends Editing {
  option: Option;
  /** Opens a part of the editor, or closes the open one. */
  show: (place: EditorPlace | null) => void;
}

export interface SheetProps extends OptionEditing {
  /** Says that something was removed, and offers to undo it. */
  onRemoved: (name: string) => void;
  onClose: () => void;
}

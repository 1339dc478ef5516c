// Which option is in view, and which part of the editor is open. Other screens set it to lead someone to a fix.
import { create } from 'zustand';

export interface EditorPlace {
  place:
    | 'title'
    | 'lines'
    | 'arrange'
    | 'option'
    | 'discount'
    | 'taxes'
    | 'schedule'
    | 'measures'
    | 'priceDisplay'
    | 'expiry'
    | 'terms'
    | 'photos'
    | 'refresh'
    | 'template'
    | 'menu';
  optionId?: string;
  lineId?: string;
}

interface EditorView {
  open: EditorPlace | null;
  optionId?: string;
}

const CLOSED: EditorView = { open: null };
const useViews = create<Record<string, EditorView | undefined>>(() => ({}));

const getEditorView = (estimateId: string): EditorView => useViews.getState()[estimateId] ?? CLOSED;
export const useEditorPlace = (estimateId: string): EditorView =>
  useViews((views) => views[estimateId] ?? CLOSED);

/** 'lines' opens the line when it names one, and otherwise the picker. Null closes what is open. */
export function showInEditor(estimateId: string, open: EditorPlace | null): void {
  useViews.setState({
    [estimateId]: { open, optionId: open?.optionId ?? getEditorView(estimateId).optionId },
  });
}

export function showOption(estimateId: string, optionId: string): void {
  useViews.setState({ [estimateId]: { ...getEditorView(estimateId), optionId } });
}

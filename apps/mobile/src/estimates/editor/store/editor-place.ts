// Which part of the editor is open. Other screens set it to lead someone to a fix.
import { create } from 'zustand';

export interface EditorPlace {
  place:
    | 'title'
    | 'lines'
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

export const useEditorPlace = create<{ estimateId: string | null; open: EditorPlace | null }>(() => ({
  estimateId: null,
  open: null,
}));

/** 'lines' opens the line when it names one, and otherwise the picker. Null closes what is open. */
export function showInEditor(estimateId: string, open: EditorPlace | null): void {
  useEditorPlace.setState({ estimateId, open });
}

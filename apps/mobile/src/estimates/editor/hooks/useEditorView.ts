import type { EstimateContent, Option } from '@crm/domain/estimates/content';
import type { Destination } from '@crm/domain/estimates/editing/line-edits';
import type { Estimate } from '@crm/domain/estimates/records';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useIsWide } from '@/theme/useIsWide';
import { EVERY_OPTION } from '../../picker/picking';
import { saveDraft } from '../store/drafts';
import { showInEditor, useEditorPlace } from '../store/editor-place';
import type { EditorPlace } from '../store/editor-place';

/** Stands in until the first line makes an option, in an estimate that the API made without one. */
const NO_OPTION: Option = { id: '', label: '', lines: [], addOns: [] };

export function optionInView(
  { options, recommendedOptionId }: EstimateContent,
  optionId: string | null | undefined,
): Option {
  const withId = (wanted: typeof optionId) => options.find(({ id }) => id === wanted);
  return withId(optionId) ?? withId(recommendedOptionId) ?? options[0] ?? NO_OPTION;
}

/** What the editor shows: the option in view, the open sheet, and where the picker adds to. */
export function useEditorView({ id, status, chosenOptionId }: Estimate, content: EstimateContent) {
  const { open, optionId = chosenOptionId } = useEditorPlace(id);
  const hasPane = useIsWide() && status !== 'signed';
  const searchRef = useRef<TextInput>(null);
  const [destination, setDestination] = useState(EVERY_OPTION);
  const show = useCallback((place: EditorPlace | null) => showInEditor(id, place), [id]);
  const pick = useCallback(
    (to: Destination) => {
      setDestination(to);
      show({ place: 'lines' });
    },
    [show],
  );

  const isPicking = open?.place === 'lines' && !open.lineId;
  const [seen, setSeen] = useState<EditorPlace | null>(null);
  if (open !== seen) {
    setSeen(open);
    // The send check points at an empty option.
    if (isPicking && open.optionId) setDestination({ ...EVERY_OPTION, optionId: open.optionId });
  }

  const isPickingInPane = hasPane && isPicking;
  useEffect(() => {
    if (!isPickingInPane) return;
    searchRef.current?.focus();
    show(null);
  }, [isPickingInPane, show]);

  const start = useEffectEvent(() => {
    const isEmpty = content.options.every(({ lines, addOns }) => lines.length + addOns.length === 0);
    if (status === 'draft' && isEmpty && !open) show({ place: 'lines' });
  });
  useEffect(() => {
    start();
    return () => {
      showInEditor(id, null);
      saveDraft(id);
    };
  }, [id]);

  // The picker's option may have been removed, or undone.
  const isStillThere = content.options.some((option) => (destination.optionId ?? option.id) === option.id);
  return {
    optionId,
    open: isPickingInPane ? null : open,
    to: isStillThere ? destination : EVERY_OPTION,
    setDestination,
    hasPane,
    searchRef,
    show,
    pick,
  };
}

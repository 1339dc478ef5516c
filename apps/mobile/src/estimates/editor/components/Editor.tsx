import type { Estimate } from '@crm/domain/estimates/records';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';
import { toast } from '@/components/toast';
import { makeStyles } from '@/theme/makeStyles';
import { PickerPane } from '../../picker/PickerPane';
import { optionInView, useEditorView } from '../hooks/useEditorView';
import type { EstimateDraft } from '../hooks/useEstimateDraft';
import { useRememberDraft } from '../hooks/useReopenDraft';
import { useShortcuts } from '../hooks/useShortcuts';
import { OpenSheet } from '../sheets/OpenSheet';
import { showOption } from '../store/editor-place';
import { EditorPage } from './EditorPage';

export function Editor(props: EstimateDraft & { estimate: Estimate }) {
  const { estimate, content, dispatch, readOnly, undo, redo } = props;
  const { id } = estimate;
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { optionId, open, to, setDestination, hasPane, searchRef, show, pick } = useEditorView(
    estimate,
    content,
  );
  const option = optionInView(content, optionId);
  const picking = { content, dispatch, to, onChangeDestination: setDestination };

  const close = useCallback(() => show(null), [show]);
  const openLine = useCallback((lineId: string) => show({ place: 'lines', lineId }), [show]);

  useRememberDraft(id);
  useShortcuts(
    {
      ...Object.fromEntries(content.options.map((each, index) => [index + 1, () => showOption(id, each.id)])),
      ...(!readOnly && { '/': () => pick(to), 'mod+z': undo, 'mod+shift+z': redo, 'mod+y': redo }),
    },
    isFocused,
  );

  return (
    <View style={styles.panes}>
      <View style={styles.editor}>
        <EditorPage
          {...props}
          option={option}
          show={show}
          onPick={pick}
          isCovered={!readOnly && open?.place === 'lines' && !open.lineId}
        />
      </View>
      {hasPane && (
        <View style={styles.pricebook}>
          <PickerPane tiers {...picking} searchRef={searchRef} onOpenLine={openLine} />
        </View>
      )}
      {open && isFocused && (!readOnly || open.place === 'menu' || open.place === 'template') && (
        <OpenSheet
          {...{ ...picking, open, estimate, option, show }}
          onClose={close}
          onRemoved={(name) => toast.info(`Removed ${name}`, { action: { label: 'Undo', onPress: undo } })}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  panes: { flex: 1, flexDirection: 'row' },
  editor: { flex: 1, minWidth: 0 },
  pricebook: { flex: 1, minWidth: 0, maxWidth: 760 },
}));

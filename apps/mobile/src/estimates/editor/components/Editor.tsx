import { optionName } from '@crm/domain/estimates/warnings';
import { priceOption } from '@crm/domain/estimates/pricing';
import type { Estimate } from '@crm/domain/estimates/records';
import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/toast';
import { makeStyles } from '@/theme/makeStyles';
import { EstimateActivity } from '../../activity/components/EstimateActivity';
import { EstimateStatusChip } from '../../shared/EstimateStatusChip';
import { PickerPane } from '../../picker/PickerPane';
import { EstimateActions } from '../../sending/components/EstimateActions';
import { optionInView, useEditorView } from '../hooks/useEditorView';
import type { EstimateDraft } from '../hooks/useEstimateDraft';
import { useRememberDraft } from '../hooks/useReopenDraft';
import { useShortcuts } from '../hooks/useShortcuts';
import { pricingOf } from '../option-pricing';
import { OpenSheet } from '../sheets/OpenSheet';
import { saveDraft } from '../store/drafts';
import { showOption } from '../store/editor-place';
import { ClientLine } from './ClientLine';
import { EditorBody } from './EditorBody';
import { SaveNotice } from './EditorNotices';
import { FooterTotal } from './FooterTotal';
import { OptionTabs } from './OptionTotals';

const NO_ADD_ONS: string[] = [];

export function Editor(props: EstimateDraft & { estimate: Estimate }) {
  const { estimate, content, dispatch, readOnly, undo, redo, canUndo, canRedo, saveState, saveProblem } =
    props;
  const { id, status, chosenOptionId, chosenAddOnIds } = estimate;
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { optionId, open, to, setDestination, hasPane, searchRef, show, pick } = useEditorView(
    estimate,
    content,
  );
  const settled = useDeferredValue(content);
  const option = optionInView(content, optionId);
  const hasTiers = content.options.length > 1;
  const signedAddOnIds = !readOnly ? null : option.id === chosenOptionId ? chosenAddOnIds : NO_ADD_ONS;
  const picking = { content, dispatch, to, onChangeDestination: setDestination };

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
        <Screen
          title={content.title.trim() || 'New estimate'}
          backTo="/estimates"
          actions={
            <>
              {(canUndo || canRedo) && (
                <IconButton icon="undo" label="Undo" color="muted" disabled={!canUndo} onPress={undo} />
              )}
              {canRedo && <IconButton icon="redo" label="Redo" color="muted" onPress={redo} />}
              {!canRedo && <EstimateStatusChip estimate={estimate} />}
              <IconButton
                icon="dots-vertical"
                label="More"
                style={styles.more}
                onPress={() => show({ place: 'menu' })}
              />
            </>
          }
          toolbar={
            <View style={styles.toolbar}>
              <ClientLine estimate={estimate} saveState={saveState} />
              {hasTiers && (
                <OptionTabs
                  content={content}
                  optionId={option.id}
                  onChange={(chosen) => showOption(id, chosen)}
                />
              )}
              <SaveNotice saveState={saveState} saveProblem={saveProblem} onRetry={() => saveDraft(id)} />
            </View>
          }
          footer={
            <Row wrap justify="flex-end">
              <FooterTotal
                option={option}
                name={hasTiers ? optionName(option, content.options.indexOf(option)) : null}
                pricing={
                  signedAddOnIds
                    ? priceOption(option, content.taxes, signedAddOnIds)
                    : pricingOf(option, content.taxes)
                }
              />
              <EstimateActions estimateId={id} />
            </Row>
          }
        >
          <EstimateActivity estimateId={id} />
          <EditorBody
            estimateId={id}
            content={settled}
            option={optionInView(settled, optionId)}
            isDraft={status === 'draft'}
            onPick={pick}
            {...{ dispatch, show, signedAddOnIds }}
          />
        </Screen>
      </View>
      {hasPane && (
        <View style={styles.pricebook}>
          <PickerPane
            tiers
            {...picking}
            searchRef={searchRef}
            onOpenLine={(lineId) => show({ place: 'lines', lineId })}
          />
        </View>
      )}
      {open && isFocused && (!readOnly || open.place === 'menu' || open.place === 'template') && (
        <OpenSheet
          {...{ ...picking, open, estimate, option, show }}
          onClose={() => show(null)}
          onRemoved={(name) => toast.info(`Removed ${name}`, { action: { label: 'Undo', onPress: undo } })}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  editor: { flex: 1, minWidth: 0 },
  pricebook: { flex: 1, minWidth: 0, maxWidth: 760 },
  toolbar: { gap: space.sm, paddingBottom: space.xs },
  more: { marginRight: -space.sm },
}));

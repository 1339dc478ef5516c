import type { Destination } from '@crm/domain/estimates/editing/line-edits';
import { priceOption } from '@crm/domain/estimates/pricing';
import type { Estimate } from '@crm/domain/estimates/records';
import { optionName } from '@crm/domain/estimates/warnings';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { makeStyles } from '@/theme/makeStyles';
import { EstimateActivity } from '../../activity/components/EstimateActivity';
import { EstimateActions } from '../../sending/components/EstimateActions';
import { EstimateStatusChip } from '../../shared/EstimateStatusChip';
import type { OptionEditing } from '../editing';
import { optionInView } from '../hooks/useEditorView';
import type { EstimateDraft } from '../hooks/useEstimateDraft';
import { pricingOf } from '../option-pricing';
import { saveDraft } from '../store/drafts';
import { showOption } from '../store/editor-place';
import { ClientLine } from './ClientLine';
import { EditorBody } from './EditorBody';
import { SaveNotice } from './EditorNotices';
import { FooterTotal } from './FooterTotal';
import { OptionTabs } from './OptionTotals';

const NO_ADD_ONS: string[] = [];

interface EditorPageProps extends EstimateDraft, OptionEditing {
  estimate: Estimate;
  onPick: (to: Destination) => void;
  /** The picker's sheet hides the page. */
  isCovered: boolean;
}

function Page(props: EditorPageProps) {
  const { estimate, content, dispatch, option, show, onPick, readOnly, isCovered } = props;
  const { undo, redo, canUndo, canRedo, saveState, saveProblem } = props;
  const { id, status, chosenOptionId, chosenAddOnIds } = estimate;
  const styles = useStyles();
  const settled = useDeferredValue(content);
  const hasTiers = content.options.length > 1;
  const signedAddOnIds = !readOnly ? null : option.id === chosenOptionId ? chosenAddOnIds : NO_ADD_ONS;

  return (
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
          <ClientLine estimate={estimate} saveState={isCovered ? null : saveState} />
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
        option={optionInView(settled, option.id)}
        isDraft={status === 'draft'}
        onPick={onPick}
        {...{ dispatch, show, signedAddOnIds }}
      />
    </Screen>
  );
}

/** Nobody sees the page under the picker, so it waits until that closes, and a tap costs it nothing. */
export const EditorPage = memo(Page, (before, now) => before.isCovered && now.isCovered);

const useStyles = makeStyles(({ space }) => ({
  toolbar: { gap: space.sm, paddingBottom: space.xs },
  more: { marginRight: -space.sm },
}));

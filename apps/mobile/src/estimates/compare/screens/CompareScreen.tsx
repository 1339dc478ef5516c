import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Abreast } from '@/components/Abreast';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { MissingRecord } from '@/components/MissingRecord';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useCostsHidden } from '@/pricebook/hooks/useCostsHidden';
import { useIsWide } from '@/theme/useIsWide';
import { SitePhotos } from '../../editor/components/EditedPhotos';
import { SaveTemplateSheet } from '../../editor/components/SaveTemplateSheet';
import { useEstimateDraft } from '../../editor/hooks/useEstimateDraft';
import { showInEditor } from '../../editor/store/editor-place';
import { SendButton } from '../../sending/components/SendButton';
import { openEditor } from '../../shared/open-editor';
import { ComparisonTable } from '../components/ComparisonTable';

const WIDE_ACTIONS = 380;

export function CompareScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { estimate, content, dispatch, readOnly } = useEstimateDraft(id);
  const [costsHidden, setCostsHidden] = useCostsHidden();
  const wide = useIsWide();
  const [savingTemplate, setSavingTemplate] = useState(false);
  if (!estimate) return <MissingRecord kind="Estimate" backTo="/estimates" />;

  function openLine(optionId: string, lineId: string) {
    if (!readOnly) showInEditor(id, { place: 'lines', optionId, lineId });
    openEditor(id);
  }

  return (
    <Screen
      title="Compare options"
      width="page"
      backTo={{ pathname: '/estimates/[id]', params: { id } }}
      actions={
        <>
          <IconButton
            icon={costsHidden ? 'eye-off-outline' : 'eye-outline'}
            label={costsHidden ? 'Show margins' : 'Hide margins'}
            color="muted"
            onPress={() => setCostsHidden(!costsHidden)}
          />
          {!readOnly && (
            <Pill
              label="Present"
              onPress={() => router.push({ pathname: '/estimates/[id]/present', params: { id } })}
            />
          )}
        </>
      }
      footer={
        <Row style={wide && { alignSelf: 'flex-end', minWidth: WIDE_ACTIONS }}>
          <Button variant="secondary" label="Save as template" onPress={() => setSavingTemplate(true)} />
          <SendButton grow estimate={estimate} />
        </Row>
      }
    >
      <Abreast>
        <ComparisonTable
          content={content}
          highlightedId={estimate.chosenOptionId ?? content.recommendedOptionId}
          onRecommend={(recommendedOptionId) =>
            dispatch({ type: 'setDetails', patch: { recommendedOptionId } })
          }
          onOpenLine={openLine}
        />
      </Abreast>
      {!readOnly && (
        <Text variant="caption" color="muted" align="center">
          Tap an option to recommend it, or a difference to edit it.
        </Text>
      )}
      {(!readOnly || content.photoKeys.length > 0) && (
        <Section title="Site photos">
          <SitePhotos content={content} dispatch={dispatch} readOnly={readOnly} />
        </Section>
      )}
      <SaveTemplateSheet content={content} open={savingTemplate} onClose={() => setSavingTemplate(false)} />
    </Screen>
  );
}

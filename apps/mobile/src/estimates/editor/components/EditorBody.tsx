import type { Destination } from '@crm/domain/estimates/editing/line-edits';
import { priceOption } from '@crm/domain/estimates/pricing';
import { router } from 'expo-router';
import { memo } from 'react';
import { Section } from '@/components/Section';
import type { OptionEditing } from '../editing';
import { pricingOf } from '../option-pricing';
import { DetailsCard } from './DetailsCard';
import { SitePhotos } from './EditedPhotos';
import { StalePricesNotice } from './EditorNotices';
import { OptionLines } from './OptionLines';
import { SignedLines } from './SignedLines';
import { TotalsCard } from './TotalsCard';

interface EditorBodyProps extends OptionEditing {
  estimateId: string;
  /** Given once the estimate is signed: the add-ons that were ticked in the option in view. */
  signedAddOnIds: readonly string[] | null;
  isDraft: boolean;
  onPick: (to: Destination) => void;
}

/** All that scrolls. It is memoised so that a tap can update the totals first, and this a moment later. */
export const EditorBody = memo(function EditorBody(props: EditorBodyProps) {
  const { estimateId: id, signedAddOnIds, isDraft, onPick, ...editing } = props;
  const { content, dispatch, option } = editing;
  const show = signedAddOnIds ? undefined : editing.show;
  const pricing = signedAddOnIds
    ? priceOption(option, content.taxes, signedAddOnIds)
    : pricingOf(option, content.taxes);

  return (
    <>
      {isDraft && <StalePricesNotice content={content} onReview={() => editing.show({ place: 'refresh' })} />}
      {signedAddOnIds ? (
        <SignedLines content={content} option={option} chosenAddOnIds={signedAddOnIds} />
      ) : (
        <OptionLines
          {...editing}
          onPick={onPick}
          onCompare={() => router.push({ pathname: '/estimates/[id]/compare', params: { id } })}
        />
      )}
      <TotalsCard option={option} pricing={pricing} show={show} />
      {(show ?? content.photoKeys.length > 0) && (
        <Section title="Site photos">
          <SitePhotos content={content} dispatch={dispatch} readOnly={!show} />
        </Section>
      )}
      <Section title="Details">
        <DetailsCard content={content} show={show} />
      </Section>
    </>
  );
});

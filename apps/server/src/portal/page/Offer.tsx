// An unsigned estimate. The server draws it, and the script takes it over.
import { firstChoice, priceChoice } from '@crm/domain/estimates/client-choice';
import { formatMoney, isZero } from '@crm/domain/money';
import { useState } from 'preact/hooks';
import { AddOns } from './AddOns';
import { Comparison } from './Comparison';
import { DeclineForm } from './DeclineForm';
import { Included } from './Included';
import type { OfferData } from './offer-data';
import { OptionCards } from './OptionCards';
import { Part, SitePhotos, Terms } from './Parts';
import { Sheet } from './Sheet';
import { SignForm } from './SignForm';
import { Sums } from './Sums';
import { useKept } from './useKept';

export interface OfferProps {
  data: OfferData;
  canAnswer: boolean;
  /** What the client picked before the script arrived. */
  picked?: { optionId?: string; addOnIds?: string[] };
}

export function Offer({ data, canAnswer, picked }: OfferProps) {
  const [optionId, setOptionId] = useKept('option', '', picked?.optionId);
  const [tickedIds, setTickedIds] = useKept<string[]>('addOns', [], picked?.addOnIds);
  const [sheet, setSheet] = useState<'sign' | 'decline' | null>(null);
  const option = data.options.find(({ id }) => id === optionId) ?? firstChoice(data.options);
  if (!option) return null;

  const addOnIds = option.addOns.map(({ id }) => id).filter((id) => tickedIds.includes(id));
  const priced = priceChoice(data, option, addOnIds);
  const tick = (addOnId: string, isTicked: boolean) =>
    setTickedIds([...tickedIds.filter((id) => id !== addOnId), ...(isTicked ? [addOnId] : [])]);
  const isTiered = data.options.length > 1;
  const hasAddOns = option.addOns.length > 0;
  const step = (number: number, title: string) => (isTiered && canAnswer ? `${number} · ${title}` : title);
  const small = [
    !isZero(priced.tax) && 'with tax',
    !isZero(priced.dueOnSigning) && `${formatMoney(priced.dueOnSigning)} due on signing`,
  ].filter(Boolean);
  const close = () => setSheet(null);

  const extras = hasAddOns && (
    <Part title={step(2, canAnswer ? 'Add extras' : 'Extras')}>
      <AddOns data={data} option={option} tickedIds={tickedIds} onTick={tick} />
    </Part>
  );

  return (
    <>
      {isTiered && (
        <Part title={step(1, canAnswer ? 'Choose your option' : 'Options')}>
          <OptionCards data={data} chosen={option} onChoose={setOptionId} />
          <Comparison options={data.options} chosen={option} />
        </Part>
      )}
      <div class="columns">
        <div>
          {isTiered && extras}
          <Part
            title={step(hasAddOns ? 3 : 2, `What’s included${option.label ? ` in ${option.label}` : ''}`)}
          >
            <Included data={data} option={option} addOnIds={[]} />
          </Part>
          {!isTiered && extras}
          <SitePhotos data={data} />
        </div>
        <div class="aside">
          <Part title="Your price">
            <Sums option={option} priced={priced} currency={data.company.currency} />
          </Part>
        </div>
        <div>
          <Terms data={data} />
          <div class="row actions">
            <a class="button" href={data.pdfUrl}>
              Open the PDF
            </a>
            {canAnswer && (
              <button type="button" class="button plain" onClick={() => setSheet('decline')}>
                Decline
              </button>
            )}
          </div>
        </div>
      </div>
      {canAnswer && (
        <>
          <div class="bar">
            <div class="spread">
              <div class="words" role="status">
                <b>{formatMoney(priced.total)}</b> <span class="muted">{small.join(' · ')}</span>
              </div>
              <button type="button" class="button primary" onClick={() => setSheet('sign')}>
                Review and sign
              </button>
            </div>
          </div>
          <Sheet title="Review and sign" isOpen={sheet === 'sign'} onClose={close}>
            <SignForm data={data} option={option} addOnIds={addOnIds} priced={priced} />
          </Sheet>
          <Sheet title="Decline this estimate?" isOpen={sheet === 'decline'} onClose={close}>
            <DeclineForm data={data} />
          </Sheet>
        </>
      )}
    </>
  );
}

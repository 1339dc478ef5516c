import type { ClientOption } from '@crm/domain/estimates/client-view';
import { signedMoney, workingText } from '@crm/domain/estimates/client-wording';
import type { OfferData } from './offer-data';
import { Gallery, Tile } from './Photos';

interface Props {
  data: OfferData;
  option: ClientOption;
  tickedIds: readonly string[];
  onTick(addOnId: string, isTicked: boolean): void;
}

export function AddOns({ data, option, tickedIds, onTick }: Props) {
  return (
    <div class="stack">
      {option.addOns.map((addOn) => {
        const isTicked = tickedIds.includes(addOn.id);
        const working = workingText(addOn);
        return (
          <div key={addOn.id} class={isTicked ? 'choice add-on chosen' : 'choice add-on'}>
            <label>
              <Tile data={data} line={addOn} />
              <span class="words">
                <b>{addOn.name}</b>
                {addOn.description && <span class="muted prose">{addOn.description}</span>}
                <span class="muted">
                  <b class="brand">{signedMoney(addOn.amount)}</b>
                  {addOn.taxNames.length > 0 && ' before tax'}
                  {working && ` · ${working}`}
                </span>
              </span>
              <input
                type="checkbox"
                name="addOn"
                value={addOn.id}
                checked={isTicked}
                onChange={({ currentTarget }) => onTick(addOn.id, currentTarget.checked)}
              />
            </label>
            <Gallery photos={addOn.photos} pictures={data.pictures} subject={addOn.name} isSmall />
          </div>
        );
      })}
    </div>
  );
}

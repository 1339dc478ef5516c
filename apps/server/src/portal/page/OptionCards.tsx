import type { ClientOption } from '@crm/domain/estimates/client-view';
import { tierTints } from '@crm/domain/estimates/client-wording';
import { formatMoney, isZero } from '@crm/domain/money';
import type { OfferData } from './offer-data';
import { Tile } from './Photos';

interface Props {
  data: OfferData;
  chosen: ClientOption;
  onChoose(optionId: string): void;
}

export function OptionCards({ data, chosen, onChoose }: Props) {
  return (
    <div class="options" role="radiogroup" aria-label="Options">
      {data.options.map((option, index) => {
        const featured = option.lines.find(({ id }) => id === option.featuredLineId);
        const blurb = option.description ?? featured?.description;
        return (
          <label key={option.id} class={option === chosen ? 'choice option chosen' : 'choice option'}>
            <Tile
              data={data}
              line={featured}
              photo={option.photos[0] ?? featured?.photos[0]}
              sizes="(min-width: 48rem) 22rem, 5rem"
              tint={tierTints[index]}
              isEager
            />
            <span class="words">
              <span class="name">
                {option.label} {option.recommended && <span class="chip solid">Recommended</span>}
              </span>
              {featured && <span>{featured.name}</span>}
              {blurb && <span class="muted blurb">{blurb}</span>}
              <span class="price">
                {formatMoney(option.totals.total)} {!isZero(option.totals.tax) && <small>with tax</small>}
              </span>
            </span>
            <input
              type="radio"
              name="option"
              value={option.id}
              checked={option === chosen}
              onChange={() => onChoose(option.id)}
            />
          </label>
        );
      })}
    </div>
  );
}

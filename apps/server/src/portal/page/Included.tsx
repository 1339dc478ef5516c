import type { ClientLine, ClientOption } from '@crm/domain/estimates/client-view';
import { headedSections, workingText } from '@crm/domain/estimates/client-wording';
import { formatMoney } from '@crm/domain/money';
import type { OfferData } from './offer-data';
import { Gallery, Tile } from './Photos';

function LineRow({ data, line }: { data: OfferData; line: ClientLine }) {
  const working = workingText(line);
  return (
    <li class="line">
      <Tile data={data} line={line} />
      <div class="words">
        <div class="spread">
          <b>{line.name}</b>
          {line.amount !== undefined && <span class="amount">{formatMoney(line.amount)}</span>}
        </div>
        {working && <span class="muted">{working}</span>}
        {line.description && <p class="muted prose">{line.description}</p>}
        <Gallery photos={line.photos} pictures={data.pictures} subject={line.name} isSmall />
      </div>
    </li>
  );
}

interface Props {
  data: OfferData;
  option: ClientOption;
  /** The add-ons to list with it. */
  addOnIds: readonly string[];
}

export function Included({ data, option, addOnIds }: Props) {
  const extras = option.addOns.filter(({ id }) => addOnIds.includes(id));
  const sections = headedSections(option);
  if (extras.length > 0) sections.push({ heading: 'Extras', total: undefined, lines: extras });
  return (
    <div class="card included">
      {option.description && <p class="prose">{option.description}</p>}
      <Gallery photos={option.photos} pictures={data.pictures} subject={option.label ?? data.title} />
      {sections.map(({ heading, total, lines }, index) => (
        <div key={index}>
          {heading && (
            <h3 class="spread">
              <span>{heading}</span>
              {total !== undefined && <span class="amount">{formatMoney(total)}</span>}
            </h3>
          )}
          <ul>
            {lines.map((line) => (
              <LineRow key={line.id} data={data} line={line} />
            ))}
          </ul>
        </div>
      ))}
    </div>
  );
}

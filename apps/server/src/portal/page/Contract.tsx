import { formatInstant } from '@crm/domain/calendar';
import { priceChoice } from '@crm/domain/estimates/client-choice';
import { signingMethodLabels } from '@crm/domain/estimates/client-document';
import type { Signing } from '@crm/domain/estimates/client-document';
import { Included } from './Included';
import type { OfferData } from './offer-data';
import { Part, SitePhotos, Terms } from './Parts';
import { Sums } from './Sums';

function Hand({ signing: { drawing, name, method } }: { signing: Signing }) {
  if (method === 'paper' || method === 'phone') return null;
  const label = `Signature of ${name}`;
  return (
    <div class="pad">
      {!drawing && <span class="adopted">{name}</span>}
      {drawing && 'png' in drawing && <img src={drawing.png} alt={label} />}
      {drawing && 'path' in drawing && (
        <svg viewBox={`0 0 ${drawing.width} ${drawing.height}`} role="img" aria-label={label}>
          <path d={drawing.path} />
        </svg>
      )}
    </div>
  );
}

/** The signed estimate: the chosen option and add-ons, and nothing that was passed over. */
export function Contract({ data, signing }: { data: OfferData; signing: Signing }) {
  const option = data.options.find(({ id }) => id === signing.optionId);
  if (!option) return null;
  const { currency, timezone } = data.company;
  return (
    <div class="columns">
      <div>
        <Part title={option.label ? `You chose ${option.label}` : 'What’s included'}>
          <Included data={data} option={option} addOnIds={signing.addOnIds} />
        </Part>
        <SitePhotos data={data} />
      </div>
      <div class="aside">
        <Part title="Your price">
          <Sums option={option} priced={priceChoice(data, option, signing.addOnIds)} currency={currency} />
        </Part>
      </div>
      <div>
        <Terms data={data} />
        <Part title={signingMethodLabels[signing.method]}>
          <div class="card stack">
            <Hand signing={signing} />
            <p class="words">
              <b>{signing.name}</b> <span class="muted">{formatInstant(signing.signedAt, timezone)}</span>
            </p>
            <a class="button" href={data.pdfUrl}>
              Open the signed PDF
            </a>
          </div>
        </Part>
      </div>
    </div>
  );
}

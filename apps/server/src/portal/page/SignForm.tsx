import type { PricedChoice } from '@crm/domain/estimates/client-choice';
import type { ClientOption } from '@crm/domain/estimates/client-view';
import { signedMoney } from '@crm/domain/estimates/client-wording';
import type { Drawing } from '@crm/domain/estimates/records';
import { limits } from '@crm/domain/limits';
import { formatMoney, isZero } from '@crm/domain/money';
import { useEffect, useRef, useState } from 'preact/hooks';
import { DrawingPad } from './DrawingPad';
import type { OfferData } from './offer-data';
import { useAnswer } from './useAnswer';
import { useKept } from './useKept';

interface Props {
  data: OfferData;
  option: ClientOption;
  addOnIds: string[];
  priced: PricedChoice;
}

function Recap({ data, option, addOnIds, priced }: Props) {
  const extras = option.addOns.filter(({ id }) => addOnIds.includes(id));
  return (
    <div class="recap">
      <b>{option.label ? `${data.title}: ${option.label}` : data.title}</b>
      <dl class="facts">
        {extras.map(({ id, name, amount }) => (
          <div key={id}>
            <dt>{name}</dt>
            <dd>{signedMoney(amount)}</dd>
          </div>
        ))}
        <div class="total">
          <dt>Total ({data.company.currency})</dt>
          <dd>{formatMoney(priced.total)}</dd>
        </div>
        {!isZero(priced.dueOnSigning) && (
          <div>
            <dt>Due on signing</dt>
            <dd>{formatMoney(priced.dueOnSigning)}</dd>
          </div>
        )}
      </dl>
      {data.terms && (
        <details>
          <summary>Read the terms</summary>
          <p class="prose muted">{data.terms}</p>
        </details>
      )}
    </div>
  );
}

export function SignForm(props: Props) {
  const { data, option, addOnIds, priced } = props;
  const [name, setName] = useKept('name', '');
  const [drawing, setDrawing] = useState<Drawing | null>(null);
  const [adoptsName, setAdoptsName] = useState(false);
  const [consent, setConsent] = useState(false);
  const [attempts, setAttempts] = useState(0);
  const { send, isBusy, problem } = useAnswer('/sign', data.isPreview);
  const form = useRef<HTMLFormElement>(null);

  const missing = {
    name: name.trim() === '' && 'Enter your full name',
    drawing: !drawing && !adoptsName && 'Draw your signature, or use your typed name',
    consent: !consent && 'Tick the box to agree before you sign',
  };
  const isShown = (field: keyof typeof missing) => attempts > 0 && Boolean(missing[field]);
  const described = (field: keyof typeof missing) => ({
    'aria-invalid': isShown(field),
    'aria-describedby': `${field}-problem`,
  });
  const problemWith = (field: keyof typeof missing) => (
    <p id={`${field}-problem`} class="problem">
      {isShown(field) && missing[field]}
    </p>
  );
  useEffect(() => form.current?.querySelector<HTMLElement>('[aria-invalid=true]')?.focus(), [attempts]);

  function submit(event: Event) {
    event.preventDefault();
    if (Object.values(missing).some(Boolean)) return setAttempts(attempts + 1);
    const choice = { revision: data.revision, optionId: option.id, addOnIds, total: priced.total };
    void send({ ...choice, name, consent, drawing: adoptsName ? null : drawing });
  }

  return (
    <form ref={form} class="stack" noValidate onSubmit={submit}>
      <Recap {...props} />
      <div>
        <label class="field">
          <span>Your full name</span>
          <input
            autocomplete="name"
            autocapitalize="words"
            maxLength={limits.nameLength}
            value={name}
            onInput={({ currentTarget }) => setName(currentTarget.value)}
            {...described('name')}
          />
        </label>
        {problemWith('name')}
      </div>
      <div class="field">
        <span>Your signature</span>
        <DrawingPad adoptedName={adoptsName ? name : null} onChange={setDrawing} />
        {problemWith('drawing')}
        <label class="tick">
          <input
            type="checkbox"
            checked={adoptsName}
            onChange={() => setAdoptsName(!adoptsName)}
            {...described('drawing')}
          />
          <span>Use my typed name as my signature</span>
        </label>
      </div>
      <div>
        <label class="tick">
          <input
            type="checkbox"
            checked={consent}
            onChange={() => setConsent(!consent)}
            {...described('consent')}
          />
          <span>{data.consentWording}</span>
        </label>
        {problemWith('consent')}
      </div>
      {problem}
      <button class="button primary wide" disabled={isBusy}>
        {isBusy ? 'Signing…' : `Sign for ${formatMoney(priced.total)}`}
      </button>
    </form>
  );
}

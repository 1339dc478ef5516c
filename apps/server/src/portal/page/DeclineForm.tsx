import { limits } from '@crm/domain/limits';
import type { OfferData } from './offer-data';
import { useAnswer } from './useAnswer';
import { useKept } from './useKept';

export function DeclineForm({ data }: { data: OfferData }) {
  const [reason, setReason] = useKept('reason', '');
  const { send, isBusy, problem } = useAnswer('/decline', data.isPreview);

  function submit(event: Event) {
    event.preventDefault();
    void send({ reason, revision: data.revision });
  }

  return (
    <form class="stack" onSubmit={submit}>
      <p class="muted">{data.company.name} will be told, and will stop reminding you.</p>
      <label class="field">
        <span>Your reason (optional)</span>
        <textarea
          rows={4}
          maxLength={limits.textLength}
          value={reason}
          onInput={({ currentTarget }) => setReason(currentTarget.value)}
        />
      </label>
      {problem}
      <button class="button danger wide" disabled={isBusy}>
        Decline estimate
      </button>
    </form>
  );
}

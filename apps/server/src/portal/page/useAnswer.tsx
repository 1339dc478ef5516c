import { useState } from 'preact/hooks';
import { post, Refused } from '../browser/post';

/** Refusals that mean the page is out of date. */
const OVERTAKEN = ['stale_page', 'wrong_total', 'already_signed', 'expired', 'withdrawn', 'declined'];

/** Posts the client's answer. On success the page is loaded afresh; on a refusal the form stays as it is. */
export function useAnswer(path: string, isPreview: boolean) {
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Error | null>(null);

  async function send(body: object) {
    if (isPreview) return setFailure(new Error('This is a preview. Only the client’s own link can answer.'));
    setBusy(true);
    setFailure(null);
    try {
      await post(path, body);
      location.replace(location.pathname);
    } catch (error) {
      setFailure(error as Error);
      setBusy(false);
    }
  }

  const problem = failure && (
    <div class="banner red stack" role="alert">
      {failure.message}
      {failure instanceof Refused && OVERTAKEN.includes(failure.code) && (
        <button type="button" class="button" onClick={() => location.reload()}>
          Show the latest
        </button>
      )}
    </div>
  );
  return { send, isBusy, problem };
}

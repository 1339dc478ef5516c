// Runs in the browser. A card's number never goes to our server: only a token for it does.
import { testCardToken } from '@crm/domain/invoices/test-cards';

const FRAME_TIMEOUT_MS = 120_000;

function askFrame(frame: HTMLIFrameElement): Promise<string> {
  const { origin } = new URL(frame.src);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => finish({ error: 'The card form did not answer. Reload the page.' }),
      FRAME_TIMEOUT_MS,
    );
    function finish({ cardToken, error }: Record<string, unknown>) {
      if (typeof cardToken === 'string') resolve(cardToken);
      else if (typeof error === 'string') reject(new Error(error));
      else return;
      clearTimeout(timer);
      removeEventListener('message', listen);
    }
    function listen(event: MessageEvent<Record<string, unknown> | null>) {
      if (event.source === frame.contentWindow && event.origin === origin) finish(event.data ?? {});
    }
    addEventListener('message', listen);
    // A frame that is still loading would miss the message. The page's own load waits for its frames.
    const ask = () => frame.contentWindow?.postMessage({ type: 'tokenize' }, origin);
    if (document.readyState === 'complete') ask();
    else addEventListener('load', ask, { once: true });
  });
}

export async function cardTokenOf(form: HTMLFormElement): Promise<string> {
  const frame = form.querySelector('iframe');
  return frame
    ? askFrame(frame)
    : testCardToken(form.querySelector<HTMLInputElement>('.card-number')?.value ?? '');
}

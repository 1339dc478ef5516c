type Submit = (fields: Record<string, string>, form: HTMLFormElement) => Promise<void>;

async function run(form: HTMLFormElement, pressed: HTMLElement | null, submit: Submit): Promise<void> {
  const fields = Object.fromEntries(new FormData(form)) as Record<string, string>;
  if (pressed instanceof HTMLButtonElement && pressed.name) fields[pressed.name] = pressed.value;
  const say = (text: string) =>
    form.querySelector('.problem[role=alert]')?.replaceChildren(...(text ? [text] : []));
  const setBusy = (isBusy: boolean) =>
    form.querySelectorAll('button').forEach((button) => (button.disabled = isBusy));
  say('');
  setBusy(true);
  try {
    await submit(fields, form);
  } catch (error) {
    say((error as Error).message);
  } finally {
    setBusy(false);
  }
}

/** Handles forms that the server drew. A failure shows in the form's alert, and what was typed stays. */
export function onSubmit(selector: string, submit: Submit): void {
  for (const form of document.querySelectorAll<HTMLFormElement>(selector)) {
    form.addEventListener('submit', (event) => {
      event.preventDefault();
      void run(form, event.submitter, submit);
    });
  }
}

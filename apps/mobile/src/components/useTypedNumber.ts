import { readTypedDecimal, type Decimal } from '@crm/domain/money';
import { useState } from 'react';
import type * as z from 'zod';

export interface TypedNumberOptions {
  value: Decimal | null | undefined;
  /** Gets a number that the schema accepts, or null for a blank. Never gets a wrong one. */
  onChange: (value: Decimal | null) => void;
  /** Gets the typed text while it is wrong, so that a form can refuse to save. */
  onInvalid?: (typed: string) => void;
  schema: z.ZodType<string, string>;
}

/** Keeps text as it is typed ("45." on the way to "45.50") while the owner holds the number it means. */
export function useTypedNumber({ value, onChange, onInvalid, schema }: TypedNumberOptions) {
  const held = value ?? '';
  const [draft, setDraft] = useState<{ text: string; sent: string; problem?: string } | null>(null);
  const [seen, setSeen] = useState(held);

  if (held !== seen) {
    setSeen(held);
    // A value that the typing did not cause, such as an undo, replaces the text. A cleared field stays clear.
    if (draft?.sent && !meansTheSame(held, draft.sent)) setDraft(null);
  }

  function onChangeText(text: string) {
    if (text.trim() === '') {
      setDraft({ text, sent: '' });
      return onChange(null);
    }
    const result = schema.safeParse(readTypedDecimal(text) ?? text);
    if (result.success) {
      setDraft({ text, sent: result.data });
      return onChange(result.data);
    }
    setDraft({ text, sent: text, problem: result.error.issues[0]?.message });
    onInvalid?.(text);
  }

  /** Tidies a good number; a wrong one stays with its message. */
  const settle = () => setDraft((current) => (current?.problem ? current : null));

  const justBegun = /^[-−]?0*[.,]?0*$/.test(draft?.text ?? '');
  return { text: draft?.text ?? held, problem: draft?.problem, justBegun, onChangeText, settle };
}

const meansTheSame = (a: string, b: string) => (readTypedDecimal(a) ?? a) === (readTypedDecimal(b) ?? b);

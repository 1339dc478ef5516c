import { expect } from 'vitest';
import type { Answer } from './ask';

const INTERNALS = /\bat \S+ \(|node_modules|select .* from|SQLSTATE|\[object Object\]/;

function isClearRefusal({ status, text, headers }: Answer): boolean {
  if (status < 400 || status >= 500 || !headers.get('content-type')?.startsWith('application/json'))
    return false;
  const { code, message } = JSON.parse(text) as Record<string, unknown>;
  return (
    typeof code === 'string' && typeof message === 'string' && message !== '' && !INTERNALS.test(message)
  );
}

/** A 4xx with `{code, message}`; or, where the input may be valid, a 200. */
export function expectRefusal(answer: Answer, label: string, { orSuccess = false } = {}): void {
  const isRight = (orSuccess && answer.status === 200) || isClearRefusal(answer);
  expect.soft(isRight, `${label.slice(0, 160)} got ${answer.status} ${answer.text.slice(0, 160)}`).toBe(true);
}

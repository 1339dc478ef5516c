import { expect, test } from 'vitest';
import { draftOf, edit, tap } from '../../fixtures/editing';
import { estimateContent } from '../content';
import { sameContent } from './same-content';

const draft = draftOf('Water heater', 'Pipe');

test('a draft is the same as the record that the server makes of it', () => {
  const stored = estimateContent.parse(JSON.parse(JSON.stringify(draft)));
  const record = {
    ...stored,
    options: stored.options.map((option) => ({ totals: {}, discount: null, ...option })),
  };
  expect(sameContent(draft, record)).toBe(true);
});

test('a changed quantity or one more line is a difference, either way round', () => {
  for (const other of [edit(draft, tap('Pipe')), edit(draft, tap('Labor'))]) {
    expect([sameContent(draft, other), sameContent(other, draft)]).toEqual([false, false]);
  }
});

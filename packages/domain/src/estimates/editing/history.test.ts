import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editingSession } from '../../fixtures/random-edits';
import { estimateContent } from '../content';
import { redo, undo } from './history';
import type { History } from './history';
import { findLine, linesOf } from './lines';
import { measuredQuantity } from './measures';
import { grouped } from './sections';
import { tidyContent } from './tidy-content';

const always = (check: (history: History) => void) =>
  fc.assert(fc.property(editingSession, check), { seed: 7, numRuns: 300 });

test('undo restores every earlier draft, and redo returns', () => {
  always((history) => {
    let current = history;
    for (const earlier of [...history.past].reverse()) {
      current = undo(current);
      expect(current.present).toBe(earlier);
    }
    expect(current.present.options).toMatchObject([{ lines: [], addOns: [] }]);
    while (current.future.length > 0) current = redo(current);
    expect(current.present).toBe(history.present);
  });
});

test('a shared line is the same in every option that holds it', () => {
  always(({ present }) => {
    for (const option of present.options) {
      for (const line of linesOf(option)) {
        const list = option.lines.includes(line) ? 'lines' : 'addOns';
        expect(findLine(present, line.id)).toEqual({ line, list });
      }
    }
  });
});

test('every draft is one that the server takes, with its sections together and its measures followed', () => {
  always(({ present }) => {
    expect(tidyContent(present)).toEqual(estimateContent.parse(present));
    for (const option of present.options) {
      expect(option.lines).toEqual(grouped(option.lines));
      for (const { qty, measured } of linesOf(option)) {
        if (measured) expect(qty).toBe(measuredQuantity(present.measures[0]?.value ?? '', measured));
      }
    }
  });
});

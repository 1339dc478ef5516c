import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { markShapes, marksSvg } from './marks';

const text = (words: string, x = 0.5, y = 0.5) => ({ kind: 'text' as const, at: { x, y }, text: words });

describe('markShapes', () => {
  it('gives the canvas the shape of the photo', () => {
    expect(markShapes([], 2)).toMatchObject({ width: 1000, height: 500 });
    expect(markShapes([], 0.75)).toMatchObject({ width: 750, height: 1000 });
  });

  it('points an arrow at the end of the drag', () => {
    const { paths } = markShapes([{ kind: 'arrow', from: { x: 0.1, y: 0.5 }, to: { x: 0.9, y: 0.5 } }], 1);
    expect(paths).toEqual(['M100 500L900 500M849.5 475.7L900 500L849.5 524.3']);
  });

  it('draws the same circle whichever way it was dragged', () => {
    const [a, b] = [
      { x: 0.2, y: 0.2 },
      { x: 0.6, y: 0.4 },
    ] as const;
    const { paths } = markShapes(
      [
        { kind: 'circle', from: a, to: b },
        { kind: 'circle', from: b, to: a },
      ],
      1,
    );
    expect(paths).toEqual(Array(2).fill('M200 300A200 100 0 1 0 600 300A200 100 0 1 0 200 300Z'));
  });

  it('keeps every letter of a label, inside the photo', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const words = fc.stringMatching(/^[A-Za-z][A-Za-z ]{0,90}[a-z]$/);
    const aspect = fc.double({ min: 0.5, max: 2, noNaN: true });
    fc.assert(
      fc.property(words, fraction, fraction, aspect, (typed, x, y, ratio) => {
        const { width, height, labels } = markShapes([text(typed, x, y)], ratio);
        expect(labels).toHaveLength(1);
        for (const { box, lines } of labels) {
          expect(
            lines
              .map((line) => line.text)
              .join('')
              .replace(/ /g, ''),
          ).toBe(typed.replace(/ /g, ''));
          expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
          expect(box.x + box.width).toBeLessThanOrEqual(width + 0.1);
          expect(box.y + box.height).toBeLessThanOrEqual(height + 0.1);
        }
      }),
      { seed: 4 },
    );
  });
});

describe('marksSvg', () => {
  it('is null when nothing is drawn', () => {
    expect(marksSvg(null)).toBeNull();
    expect(marksSvg([text('')])).toBeNull();
  });

  it('keeps typed markup as text', () => {
    const svg = marksSvg([text('<b>"A" & B\u0007</b>')]);
    expect(svg).toContain('>&#60;b&#62;&#34;A&#34; &#38; B&#60;/b&#62;</text>');
  });

  it('crops as the photo does', () => {
    expect(marksSvg([text('Leak')], 1, { fit: 'cover' })).toContain('xMidYMid slice');
  });
});

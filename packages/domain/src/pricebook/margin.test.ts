import { expect, test } from 'vitest';
import { followerOf, workOut } from './margin';
import type { Figure, Figures } from './margin';

function type(...keys: [Figure, string | null][]): Figures {
  const figures: Figures = { price: null, cost: null, margin: null };
  let following: Figure = 'margin';
  for (const [figure, value] of keys) {
    figures[figure] = value;
    following = followerOf(figure, figures, following);
    figures[following] = workOut(following, figures);
  }
  return figures;
}

test('any two give the third, in either order', () => {
  expect(type(['price', '165'], ['cost', '62']).margin).toBe('62.42');
  expect(type(['cost', '62'], ['price', '165']).margin).toBe('62.42');
  expect(type(['cost', '60'], ['margin', '4'], ['margin', '40']).price).toBe('100.00');
  expect(type(['margin', '40'], ['cost', '6'], ['cost', '60']).price).toBe('100.00');
  expect(type(['price', '100'], ['margin', '4'], ['margin', '40']).cost).toBe('60.00');
  expect(type(['margin', '40'], ['price', '1'], ['price', '100']).cost).toBe('60.00');
});

test('a typed cost is never overwritten', () => {
  expect(type(['cost', '60'], ['margin', '40'], ['price', '120'])).toEqual({
    price: '120',
    cost: '60',
    margin: '50',
  });
  expect(type(['price', '100'], ['cost', '60'], ['margin', '50'])).toEqual({
    price: '120.00',
    cost: '60',
    margin: '50',
  });
});

test('changing the cost leaves a typed price alone', () => {
  expect(type(['price', '100'], ['cost', '60'], ['cost', null], ['cost', '70'])).toEqual({
    price: '100',
    cost: '70',
    margin: '30',
  });
});

test('a blank cost has no margin, and an impossible margin moves no price', () => {
  expect(type(['price', '100'], ['cost', '60'], ['cost', null]).margin).toBeNull();
  expect(type(['price', '100'], ['cost', '60'], ['margin', '100']).price).toBe('100');
});

test('fine prices keep their decimals', () => {
  expect(type(['cost', '0.525'], ['margin', '40']).price).toBe('0.875');
});

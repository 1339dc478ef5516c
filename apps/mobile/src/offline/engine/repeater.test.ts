import { afterEach, expect, test, vi } from 'vitest';
import { backoffMs, Repeater } from './repeater';

afterEach(() => void vi.useRealTimers());

test('pauses double up to a minute, half of each at random', () => {
  expect([1, 2, 3, 7, 5000].map((failures) => backoffMs(failures, 1))).toEqual([
    1000, 2000, 4000, 60_000, 60_000,
  ]);
  expect(backoffMs(3, 0)).toBe(2000);
});

test('a failing task is tried without limit, and left alone once it works', async () => {
  vi.useFakeTimers();
  let runs = 0;
  const task = async () => {
    if (++runs < 50) throw new Error('Down');
  };
  await new Repeater(task, () => undefined).run();
  await vi.runAllTimersAsync();
  expect(runs).toBe(50);
});

import { afterEach, beforeEach, expect, vi } from 'vitest';

const FAULT_LINE = /^\d{4}-\d\d-\d\dT/;

/** Fails a test during which the server logged a fault, which also catches those of its background work. */
export function expectNoFaults(): void {
  beforeEach(() => void vi.spyOn(console, 'error'));
  afterEach(() => {
    const { calls } = vi.mocked(console.error).mock;
    vi.mocked(console.error).mockRestore();
    expect(calls.filter(([line]) => FAULT_LINE.test(String(line)))).toEqual([]);
  });
}

import { contentOf } from '../content';
import type { EstimateContent } from '../content';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function same(a: unknown, b: unknown): boolean {
  if (a === b || !isObject(a) || !isObject(b)) return (a ?? null) === (b ?? null);
  // The server adds `totals` to each option that it returns.
  const agrees = (key: string) => key === 'totals' || same(a[key], b[key]);
  return Object.keys(a).every(agrees) && Object.keys(b).every((key) => key in a || agrees(key));
}

/** Whether two drafts say the same, in whatever key order and with blanks null or left out. */
export const sameContent = (a: EstimateContent, b: EstimateContent): boolean =>
  same(contentOf(a), contentOf(b));

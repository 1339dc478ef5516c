// The arrange sheet shows one flat list: section headings, and the lines under them.
import type { Line } from '@crm/domain/estimates/content';
import { sectionsOf } from '@crm/domain/estimates/editing/sections';
import type { LineMove } from '@crm/domain/estimates/editing/sections';

export type ArrangeRow = { line: Line; heading?: undefined } | { line?: undefined; heading: string };

export function arrangeRows(lines: readonly Line[]): ArrangeRow[] {
  return sectionsOf(lines).flatMap((section) => [
    ...(section.name === null ? [] : [{ heading: section.name }]),
    ...section.lines.map((line) => ({ line })),
  ]);
}

/** Where a line lands when its row is dropped at another position: it joins the section whose heading is above it. */
export function landing(
  rows: readonly ArrangeRow[],
  from: number,
  to: number,
): Pick<LineMove, 'toIndex' | 'section'> {
  const above = rows.filter((_, index) => index !== from).slice(0, to);
  return {
    toIndex: above.filter(({ line }) => line).length,
    section: above.flatMap(({ heading }) => heading ?? []).at(-1) ?? null,
  };
}

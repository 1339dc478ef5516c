// Options side by side. It reads no price of its own, so it serves the client's view as well as staff's.
import type { Decimal } from '../money';

export interface ComparableLine {
  id: string;
  name: string;
  qty?: Decimal | null;
  unit?: string | null;
  description?: string | null;
  /** Where it is present, a line at another price counts as a difference. */
  unitPrice?: Decimal | null;
  level?: { setId: string; groupId?: string | null } | null;
}

export interface ComparisonRow<Line> {
  key: string;
  /** The name that every holder gives the line, or null where each has its own level. */
  name: string | null;
  /** One for each option, null where the option lacks the line. */
  cells: (Line | null)[];
  differs: boolean;
}

export interface Comparison<Line, AddOn = Line> {
  /** Levels first, then the lines that only some options hold, or hold differently. */
  different: ComparisonRow<Line>[];
  shared: ComparisonRow<Line>[];
  addOns: ComparisonRow<AddOn>[];
}

const placeOf = ({ id, level }: ComparableLine) => level?.groupId ?? level?.setId ?? id;

const isAlike = (a: ComparableLine, b: ComparableLine) =>
  (['name', 'qty', 'unit', 'description', 'unitPrice'] as const).every(
    (field) => (a[field] ?? '') === (b[field] ?? ''),
  );

/** A line joins the row of its id or level set, else that of its name, as when it was split off. */
function lineUp<Line extends ComparableLine>(lists: readonly (readonly Line[])[]): (Line | null)[][] {
  const rows: (Line | null)[][] = [];
  const rowsByKey = new Map<string, (Line | null)[][]>();
  const keysOf = (line: Line) => [`id ${line.id}`, `place ${placeOf(line)}`, `name ${line.name}`];

  lists.forEach((lines, column) => {
    const joins = (line: Line, keyIndex: number) => {
      const row = rowsByKey.get(keysOf(line)[keyIndex] ?? '')?.find((cells) => cells[column] === null);
      if (row) row[column] = line;
      return row !== undefined;
    };
    // The surer matches go first, so that a namesake cannot take the row of a shared line.
    const unmatched = [0, 1, 2].reduce(
      (left, keyIndex) => left.filter((line) => !joins(line, keyIndex)),
      lines,
    );
    rows.push(...unmatched.map((line) => lists.map((_, index) => (index === column ? line : null))));
    for (const row of rows) {
      const line = row[column];
      for (const key of line ? keysOf(line) : []) rowsByKey.set(key, [...(rowsByKey.get(key) ?? []), row]);
    }
  });
  return rows;
}

function rowsOf<Line extends ComparableLine>(lists: readonly (readonly Line[])[]): ComparisonRow<Line>[] {
  return lineUp(lists).flatMap((cells, index) => {
    const first = cells.find((cell) => cell !== null);
    if (!first) return [];
    const name = cells.every((cell) => cell === null || cell.name === first.name) ? first.name : null;
    const differs = cells.some((cell) => cell === null || !isAlike(cell, first));
    return [{ key: `${index} ${first.id}`, name, cells, differs }];
  });
}

export function compareOptions<Line extends ComparableLine, AddOn extends ComparableLine = Line>(
  options: readonly { lines: readonly Line[]; addOns: readonly AddOn[] }[],
): Comparison<Line, AddOn> {
  const rows = rowsOf(options.map(({ lines }) => lines));
  return {
    different: [
      ...rows.filter(({ name }) => name === null),
      ...rows.filter(({ name, differs }) => differs && name !== null),
    ],
    shared: rows.filter(({ differs }) => !differs),
    addOns: rowsOf(options.map(({ addOns }) => addOns)),
  };
}

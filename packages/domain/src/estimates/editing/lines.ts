// Finding and changing lines wherever they stand. A line with one id in several options is one line.
import type { EstimateContent, Line, Option } from '../content';

export type NewId = () => string;
export type LineList = 'lines' | 'addOns';

export const linesOf = (option: Option): Line[] => [...option.lines, ...option.addOns];

/** Each line and add-on once, however many options hold it. */
export function distinctLines(content: Pick<EstimateContent, 'options'>): Line[] {
  return [...new Map(content.options.flatMap(linesOf).map((line) => [line.id, line])).values()];
}

/** The place that a line fills across options. The levels of one set fill the same place. */
export const slotOf = (line: Line): string => line.level?.groupId ?? line.level?.setId ?? line.id;

/** One line for each place that is filled, so that a level set counts once. */
export function slotLines(content: Pick<EstimateContent, 'options'>): Line[] {
  const bySlot = new Map<string, Line>();
  for (const line of content.options.flatMap(linesOf))
    if (!bySlot.has(slotOf(line))) bySlot.set(slotOf(line), line);
  return [...bySlot.values()];
}

export const sectionOf = (line: Pick<Line, 'section'>): string | null => line.section?.trim() || null;

export function findLine(content: EstimateContent, lineId: string): { line: Line; list: LineList } | null {
  for (const option of content.options) {
    for (const list of ['lines', 'addOns'] as const) {
      const line = option[list].find(({ id }) => id === lineId);
      if (line) return { line, list };
    }
  }
  return null;
}

export const holds = (option: Option, lineId: string): boolean =>
  linesOf(option).some(({ id }) => id === lineId);

/** Keeps the array itself when no member changed, so that an empty edit is no undo step and redraws nothing. */
function reuse<Member>(before: Member[], after: Member[]): Member[] {
  const same = before.length === after.length && after.every((member, index) => member === before[index]);
  return same ? before : after;
}

export function mapOptions(
  content: EstimateContent,
  change: (option: Option, index: number) => Option,
): EstimateContent {
  const options = reuse(content.options, content.options.map(change));
  return options === content.options ? content : { ...content, options };
}

export function withList(option: Option, list: LineList, lines: Line[]): Option {
  return reuse(option[list], lines) === option[list] ? option : { ...option, [list]: lines };
}

export function mapLists(content: EstimateContent, change: (lines: Line[]) => Line[]): EstimateContent {
  return mapOptions(content, (option) =>
    withList(withList(option, 'lines', change(option.lines)), 'addOns', change(option.addOns)),
  );
}

export const mapLines = (content: EstimateContent, change: (line: Line) => Line): EstimateContent =>
  mapLists(content, (lines) => lines.map(change));

export function patched<Target extends object>(target: Target, patch: NoInfer<Partial<Target>>): Target {
  const keys = Object.keys(patch) as (keyof Target)[];
  return keys.every((key) => (target[key] ?? null) === (patch[key] ?? null))
    ? target
    : { ...target, ...patch };
}

// Sections and the order of lines. A section is the lines that carry its name, and they stay together.
import { sum } from '../../money';
import type { Decimal } from '../../money';
import type { EstimateContent, Line } from '../content';
import { lineAmount } from '../pricing';
import { distinctLines, mapLists, mapOptions, patched, sectionOf, slotOf, withList } from './lines';
import type { LineList } from './lines';

export interface Section {
  name: string | null;
  lines: Line[];
}

/** Sections in the order of their first lines. Lines without one lead, as they have no heading to stand under. */
export function sectionsOf(lines: readonly Line[]): Section[] {
  const byName = new Map<string | null, Line[]>([[null, []]]);
  for (const line of lines) {
    const members = byName.get(sectionOf(line));
    if (members) members.push(line);
    else byName.set(sectionOf(line), [line]);
  }
  return [...byName].flatMap(([name, members]) => (members.length > 0 ? [{ name, lines: members }] : []));
}

export const sectionSubtotal = (section: Section): Decimal => sum(section.lines.map(lineAmount));

export const grouped = (lines: readonly Line[]): Line[] =>
  sectionsOf(lines).flatMap((section) => section.lines);

export function sectionNames(content: EstimateContent): string[] {
  return sectionsOf(distinctLines(content)).flatMap(({ name }) => name ?? []);
}

/** Puts a line where it stands in `model`: after the nearest earlier line that both lists have. */
export function placedLike(lines: readonly Line[], line: Line, model: readonly Line[]): Line[] {
  const slots = lines.map(slotOf);
  const position = model.findIndex((other) => slotOf(other) === slotOf(line));
  const anchors = model.slice(0, position).map((earlier) => slots.indexOf(slotOf(earlier)));
  const at = (anchors.filter((index) => index >= 0).at(-1) ?? -1) + 1;
  return grouped([...lines.slice(0, at), line, ...lines.slice(at)]);
}

export interface LineMove {
  optionId: string;
  list: LineList;
  lineId: string;
  toIndex: number;
  section: string | null;
}

/** Moves a line in one option, and to the matching place in every other option that has it or its level. */
export function moveLine(content: EstimateContent, move: LineMove): EstimateContent {
  const { list, section, toIndex } = move;
  const before = grouped(content.options.find(({ id }) => id === move.optionId)?.[list] ?? []);
  const moved = before.find(({ id }) => id === move.lineId);
  if (!moved) return content;
  const others = before.filter((line) => line !== moved);
  const model = [...others.slice(0, toIndex), moved, ...others.slice(toIndex)];
  const fillsSlot = (line: Line) => slotOf(line) === slotOf(moved);

  const reordered = mapOptions(content, (option) => {
    const placed = option[list].filter(fillsSlot).reduce(
      (lines, line) => placedLike(lines, patched(line, { section }), model),
      option[list].filter((line) => !fillsSlot(line)),
    );
    return withList(option, list, placed);
  });
  return setSection(reordered, fillsSlot, section);
}

export function setSection(
  content: EstimateContent,
  applies: (line: Line) => boolean,
  section: string | null,
): EstimateContent {
  return mapLists(content, (lines) => {
    const joins = (line: Line) => applies(line) && sectionOf(line) !== sectionOf({ section });
    const renamed = (line: Line) => (joins(line) ? { ...line, section } : line);
    const exists = lines.some((line) => sectionOf(line) === sectionOf({ section }));
    // Joining a section puts a line at its end; a new section starts where its first line stood.
    const ordered = exists ? [...lines.filter((line) => !joins(line)), ...lines.filter(joins)] : lines;
    return lines.some(joins) ? grouped(ordered.map(renamed)) : lines;
  });
}

/** Puts one section just before another, in every option that has both. */
export function moveSection(content: EstimateContent, name: string, before: string): EstimateContent {
  return mapLists(content, (lines) => {
    const others = lines.filter((line) => sectionOf(line) !== name);
    const at = others.findIndex((line) => sectionOf(line) === before);
    if (at < 0) return lines;
    return [...others.slice(0, at), ...lines.filter((line) => sectionOf(line) === name), ...others.slice(at)];
  });
}

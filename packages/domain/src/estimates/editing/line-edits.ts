// Changing one line, and which options hold it.
import type { EstimateContent, Line } from '../content';
import { findLine, holds, mapLines, mapLists, mapOptions, patched, slotOf, withList } from './lines';
import type { LineList } from './lines';
import { measuredQuantity } from './measures';
import type { Measured } from './measures';
import { grouped, placedLike, setSection } from './sections';

/** Where new lines go. */
export interface Destination {
  /** Null for every option. */
  optionId: string | null;
  list: LineList;
  section: string | null;
}

export type LinePatch = Partial<
  Pick<
    Line,
    | 'name'
    | 'description'
    | 'unit'
    | 'unitPrice'
    | 'unitCost'
    | 'taxable'
    | 'taxNames'
    | 'photoKeys'
    | 'pricebookItemId'
    | 'bookPrice'
    | 'samplePrice'
  >
>;

export function addLine(content: EstimateContent, line: Line, to: Destination): EstimateContent {
  const placed = patched(line, { section: to.section });
  return mapOptions(content, (option) =>
    (to.optionId ?? option.id) === option.id && !holds(option, line.id)
      ? withList(option, to.list, grouped([...option[to.list], placed]))
      : option,
  );
}

/** An untitled estimate takes the name of the first thing added to it. */
export const suggestTitle = (content: EstimateContent, title: string, to: Destination): EstimateContent =>
  content.title === '' && to.list === 'lines' ? patched(content, { title }) : content;

export function updateLine(content: EstimateContent, lineId: string, patch: LinePatch): EstimateContent {
  return mapLines(content, (line) => {
    if (line.id !== lineId) return line;
    const isRepriced = patch.unitPrice !== undefined && patch.unitPrice !== line.unitPrice;
    return patched(line, isRepriced ? { samplePrice: null, ...patch } : patch);
  });
}

/** The levels of a set are the same work, so they share their quantity, section and standing. */
function sameSlotAs(content: EstimateContent, lineId: string): (line: Line) => boolean {
  const found = findLine(content, lineId);
  return (line) => found !== null && slotOf(line) === slotOf(found.line);
}

/** A quantity set by hand stops following its measure or kit. A level whose quantity differed keeps it. */
export function setQuantity(content: EstimateContent, lineId: string, qty: Line['qty']): EstimateContent {
  const applies = sameSlotAs(content, lineId);
  const before = findLine(content, lineId)?.line.qty;
  return mapLines(content, (line) =>
    applies(line) && line.qty === before && before !== qty
      ? { ...line, qty, measured: null, kit: null }
      : line,
  );
}

export function followMeasure(
  content: EstimateContent,
  lineId: string,
  measured: Measured | null,
): EstimateContent {
  const applies = sameSlotAs(content, lineId);
  const measure = content.measures.find(({ id }) => id === measured?.measureId);
  const patch: Partial<Line> =
    measure && measured
      ? { measured, kit: null, qty: measuredQuantity(measure.value, measured) }
      : { measured: null };
  return mapLines(content, (line) => (applies(line) ? patched(line, patch) : line));
}

export const setLineSection = (content: EstimateContent, lineId: string, section: string | null) =>
  setSection(content, sameSlotAs(content, lineId), section);

/** Turns a line into an add-on, or back, in every option that holds it. */
export function moveToList(content: EstimateContent, lineId: string, to: LineList): EstimateContent {
  const applies = sameSlotAs(content, lineId);
  const from = to === 'lines' ? 'addOns' : 'lines';
  return mapOptions(content, (option) => {
    const moving = option[from].filter(applies);
    if (moving.length === 0) return option;
    const staying = option[from].filter((line) => !applies(line));
    return { ...option, [from]: staying, [to]: grouped([...option[to], ...moving]) };
  });
}

/** Removes a line from every option; with `allLevels`, the other levels of its set go too. */
export function removeLine(content: EstimateContent, lineId: string, allLevels = false): EstimateContent {
  const goes = allLevels ? sameSlotAs(content, lineId) : (line: Line) => line.id === lineId;
  return mapLists(content, (lines) => lines.filter((line) => !goes(line)));
}

/** Gives an option the line, in place of another level of its set, or takes it away from all but its last. */
export function setHeld(
  content: EstimateContent,
  lineId: string,
  optionId: string,
  held: boolean,
): EstimateContent {
  const found = findLine(content, lineId);
  const holders = content.options.filter((option) => holds(option, lineId));
  if (!found || (!held && holders.length === 1)) return content;
  const { line, list } = found;
  const model = holders[0]?.[list] ?? [];
  const isOther = (other: Line) => slotOf(other) !== slotOf(line);

  return mapOptions(content, (option) => {
    if (option.id !== optionId || holds(option, lineId) === held) return option;
    const cleared = { ...option, lines: option.lines.filter(isOther), addOns: option.addOns.filter(isOther) };
    return held ? withList(cleared, list, placedLike(cleared[list], line, model)) : cleared;
  });
}

/** Gives one option its own copy of a line, free of the other options and levels. */
export function splitOff(
  content: EstimateContent,
  lineId: string,
  optionId: string,
  id: string,
): EstimateContent {
  const own = (line: Line): Line =>
    line.id === lineId ? { ...line, id, level: line.level && { ...line.level, groupId: id } } : line;
  return mapOptions(content, (option) =>
    option.id === optionId && holds(option, lineId)
      ? { ...option, lines: option.lines.map(own), addOns: option.addOns.map(own) }
      : option,
  );
}

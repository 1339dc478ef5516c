// Taking items, level sets and kits from the pricebook. Lines copy all that they take.
import Big from 'big.js';
import { isPositive, toQuantity } from '../../money';
import type { Decimal } from '../../money';
import { expandEntry } from '../../pricebook/entries';
import type { Addition, Entry, LevelsEntry } from '../../pricebook/entries';
import { tileLook } from '../../pricebook/look';
import type { Item } from '../../pricebook/records';
import type { EstimateContent, Line, Option } from '../content';
import { addLine, splitOff, suggestTitle } from './line-edits';
import type { Destination } from './line-edits';
import { distinctLines, holds, mapOptions, sectionOf, slotOf, withList } from './lines';
import type { NewId } from './lines';
import { growTo } from './options';
import { checkedQuantity } from './refusal';

export function lineFromItem(item: Item, qty: Decimal, id: string): Line {
  return {
    id,
    name: item.name,
    description: item.description,
    qty,
    unit: item.unit,
    unitPrice: item.price,
    bookPrice: item.price,
    unitCost: item.cost,
    taxable: item.taxable,
    photoKeys: item.photoKeys,
    icon: tileLook(item).icon,
    pricebookItemId: item.id,
    samplePrice: item.samplePrice,
  };
}

/** The entry whose tile stands for this line in the picker. */
const sourceOf = (line: Line) => line.kit?.id ?? line.level?.setId ?? line.pricebookItemId;

const isAt = (option: Option, to: Destination) => (to.optionId ?? option.id) === option.id;

const cameFrom = (entry: Entry, to: Destination) => (line: Line) =>
  sourceOf(line) === entry.id && sectionOf(line) === to.section;

/** For each entry already at the destination, the first line that came from it. */
export function pickedLines(content: EstimateContent, to: Destination): Map<string, Line> {
  const picked = new Map<string, Line>();
  for (const option of content.options.filter((candidate) => isAt(candidate, to))) {
    for (const line of option[to.list]) {
      const source = sourceOf(line);
      if (source && !picked.has(source) && sectionOf(line) === to.section) picked.set(source, line);
    }
  }
  return picked;
}

/** The entry as a tile counts it: a level set in its own unit (400 sq ft), unless its levels' quantities differ. */
export function asCounted(entry: Entry): Entry {
  if (entry.kind !== 'levels' || new Set(entry.levels.map(({ qty }) => qty)).size > 1) return entry;
  return { ...entry, levels: entry.levels.map(({ item }) => ({ item, qty: '1' })) };
}

/** How much of this line one more of its entry means. */
function qtyPerCount(entry: Entry, line: Line): Decimal {
  if (line.kit) return line.kit.qtyPerKit;
  const levels = entry.kind === 'levels' ? entry.levels : [];
  return levels.find(({ item }) => item.id === line.pricebookItemId)?.qty ?? '1';
}

/** The number on the entry's stepper. */
export const pickedCount = (entry: Entry, line: Line): Decimal =>
  line.kit?.count ?? toQuantity(new Big(line.qty).div(qtyPerCount(entry, line)));

function withCount(entry: Entry, line: Line, count: Decimal): Line {
  const qty = checkedQuantity(new Big(qtyPerCount(entry, line)).times(count));
  return { ...line, qty, measured: null, kit: line.kit && { ...line.kit, count } };
}

/** One line for an item, or one for each level of a set. */
function linesFor(entry: Entry, addition: Addition, earlier: readonly Line[], newId: NewId): Line[] {
  const portions = addition.kind === 'item' ? [addition] : addition.levels;
  const setId = addition.kind === 'levels' ? addition.setId : entry.kind === 'levels' ? entry.id : null;
  const sibling = earlier.find(({ level }) => level?.setId === setId);
  const groupId = sibling ? slotOf(sibling) : newId();
  return portions.map(({ item, qty }, index) => {
    const existing = earlier.find((line) => line.pricebookItemId === item.id);
    if (existing) return existing;
    const line: Line = {
      ...lineFromItem(item, checkedQuantity(new Big(qty)), newId()),
      level: setId ? { setId, index, count: Math.max(portions.length, 2), groupId } : null,
      kit: entry.kind === 'kit' ? { id: entry.id, qtyPerKit: qty, count: '1' } : null,
    };
    return earlier[0] ? withCount(entry, line, pickedCount(entry, earlier[0])) : line;
  });
}

export interface EntryPick {
  entry: Entry;
  to: Destination;
  /** Takes this one level of each set, instead of a level for each option. */
  level?: number;
}

export const levelCount = (entry: Entry): number =>
  Math.max(
    1,
    ...expandEntry(entry).map((addition) => (addition.kind === 'levels' ? addition.levels.length : 1)),
  );

/**
 * A tap on a tile. It adds the entry to the options that lack it, or else adds one more.
 * A level set gives each option its level, and makes the options that it needs.
 */
export function pick(
  content: EstimateContent,
  { entry, to, level }: EntryPick,
  newId: NewId,
): EstimateContent {
  const isPicked = cameFrom(entry, to);
  const lacks = (option: Option) => isAt(option, to) && !option[to.list].some(isPicked);
  const current = pickedLines(content, to).get(entry.id);
  if (current && !content.options.some(lacks)) {
    const counted = asCounted(entry);
    const count = checkedQuantity(new Big(pickedCount(counted, current)).plus(1));
    return setPickedCount(content, { entry: counted, to }, count, newId);
  }

  const fillsOptions = to.optionId === null && to.list === 'lines' && level === undefined && !current;
  let next = growTo(content, fillsOptions ? levelCount(entry) : 1, newId);
  const earlier = next.options.flatMap((option) => option[to.list].filter(isPicked));
  const lacking = next.options.flatMap((option, index) => (lacks(option) ? [{ id: option.id, index }] : []));
  for (const addition of expandEntry(entry)) {
    const lines = linesFor(entry, addition, earlier, newId);
    for (const { id, index } of lacking) {
      const line = lines[Math.min(level ?? index, lines.length - 1)];
      if (line) next = addLine(next, line, { ...to, optionId: id });
    }
  }
  return suggestTitle(next, entry.name, to);
}

/** The stepper on a tile. Options that had different counts keep their difference; 0 takes the entry out. */
export function setPickedCount(
  content: EstimateContent,
  { entry, to }: EntryPick,
  count: Decimal,
  newId: NewId,
): EstimateContent {
  const shown = pickedLines(content, to).get(entry.id);
  if (!shown) return content;
  const isPicked = cameFrom(entry, to);
  const step = new Big(count).minus(pickedCount(entry, shown));
  if (step.eq(0) && isPositive(count)) return content;
  const recounted = (line: Line): Line[] => {
    const own = checkedQuantity(step.plus(pickedCount(entry, line)));
    return isPositive(count) ? [withCount(entry, line, isPositive(own) ? own : count)] : [];
  };

  const only = content.options.find(({ id }) => id === to.optionId);
  const isShared = ({ id }: Line) => content.options.filter((option) => holds(option, id)).length > 1;
  const separated = only
    ? only[to.list]
        .filter((line) => isPicked(line) && isShared(line))
        .reduce((draft, line) => splitOff(draft, line.id, only.id, newId()), content)
    : content;
  const next = mapOptions(separated, (option) =>
    isAt(option, to)
      ? withList(
          option,
          to.list,
          option[to.list].flatMap((line) => (isPicked(line) ? recounted(line) : [line])),
        )
      : option,
  );
  // A title that was only suggested leaves with the item that suggested it.
  return next.title === entry.name && distinctLines(next).length === 0 ? { ...next, title: '' } : next;
}

export interface LevelSwap {
  lineId: string;
  optionId: string;
  entry: LevelsEntry;
  index: number;
}

/** Gives one option another level of the set, at the same quantity and in the same place. */
export function swapLevel(content: EstimateContent, swap: LevelSwap, id: string): EstimateContent {
  const { levels } = swap.entry;
  const item = levels[swap.index]?.item;
  const swapped = (line: Line): Line => {
    if (line.id !== swap.lineId || !line.level || !item || item.id === line.pricebookItemId) return line;
    const { qty, section, measured, kit } = line;
    const level = { ...line.level, index: swap.index, count: Math.max(levels.length, 2) };
    return { ...lineFromItem(item, qty, id), section, measured, kit, level };
  };
  return mapOptions(content, (option) =>
    option.id === swap.optionId
      ? withList(withList(option, 'lines', option.lines.map(swapped)), 'addOns', option.addOns.map(swapped))
      : option,
  );
}

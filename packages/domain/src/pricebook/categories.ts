// Categories are not records. An item names its own as "Parent" or "Parent > Child".
import { CATEGORY_SEPARATOR } from './records';
import { byText, sortKey } from './words';

export interface Category {
  path: string;
  name: string;
  /** How many tiles it holds, with those of its subcategories. */
  count: number;
  children: Category[];
}

export function splitCategory(path: string): [parent: string, child: string | null] {
  const at = path.indexOf(CATEGORY_SEPARATOR);
  return at < 0 ? [path, null] : [path.slice(0, at), path.slice(at + CATEGORY_SEPARATOR.length)];
}

/** Levels past the second are kept as part of the second's name. Null when every level is blank. */
export function joinCategory(...levels: (string | null | undefined)[]): string | null {
  const [parent, ...rest] = levels
    .flatMap((level) => level?.split(CATEGORY_SEPARATOR) ?? [])
    .map((level) => level.trim())
    .filter(Boolean);
  if (!parent) return null;
  return rest.length === 0 ? parent : `${parent}${CATEGORY_SEPARATOR}${rest.join(' / ')}`;
}

export const categoryLabel = (path: string): string => path.replace(CATEGORY_SEPARATOR, ' › ');

export const isInCategory = (category: string | null, path: string): boolean =>
  category !== null && (category === path || category.startsWith(path + CATEGORY_SEPARATOR));

/** Where a category ends up when `from` becomes `to`. Subcategories follow their parent. */
export function renamedCategory(category: string, from: string, to: string): string {
  return isInCategory(category, from) ? (joinCategory(to, category.slice(from.length)) ?? to) : category;
}

/** Categories named in `order` come first, as listed; the rest follow by name. */
export function categoryTree(categories: readonly (string | null)[], order: readonly string[]): Category[] {
  const counts = new Map<string, number>();
  for (const path of categories) if (path) counts.set(path, (counts.get(path) ?? 0) + 1);

  const parents = new Map<string, Category>();
  for (const [path, count] of counts) {
    const [name, child] = splitCategory(path);
    const parent = parents.get(name) ?? { path: name, name, count: 0, children: [] };
    parents.set(name, parent);
    parent.count += count;
    if (child) parent.children.push({ path, name: child, count, children: [] });
  }

  const places = new Map(order.map((path, place) => [path, place]));
  const placeOf = ({ path }: Category) => places.get(path) ?? order.length;
  const inOrder = (a: Category, b: Category) =>
    placeOf(a) - placeOf(b) || byText(sortKey(a.name), sortKey(b.name));
  for (const parent of parents.values()) parent.children.sort(inOrder);
  return [...parents.values()].sort(inOrder);
}

/** Each parent followed by its children. */
export const flattenCategories = (tree: readonly Category[]): Category[] =>
  tree.flatMap((parent) => [parent, ...parent.children]);

/** The whole order after one category trades places with the sibling before or after it. */
export function orderAfterMove(tree: readonly Category[], path: string, step: -1 | 1): string[] {
  const moved = (siblings: readonly Category[]) => {
    const from = siblings.findIndex((category) => category.path === path);
    const [mover, neighbour] = [siblings[from], siblings[from + step]];
    if (!mover || !neighbour) return siblings;
    return siblings.map((category) =>
      category === mover ? neighbour : category === neighbour ? mover : category,
    );
  };
  return moved(tree).flatMap((parent) => [parent.path, ...moved(parent.children).map((child) => child.path)]);
}

/** A renamed category keeps its place; one that is merged into another gives its place up. */
export function orderAfterRename(order: readonly string[], from: string, to: string): string[] {
  const renamed = order.flatMap((path) => {
    const next = renamedCategory(path, from, to);
    return next !== path && order.includes(next) ? [] : [next];
  });
  return [...new Set(renamed)];
}

// What an edit does to a record. The server applies these, and the app shows their result while offline.
import { limits } from '../limits';
import { compare } from '../money';
import { joinCategory } from './categories';
import type { Bundle, BundleInput, BundlePart, Item, ItemInput } from './records';

type Stamps = 'id' | 'createdAt' | 'updatedAt';
const blank = { name: '', category: null, description: null, icon: null, favourite: false, archived: false };

export const blankItem: Omit<Item, Stamps> = {
  ...blank,
  price: '0.00',
  cost: null,
  unit: null,
  code: null,
  note: null,
  defaultQty: '1',
  taxable: true,
  photoKey: null,
  photoKeys: [],
  addOnIds: [],
  samplePrice: false,
  useCount: 0,
  sourceId: null,
};

export const blankBundle: Omit<Bundle, Stamps | 'kind'> = { ...blank, parts: [] };

const distinct = (values: readonly string[]) => [...new Set(values)];

function withoutUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as Fields;
}

const tidyCategory = (category: string | null | undefined) => category && joinCategory(category);

/** A new cover takes the old one's place; one that is already among the photos moves to the front. */
function photosAfter(before: readonly string[], { photoKey, photoKeys }: ItemInput): string[] | undefined {
  if (photoKey === undefined) return photoKeys && distinct(photoKeys);
  if (photoKey === null) return distinct(photoKeys ?? before.slice(1));
  const others = photoKeys ?? (before.includes(photoKey) ? before : before.slice(1));
  return distinct([photoKey, ...others]).slice(0, limits.photosPerItem);
}

/** The fields that an edit sets, with those that follow from it. */
export function itemChanges(
  id: string,
  before: Pick<Item, 'price' | 'photoKeys'>,
  input: ItemInput,
): Partial<Item> {
  const photoKeys = photosAfter(before.photoKeys, input);
  const isRepriced = input.price !== undefined && compare(input.price, before.price) !== 0;
  return withoutUndefined({
    ...input,
    category: tidyCategory(input.category),
    photoKeys,
    photoKey: photoKeys && (photoKeys[0] ?? null),
    addOnIds: input.addOnIds && distinct(input.addOnIds).filter((addOnId) => addOnId !== id),
    samplePrice: input.samplePrice ?? (isRepriced ? false : undefined),
  });
}

export const bundleChanges = (input: BundleInput): Partial<Bundle> =>
  withoutUndefined({ ...input, category: tidyCategory(input.category) });

export const MOST_LEVELS = limits.options;

/** Why these parts cannot make a level set or kit, if they cannot. `kindOf` is undefined for an unknown id. */
export function partsProblem(
  kind: Bundle['kind'],
  parts: readonly BundlePart[],
  kindOf: (id: string) => 'item' | Bundle['kind'] | undefined,
): string | null {
  const kinds = parts.map(({ id }) => kindOf(id));
  if (kinds.includes(undefined)) return 'One of the parts is not in the pricebook';
  if (distinct(parts.map(({ id }) => id)).length < parts.length) return 'Use each item once';
  if (kind === 'kit') {
    if (parts.length === 0) return 'Add at least one item';
    return kinds.includes('kit') ? 'A kit cannot hold another kit' : null;
  }
  if (parts.length < 2 || parts.length > MOST_LEVELS) return 'Choose two or three items';
  return kinds.every((partKind) => partKind === 'item') ? null : 'Each level must be a single item';
}

/** "Good, Better, Best" for three levels; two are the lowest and the highest. */
export const levelNames = (count: number): readonly ('Good' | 'Better' | 'Best')[] =>
  count === 2 ? ['Good', 'Best'] : ['Good', 'Better', 'Best'];

const COPY_SUFFIX = ' (copy)';
export const copyName = (name: string): string =>
  name.slice(0, limits.nameLength - COPY_SUFFIX.length).replace(/[\uD800-\uDBFF]$/, '') + COPY_SUFFIX;

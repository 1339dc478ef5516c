// Matches photos to items by file name: "RV-1.jpg" by code, "Ridge vent 2.jpg" by name.
import { limits } from '../limits';
import type { Item } from '../pricebook/records';
import { byText, sortKey, wordsOf } from '../pricebook/words';

type Named = Pick<Item, 'id' | 'name' | 'code' | 'photoKeys'>;

export interface PhotoMatches<File, Target> {
  matched: { item: Target; files: File[] }[];
  skipped: { file: File; reason: string }[];
}

/** File names cannot hold every character of a name, so only its runs of letters and of digits count. */
const keyOf = (text: string): string =>
  wordsOf(text)
    .join(' ')
    .match(/\d+|[^\d ./]+/g)
    ?.join(' ') ?? '';
const stemOf = (fileName: string): string => fileName.replace(/\.[a-z]{3,4}$/i, '');
const COPY_NUMBER = /(?:[\s_-]+\d{1,2}|\s*\(\d{1,2}\))$/;

function indexBy<Target>(items: readonly Target[], textOf: (item: Target) => string | null) {
  const index = new Map<string, Target[]>();
  for (const item of items) {
    const key = keyOf(textOf(item) ?? '');
    if (key) index.set(key, [...(index.get(key) ?? []), item]);
  }
  return index;
}

export function matchPhotos<File extends { name: string }, Target extends Named>(
  files: readonly File[],
  items: readonly Target[],
): PhotoMatches<File, Target> {
  const byCode = indexBy(items, ({ code }) => code);
  const byName = indexBy(items, ({ name }) => name);
  const find = (stem: string) => byCode.get(keyOf(stem)) ?? byName.get(keyOf(stem));

  const filesByItem = new Map<Target, File[]>();
  const skipped: PhotoMatches<File, Target>['skipped'] = [];
  const orderOf = ({ name }: File) => sortKey(keyOf(stemOf(name)));
  const inOrder = [...files].sort((a, b) => byText(orderOf(a), orderOf(b)));

  for (const file of inOrder) {
    const stem = stemOf(file.name);
    const [item, rival] = find(stem) ?? find(stem.replace(COPY_NUMBER, '')) ?? [];
    const taken = (item && filesByItem.get(item)) ?? [];
    if (!item) skipped.push({ file, reason: 'No item has this name or code' });
    else if (rival) skipped.push({ file, reason: 'Several items have this name. Name the file by its code' });
    else if (item.photoKeys.length + taken.length >= limits.photosPerItem) {
      skipped.push({ file, reason: `${item.name} has no room past ${limits.photosPerItem} photos` });
    } else filesByItem.set(item, [...taken, file]);
  }
  return { matched: [...filesByItem].map(([item, itsFiles]) => ({ item, files: itsFiles })), skipped };
}

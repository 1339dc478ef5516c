import { compare } from '@crm/domain/money';
import { partsProblem } from '@crm/domain/pricebook/edits';
import type { Book } from '@crm/domain/pricebook/entries';
import { bundleInput, type BundlePart } from '@crm/domain/pricebook/records';

export function bundleForm(book: () => Book) {
  return bundleInput
    .required()
    .pick({ kind: true, name: true, category: true, description: true, icon: true, parts: true })
    .superRefine(({ kind, parts }, context) => {
      const message = partsProblem(kind, parts, (id) => book().byId.get(id)?.kind);
      if (message) context.addIssue({ code: 'custom', path: ['parts'], message });
    });
}

/** Parts that were already there keep their quantities; a new item of a kit brings its default one. */
export function partsFrom(
  ids: readonly string[],
  before: readonly BundlePart[],
  kind: 'levels' | 'kit',
  { byId }: Book,
): BundlePart[] {
  const parts = ids.flatMap((id) => {
    const entry = byId.get(id);
    if (!entry) return [];
    const qty = kind === 'kit' && entry.kind === 'item' ? entry.item.defaultQty : '1';
    return [before.find((part) => part.id === id) ?? { id, qty }];
  });
  const priceOf = ({ id }: BundlePart) => byId.get(id)?.low ?? '0';
  return kind === 'levels' ? parts.sort((a, b) => compare(priceOf(a), priceOf(b))) : parts;
}

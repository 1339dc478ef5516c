import { blankBundle, blankItem, copyName } from '@crm/domain/pricebook/edits';
import type { Book } from '@crm/domain/pricebook/entries';
import type { Bundle, Item } from '@crm/domain/pricebook/records';
import { partsFrom } from './bundle-form';
import type { Start } from './routes';

/** The unsaved record that a new form opens with. */
export function newRecord(id: string, start: Start, book: Book): Item | Bundle {
  const original = book.byId.get(start.copyOf ?? '');
  if (original) {
    const own = { id, name: copyName(original.name) };
    // A code names one item, and imports match by it.
    return original.kind === 'item'
      ? { ...original.item, ...own, code: null }
      : { ...original.bundle, ...own };
  }

  const own = { id, createdAt: '', updatedAt: '', name: start.name ?? '', category: start.category ?? null };
  const { kind } = start;
  if (kind !== 'levels' && kind !== 'kit') return { ...blankItem, ...own, price: '' };
  return { ...blankBundle, ...own, kind, parts: partsFrom(start.parts?.split(',') ?? [], [], kind, book) };
}

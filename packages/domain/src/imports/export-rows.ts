import { OWN_ID_HEADING } from './headings';
import type { KnownItem } from './plan';
import { roleLabels } from './records';
import { importedFields } from './rows';
import type { ImportedField } from './rows';
import type { OutputCell } from './table';

const decimalFields: readonly ImportedField[] = ['price', 'cost', 'defaultQty'];

function cellOf(item: KnownItem, field: ImportedField): OutputCell {
  const value = field === 'sourceId' ? (item.sourceId ?? item.id) : item[field];
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return value !== null && decimalFields.includes(field) ? { decimal: value } : value;
}

/** The pricebook under headings that an import recognises. */
export function exportRows(items: readonly KnownItem[]): OutputCell[][] {
  return [
    importedFields.map((field) => (field === 'sourceId' ? OWN_ID_HEADING : roleLabels[field])),
    ...items.map((item) => importedFields.map((field) => cellOf(item, field))),
  ];
}

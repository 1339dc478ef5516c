// Which of a sheet's columns holds which field.
import { headingKey } from '../imports/headings';
import { columnsOf } from './columns';
import type { Column } from './columns';
import { entities } from './records';
import type { Entity } from './records';

/** Packages keep an address in several columns, which follow its street in this order. */
const ADDRESS_PARTS = [
  'addressline2',
  'city',
  '(state|province|stateprovince|region)',
  '(zip|zipcode|postalcode)',
].map((part) => new RegExp(`^(billing|po)?${part}$`));
const NAME_PARTS = ['firstname', 'lastname'];

/** Our files give each tax a column of its own. */
export const taxHeading = (name: string): string => `Tax: ${name}`;

const keysOf = ({ heading, aliases }: Column) => [heading, ...aliases].map(headingKey);
const knownKeys = new Set([
  ...entities.flatMap((entity) => columnsOf[entity].flatMap(keysOf)),
  ...NAME_PARTS,
]);

export const isKnownHeading = (heading: string): boolean => knownKeys.has(headingKey(heading));

export interface SheetColumn extends Column {
  /** Counted from 0. Several are joined. */
  positions: number[];
}

export function findColumns(entity: Entity, headings: readonly string[]): SheetColumn[] {
  const keys = headings.map(headingKey);
  const found = (positions: number[]) => positions.filter((position) => position >= 0);

  function positionsOf(column: Column): number[] {
    const [position] = found(keysOf(column).map((key) => keys.indexOf(key)));
    if (position === undefined)
      return column.field === 'name' ? found(NAME_PARTS.map((key) => keys.indexOf(key))) : [];
    if (column.type !== 'address') return [position];
    return [position, ...found(ADDRESS_PARTS.map((part) => keys.findIndex((key) => part.test(key))))];
  }

  return columnsOf[entity]
    .map((column) => ({ ...column, positions: positionsOf(column) }))
    .filter(({ positions }) => positions.length > 0);
}

export function unreadHeadings(headings: readonly string[], columns: readonly SheetColumn[]): string[] {
  const read = new Set(columns.flatMap(({ positions }) => positions));
  return headings.filter((text, position) => text && !read.has(position) && !text.startsWith(taxHeading('')));
}

import { isKnownHeading } from '@crm/domain/accounting/headings';
import { readSheet } from '@crm/domain/accounting/read-sheet';
import type { DateOrder, Entity } from '@crm/domain/accounting/records';
import type { Pulled } from '../ports/accounting-sync';
import { readTables } from '../spreadsheets/read-tables';
import { unreadable } from '../spreadsheets/unreadable';

export interface AccountingFile {
  entity: Entity;
  bytes: Uint8Array;
  dateOrder?: DateOrder;
}

export async function readAccountingFile({ entity, bytes, dateOrder }: AccountingFile): Promise<Pulled> {
  const sheet = readSheet(entity, await readTables(bytes, isKnownHeading), dateOrder);
  if ('blocker' in sheet) throw unreadable(sheet.blocker);
  return sheet;
}

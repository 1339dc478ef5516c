// Accounting. Files are built in; an operator plugs in a package with ACCOUNTING_SYNC. An adapter only
// carries records: matching, merging and the sync log are the server's, and the same for all.
import type { PulledRecord, Values } from '@crm/domain/accounting/columns';
import type { AmbiguousDate, Entity } from '@crm/domain/accounting/records';
import type { Day } from '@crm/domain/calendar';
import type { TaxShare } from '@crm/domain/estimates/schedule';
import type { BillLine } from '@crm/domain/invoices/amounts';
import type { PaymentMethod } from '@crm/domain/invoices/records';
import type { Decimal } from '@crm/domain/money';
import { SetupError } from '../config';
import { loadAdapter } from './load-adapter';

export interface PushedRecord extends Values {
  id: string;
  /** What one row of a spreadsheet cannot hold. */
  details?: {
    /** Of the customer and the job that it belongs to, once they have been pushed or pulled. */
    customerAccountingId: string | null;
    jobAccountingId?: string | null;
    lines?: BillLine[];
    taxes?: TaxShare[];
    payments?: { id: string; date: Day; method: PaymentMethod; amount: Decimal; refunded: Decimal }[];
  };
}

/** `error` is shown to the owner. */
export interface Receipt {
  id: string;
  accountingId?: string | null;
  error?: string;
}

export interface Pulled {
  records: PulledRecord[];
  /** Shown to the owner beside the result. */
  notices?: string[];
  ambiguousDate?: AmbiguousDate | null;
}

/** A method throws when the package cannot be reached. */
export interface AccountingSync {
  /** Answers with a receipt for each record. One whose `id` or `accountingId` it has seen is updated, never added. */
  push(entity: Entity, request: { companyId: string; records: PushedRecord[] }): Promise<Receipt[]>;
  pull(entity: Entity, request: { companyId: string }): Promise<Pulled>;
}

export interface AccountingPackage extends AccountingSync {
  /** Shown in Settings. */
  name: string;
}

export async function loadAccountingPackage(file: string): Promise<AccountingPackage> {
  const adapter = await loadAdapter<AccountingPackage>('ACCOUNTING_SYNC', file, ['push', 'pull']);
  if (typeof adapter.name !== 'string' || adapter.name.trim() === '') {
    throw new SetupError('ACCOUNTING_SYNC must have a name, to show in Settings');
  }
  return adapter;
}

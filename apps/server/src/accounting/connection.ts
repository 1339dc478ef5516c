import type { Stages } from '../area';
import type { StaffContext } from '../context';
import { conflict, Refusal } from '../http/refusal';
import { loadAccountingPackage } from '../ports/accounting-sync';
import type { AccountingPackage } from '../ports/accounting-sync';
import { askAdapter } from '../ports/ask-adapter';
import { MINUTE } from '../runtime/durations';
import type { Services } from '../services';
import { writeLog } from './log';
import type { Run } from './log';

const ADAPTER_TIMEOUT = 4 * MINUTE;

const packages = new WeakMap<Services, AccountingPackage>();

export async function setUpPackage(services: Services): Promise<void> {
  const file = services.config.accountingModule;
  if (file) packages.set(services, await loadAccountingPackage(file));
}

export const packageNameOf = (services: Services): string | null => packages.get(services)?.name ?? null;

export function packageOf(services: Services): AccountingPackage {
  const plugged = packages.get(services);
  if (plugged) return plugged;
  throw conflict(
    'no_package',
    'This server has no accounting package. Its operator sets one with ACCOUNTING_SYNC.',
  );
}

export function assertConnected({ company }: StaffContext): void {
  if (!company.accountingConnected) throw conflict('not_connected', 'Connect accounting in Settings first.');
}

/** Calls an adapter, outside any transaction. A failure goes to the sync log, and is then thrown as a refusal. */
export async function callAdapter<Answer>(
  { write }: Stages<StaffContext>,
  run: Run,
  call: () => Promise<Answer>,
): Promise<Answer> {
  try {
    const answer = await askAdapter('accounting', ADAPTER_TIMEOUT, call);
    if (answer !== undefined) return answer;
    throw conflict(
      'accounting_failed',
      'Accounting gave no usable answer. Try again: nothing is added twice.',
    );
  } catch (refusal) {
    if (refusal instanceof Refusal)
      await write((ctx) => writeLog(ctx, run, [{ result: 'error', message: refusal.message }]));
    throw refusal;
  }
}

import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

interface Call {
  idempotencyKey: string;
  amount: string;
}

/**
 * A copy of the sample processor with an empty ledger, for PAYMENT_GATEWAY. Its card tokens are declined,
 * never_arrives, reply_lost and server_crashes; any other pays. A refund of 13.00 fails, and one of 14.00
 * loses its reply.
 */
export function sampleProcessor() {
  const folder = mkdtempSync(path.join(tmpdir(), 'crm-processor-'));
  const [file, ledger] = [path.join(folder, 'processor.mjs'), path.join(folder, 'ledger.json')];
  copyFileSync(new URL('sample-processor.mjs', import.meta.url), file);
  writeFileSync(ledger, '[]');
  return {
    file,
    folder,
    callsFor: (companyId: string) =>
      (JSON.parse(readFileSync(ledger, 'utf8')) as Call[]).filter(({ idempotencyKey }) =>
        idempotencyKey.includes(companyId),
      ),
    remove: () => rmSync(folder, { recursive: true, force: true }),
  };
}

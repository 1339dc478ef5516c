// A card processor for tests. The card token says how a charge goes, and the ledger outlives a crash.
import { randomUUID } from 'node:crypto';
import { readFileSync, renameSync, writeFileSync } from 'node:fs';

const ledgerFile = new URL('ledger.json', import.meta.url);
const readLedger = () => JSON.parse(readFileSync(ledgerFile, 'utf8'));
const resultOf = (key) => readLedger().find(({ idempotencyKey }) => idempotencyKey === key)?.result ?? null;

// Every call is written down, a repeated one too, so that a test can tell that none was made.
function answer({ idempotencyKey, amount }, reason) {
  const result =
    resultOf(idempotencyKey) ??
    (reason ? { status: 'failed', reason } : { status: 'succeeded', reference: randomUUID() });
  const next = new URL(`ledger-${process.pid}.json`, ledgerFile);
  writeFileSync(next, JSON.stringify([...readLedger(), { idempotencyKey, amount, result }]));
  renameSync(next, ledgerFile);
  return result;
}

export default {
  cardFormUrl: 'https://cards.example/form',
  async charge(request) {
    const { cardToken } = request;
    if (cardToken === 'never_arrives') throw new Error('No route to the processor');
    const result = answer(request, cardToken === 'declined' ? 'The bank said no.' : null);
    if (cardToken === 'reply_lost') throw new Error('The connection dropped');
    if (cardToken === 'server_crashes') process.kill(process.pid, 'SIGKILL');
    return result;
  },
  async refund(request) {
    const isKnown = readLedger().some(({ result }) => result.reference === request.reference);
    const result = answer(request, isKnown && request.amount !== '13.00' ? null : 'The bank refused it.');
    if (request.amount === '14.00') throw new Error('The connection dropped');
    return result;
  },
  lookUp: async (key) => resultOf(key),
};

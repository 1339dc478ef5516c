import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { DECLINED_CARD, GOOD_CARD } from '@crm/testkit/jobs';
import { paymentGatewayContract } from '@crm/testkit/payment-gateway-contract';
import { sampleProcessor } from '@crm/testkit/processor';
import { afterAll, expect, it } from 'vitest';
import { createTestGateway, loadProcessor } from './payment-gateway';

const processor = sampleProcessor();
afterAll(processor.remove);

paymentGatewayContract('Test mode', () => ({
  gateway: createTestGateway(),
  goodCard: () => GOOD_CARD,
  declinedCard: () => DECLINED_CARD,
}));

paymentGatewayContract('A plugged-in module', async () => ({
  gateway: await loadProcessor(processor.file),
  goodCard: () => 'good',
  declinedCard: () => 'declined',
}));

it.each([
  ['no-methods', '{}', 'charge, refund, lookUp'],
  ['no-form', '{ charge() {}, refund() {}, lookUp() {} }', 'cardFormUrl'],
])('refuses a module with %s, and says what it lacks', async (name, source, lacks) => {
  const file = path.join(processor.folder, `${name}.mjs`);
  writeFileSync(file, `export default ${source}`);
  await expect(loadProcessor(file)).rejects.toThrow(lacks);
});

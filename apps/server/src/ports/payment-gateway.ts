// Card payments. Test mode is built in; an operator plugs in a processor with PAYMENT_GATEWAY.
import { randomUUID } from 'node:crypto';
import { NOT_A_TEST_CARD, testCards } from '@crm/domain/invoices/test-cards';
import type { Currency, Decimal } from '@crm/domain/money';
import { SetupError } from '../config';
import { loadAdapter } from './load-adapter';

interface GatewayRequest {
  companyId: string;
  amount: Decimal;
  currency: Currency;
  /** A request with a key that was seen before moves no money, and gets the first one's result. */
  idempotencyKey: string;
}

export interface ChargeRequest extends GatewayRequest {
  invoiceId: string;
  cardToken: string;
}

export interface RefundRequest extends GatewayRequest {
  /** Of the charge. */
  reference: string;
}

/** `reason` is shown to the client. */
export type GatewayResult = { status: 'succeeded'; reference: string } | { status: 'failed'; reason: string };

/** A method throws when the result is not known, and the server looks it up later. */
export interface PaymentGateway {
  charge(request: ChargeRequest): Promise<GatewayResult>;
  refund(request: RefundRequest): Promise<GatewayResult>;
  /** The result of the charge or refund with this key, or null when it never reached the processor. */
  lookUp(idempotencyKey: string): Promise<GatewayResult | null>;
}

export interface Processor extends PaymentGateway {
  /** The processor's page that takes a card. The portal frames it, and it posts `{cardToken}` back. */
  cardFormUrl: string;
}

/** It forgets its results at a restart, which is true to life: no money moved. */
export function createTestGateway(): PaymentGateway {
  const results = new Map<string, GatewayResult>();
  function answer(key: string, reason: string | null) {
    const result: GatewayResult =
      results.get(key) ??
      (reason ? { status: 'failed', reason } : { status: 'succeeded', reference: `test_${randomUUID()}` });
    results.set(key, result);
    return Promise.resolve(result);
  }
  return {
    charge({ idempotencyKey, cardToken }) {
      const card = testCards.find(({ number }) => number === cardToken);
      return answer(idempotencyKey, card ? card.decline : NOT_A_TEST_CARD);
    },
    refund: ({ idempotencyKey, reference }) =>
      answer(idempotencyKey, reference.startsWith('test_') ? null : 'That charge was not made in Test mode.'),
    lookUp: (key) => Promise.resolve(results.get(key) ?? null),
  };
}

export async function loadProcessor(file: string): Promise<Processor> {
  const processor = await loadAdapter<Processor>('PAYMENT_GATEWAY', file, ['charge', 'refund', 'lookUp']);
  if (!URL.canParse(processor.cardFormUrl) || !/^https?:/.test(processor.cardFormUrl)) {
    throw new SetupError('PAYMENT_GATEWAY must have a cardFormUrl that starts with https://');
  }
  return processor;
}

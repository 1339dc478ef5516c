// What the server relies on from any PaymentGateway. Run it from a Vitest file, against a sandbox account.
import type { ChargeRequest, PaymentGateway } from '@crm/server/ports/payment-gateway';
import { describe, expect, it } from 'vitest';
import { newId } from './builders';

interface GatewayUnderTest {
  gateway: PaymentGateway;
  /** Each returns a card token. A processor's tokens may be good for one charge only. */
  goodCard(): string | Promise<string>;
  declinedCard(): string | Promise<string>;
}

export function paymentGatewayContract(
  name: string,
  open: () => GatewayUnderTest | Promise<GatewayUnderTest>,
): void {
  const base = () => ({
    companyId: newId(),
    amount: '12.34',
    currency: 'USD' as const,
    idempotencyKey: newId(),
  });

  async function prepare(card: 'goodCard' | 'declinedCard') {
    const subject = await open();
    const request: ChargeRequest = { ...base(), invoiceId: newId(), cardToken: await subject[card]() };
    return { gateway: subject.gateway, request };
  }

  describe(`${name} as a PaymentGateway`, () => {
    it('charges a good card, and names the charge', async () => {
      const { gateway, request } = await prepare('goodCard');
      expect(await gateway.charge(request)).toEqual({
        status: 'succeeded',
        reference: expect.stringMatching(/./),
      });
    });

    it('answers a decline with a reason instead of throwing', async () => {
      const { gateway, request } = await prepare('declinedCard');
      expect(await gateway.charge(request)).toEqual({ status: 'failed', reason: expect.stringMatching(/./) });
    });

    it('charges once for one key, also when asked twice at once', async () => {
      const { gateway, request } = await prepare('goodCard');
      const [first, second] = await Promise.all([gateway.charge(request), gateway.charge(request)]);
      expect([second, await gateway.charge(request)]).toEqual([first, first]);
    });

    it('charges again for a new key', async () => {
      const [one, other] = [await prepare('goodCard'), await prepare('goodCard')];
      expect(await one.gateway.charge(one.request)).not.toEqual(await one.gateway.charge(other.request));
    });

    it.each(['goodCard', 'declinedCard'] as const)('looks up the result of a %s by its key', async (card) => {
      const { gateway, request } = await prepare(card);
      expect(await gateway.lookUp(request.idempotencyKey)).toBeNull();
      const result = await gateway.charge(request);
      expect(await gateway.lookUp(request.idempotencyKey)).toEqual(result);
    });

    it('refunds part of a charge once for one key, and can look that up', async () => {
      const { gateway, request } = await prepare('goodCard');
      const charge = await gateway.charge(request);
      const reference = charge.status === 'succeeded' ? charge.reference : '';
      const refund = { ...base(), companyId: request.companyId, amount: '2.00', reference };
      const result = await gateway.refund(refund);
      expect(result.status).toBe('succeeded');
      expect([await gateway.refund(refund), await gateway.lookUp(refund.idempotencyKey)]).toEqual([
        result,
        result,
      ]);
    });

    it('refuses to refund a charge that it never made', async () => {
      const { gateway } = await open();
      expect(await gateway.refund({ ...base(), reference: 'no-such-charge' })).toMatchObject({
        status: 'failed',
      });
    });
  });
}

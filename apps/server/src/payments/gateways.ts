import type { CompanyContext } from '../context';
import { askAdapter } from '../ports/ask-adapter';
import { createTestGateway, loadProcessor } from '../ports/payment-gateway';
import type { GatewayResult, PaymentGateway, Processor } from '../ports/payment-gateway';
import { MINUTE } from '../runtime/durations';
import type { Services } from '../services';

const GATEWAY_TIMEOUT = MINUTE;

const byServer = new WeakMap<Services, { test: PaymentGateway; live?: Processor }>();

export async function setUpGateways(services: Services): Promise<void> {
  const file = services.config.paymentGatewayModule;
  byServer.set(services, { test: createTestGateway(), live: file ? await loadProcessor(file) : undefined });
}

export const processorOf = (services: Services): Processor | undefined => byServer.get(services)?.live;

export const gatewayFor = (services: Services, { test }: { test: boolean }): PaymentGateway | undefined =>
  test ? byServer.get(services)?.test : processorOf(services);

/** How the company takes cards now. A connected processor that the operator has since removed is none. */
export function cardMode({ services, company }: CompanyContext): 'test' | 'live' | null {
  return company.paymentAccount === 'live' && !processorOf(services) ? null : company.paymentAccount;
}

/** Callers choose ids, so a key also names the company and the kind: no one can borrow another's result. */
export const gatewayKey = (kind: 'charge' | 'refund', companyId: string, id: string): string =>
  `${kind}:${companyId}:${id}`;

/** The gateway's answer, or undefined when it is missing, threw or stayed silent. */
export async function ask<Answer extends GatewayResult | null>(
  gateway: PaymentGateway | undefined,
  call: (gateway: PaymentGateway) => Promise<Answer>,
): Promise<Answer | undefined> {
  return gateway && askAdapter('the payment gateway', GATEWAY_TIMEOUT, () => call(gateway));
}

/** How a payment or a refund records the gateway's result. */
export const columnsFor = (result: GatewayResult | { status: 'succeeded'; reference: null }) =>
  result.status === 'succeeded'
    ? { status: result.status, providerRef: result.reference }
    : { status: result.status, note: result.reason };

import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '@crm/contract/client';
import type { ApiRequest, Transport } from '@crm/contract/client';

export type Fault =
  'offline' | 'server_error' | 'unauthorized' | 'lost_reply' | 'duplicate' | { latencyMs: number };

const noAnswer = () => new ApiError(0, { code: 'unreachable', message: 'The server could not be reached' });

/** A transport that fails as `faultFor` says. A lost reply fails after the server has committed. */
export function withFaults(transport: Transport, faultFor: (request: ApiRequest) => Fault | null): Transport {
  return async (request) => {
    const fault = faultFor(request);
    if (fault === 'offline') throw noAnswer();
    if (fault === 'server_error') throw new ApiError(503, { code: 'server_fault', message: 'Try again' });
    if (fault === 'unauthorized')
      throw new ApiError(401, { code: 'signed_out', message: 'Sign in to continue' });
    if (fault === 'lost_reply' || fault === 'duplicate') await transport(request).catch(() => undefined);
    else if (fault) await sleep(fault.latencyMs);
    if (fault === 'lost_reply') throw noAnswer();
    return transport(request);
  };
}

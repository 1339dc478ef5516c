// One valid call for each endpoint. An endpoint without one fails the type check and the role test.
import { urlOf } from '@crm/contract/client';
import type { AnyInput } from '@crm/contract/client';
import type { Endpoint } from '@crm/contract/endpoint';
import { endpoints } from '@crm/contract/table';
import type { EndpointName } from '@crm/contract/table';
import type { Role } from '@crm/domain/permissions';
import { httpTransport } from '../http-client';
import { billingSamples } from './billing-samples';
import { companySamples } from './company-samples';
import { fieldSamples } from './field-samples';
import type { Samples } from './sample';
import { sellingSamples } from './selling-samples';
import type { World } from './world';

const samples: Samples = { ...companySamples, ...sellingSamples, ...billingSamples, ...fieldSamples };

export const endpointNames = Object.keys(endpoints) as EndpointName[];

export interface SampleCall extends AnyInput {
  endpoint: Endpoint;
  /** Absent for a call that needs no sign-in. */
  token?: string;
}

/** A call that succeeds once, for a role that may make it. Prepare it again to repeat it. */
export async function prepareCall(
  world: World,
  name: EndpointName,
  role: Role = 'owner',
): Promise<SampleCall> {
  const endpoint: Endpoint = endpoints[name];
  const isOpen = endpoint.access === 'public' || endpoint.access === 'portal';
  return { endpoint, token: isOpen ? undefined : world[role].token, ...(await samples[name](world, role)) };
}

/** Resolves with the answer's data, and rejects with an ApiError. */
export const sendCall = ({ host }: World, call: SampleCall): Promise<unknown> =>
  httpTransport(host.url, call.token)({ ...call, url: urlOf(call.endpoint, call), body: call.body });

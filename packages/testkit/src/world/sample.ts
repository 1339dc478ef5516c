import { setTimeout as sleep } from 'node:timers/promises';
import type { CallInput } from '@crm/contract/client';
import type { EndpointName } from '@crm/contract/table';
import type { Role } from '@crm/domain/permissions';
import type { World } from './world';

/** `token` replaces the member's, for a call that someone outside the company makes. */
export type SampleInput<Name extends EndpointName> = CallInput<Name> & { token?: string };

/**
 * Makes a valid call on the world's records, and first adds any record that the call uses up. `holder` is the
 * role whose expense, time entry or upload it is about.
 */
export type Sample<Name extends EndpointName> = (
  world: World,
  holder: Role,
) => SampleInput<Name> | Promise<SampleInput<Name>>;

export type Samples = { [Name in EndpointName]: Sample<Name> };

export const noInput = () => ({});
export const about = ({ id }: { id: string }) => ({ params: { id } });

export function first<Item>([item]: readonly Item[]): Item {
  if (item === undefined) throw new Error('The world lacks a record that this sample needs');
  return item;
}

/** Waits for what the server does in the background. */
export async function eventually<Found>(find: () => Found | undefined | Promise<Found | undefined>) {
  const deadline = Date.now() + 100_000;
  while (Date.now() < deadline) {
    const found = await find();
    if (found) return found;
    await sleep(10);
  }
  throw new Error('The server never sent the message that this sample needs');
}

import type { Role } from '@crm/domain/permissions';
import type { SampleCall } from '@crm/testkit/world/samples';
import { worldForSuite } from '@crm/testkit/world/vitest';
import { buildWorld, withAnotherCrew } from '@crm/testkit/world/world';
import { beforeAll, expect } from 'vitest';
import { ask } from './ask';
import { fingerprint } from './fingerprint';
import { leaksIn } from './secrets';
import type { Reader, Worlds } from './secrets';

export const staffRoles: Role[] = ['owner', 'manager', 'sales', 'field'];

export interface Attempt {
  label: string;
  reader: Reader;
  call: SampleCall;
  /** Any of these will do. */
  statuses: number[];
}

/** A record that is out of reach is not found; an id or a key of one in a body may be invalid instead. */
export const UNKNOWN = [400, 404];

/** Two crews of one company, and another company, on one server for the enclosing file. */
export function worldsForSuite() {
  const { server, world } = worldForSuite();
  const worlds = { own: world } as Worlds;
  beforeAll(async () => {
    worlds.unassigned = await withAnotherCrew(world);
    worlds.otherCompany = await buildWorld(server, await server.newCompany());
  });

  async function attempt({ label, reader, call, statuses }: Attempt) {
    const { status, text } = await ask(server.url, call);
    expect.soft(statuses, `${label}: ${text.slice(0, 200)}`).toContain(status);
    const request = JSON.stringify([call.params, call.query, call.body]);
    expect.soft(leaksIn(text, reader, worlds, request), label).toEqual([]);
    return text;
  }

  /** Makes the calls, and checks that no row has changed: anywhere, or in the company given. */
  async function attemptInVain(attempts: Attempt[], companyId?: string) {
    if (attempts.length === 0) return;
    const before = await fingerprint(server.services, companyId);
    for (const each of attempts) await attempt(each);
    expect(await fingerprint(server.services, companyId)).toEqual(before);
  }

  return { server, worlds, attempt, attemptInVain };
}

// One phone in a simulated history: the real engine, transport and credentials, with faults drawn from a seed.
import { ApiError } from '@crm/contract/client';
import type { Transport } from '@crm/contract/client';
import type { Person } from '@crm/testkit/company';
import { withFaults } from '@crm/testkit/faults';
import type { Fault } from '@crm/testkit/faults';
import { fileBody, httpClient } from '@crm/testkit/http-client';
import { createTransport } from '@/api/transport';
import { createChunkedStore } from '@/offline/engine/chunked-store';
import type { Device } from '@/offline/engine/device';
import { Syncer } from '@/offline/engine/syncer';
import { createCredentials } from '@/session/credentials';
import { endpoints } from '@crm/contract/table';
import { openDevice } from './devices';
import { androidStorage } from './stores';

export interface World {
  url: string;
  person: Person & { userId: string };
  picture: Uint8Array;
  /** True with this probability, until the history calms down. */
  mishap: (name: string, probability: number) => boolean;
  /** Runs while a request is on its way. */
  meanwhile: (phone: Phone) => Promise<void>;
  /** Told of each keyed write that the server accepted, replays included. */
  onAccepted: (key: string, url: string) => void;
}

class Killed extends Error {}
const FAULTS: Fault[] = ['offline', 'server_error', 'unauthorized', 'lost_reply', 'duplicate'];

export class Phone {
  device: Device;
  private syncer: Syncer;
  private readonly storage = androidStorage();
  private killed = false;

  constructor(private readonly world: World) {}

  /** Only what was stored comes back. */
  async restart() {
    const { world, storage } = this;
    const dying = {
      ...storage,
      multiSet: async (entries: [string, string][]) => {
        if (world.mishap('full disk', 0.02)) throw new Error('SQLITE_FULL');
        await storage.multiSet(entries);
      },
    };
    const device = (this.device = await openDevice(createChunkedStore(dying, 'member')));
    const credentials = createCredentials({
      userId: world.person.userId,
      token: world.mishap('expired token', 0.3) ? 'expired' : world.person.token,
      refresh: () => httpClient(world.url).refresh({ body: { refreshToken: world.person.refreshToken } }),
      onEnded: () => undefined,
    });
    const real = createTransport({
      address: () => world.url,
      credentials: () => credentials,
      onContact: () => undefined,
    });
    const observed: Transport = async (request) => {
      const reply = await real(request);
      if (request.idempotencyKey) world.onAccepted(request.idempotencyKey, request.url);
      return reply;
    };
    const faulty = withFaults(
      observed,
      () => FAULTS.find((fault) => world.mishap(String(fault), 0.05)) ?? null,
    );
    const transport: Transport = async (request) => {
      if (world.mishap('500', 0.03)) throw new ApiError(500, { code: 'server_fault', message: 'Try again' });
      const reply = await faulty(request);
      await world.meanwhile(this);
      this.killed = world.mishap('killed mid-request', 0.04);
      if (this.killed) throw new Killed();
      return reply;
    };
    this.killed = false;
    this.syncer = new Syncer({
      device,
      transport,
      seemsOnline: () => true,
      upload: ({ key, name }) =>
        transport({
          endpoint: endpoints.uploadMedia,
          url: `/api/media?key=${key}`,
          body: fileBody(world.picture, name),
        }),
    });
  }

  /** Resolves to false if the phone died on the way and was started again. */
  async sync(): Promise<boolean> {
    for (const lane of [this.syncer.uploadFiles, this.syncer.sync]) {
      await lane().catch(expectedFailure);
      if (!this.killed) continue;
      await this.restart();
      return false;
    }
    return true;
  }
}

/** Lets through only the failures that the simulation causes. */
export function expectedFailure(error: unknown): undefined {
  if (error instanceof ApiError || error instanceof Killed || /out of storage/.test(String(error)))
    return undefined;
  throw error;
}

// Carries a device's outbox to the server and the server's changes back. It keeps no timers.
import type { SyncPage } from '@crm/contract/areas/sync';
import { urlOf } from '@crm/contract/client';
import type { AnyInput, ApiRequest, Transport } from '@crm/contract/client';
import { endpoints } from '@crm/contract/table';
import type { EndpointName } from '@crm/contract/table';
import { isRefusal, isTimeout, statusOf } from '../../api/errors';
import { TIMEOUT_MS } from '../../api/transport';
import type { Device } from './device';
import { applyPages } from './mirror';
import { isUnsent, nextToSend, problemsOf, requestOf, touches } from './operations';
import type { Operation, Upload } from './operations';
import type { Snapshot } from './view';

export interface SyncerOptions {
  device: Device;
  transport: Transport;
  /** Sends a queued file's bytes. */
  upload: (upload: Upload) => Promise<unknown>;
  /** False when the server is known to be out of reach. */
  seemsOnline: () => boolean;
  onMember?: (member: SyncPage['member']) => void;
  onReply?: (operation: Operation, reply: unknown) => void;
}

/** After this many server errors in a row, an operation stops holding up those that do not depend on it. */
const PATIENCE = 3;
const LONGEST_PAGE_WAIT_MS = 4 * 60_000;

/** Runs `work` one at a time. A call during a run gets the next run, which sees all that came before the call. */
function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  return () => {
    if (!next) {
      next = running.then(() => {
        next = undefined;
        return work();
      });
      running = next.catch(() => undefined);
    }
    return next;
  };
}

export class Syncer {
  private readonly device: Device;
  private stopped = false;
  private readonly serverErrors = new Map<string, number>();
  /** Pages of changes that have arrived. They outlive a lost connection, so a long sync resumes. */
  private copy: { before: Snapshot; pages: SyncPage[] } | undefined;
  private pageWaitMs = TIMEOUT_MS;

  constructor(private readonly options: SyncerOptions) {
    this.device = options.device;
  }

  /** Sends what can go, then fetches changes. Rejects if something is worth trying again. */
  readonly sync = oneAtATime(async () => {
    // An operation that was tried can no longer be merged or cancelled, so look before leaping.
    const next = nextToSend(this.device.stored, new Set());
    if (next && (!this.options.seemsOnline() || next.name === 'sendEstimate')) await this.pull();
    const failures = await this.push();
    await this.pull();
    if (failures.length > 0) throw failures[0];
  });

  /** Uploads the queued files. Rejects if something is worth trying again. */
  readonly uploadFiles = oneAtATime(async () => {
    const failures = new Map<string, unknown>();
    for (;;) {
      const upload = this.device.stored.uploads.find(({ key, problem }) => !problem && !failures.has(key));
      if (!upload || this.stopped) break;
      const { key } = upload;
      try {
        await this.options.upload(upload);
        await this.device.commit([{ type: 'fileUploaded', key }]);
      } catch (error) {
        if (isRefusal(error))
          await this.device.commit([{ type: 'fileRefused', key, problem: problemOf(error) }]);
        else if (statusOf(error) === 0) throw error;
        else failures.set(key, error);
      }
    }
    if (failures.size > 0) throw [...failures.values()][0];
  });

  /** Resolves once the server has all of a record's changes and the mirror shows them; else rejects with why not. */
  async whenSent(collection: string, id: string): Promise<void> {
    const unsent = () =>
      this.device.snapshot.outbox.operations.filter((o) => isUnsent(o) && touches(o, collection, id));
    await this.device.refresh();
    while (unsent().length > 0) {
      if (this.stopped) throw new Error('Sign in to send this.');
      const problems = problemsOf(this.device.snapshot.outbox);
      const problem = unsent().flatMap((operation) => problems.get(operation) ?? [])[0];
      if (problem) throw new Error(problem.message);
      try {
        await this.sync();
        if (unsent().length > 0) await this.uploadFiles();
      } catch (error) {
        if (unsent().length > 0) throw error;
      }
      await this.device.refresh();
    }
  }

  stop(): void {
    this.stopped = true;
  }

  private call(name: EndpointName, input: AnyInput, options: Partial<ApiRequest>): Promise<unknown> {
    const endpoint = endpoints[name];
    return this.options.transport({
      endpoint,
      url: urlOf(endpoint, input),
      body: input.body,
      ...options,
    });
  }

  private async push(): Promise<unknown[]> {
    const failures = new Map<string, unknown>();
    for (;;) {
      const next = nextToSend(this.device.stored, new Set(failures.keys()));
      if (!next || this.stopped) break;
      if (next.state === 'waiting') {
        // Stored first, so that no tab merges into it or cancels it from here on. Then chosen again.
        await this.device.commit([{ type: 'sending', id: next.id }]);
        continue;
      }
      try {
        await this.send(next);
        this.serverErrors.delete(next.id);
      } catch (error) {
        if (statusOf(error) !== 500) throw error;
        const count = (this.serverErrors.get(next.id) ?? 0) + 1;
        this.serverErrors.set(next.id, count);
        failures.set(next.id, error);
        if (count < PATIENCE) break;
      }
    }
    return [...failures.values()];
  }

  private async send(operation: Operation): Promise<void> {
    const { id, name } = operation;
    let reply: unknown;
    try {
      reply = await this.call(name, requestOf(operation), { idempotencyKey: id });
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const isAlreadyGone = error.status === 404 && endpoints[name].method === 'DELETE';
      if (!isAlreadyGone) return this.device.commit([{ type: 'refused', id, problem: problemOf(error) }]);
    }
    this.options.onReply?.(operation, reply);
    await this.device.commit([{ type: 'applied', id, reply }]);
  }

  /** On a slow connection a full page may never fit the usual wait, so each timeout doubles the next. */
  private async fetchPage(cursor: string | undefined): Promise<SyncPage> {
    try {
      const page = (await this.call(
        'sync',
        { query: { cursor } },
        { timeoutMs: this.pageWaitMs },
      )) as SyncPage;
      if (!page.hasMore) this.pageWaitMs = TIMEOUT_MS;
      return page;
    } catch (error) {
      if (isTimeout(error)) this.pageWaitMs = Math.min(this.pageWaitMs * 2, LONGEST_PAGE_WAIT_MS);
      throw error;
    }
  }

  private pull(): Promise<void> {
    return this.device.snapshot.mirror.cursor === null ? this.pullFirstCopy() : this.pullChanges();
  }

  /** No screen shows a part of the first copy, so each page is stored as it comes, and outlives a restart. */
  private async pullFirstCopy(): Promise<void> {
    while (!this.stopped && this.device.snapshot.mirror.cursor === null) {
      const before = this.device.snapshot;
      const page = await this.fetchPage(before.mirror.resumeAt);
      await this.device.advance(
        (mirror) => {
          const isOurs = mirror.cursor === null && mirror.resumeAt === before.mirror.resumeAt;
          return isOurs && !this.stopped ? applyPages(mirror, [page]) : undefined;
        },
        page.hasMore ? undefined : before,
      );
      if (!this.stopped) this.options.onMember?.(page.member);
    }
  }

  private async pullChanges(): Promise<void> {
    for (let isCurrent = false; !isCurrent;) {
      if (!this.copy?.pages.length) this.copy = undefined;
      const isResumed = this.copy !== undefined;
      const { before, pages } = (this.copy ??= { before: this.device.snapshot, pages: [] });
      let page = pages.at(-1);
      while (!page || page.hasMore) {
        if (this.stopped) return;
        page = await this.fetchPage(page?.cursor ?? before.mirror.cursor ?? undefined);
        pages.push(page);
      }
      this.copy = undefined;
      if (this.stopped) return;
      await this.device.advance((mirror) => {
        // Another tab may have stored a sync of its own meanwhile. Ours could be the older, so it is dropped.
        const isOurs = mirror.cursor === before.mirror.cursor;
        isCurrent = this.stopped || (isOurs && !isResumed);
        return isOurs && !this.stopped ? applyPages(mirror, pages) : undefined;
      }, before);
      if (!this.stopped) this.options.onMember?.(page.member);
    }
  }
}

const problemOf = ({ code, message }: { code: string; message: string }) => ({ code, message });

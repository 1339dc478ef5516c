// One member's data on one device, and all that the user can do to it without a connection.
import type { AnyInput, CallInput } from '@crm/contract/client';
import type { CollectionName, QueuedName, RecordOf } from '@crm/contract/table';
import { contentOf } from '@crm/domain/estimates/content';
import type { Estimate, EstimateInput } from '@crm/domain/estimates/records';
import { limits } from '@crm/domain/limits';
import { shallow } from 'zustand/vanilla/shallow';
import type { DeviceStore } from './ledger';
import { emptyMirror, rowOf } from './mirror';
import type { Mirror } from './mirror';
import { draftOf, latestDraft } from './operations';
import type { Effect, Outbox } from './operations';
import { reduce } from './reducer';
import type { Action, Queued } from './reducer';
import { Replica } from './replica';
import { View } from './view';
import type { Snapshot, Table } from './view';

export interface DeviceOptions {
  store: DeviceStore;
  now: () => Date;
  newId: () => string;
}

export interface Description {
  /** What the user did, as the Sync screen lists it: "Add lead Dana Reyes". */
  label: string;
  effects: Effect[];
}

export type Resolution = 'mine' | 'theirs' | 'both';

const COPY_SUFFIX = ' (my copy)';
const REMEMBERED_SAVES = 50;

export class Device {
  snapshot: Snapshot;
  private readonly replica: Replica;
  private readonly view = new View();
  private readonly listeners = new Set<() => void>();
  /** Shown already, and not stored yet. */
  private staged: Action[] = [];
  private received: Effect[] = [];
  /** By estimate, the saves that content in this tab includes: its own, and those stored before it opened. */
  private readonly ownSaves = new Map<string, string[]>();

  private constructor(private readonly options: DeviceOptions) {
    this.replica = new Replica(options.store);
    this.snapshot = { ...this.replica.contents, received: [] };
  }

  static async open(options: DeviceOptions): Promise<Device> {
    const device = new Device(options);
    await device.refresh();
    const { saves, operations } = device.stored;
    for (const [estimateId, { id }] of Object.entries(saves)) device.own(estimateId, id);
    for (const operation of operations) {
      const draft = draftOf(operation);
      if (draft) device.own(draft.id, operation.id);
    }
    return device;
  }

  /** The outbox without what is still being stored. Only this may be sent. */
  get stored(): Outbox {
    return this.replica.contents.outbox;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  table<Name extends CollectionName>(collection: Name): Table<Name> {
    return this.view.table(this.snapshot, collection);
  }

  /** The server's copy of a record, without this device's unsent work. */
  serverCopy<Name extends CollectionName>(collection: Name, id: string): RecordOf<Name> | undefined {
    return rowOf(this.snapshot.mirror, collection, id) as RecordOf<Name> | undefined;
  }

  async refresh(): Promise<void> {
    await this.replica.refresh();
    this.publish();
  }

  /** Shows the actions at once and resolves when they are stored. If they cannot be, they are taken back. */
  dispatch(...actions: Action[]): Promise<void> {
    this.staged = [...this.staged, ...actions];
    this.publish();
    return this.commit(actions, () => {
      this.staged = this.staged.filter((action) => !actions.includes(action));
    });
  }

  /** Stores the actions, and only then shows them. */
  commit(actions: Action[], onSettled?: () => void): Promise<void> {
    return this.replica.update(
      (contents) => ({ ...contents, outbox: actions.reduce(reduce, contents.outbox) }),
      () => {
        onSettled?.();
        this.publish();
      },
    );
  }

  async enqueue<Name extends QueuedName>(
    name: Name,
    input: CallInput<Name>,
    about: Description,
  ): Promise<string> {
    const action = this.describe(name, input as AnyInput, about);
    await this.dispatch(action);
    return action.operation.id;
  }

  receive(effect: Effect): void {
    this.received = [...this.received, effect];
    this.publish();
  }

  /** Stores a sync's result, and with it drops the overlays that were complete before that sync began. */
  advance(change: (mirror: Mirror) => Mirror | undefined, before?: Snapshot): Promise<void> {
    const ids =
      before?.outbox.operations.filter(({ state }) => state === 'applied').map(({ id }) => id) ?? [];
    let advanced: Mirror | undefined;
    return this.replica.update(
      (contents) => {
        advanced = change(contents.mirror);
        return advanced
          ? { ...contents, mirror: advanced, outbox: reduce(contents.outbox, { type: 'mirrored', ids }) }
          : contents;
      },
      () => {
        if (advanced === this.replica.contents.mirror && before?.received.length) {
          this.received = this.received.filter((effect) => !before.received.includes(effect));
        }
        this.publish();
      },
    );
  }

  /** Stores a note for this member, or removes it for `undefined`. */
  keepNote(name: string, value: unknown): Promise<void> {
    return this.replica.update(
      (contents) => ({ ...contents, notes: { ...contents.notes, [name]: value } }),
      () => this.publish(),
    );
  }

  /** Forgets all that came from the server, and the notes about it. Unsent work stays. */
  async forgetServerData(): Promise<void> {
    await this.advance(() => emptyMirror, this.snapshot);
    await this.replica.update(
      (contents) => ({ ...contents, notes: {} }),
      () => this.publish(),
    );
  }

  /** Settles a refused save of an estimate. With 'both', resolves to the id of the new draft that holds mine. */
  async resolve(operationId: string, choice: Resolution): Promise<string | undefined> {
    const mine = latestDraft(this.snapshot.outbox, operationId);
    if (!mine) return undefined;
    const discard: Action = { type: 'discarded', id: operationId };

    if (choice === 'both') {
      const copy = this.copyOf(mine);
      const body = { ...contentOf(copy), leadId: copy.leadId, clientId: copy.clientId };
      const effects: Effect[] = [{ collection: 'estimates', id: copy.id, create: copy }];
      const about = { label: `Save estimate ${copy.title}`, effects };
      await this.dispatch(discard, this.describe('putEstimate', { params: { id: copy.id }, body }, about));
      return copy.id;
    }
    if (choice === 'theirs') {
      await this.dispatch(discard);
    } else {
      const theirs = this.serverCopy('estimates', mine.id);
      if (!theirs) throw new Error('This estimate was deleted. Keep your copy as a new draft instead.');
      const newId = this.options.newId();
      this.own(mine.id, newId);
      await this.dispatch({ type: 'keptMine', id: operationId, newId, over: theirs.version });
    }
    return undefined;
  }

  private copyOf(draft: Estimate): Estimate {
    const now = this.options.now().toISOString();
    return {
      ...draft,
      ...{ number: null, version: 0, status: 'draft', revision: 0, hasUnsentChanges: false, timeline: [] },
      ...{ sentAt: null, viewedAt: null, signedAt: null, jobId: null, portalUrl: null },
      ...{ chosenOptionId: null, chosenAddOnIds: [], signature: null, createdAt: now, updatedAt: now },
      id: this.options.newId(),
      title: (draft.title.slice(0, limits.nameLength - COPY_SUFFIX.length) + COPY_SUFFIX).trim(),
    };
  }

  private own(estimateId: string, saveId: string): void {
    const saves = [...(this.ownSaves.get(estimateId) ?? []), saveId];
    // Old saves matter only while the outbox still names them.
    const { operations, saves: applied } = this.snapshot.outbox;
    const isNamed = (id: string) => applied[estimateId]?.id === id || operations.some((o) => o.id === id);
    this.ownSaves.set(
      estimateId,
      saves.filter((id, index) => index >= saves.length - REMEMBERED_SAVES || isNamed(id)),
    );
  }

  private describe(name: QueuedName, given: AnyInput, { label, effects }: Description): Queued {
    const exists = (effect: Effect) => this.table(effect.collection).byId.has(effect.id);
    // As it will be after a restart: a field that is undefined is left out.
    const input = JSON.parse(JSON.stringify(given)) as AnyInput;
    const operation = {
      id: this.options.newId(),
      name,
      input,
      label,
      effects,
      queuedAt: this.options.now().toISOString(),
      creates: effects.filter((effect) => 'create' in effect && !exists(effect)).map(({ id }) => id),
    };
    if (name !== 'putEstimate' && name !== 'sendEstimate') return { type: 'queued', operation };

    const id = input.params?.id ?? '';
    const shown = this.table('estimates').byId.get(id);
    const version = (input.body as EstimateInput).baseVersion ?? shown?.version ?? null;
    const readAt = { version: version || null, includes: this.ownSaves.get(id) ?? [] };
    const isOwn = (effect: Effect) => effect.collection === 'estimates' && effect.id === id;
    if (name === 'sendEstimate') {
      if (!effects.some(isOwn)) operation.effects = [...effects, { collection: 'estimates', id, patch: {} }];
      return { type: 'queued', operation, readAt };
    }

    // A save shows the whole draft, so that another device's version never shows mixed with this one.
    const changes = effects.filter(isOwn).map((e) => ('create' in e ? e.create : 'patch' in e && e.patch));
    const draft = Object.assign({}, shown, ...changes, { version: version ?? 0 }) as Estimate;
    if (draft.id === id) {
      operation.effects = [
        { collection: 'estimates', id, create: draft },
        ...effects.filter((e) => !isOwn(e)),
      ];
    }
    this.own(id, operation.id);
    return { type: 'queued', operation, readAt };
  }

  private publish(): void {
    const { mirror, notes, outbox: stored } = this.replica.contents;
    const outbox = this.staged.reduce(reduce, stored);
    const next = { mirror, outbox, notes, received: this.received };
    if (shallow(this.snapshot, next)) return;
    this.snapshot = next;
    for (const listener of this.listeners) listener();
  }
}

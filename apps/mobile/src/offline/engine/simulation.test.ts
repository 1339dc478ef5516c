// Two phones edit the same estimates through a failing network. Every edit adds a line with a name of its
// own, so a lost, doubled or silently overwritten change shows in the lines that the server ends up with.
import { aLine, anOption, aPicture, newId } from '@crm/testkit/builders';
import { serverForSuite } from '@crm/testkit/vitest';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { saveEstimate, saveLead, sendEstimate } from '../../../testing/devices';
import { expectedFailure, Phone } from '../../../testing/simulated-phone';
import { isUnsent, latestDraft, nextToSend, problemsOf } from './operations';

const COMPANIES = 20;
const HISTORIES_EACH = 10;
const STEPS = 16;

const server = serverForSuite();
const seen = new Set<string>();
const namesIn = ({ options }) => options[0].lines.map(({ name }) => name);
const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

async function runHistory(seed, person, picture) {
  const draws = fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 5000 });
  const random = () => (draws.pop() ?? 999) / 1000;
  const oneOf = (list) => list[Math.floor(random() * list.length)];
  let isCalm = false;
  const mishap = (name, probability) => !isCalm && random() < probability && Boolean(seen.add(name));

  const accepted = new Map();
  const saved = { leads: [], lines: [], photos: [], sends: new Map() };
  const estimateIds = [];
  /** Each phone's open editor, which holds on to the content that it read. */
  const editors = new Map();
  const world = {
    ...{ url: server.url, person, picture, mishap },
    meanwhile: async (phone) => void (mishap('edit during a request', 0.12) && (await attempt(edit, phone))),
    onAccepted: (key, url) => accepted.set(key, url),
  };
  const phones = [new Phone(world), new Phone(world)];
  const attempt = (step, phone) => step(phone).catch(expectedFailure);

  async function create({ device }) {
    const [leadId, id] = [newId(), newId()];
    await saveLead(device, leadId, {
      name: 'Dana',
      phone: mishap('refused lead', 0.1) ? null : '555 010 0199',
    });
    saved.leads.push(leadId);
    await saveEstimate(device, id, {
      leadId,
      title: 'Deck',
      options: [anOption({ lines: [aLine({ name: id })] })],
    });
    estimateIds.push(id);
    saved.lines.push(id);
  }

  function editorOf(phone) {
    if (editors.get(phone)?.device !== phone.device || random() < 0.2) {
      const shown = oneOf(estimateIds.flatMap((id) => phone.device.table('estimates').byId.get(id) ?? []));
      editors.set(phone, shown && { ...shown, device: phone.device });
    }
    return editors.get(phone);
  }

  async function edit(phone) {
    const editor = editorOf(phone);
    if (!editor) return;
    const [name, key] = [newId(), mishap('photo', 0.08) && newId()];
    const upload = { key, accept: 'picture', name: 'site.jpg', mime: 'image/jpeg' };
    if (key) await phone.device.commit([{ type: 'fileAdded', upload }]);
    const [option] = editor.options;
    const options = [{ ...option, lines: [...option.lines, aLine({ name })] }];
    const photoKeys = key ? [...editor.photoKeys, key] : editor.photoKeys;
    await saveEstimate(phone.device, editor.id, { options, photoKeys, baseVersion: editor.version });
    Object.assign(editor, { options, photoKeys });
    saved.lines.push(name);
    if (key) saved.photos.push(key);
  }

  async function send(phone) {
    const shown = phone.device.table('estimates').byId.get(editorOf(phone)?.id);
    if (shown)
      saved.sends.set(await sendEstimate(phone.device, shown.id), { id: shown.id, names: namesIn(shown) });
  }

  async function keepBoth(phone) {
    const parked = phone.device.stored.operations.find((o) => o.name === 'putEstimate' && o.problem);
    if (!parked) return;
    estimateIds.push(await phone.device.resolve(parked.id, 'both'));
    editors.delete(phone);
    seen.add('kept both');
  }

  const sync = (phone) => phone.sync();
  const restart = (phone) => phone.restart();
  for (const phone of phones) await phone.restart();
  await attempt(create, phones[0]);
  for (const phone of phones) await phone.sync();
  for (let step = 0; step < STEPS; step++) {
    await attempt(
      oneOf([edit, edit, edit, edit, sync, sync, sync, send, keepBoth, restart, create]),
      oneOf(phones),
    );
  }
  isCalm = true;
  for (const phone of [...phones, phones[0]]) await phone.sync();

  // Whatever has not been applied is visibly parked.
  const parked = phones.flatMap(({ device: { stored } }) => {
    expect([nextToSend(stored, new Set()), stored.uploads]).toEqual([undefined, []]);
    expect([...problemsOf(stored).keys()]).toEqual(stored.operations);
    return stored.operations
      .filter(isUnsent)
      .map((operation) => ({ operation, draft: latestDraft(stored, operation.id) }));
  });
  for (const { operation } of parked) seen.add(operation.problem?.code ?? 'held');

  // Both phones hold what a fresh copy from the server holds.
  const fresh = new Phone(world);
  await fresh.restart();
  await fresh.sync();
  const [estimates, leads] = ['estimates', 'leads'].map((name) => byId(fresh.device.table(name).list));
  for (const { device } of phones) {
    const mirrored = (name) =>
      Object.entries(device.snapshot.mirror.shards).filter(([key]) => key.startsWith(name));
    expect(byId(mirrored('estimates/').flatMap(([, rows]) => rows))).toEqual(estimates);
    expect(byId(mirrored('leads/').flatMap(([, rows]) => rows))).toEqual(leads);
  }

  // Nothing saved is lost.
  const onServer = estimateIds.flatMap((id) => estimates[id] ?? []);
  const copies = [...onServer, ...parked.flatMap(({ draft }) => draft ?? [])];
  expect(copies.flatMap(namesIn)).toEqual(expect.arrayContaining(saved.lines));
  expect(copies.flatMap(({ photoKeys }) => photoKeys)).toEqual(expect.arrayContaining(saved.photos));
  const parkedIds = parked.map(({ operation }) => operation.input.params.id);
  expect([...Object.keys(leads), ...parkedIds]).toEqual(expect.arrayContaining(saved.leads));

  // Nothing is applied twice, and a send carries what was on the screen when it was queued.
  for (const { id, version, timeline } of onServer) {
    const keysFor = (path) => [...accepted].filter(([, url]) => url.endsWith(path)).map(([key]) => key);
    const sends = keysFor(`${id}/send`);
    expect(version).toBe(keysFor(id).length);
    expect(timeline.filter(({ kind }) => kind.endsWith('sent'))).toHaveLength(sends.length);
    if (sends.length === 0) continue;
    const { items } = await person.api.listRevisions({ params: { id } });
    const queued = new Set(sends.map((key) => saved.sends.get(key).names.join()));
    expect(items.map(({ content }) => namesIn(content).join())).toEqual([...queued]);
    seen.add('sent');
  }
}

test.each(Array.from({ length: COMPANIES }, (_, company) => company * HISTORIES_EACH))(
  `${HISTORIES_EACH} histories from seed %i lose nothing, double nothing and converge`,
  async (firstSeed) => {
    const owner = await server.newCompany();
    const person = { ...owner, userId: (await owner.api.getIdentity()).userId };
    const picture = await aPicture('#047857', 16, 12);
    for (let seed = firstSeed; seed < firstSeed + HISTORIES_EACH; seed++) {
      await runHistory(seed, person, picture).catch((error) => {
        error.message = `Seed ${seed}: ${error.message}`;
        throw error;
      });
    }
  },
);

test('the histories met every kind of trouble', () => {
  const network = [
    'offline',
    'server_error',
    '500',
    'unauthorized',
    'expired token',
    'lost_reply',
    'duplicate',
  ];
  const device = ['killed mid-request', 'full disk', 'edit during a request', 'photo', 'refused lead'];
  const outcomes = ['version_conflict', 'held', 'kept both', 'sent'];
  expect([...seen]).toEqual(expect.arrayContaining([...network, ...device, ...outcomes]));
});

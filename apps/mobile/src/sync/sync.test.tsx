import { randomUUID } from 'node:crypto';
import { addEstimate } from '@crm/testkit/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { newCompany, openApp, restartApp, setConnected, synced } from '@testing/app';
import { press } from '@testing/controls';
import { saveEstimate, saveLead, sendEstimate } from '@testing/devices';
import { disk } from '@testing/fake-file-system';
import { network } from '@testing/network';
import { takePhoto } from '@testing/photos';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { queueFile } from '@/media/uploads';
import { getRecords } from '@/offline/records';
import { syncNow } from '@/offline/sync';
import { currentWorkspace } from '@/offline/workspace';
import { confirmSignOut } from '@/session/confirm-sign-out';
import { signIn } from '@/session/session';

const device = () => currentWorkspace().device;
const addLead = (name, phone = '555 010 0199') =>
  act(() => saveLead(device(), randomUUID(), { name, phone }));
const leadsOn = async ({ api }) => (await api.listLeads()).items.map(({ name }) => name).sort();

async function companyWithDraft() {
  const owner = await newCompany();
  const estimate = await addEstimate(owner.api);
  return { owner, estimate, params: { id: estimate.id } };
}

test('offline work outlives a restart, a 401 and a lost reply; what is refused stays, with its reason', async () => {
  const owner = await newCompany();
  await openApp('/sync', owner);
  await setConnected(false);
  await addLead('Ana');
  await addLead('Bo', null);
  await addLead('Cy');

  await restartApp('/sync');
  expect(await screen.findByText('Waiting (3)')).toBeOnTheScreen();
  network.failNext(/^PUT/, { status: 401 });
  network.failNext(/^PUT/, 'lostReply');
  await setConnected(true);

  expect(await screen.findByText('Enter a phone number or an email address')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText(/^Waiting/)).toBeNull());
  expect(await leadsOn(owner)).toEqual(['Ana', 'Cy']);

  await press('Discard: Save lead Bo');
  await press('Discard change');
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

test('a change refused for the role says so, and can be tried again', async () => {
  const owner = await newCompany();
  await openApp('/sync', owner);
  network.failNext(/^PUT/, { status: 403, code: 'forbidden', message: 'Not available for your role' });
  await addLead('Ana');
  expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
  await press('Retry: Save lead Ana');
  await synced();
  expect(await leadsOn(owner)).toEqual(['Ana']);
});

test('a draft changed on two devices keeps both copies', async () => {
  const { owner, estimate, params } = await companyWithDraft();
  await openApp('/sync', owner);
  await setConnected(false);
  await act(() => saveEstimate(device(), estimate.id, { title: 'Cedar deck' }));
  await owner.api.putEstimate({ params, body: { title: 'Pine deck', baseVersion: estimate.version } });
  await setConnected(true);

  expect(await screen.findByText('Title: Pine deck')).toBeOnTheScreen();
  expect(screen.getByText('Title: Cedar deck')).toBeOnTheScreen();
  await press('Keep both');
  await synced();
  const { items } = await owner.api.listEstimates();
  expect(items.map(({ title }) => title).sort()).toEqual(['Cedar deck (my copy)', 'Pine deck']);
});

test('a queued send can be cancelled, and a refused photo discarded, without losing the draft', async () => {
  const { owner, estimate, params } = await companyWithDraft();
  await openApp('/sync', owner);
  await setConnected(false);
  const queue = ({ assets: [{ uri }] }, name) =>
    act(() => queueFile({ uri, name, mime: 'image/png' }, 'picture'));
  const good = await queue(takePhoto(), 'site.png');
  const bad = await queue(takePhoto(Buffer.from('no picture')), 'broken.png');
  await act(() => saveEstimate(device(), estimate.id, { photoKeys: [good, bad] }));
  await act(() => sendEstimate(device(), estimate.id));
  expect(screen.getByText('Waits for its photos')).toBeOnTheScreen();
  await press('Cancel send');
  await waitFor(() => expect(screen.queryByText('Send estimate')).toBeNull());

  await setConnected(true);
  await screen.findByText('Needs attention (1)');
  await press('Discard: broken.png');
  await press('Discard file');
  await synced();
  expect(await owner.api.getEstimate({ params })).toMatchObject({ status: 'draft', photoKeys: [good] });
  // The original makes way for its thumbnail.
  const kept = () => [...disk.keys()].filter((uri) => uri.includes('/documents/'));
  await waitFor(() => expect(kept()).toEqual([expect.stringContaining(`/cached/${good}`)]));
});

test('signing out asks first, and unsent work waits for the same member', async () => {
  const owner = await newCompany();
  const manager = await owner.hire('manager');
  await openApp('/sync', owner);
  await setConnected(false);
  await addLead('Ana');
  act(() => void confirmSignOut());
  expect(await screen.findByText('1 change not sent yet')).toBeOnTheScreen();
  await press('Sign out anyway');
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  await expect(signIn({ email: owner.email, password: owner.password })).rejects.toThrow(
    'Connect to sign in',
  );

  await setConnected(true);
  await act(() => signIn({ email: manager.email, password: manager.password }));
  await synced();
  expect([getRecords('leads'), await leadsOn(owner)]).toEqual([[], []]);

  await act(() => signIn({ email: owner.email, password: owner.password }));
  await synced();
  expect(await leadsOn(owner)).toEqual(['Ana']);
});

test('a session that has ended returns to sign-in, drops the mirror and keeps unsent work', async () => {
  const owner = await newCompany({ name: 'Mirrored Roofing' });
  await openApp('/sync', owner);
  await setConnected(false);
  await addLead('Ana');
  await owner.api.signOut({ body: { refreshToken: owner.refreshToken } });
  await setConnected(true);
  await act(syncNow);

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await waitFor(async () => expect(await stored()).not.toContain('Mirrored Roofing'));
  expect(await stored()).toContain('Save lead Ana');
});

import { addSignedJob } from '@crm/testkit/jobs';
import { aPdf } from '@crm/testkit/site';
import { newCompany, openApp, restartApp, setConnected, synced } from '@testing/app';
import { fill, press, see } from '@testing/controls';
import { disk } from '@testing/fake-file-system';
import { network } from '@testing/network';
import { getDocumentAsync } from 'expo-document-picker';
import { screen, waitFor } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { unsentCount } from '@/offline/outbox';
import { currentWorkspace } from '@/offline/workspace';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

async function chooseJob(title: RegExp) {
  await press(/^Job/);
  await press(title, 'radio');
}

async function saveExpense() {
  await press('Save expense');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save expense' })).toBeNull());
}

async function logExpense(job: RegExp, amount: string) {
  await press('Add expense');
  await chooseJob(job);
  await fill('Amount', amount);
  await saveExpense();
}

async function takePhoto() {
  await press('Add after photos');
  await press('Take a photo');
  await screen.findByRole('button', { name: 'Photo 1' });
  await see('Not uploaded');
  // It shows before it is stored, and a restart may follow.
  await waitFor(() => expect(currentWorkspace().device.stored.operations).toHaveLength(1));
}

test('three expenses and a photo made offline outlast a restart, a 401, a lost reply and a refusal', async () => {
  const owner = await newCompany();
  const worker = await owner.hire('field');
  const deck = await addSignedJob(owner.api, { title: 'Deck' });
  const fence = await addSignedJob(owner.api, { title: 'Fence' });
  for (const job of [deck, fence]) await job.update({ assignedMemberIds: [worker.memberId] });

  await openApp(`/jobs/${deck.id}?tab=photos`, worker);
  await setConnected(false);
  await takePhoto();
  await restartApp('/expenses');
  await logExpense(/Deck/, '10');
  await logExpense(/Fence/, '30');
  await logExpense(/Deck/, '20');

  await restartApp('/expenses');
  await fence.update({ assignedMemberIds: [] });
  network.failNext(/^PUT \/api\/expenses/, { status: 401, code: 'signed_out' });
  network.failNext(/^PUT \/api\/expenses/, 'lostReply');
  await setConnected(true);
  await waitFor(() => expect(unsentCount()).toBe(1));

  const amounts = async () => (await owner.api.listExpenses()).items.map(({ amount }) => amount).sort();
  expect(await amounts()).toEqual(['10.00', '20.00']);
  expect((await owner.api.listPhotos()).items).toMatchObject([{ phase: 'after', clientVisible: false }]);

  await restartApp('/expenses');
  await see('Needs attention');
  await press('$30.00');
  await see('That job was not found');
  await chooseJob(/Deck/);
  await saveExpense();
  await synced();
  expect(await amounts()).toEqual(['10.00', '20.00', '30.00']);
}, 300_000);

test('a photo deleted before its upload never reaches the server', async () => {
  const owner = await newCompany();
  const job = await addSignedJob(owner.api);
  await openApp(`/jobs/${job.id}?tab=photos`, owner);
  await setConnected(false);
  await takePhoto();
  await press('Photo 1');
  await press('Visible to client', 'switch');
  await press('Delete photo');
  await press('Delete');
  await see('The photo was deleted');
  expect(unsentCount()).toBe(0);
  expect([...disk.keys()].filter((uri) => uri.includes('/queued/'))).toEqual([]);
});

test('a PDF waits offline, and opens in the in-app browser once it is uploaded', async () => {
  const owner = await newCompany();
  const job = await addSignedJob(owner.api);
  const file = { uri: 'file:///cache/permit.pdf', name: 'permit.pdf', mimeType: 'application/pdf' };
  await openApp(`/jobs/${job.id}?tab=documents`, owner);
  disk.set(file.uri, aPdf());
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets: [file] } as never);
  await setConnected(false);
  await press('Add files');
  await see('Not uploaded');

  await setConnected(true);
  await synced();
  await press(/^permit\.pdf/);
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining('/files/')));
  expect((await owner.api.listDocuments()).items).toMatchObject([
    { name: 'permit.pdf', mime: 'application/pdf', clientVisible: false },
  ]);
});

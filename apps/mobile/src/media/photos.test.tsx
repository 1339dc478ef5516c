import { addPhoto } from '@crm/testkit/builders';
import { addItem } from '@crm/testkit/pricebook';
import { newCompany, openApp, restartApp, setConnected, synced } from '@testing/app';
import { press } from '@testing/controls';
import { disk } from '@testing/fake-file-system';
import { network } from '@testing/network';
import * as ImagePicker from 'expo-image-picker';
import { screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';

async function openItem() {
  const owner = await newCompany();
  const { id } = await addItem(owner.api, 'Drywall patch', '45.00');
  await openApp(`/pricebook/${id}`, owner);
  await press('Edit');
  return () => owner.api.getItem({ params: { id } });
}

test('a denied camera is explained, with a way to the settings', async () => {
  await openItem();
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  await press('Add photos');
  await press('Take a photo');
  expect(await screen.findByText(/allow camera access/)).toBeOnTheScreen();
  await press('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test('a photo stays marked until it is uploaded, through a restart and a failed try', async () => {
  const onServer = await openItem();
  await setConnected(false);
  await press('Add photos');
  await press('Choose from library');
  expect(await screen.findByText('Not uploaded')).toBeOnTheScreen();
  await press('Save');
  await screen.findAllByText(/2 changes waiting/);

  await restartApp('/sync');
  expect(await screen.findByText('Not uploaded')).toBeOnTheScreen();
  network.failNext(/^POST \/api\/media\?/, { status: 503 });
  await setConnected(true);
  await synced();
  expect(screen.queryByText('Not uploaded')).toBeNull();
  expect((await onServer()).photoKeys).toHaveLength(1);
});

test('a photo shows how far its upload has come', async () => {
  await openItem();
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  network.failNext(/^POST \/api\/media\?/, (report) => {
    report(0.4);
    return held;
  });
  await press('Add photos');
  await press('Choose from library');
  expect(await screen.findByText('Uploading 40%')).toBeOnTheScreen();
  finish();
  await synced();
  expect(screen.queryByText(/Uploading|Not uploaded/)).toBeNull();
});

test('the pricebook’s thumbnails are fetched before anyone looks at them', async () => {
  const owner = await newCompany();
  const key = await addPhoto(owner.api);
  await addItem(owner.api, 'Tank', '900.00', { photoKeys: [key] });
  await openApp('/sync', owner);
  await waitFor(() => expect([...disk.keys()]).toContainEqual(expect.stringContaining(`/cached/${key}`)));
});

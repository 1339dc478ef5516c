import { newId } from '@crm/testkit/builders';
import { newCompany, openApp, setConnected, synced } from '@testing/app';
import { press } from '@testing/controls';
import { disk } from '@testing/fake-file-system';
import { takePhoto } from '@testing/photos';
import { getDocumentAsync } from 'expo-document-picker';
import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { getRecords } from '@/offline/records';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const willPick = (asset) => getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [asset] });

test('a file on the phone is imported, and the export goes to the share sheet', async () => {
  await openApp('/pricebook/import', await newCompany());
  const uri = 'file:///cache/prices.csv';
  disk.set(uri, Buffer.from('Name;Price\nDouche vitrée;1 234,50 $\nDimmer;call us'));
  willPick({ uri, name: 'prices.csv', mimeType: 'text/comma-separated-values' });

  await press('Choose a price list');
  expect(await screen.findByText('The price “call us” is not a number.')).toBeOnTheScreen();
  await press('Import 1 item');
  expect(await screen.findByText('Added 1 item and updated 0 items.')).toBeOnTheScreen();
  expect(getRecords('items')).toMatchObject([{ name: 'Douche vitrée', price: '1234.50' }]);

  await press('Import more');
  await press('Export CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(Buffer.from(disk.get(shareAsync.mock.calls[0][0])).toString()).toContain('Douche vitrée');
});

test('without a connection, importing waits and photos still attach', async () => {
  const owner = await newCompany();
  const vent = await owner.api.putItem({
    params: { id: newId() },
    body: { name: 'Ridge vent', price: '11' },
  });
  await openApp('/pricebook/import', owner);
  await setConnected(false);
  expect(await screen.findByRole('button', { name: 'Choose a price list' })).toBeDisabled();

  willPick({ uri: takePhoto().assets[0].uri, name: 'ridge-vent.png', mimeType: 'image/png' });
  await press('Choose photos');
  await press('Attach 1 photo');
  expect(await screen.findByText('Attached 1 photo.')).toBeOnTheScreen();

  await setConnected(true);
  await synced();
  expect((await owner.api.getItem({ params: vent })).photoKeys).toHaveLength(1);
});

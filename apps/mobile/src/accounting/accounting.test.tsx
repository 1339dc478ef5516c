import { newCompany, openApp, setConnected } from '@testing/app';
import { disk } from '@testing/fake-file-system';
import { getDocumentAsync } from 'expo-document-picker';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test('a file on the phone is uploaded, a download goes to the share sheet, and both need a connection', async () => {
  await openApp('/settings/accounting', await newCompany());
  await press('Connect accounting');

  const uri = 'file:///cache/customers.csv';
  disk.set(uri, Buffer.from('Customer;Email\nÉlise Côté;elise@example.com'));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'customers.csv' }] });
  await press('Upload customers');
  expect(await screen.findByText('1 new.')).toBeOnTheScreen();

  await press('Download customers');
  await press('All');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(Buffer.from(disk.get(shareAsync.mock.calls[0][0])).toString()).toContain(
    'Élise Côté,elise@example.com',
  );

  await screen.findByText('1 sent.');
  await setConnected(false);
  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload expenses' })).toBeDisabled();
});

import { newCompany, openApp, setConnected } from '@testing/app';
import { press, see } from '@testing/controls';
import { screen } from 'expo-router/testing-library';

test('the owner hands the export’s link to the phone’s browser, when there is a connection', async () => {
  const openURL = jest.spyOn(jest.requireMock('expo-linking'), 'openURL').mockResolvedValue(true);
  await openApp('/settings', await newCompany());
  await press('Export company data');
  await see('Your browser is fetching the file');
  const response = await fetch(openURL.mock.calls[0][0]);
  expect(response.headers.get('content-type')).toBe('application/gzip');
  await response.arrayBuffer();

  await setConnected(false);
  await see('Needs a connection');
  expect(screen.getByRole('button', { name: 'Export company data' })).toBeDisabled();
});

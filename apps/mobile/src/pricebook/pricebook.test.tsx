import { addItem } from '@crm/testkit/pricebook';
import { newCompany, openApp, setConnected, synced } from '@testing/app';
import { fill, press } from '@testing/controls';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

const find = (role, name) => screen.findByRole(role, { name });
const itemsOn = async ({ api }) => (await api.listItems()).items;

test('an item with a camera photo is added offline, shows in the grid, and reaches the server', async () => {
  const owner = await newCompany();
  await openApp('/pricebook', owner);
  await setConnected(false);
  await press('Add an item');
  await press('Save');
  expect(await screen.findByText('Enter a price')).toBeOnTheScreen();

  await fill('Name', 'Drywall patch');
  await fill('Cost', '27');
  await fill('Margin', '40');
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('45.00');
  await press('Add photos');
  await press('Take a photo');
  expect(await screen.findByText('Cover')).toBeOnTheScreen();
  await press('Save');
  expect(await find('button', 'Drywall patch, $45.00')).toBeOnTheScreen();

  await setConnected(true);
  await synced();
  expect(await itemsOn(owner)).toMatchObject([
    { price: '45.00', cost: '27.00', photoKeys: [expect.any(String)] },
  ]);
});

test('search forgives a typo, and the switch hides costs', async () => {
  const owner = await newCompany();
  await addItem(owner.api, 'Copper pipe', '18.50', { cost: '7.40' });
  await addItem(owner.api, 'Leak sensor', '249');
  await openApp('/pricebook', owner);
  await fill('Search the pricebook', 'pipe coper');
  await waitFor(() => expect(screen.queryByText('Leak sensor')).toBeNull());
  expect(screen.getByText('Cost $7.40 · 60%')).toBeOnTheScreen();

  await press('Hide costs', 'switch');
  expect(screen.queryByText(/7\.40/)).toBeNull();
  expect(screen.getByText('Copper pipe')).toBeOnTheScreen();
});

test('held tiles become a level set, whose prices change in bulk and back', async () => {
  const owner = await newCompany();
  await addItem(owner.api, 'Tank', '1000');
  await addItem(owner.api, 'Tankless', '3000');
  await openApp('/pricebook', owner);
  fireEvent(await find('button', 'Tankless, $3,000.00'), 'longPress');
  await press('Tank, $1,000.00', 'checkbox');
  await press('More for the selection');
  await press('Make a level set');
  await fill('Name', 'Water heater');
  await press('Save');
  expect(await find('button', 'Water heater, 2 levels, $1,000 – $3,000')).toBeOnTheScreen();

  await press('Pricebook tools');
  await press(/^Change prices/);
  await fill('Raise by', '10');
  await press('Change 2 prices');
  expect(await screen.findByText('$1,100 – $3,300')).toBeOnTheScreen();
  await synced();
  expect(await itemsOn(owner)).toMatchObject([{ price: '1100.00' }, { price: '3300.00' }]);

  await press('Undo');
  expect(await screen.findByText('$1,000 – $3,000')).toBeOnTheScreen();
  await synced();
  expect(await itemsOn(owner)).toMatchObject([{ price: '1000.00' }, { price: '3000.00' }]);
});

import { addEstimate, aLine, anOption } from '@crm/testkit/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { newCompany, openApp, restartApp, setConnected, synced } from '@testing/app';
import { press } from '@testing/controls';
import { network } from '@testing/network';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { unsentCount } from '@/offline/outbox';
import { getRecords } from '@/offline/records';

const type = (label, text) => {
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(screen.getByLabelText(label), text.slice(0, length));
  }
};
const total = (amount) => within(screen.getByTestId('footer-total')).findByText(amount);

async function openDraft(lines, prepare = async (_api) => undefined) {
  const owner = await newCompany();
  await prepare(owner.api);
  const { id } = await addEstimate(owner.api, { title: '', options: [anOption({ lines })] });
  await openApp(`/estimates/${id}`, owner);
  const saved = async () => {
    await screen.findByText('Saved');
    await synced();
    return owner.api.getEstimate({ params: { id } });
  };
  return { id, saved };
}

test('an empty draft opens on the picker, where a level set and an add-on make three options', async () => {
  const { saved } = await openDraft([], (api) => api.installStarter({ body: { starter: 'plumbing' } }));
  fireEvent.changeText(await screen.findByLabelText('Search the pricebook'), 'gas water heater');
  await press(/^Gas water heater, 3 levels/);
  await press(/^Leak sensor/, 'checkbox');
  await press('Done · 2 items');
  await press(/3 Best/, 'tab');
  expect(await total('$3,195.00')).toBeOnTheScreen();

  const { title, options } = await saved();
  expect(title).toBe('Gas water heater');
  expect(options.map(({ totals, addOns }) => [totals.total, addOns.length])).toEqual([
    ['1149.00', 1],
    ['1689.00', 1],
    ['3195.00', 1],
  ]);
});

test('a price and a quantity are typed key by key, and each undoes as one step', async () => {
  const { saved } = await openDraft([aLine()]);
  await press(/^Drywall patch/);
  type('Unit price', '45.50');
  type('Quantity', '2.5');
  await press('Done');
  expect(await total('$113.75')).toBeOnTheScreen();
  await press('Undo');
  expect(await total('$45.50')).toBeOnTheScreen();
  expect((await saved()).options[0].lines).toMatchObject([{ qty: '1', unitPrice: '45.50' }]);
});

test('a price is made negative without a minus key', async () => {
  const { saved } = await openDraft([aLine(), aLine({ name: 'Trade-in' })]);
  await press(/^Trade-in/);
  type('Unit price', '45.5');
  await press('Make negative');
  expect(screen.getByLabelText('Unit price')).toHaveDisplayValue('-45.50');
  await press('Done');
  expect((await saved()).total).toBe('954.50');
});

test('an edit goes to storage after its frame, with no wait for more edits', async () => {
  await openDraft([aLine()]);
  await press(/^Drywall patch/);
  await setConnected(false);
  type('Quantity', '3');
  await act(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn, 20))));
  expect(unsentCount()).toBe(1);
});

test('a draft whose save was refused can still be deleted', async () => {
  await openDraft([aLine()]);
  network.failNext(/^PUT/, { status: 422, message: 'Not this time' });
  await press(/^Drywall patch/);
  type('Quantity', '3');
  await press('Done');
  await screen.findByText('Needs attention');
  await press('More');
  await press('Delete draft');
  await screen.findByText('It can’t be brought back.');
  await press('Delete draft');
  await screen.findByText('Draft deleted');
  await synced();
  expect(getRecords('estimates')).toEqual([]);
});

test('a line is dragged to a new place', async () => {
  const { saved } = await openDraft(['Patch', 'Sand', 'Paint'].map((name) => aLine({ name })));
  await press('Arrange lines');
  const at = (pageY) => ({ nativeEvent: { pageX: 0, pageY, locationX: 0, locationY: 0 } });
  fireEvent(screen.getByTestId('drag Patch'), 'responderGrant', at(100));
  fireEvent(screen.getByTestId('drag Patch'), 'responderMove', at(900));
  fireEvent(screen.getByTestId('drag Patch'), 'responderRelease', at(900));
  await press('Done');
  expect((await saved()).options[0].lines.map(({ name }) => name)).toEqual(['Sand', 'Paint', 'Patch']);
});

test('an app that is killed without a connection reopens on the same draft, with its edits', async () => {
  const { id, saved } = await openDraft([aLine()]);
  await setConnected(false);
  await press(/^Drywall patch/);
  type('Quantity', '3');
  await press('Done');
  await screen.findByText('Saved on this device');

  // A killed app runs no clean-up, so what unmounting writes is taken back.
  const preferences = await AsyncStorage.getItem('preferences');
  await act(async () => screen.update(null));
  await AsyncStorage.setItem('preferences', preferences);
  await restartApp('/');
  expect(await screen.findByText('Saved on this device')).toBeOnTheScreen();
  expect(screen).toHavePathname(`/estimates/${id}`);
  await setConnected(true);
  expect((await saved()).total).toBe('3000.00');
});

test('a save that the device cannot store is shown, keeps the edit, and can be tried again', async () => {
  const { saved } = await openDraft([aLine()]);
  await press(/^Drywall patch/);
  const store = jest.mocked(AsyncStorage.multiSet);
  const working = store.getMockImplementation();
  store.mockRejectedValue(new Error('Disk full'));
  type('Quantity', '2');
  await press('Done');
  expect(await screen.findByText('Your last change isn’t saved')).toBeOnTheScreen();
  expect(await total('$2,000.00')).toBeOnTheScreen();

  store.mockImplementation(working);
  await press('Try again');
  expect((await saved()).total).toBe('2000.00');
});

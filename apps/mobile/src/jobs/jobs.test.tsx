import { addSignedJob } from '@crm/testkit/jobs';
import { newCompany, openApp, restartApp, setConnected, synced } from '@testing/app';
import { network } from '@testing/network';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('a job’s status and a draft change order wait offline, while completing needs a connection', async () => {
  const owner = await newCompany();
  const job = await addSignedJob(owner.api);
  await openApp('/jobs', owner);
  await setConnected(false);
  await press(/Hallway repair/);
  await press('On hold', 'radio');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Complete job' })).toBeDisabled());

  await press('Change orders', 'tab');
  await press('New change order');
  fireEvent.changeText(await screen.findByLabelText('What changes'), 'Move the outlet');
  fireEvent.changeText(screen.getByLabelText('Days added'), '1.5');
  await press('Save draft');
  expect(await screen.findByText('Enter a whole number of days')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Days added'), '-2');
  await press('Save draft');
  expect(await screen.findByText('Saves 2 days')).toBeOnTheScreen();

  await restartApp('/jobs');
  await setConnected(true);
  await synced();
  expect(await job.read()).toMatchObject({ status: 'on_hold' });
  expect((await owner.api.listChangeOrders()).items).toMatchObject([
    { number: 1, description: 'Move the outlet', daysAdded: -2, status: 'draft' },
  ]);
});

test('a payment whose reply is lost is recorded once, and a manager cannot refund it', async () => {
  const owner = await newCompany();
  const job = await addSignedJob(owner.api);
  await openApp(`/invoices/${(await job.invoice()).id}`, await owner.hire('manager'));
  await press('Record payment');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '200');
  network.failNext(/^POST .*payments/, 'lostReply');
  await press('Save payment');
  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  await press('Save payment');

  expect(await screen.findByRole('button', { name: 'Reverse' })).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save payment' })).toBeNull());
  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
  expect(await job.invoice()).toMatchObject({ balance: '300.00', payments: [{ amount: '200.00' }] });
});

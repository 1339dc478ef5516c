import { newCompany, openApp, restartApp, setConnected, synced } from '@testing/app';
import { press, see } from '@testing/controls';
import { screen, waitFor } from 'expo-router/testing-library';
import { useWorkspace } from '@/offline/workspace';

const stored = (count) =>
  waitFor(() => expect(useWorkspace.getState().workspace.device.stored.operations).toHaveLength(count));

test('a shift clocked offline survives a restart, and reaches the server with the phone’s times', async () => {
  const worker = await (await newCompany()).hire('field');
  await openApp('/timesheet', worker);
  await setConnected(false);
  await press('Clock in');
  await stored(1);

  await restartApp('/timesheet');
  await see('On the clock');
  expect(screen.queryByRole('button', { name: 'Clock in' })).toBeNull();
  await press('Clock out');
  await see('Off the clock');
  await press('Clock in');
  await stored(3);
  const taps = useWorkspace.getState().workspace.device.stored.operations.map(({ input }) => input.body.at);

  await setConnected(true);
  await synced();
  const { items } = await worker.api.listTimeEntries();
  expect(items).toHaveLength(2);
  expect(items).toContainEqual(expect.objectContaining({ clockIn: taps[0], clockOut: taps[1] }));
  expect(items).toContainEqual(expect.objectContaining({ clockIn: taps[2], clockOut: null }));
});

import { HOUR_HEIGHT } from '@crm/domain/visits/board';
import { addSignedJob } from '@crm/testkit/jobs';
import { addTask, addVisit } from '@crm/testkit/visits';
import { newCompany, openApp, restartApp, setConnected, synced } from '@testing/app';
import { press, see } from '@testing/controls';
import { act, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

test('a visit is dragged and another is booked offline, and both arrive after a restart', async () => {
  const owner = await newCompany();
  const jobId = (await addSignedJob(owner.api)).id;
  const memberIds = [owner.memberId];
  const visit = await addVisit(owner.api, { jobId, memberIds, start: '2030-03-05T15:00:00Z' });
  await openApp('/schedule?day=2030-03-05', owner);
  await screen.findByRole('button', { name: /^Hallway repair.*9:00 am – 11:00 am/ });
  await setConnected(false);

  const carried = { translationX: 0, translationY: 2 * HOUR_HEIGHT };
  act(() =>
    fireGestureHandler(getByGestureTestId(`visit-${visit.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...carried },
      { state: State.END, ...carried },
    ]),
  );
  await see('Moved to Tue, Mar 5, 11:00 am – 1:00 pm');

  await press('Book 3 pm, Unassigned');
  await press('Job or lead: Choose');
  await press(/Hallway repair/, 'radio');
  await press('Book visit');
  await screen.findByRole('button', { name: /3:00 pm – 4:00 pm, Unassigned, not synced yet/ });

  await restartApp('/today');
  await setConnected(true);
  await synced();
  expect((await owner.api.listVisits()).items).toMatchObject([
    { start: '2030-03-05T17:00:00.000Z', end: '2030-03-05T19:00:00.000Z', memberIds },
    { start: '2030-03-05T21:00:00.000Z', memberIds: [] },
  ]);
});

test('a field worker starts on Today, with the day’s visit and a task to tick', async () => {
  const owner = await newCompany();
  const worker = await owner.hire('field');
  const jobId = (await addSignedJob(owner.api)).id;
  const [start, end] = [-1, 1].map((days) => new Date(Date.now() + days * 86_400_000).toISOString());
  await addVisit(owner.api, { jobId, start, end, memberIds: [worker.memberId] });
  const task = await addTask(owner.api, { jobId, assigneeId: worker.memberId });
  await openApp('/', worker);

  await see('18 Alder Street');
  await press(task.text, 'checkbox');
  await see('Task done');
  await synced();
  expect(await owner.api.getTask({ params: task })).toMatchObject({ done: true });
});

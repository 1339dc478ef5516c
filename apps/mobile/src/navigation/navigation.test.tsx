import { wonDeal } from '@crm/testkit/deals';
import { newCompany, openApp, synced } from '@testing/app';
import { fill, press, see } from '@testing/controls';
import { screen } from 'expo-router/testing-library';

test('the menu leads an owner to clients, the inbox, messages, the team and settings', async () => {
  const owner = await newCompany();
  await wonDeal(owner.api);
  await openApp('/', owner);
  expect(await screen.findByRole('button', { name: /^Unpaid: \$300\.00/ })).toBeOnTheScreen();
  const visit = async (place) => {
    await press('Menu');
    await press(place);
  };

  await visit('Clients');
  await see('Owes $300.00');
  await press('Back');

  await press('Inbox, 1 unread');
  await press('Mark all read');
  await press('Back');

  await visit('Messages');
  await see(/^Your estimate from/);
  await press('Back');

  await visit('Team');
  await press(/Robin Hale/);
  await fill('Hourly cost', '45.');
  expect(screen.getByLabelText('Hourly cost')).toHaveDisplayValue('45.');
  await fill('Hourly cost', '45.50');
  await press('Save');
  await see(/\$45\.50 \/ hr/);
  await press('Back');

  await visit('Settings');
  await press(/Follow-ups and reminders/);
  await press('Remove On the due date');
  await synced();
  expect((await owner.api.getCompany()).reminderDays).toEqual([-3, 7]);
  expect((await owner.api.listInbox()).items[0].readAt).not.toBeNull();
});

test('a field worker is refused leads, and is offered neither them nor prices', async () => {
  const owner = await newCompany();
  await openApp('/leads', await owner.hire('field'));
  await see('Not available for your role');
  expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Today',
    'Jobs',
    'Timesheet',
  ]);
  await press('Menu');
  await fill('Search screens and settings', 'price');
  await see('No screen matches. Try another word.');
});

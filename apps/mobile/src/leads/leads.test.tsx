import { addLead } from '@crm/testkit/builders';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { newCompany, openApp, setConnected, synced } from '@testing/app';
import { fill, press, see } from '@testing/controls';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

test('a lead added offline opens at once and reaches the server later', async () => {
  const owner = await newCompany();
  await openApp('/leads', owner);
  await setConnected(false);
  await press('Add your first lead');
  await fill('Name', 'Dana Whitfield');
  await press('Save lead');
  await see('Enter a phone number or an email address');
  await fill('Phone', '(312) 555-0142');
  await press('Save lead');
  await see('Not synced yet');

  await setConnected(true);
  await synced();
  expect((await owner.api.listLeads()).items).toMatchObject([{ name: 'Dana Whitfield', stage: 'new' }]);
});

test('the phone’s date picker sets the follow-up day in the company’s time zone', async () => {
  const owner = await newCompany({ timezone: 'America/Chicago' });
  const { id } = await addLead(owner.api);
  await openApp(`/leads/${id}`, owner);
  await press(/^Next follow-up/);
  const picked = [{}, new Date('2031-07-01T12:00:00Z')];
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange(...picked));
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', ...picked);
    await press('Done');
  }

  await see('Jul 1, 2031');
  await synced();
  expect(await owner.api.getLead({ params: { id } })).toMatchObject({
    nextFollowUpAt: '2031-07-01T14:00:00.000Z',
  });
});

import { addEstimate, addLead, addPhoto, aLine, anOption, newId } from '@crm/testkit/builders';
import { newCompany, openApp, restartApp, setConnected, synced } from '@testing/app';
import { fill, press, see } from '@testing/controls';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

const layOut = (element, width, height) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { width, height } } });

/** The surface stands at 100, 200 on the screen. */
function drag(surface, [x, y], [toX, toY]) {
  const at = (pageX, pageY) => ({
    nativeEvent: { pageX: pageX + 100, pageY: pageY + 200, locationX: x, locationY: y },
  });
  fireEvent(surface, 'responderGrant', at(x, y));
  fireEvent(surface, 'responderMove', at(toX, toY));
  fireEvent(surface, 'responderRelease', at(toX, toY));
}

async function companyWithOffer(more = async () => ({})) {
  const owner = await newCompany();
  const addOns = [aLine({ name: 'Leak sensor', unitPrice: '249.00' })];
  const options = ['Good', 'Better', 'Best'].map((label, index) =>
    anOption({
      label,
      addOns,
      lines: [aLine({ name: `${label} heater`, unitPrice: `${index + 1}000`, unitCost: '500' })],
    }),
  );
  const { id } = await addEstimate(owner.api, { options, ...(await more(owner)) });
  return { owner, id, onServer: () => owner.api.getEstimate({ params: { id } }) };
}

test('a blocked estimate says why', async () => {
  const paymentSchedule = [1, 2, 3].map(() => ({
    id: newId(),
    name: 'Part',
    type: 'percent',
    value: '30',
    trigger: 'manual',
  }));
  const { owner, id } = await companyWithOffer(async () => ({ paymentSchedule }));
  await openApp(`/estimates/${id}`, owner);
  await press('Send');
  expect(await screen.findByRole('button', { name: 'Fix: Milestones must total 100%' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send estimate' })).toBeDisabled();
});

test('a send queued offline outlives a restart, and its link opens the phone’s composer', async () => {
  const { owner, id, onServer } = await companyWithOffer();
  await openApp(`/estimates/${id}`, owner);
  await setConnected(false);
  await press('Send');
  await press('Send estimate');
  await screen.findAllByText('Will send when online');

  await restartApp(`/estimates/${id}`);
  await see('Will send when online');
  await setConnected(true);
  await press('Activity: Sent');
  const openURL = jest.spyOn(jest.requireMock('expo-linking'), 'openURL').mockResolvedValue(true);
  await press('Text the link');
  const { portalUrl, revision } = await onServer();
  expect(revision).toBe(1);
  expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^sms:3125550142\?&body=/));
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining(encodeURIComponent(portalUrl)));
  await see('The first version');
});

test('Preview opens the server’s PDF in the in-app browser', async () => {
  const { owner, id } = await companyWithOffer();
  await openApp(`/estimates/${id}`, owner);
  await press('Preview');
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalled());
  expect(await (await fetch(openBrowserAsync.mock.calls[0][0])).text()).toMatch(/^%PDF/);
});

test('a drag on a photo becomes an arrow in fractions of it', async () => {
  const { owner, id, onServer } = await companyWithOffer(async ({ api }) => {
    const key = await addPhoto(api);
    return { photoKeys: [key], photoNotes: [{ key, caption: 'Flue', aspect: 2 }] };
  });
  await openApp(`/estimates/${id}/compare`, owner);
  await press('Photo 1');
  layOut(await screen.findByTestId('photo-stage'), 400, 600);
  drag(screen.getByTestId('markup-surface'), [40, 20], [900, 100]);
  await press('Done');
  await waitFor(async () =>
    expect((await onServer()).photoNotes[0].marks).toEqual([
      { kind: 'arrow', from: { x: 0.1, y: 0.1 }, to: { x: 1, y: 0.5 } },
    ]),
  );
});

test('the presentation comes back after a restart, and takes a drawn signature', async () => {
  const { owner, id, onServer } = await companyWithOffer();
  await openApp(`/estimates/${id}/compare`, owner);
  await see('Margin (staff only)');
  await press('Present');
  await see('Choose your option');

  await restartApp('/');
  await press(/Better/, 'radio');
  await press(/Leak sensor/, 'checkbox');
  expect(screen.queryByText(/margin/i)).toBeNull();
  await press('Review and sign');
  await fill('Your full name', 'Dana Whitfield');
  drag(screen.getByLabelText('Signature pad'), [20, 100], [300, 40]);
  await press(/^I accept/, 'checkbox');
  await press('Sign for $2,249.00');
  await see('Thank you, Dana Whitfield');
  expect(await onServer()).toMatchObject({ total: '2249.00', signature: { method: 'in_person' } });

  await press('Finish');
  await press('I’m Robin Hale');
  expect(await screen.findByRole('button', { name: 'Open job' })).toBeOnTheScreen();
});

test('the list starts an estimate with the defaults from Settings', async () => {
  const owner = await newCompany();
  await addLead(owner.api);
  await openApp('/settings/estimates', owner);
  await fill('Terms', 'One year on labor.');
  await press('Save');
  await see('Estimate defaults saved');

  await restartApp('/estimates');
  await press('Create your first estimate');
  await press(/Dana Whitfield/);
  await screen.findAllByText('Add from pricebook');
  await synced();
  const [{ id }] = (await owner.api.listEstimates({ query: {} })).items;
  expect(await owner.api.getEstimate({ params: { id } })).toMatchObject({ terms: 'One year on labor.' });
});

test('the company profile saves offline, and only what was changed', async () => {
  const owner = await newCompany();
  await openApp('/settings/company', owner);
  await setConnected(false);
  await owner.api.updateCompany({ body: { taxNumber: '12-3456789' } });
  await fill('Licence number', 'PL-20417');
  await press('Save');
  await see('Company profile saved');
  await setConnected(true);
  await synced();
  expect(await owner.api.getCompany()).toMatchObject({ licenceNumber: 'PL-20417', taxNumber: '12-3456789' });
});

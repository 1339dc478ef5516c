import { addEstimate, addLead, aLine, anOption, aPicture } from '@crm/testkit/builders';
import { button, dialog, field, heading, radio } from './support/controls';
import { footerTotal } from './support/editor';
import { expect, expectAccessible, test } from './support/fixtures';
import { addOffer, drawOn, sendInTwoTaps, topSheet } from './support/offers';

const byLink = { body: { channels: [] } };

test('two taps send by email and text, and each channel shows its result', async ({
  page,
  server,
  owner,
  open,
}) => {
  const { id } = await addOffer(owner);
  await open(`/estimates/${id}`);
  await button(page, 'Send').click();
  await expect(page.getByRole('checkbox', { name: 'Email' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Text message' })).toBeChecked();
  await field(page, 'Message').fill('Hi Dana, <b>three</b> choices');
  await expectAccessible(page);
  await button(page, 'Send estimate').click();

  await expect(page.getByTestId('message-results').getByText('Sent', { exact: true })).toHaveCount(2);
  const link = await page.getByTestId('portal-link').innerText();
  expect(server.mailbox.emails).toMatchObject([
    { to: 'dana@example.com', text: expect.stringContaining(link) },
  ]);
  expect(server.mailbox.texts).toMatchObject([{ text: expect.stringContaining('<b>three</b>') }]);
  await expectAccessible(page);
});

test.describe('on a server with no transports', () => {
  test.use({ env: { SMTP_URL: '', SMS_URL: '' }, permissions: ['clipboard-read', 'clipboard-write'] });

  test('nothing claims to have gone, and the link is passed on by hand', async ({ page, owner, open }) => {
    const { id } = await addOffer(owner);
    await open(`/estimates/${id}`);
    await button(page, 'Send').click();
    await expect(page.getByText('The server isn’t set up to send email')).toBeVisible();
    await button(page, 'Send estimate').click();

    await expect(page.getByText('No message has gone to Dana Whitfield yet')).toBeVisible();
    await button(page, 'Copy link').click();
    const { portalUrl } = await owner.api.getEstimate({ params: { id } });
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(portalUrl);
  });
});

test('the check leads to each fix, takes the tax rate, and keeps the typed message', async ({
  page,
  owner,
  open,
}) => {
  const lines = [aLine({ samplePrice: true }), aLine({ name: 'Haul away', unitPrice: '0.00' })];
  const { id } = await addEstimate(owner.api, { options: [anOption({ lines })] });
  await open(`/estimates/${id}`);
  await button(page, 'Send').click();
  await field(page, 'Message').fill('See you Monday');
  await field(page, 'Tax rate').fill('8');
  await field(page, 'Tax rate').fill('8.25');
  await expect(topSheet(page).getByText('$1,082.50')).toBeVisible();
  await button(page, 'Confirm: Drywall patch still has a sample price').click();
  await expect(topSheet(page).getByText('sample price')).toBeHidden();
  await expect(button(page, /^Share PDF: The link opens only/)).toBeVisible();

  await button(page, 'Fix: Haul away comes to $0.00').click();
  await expect(field(topSheet(page), 'Name')).toHaveValue('Haul away');
  await page.keyboard.press('Escape');
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('See you Monday');
  await button(page, 'Send estimate').click();
  await expect(heading(page, 'Estimate sent')).toBeVisible();
  expect(await owner.api.getEstimate({ params: { id } })).toMatchObject({ status: 'sent', total: '1082.50' });
  expect(await owner.api.getCompany()).toMatchObject({ taxes: [{ name: 'Sales tax', ratePercent: '8.25' }] });
});

test('offline, a send waits for its photo, can be cancelled, and goes as it was queued', async ({
  page,
  context,
  server,
  owner,
  open,
}) => {
  const { id } = await addOffer(owner);
  await open(`/estimates/${id}`);
  await button(page, 'Send').waitFor();
  await context.setOffline(true);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles({ name: 'site.jpg', mimeType: 'image/jpeg', buffer: await aPicture() });
  await button(page, 'Photo 1').waitFor();

  await button(page, 'Send').click();
  await expect(page.getByText('1 photo is not uploaded yet')).toBeVisible();
  await button(page, 'Send estimate').click();
  await button(dialog(page, 'Will send when online'), 'Cancel send').click();
  await expect(page.getByText('Will send when online')).toBeHidden();

  await sendInTwoTaps(page);
  await button(dialog(page, 'Will send when online'), 'Done').click();
  await expect(page.getByText('Will send when online')).toBeVisible();
  await button(page, 'Remove photo 1').click();
  await context.setOffline(false);

  await expect(page.getByText('Edits not sent yet')).toBeVisible();
  const { items } = await owner.api.listRevisions({ params: { id } });
  expect(items.map(({ content }) => content.photoKeys.length)).toEqual([1]);
  await server.deliver();
  expect(server.mailbox.emails).toHaveLength(1);
});

test('Preview and Share give the PDF of what is on screen', async ({ page, context, owner, open }) => {
  const { id } = await addOffer(owner);
  await open(`/estimates/${id}`);
  const pdf = context.waitForEvent(
    'response',
    (response) => response.headers()['content-type'] === 'application/pdf',
  );
  await button(page, 'Preview').click();
  expect((await pdf).status()).toBe(200);

  await button(page, 'Send').click();
  const download = page.waitForEvent('download');
  await button(page, 'Share PDF').click();
  expect((await download).suggestedFilename()).toMatch(/^Estimate \d+ Water heater replacement\.pdf$/);
});

test('activity shows the timeline and what changed, and extends and withdraws', async ({
  page,
  owner,
  open,
}) => {
  const { id, options } = await addOffer(owner);
  const params = { id };
  await owner.api.sendEstimate({ params, ...byLink });
  const { version } = await owner.api.getEstimate({ params });
  await owner.api.putEstimate({ params, body: { baseVersion: version, options: options.slice(0, 2) } });
  await open(`/estimates/${id}`);

  await button(page, 'Activity: Sent').click();
  await expect(page.getByText('The client still sees revision 1')).toBeVisible();
  await expect(page.getByText('Removed the option Best')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send again').click();
  await button(page, 'Send estimate').click();
  await button(dialog(page, 'Estimate sent'), 'Done').click();

  await button(page, 'Activity: Revision 2 sent').click();
  await expect(page.getByText('Removed the option Best')).toBeVisible();
  await expect(page.getByText('Email to dana@example.com')).toBeVisible();
  await button(page, 'Extend').click();
  await radio(page, '30 more days').click();
  await button(page, 'Extend estimate').click();

  await button(page, 'Activity: Extended').click();
  const firstLink = await page.getByTestId('portal-link').innerText();
  await button(page, 'Replace the link').click();
  await button(page, 'Replace link').click();
  await expect(page.getByTestId('portal-link')).not.toHaveText(firstLink);
  await button(page, 'Withdraw').click();
  await button(page, 'Withdraw estimate').click();
  await expect(page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toHaveText([
    /Withdrawn/,
    /Extended/,
    /Revision 2 sent/,
    /Sent/,
  ]);
});

test('an acceptance by phone is recorded as such, and leads to the job', async ({ page, owner, open }) => {
  const { id } = await addOffer(owner);
  await open(`/estimates/${id}`);
  await button(page, 'Send').click();
  await button(page, 'Record acceptance').click();
  await radio(page, 'By phone').click();
  await radio(page, /^Best/).click();
  await page.getByRole('checkbox', { name: 'Leak sensor' }).click();
  await button(page, 'Accept for $4,519.90').click();

  await expect(button(page, 'Activity: Accepted by phone by Dana Whitfield')).toBeVisible();
  await expect(footerTotal(page)).toContainText('$4,519.90');
  await button(page, 'Open job').click();
  await expect(page).toHaveURL(/\/jobs\//);
});

test('photos take marks, captions and an order, and the originals stay', async ({ page, owner, open }) => {
  const { id } = await addEstimate(owner.api, { leadId: (await addLead(owner.api)).id });
  await open(`/estimates/${id}`);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  const files = [await aPicture('#888', 800, 600), await aPicture('#468', 600, 900)];
  await (
    await chooser
  ).setFiles(files.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })));

  await button(page, 'Photo 2').click();
  const surface = page.getByTestId('markup-surface');
  await drawOn(surface, [0.1, 0.1], [0.5, 0.5]);
  await radio(page, 'Circle').click();
  await drawOn(surface, [0.4, 0.4], [0.8, 0.7]);
  await drawOn(surface, [0.1, 0.7], [0.3, 0.9]);
  await button(page, 'Undo last mark').click();
  await radio(page, 'Text').click();
  await field(page, 'Words on the photo').fill('<Rust>');
  await drawOn(surface, [0.5, 0.8]);
  await field(page, 'Caption').fill('Old flue');
  await button(page, 'Move earlier').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(button(page, 'Photo 1').getByTestId('photo-marks')).toHaveText('<Rust>');

  const near = (x: number, y: number) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });
  await expect(async () => {
    const { photoKeys, photoNotes } = await owner.api.getEstimate({ params: { id } });
    expect(photoKeys).toHaveLength(2);
    expect(photoNotes).toEqual([
      {
        key: photoKeys[0],
        caption: 'Old flue',
        aspect: expect.closeTo(2 / 3),
        marks: [
          { kind: 'arrow', from: near(0.1, 0.1), to: near(0.5, 0.5) },
          { kind: 'circle', from: near(0.4, 0.4), to: near(0.8, 0.7) },
          { kind: 'text', at: near(0.5, 0.8), text: '<Rust>' },
        ],
      },
    ]);
  }).toPass({ timeout: 20_000 });
});

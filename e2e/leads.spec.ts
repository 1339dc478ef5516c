import { addLead } from '@crm/testkit/builders';
import { button, dialog, field, heading, radio } from './support/controls';
import { expect, expectAccessible, test } from './support/fixtures';

const savedLead = async (owner) => (await owner.api.listLeads({ query: {} })).items[0];

test('a new lead needs a name and a way to reach them, and opens once saved', async ({
  page,
  open,
  owner,
}) => {
  await open('/leads');
  await button(page, 'Add your first lead').click();
  await button(page, 'Save lead').click();
  await expect(page.getByText('Enter a name')).toBeVisible();
  await field(page, 'Name').fill('Łucja Nguyễn');
  await button(page, 'Save lead').click();
  await expect(page.getByText('Enter a phone number or an email address')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Email').fill('lucja@example.com');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await radio(page, 'Referral').click();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Łucja Nguyễn');

  await button(page, 'Save lead').click();
  await expect(button(page, 'Create estimate')).toBeVisible();
  await expect
    .poll(() => savedLead(owner))
    .toMatchObject({ name: 'Łucja Nguyễn', source: 'Referral', phone: null });
  await expectAccessible(page);
  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('nguyen');
  await expect(button(page, /Łucja Nguyễn/)).toBeVisible();
  await expectAccessible(page);
});

test.describe('on a device far from the company’s time zone', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('stage, follow-up, notes and the reason for a loss reach the server', async ({
    page,
    open,
    owner,
  }) => {
    const { id } = await addLead(owner.api);
    await open(`/leads/${id}`);
    await radio(page, 'Contacted').click();
    await page.getByLabel('Next follow-up').fill('2031-07-01');
    await field(page, 'Notes').fill('Side door. Dog is friendly.');
    await button(page, 'Save notes').click();
    await expect
      .poll(() => savedLead(owner))
      .toMatchObject({
        stage: 'contacted',
        nextFollowUpAt: '2031-07-01T14:00:00.000Z',
        notes: 'Side door. Dog is friendly.',
      });
    await expect(page.getByLabel('Next follow-up')).toHaveValue('2031-07-01');

    await button(page, 'Mark lost').click();
    const sheet = page.getByRole('dialog');
    await button(sheet, 'Mark lost').click();
    await expect(sheet.getByText('Say why the lead was lost')).toBeVisible();
    await radio(sheet, 'Price').click();
    await expectAccessible(page);
    await button(sheet, 'Mark lost').click();
    await expect.poll(() => savedLead(owner)).toMatchObject({ stage: 'lost', lostReason: 'Price' });

    await button(page, 'Back').click();
    await radio(page, 'New, 0').click();
    await expect(page.getByText('No leads match')).toBeVisible();
    await radio(page, 'Lost, 1').click();
    await expect(button(page, /Dana Whitfield/)).toBeVisible();
  });
});

test('an edit asks before it is dropped, and leaves a colleague’s change alone', async ({
  page,
  open,
  owner,
}) => {
  const { id } = await addLead(owner.api);
  await open(`/leads/${id}`);
  await button(page, 'Edit lead').click();
  await field(page, 'Address').fill('2 Birch Road');
  await page.keyboard.press('Escape');
  await button(dialog(page, 'Discard your changes?'), 'Keep editing').click();
  await owner.api.putLead({ params: { id }, body: { phone: '312 555 0100' } });
  await button(dialog(page, 'Edit lead'), 'Save').click();
  await expect.poll(() => savedLead(owner)).toMatchObject({ address: '2 Birch Road', phone: '312 555 0100' });
  await expect(heading(page, 'Edit lead')).toBeHidden();
});

test('a long list keeps its place while a lead is open, and follows fast typing', async ({
  page,
  open,
  owner,
}) => {
  for (let n = 0; n < 40; n++) await addLead(owner.api, { name: `Lead ${n} of many` });
  await open('/leads');
  await button(page, /Lead 39 of/).hover();
  const farDown = button(page, /Lead 15 of/);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(farDown).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await farDown.click();
  await radio(page, 'Contacted').click();
  await button(page, 'Back').click();
  await expect(farDown).toBeInViewport();
  await expect(farDown).toContainText('Contacted');

  for (const query of ['39 of', 'zzz', 'many', '7 of many']) {
    await page.getByRole('searchbox').clear();
    await page.getByRole('searchbox').pressSequentially(query);
  }
  await expect(button(page, /of many/)).toHaveCount(4);
  await expect(button(page, /Lead 37 of/)).toBeInViewport();
});

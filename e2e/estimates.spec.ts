import { contentOf } from '@crm/domain/estimates/content';
import cases from '../packages/domain/src/fixtures/estimates.json' with { type: 'json' };
import { formatMoney } from '@crm/domain/money';
import { addEstimate, addLead, aLine, anOption, aPicture, newId } from '@crm/testkit/builders';
import type { Page } from '@playwright/test';
import { button, field, heading, radio } from './support/controls';
import { footerTotal } from './support/editor';
import { expect, expectAccessible, test } from './support/fixtures';
import { addOffer, topSheet } from './support/offers';

const TWO_YEARS_MS = 730 * 86_400_000;

const cards = (page: Page) => page.getByTestId('estimate-card').filter({ visible: true });
const search = (page: Page) => page.getByRole('searchbox', { name: 'Search estimates' });

test('the list filters, searches, duplicates and deletes a draft', async ({ page, owner, open }) => {
  const { id } = await addOffer(owner);
  await owner.api.sendEstimate({ params: { id }, body: { channels: [] } });
  await addEstimate(owner.api, { leadId: (await addLead(owner.api, { name: 'Zoë Nguyễn' })).id });
  await open('/estimates?status=open');
  await expect(cards(page)).toHaveText([/Sent.*Water heater replacement.*\$1,995\.40Lowest of 3 options/]);
  await radio(page, 'All, 2').click();
  await expectAccessible(page);
  await search(page).fill('zoe');
  await expect(cards(page)).toHaveText([/Hallway repair/]);
  await button(page, 'Actions for Hallway repair').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete draft').click();
  await expect(page.getByText('No estimates match')).toBeVisible();

  await search(page).clear();
  await button(page, 'Actions for Water heater replacement').click();
  await expect(button(page, 'Delete')).toBeHidden();
  await button(page, 'Duplicate for someone else').click();
  await button(page, /Zoë Nguyễn/).click();
  await expect(footerTotal(page)).toContainText('$1,995.40');
  await expect
    .poll(async () => (await owner.api.listEstimates({ query: {} })).items.map(({ status }) => status))
    .toEqual(['draft', 'sent']);
});

test('an estimate closed years ago is found on the server', async ({ page, server, owner, open }) => {
  const params = { id: (await addOffer(owner)).id };
  await owner.api.sendEstimate({ params, body: { channels: [] } });
  await owner.api.withdrawEstimate({ params });
  server.clock.advance(TWO_YEARS_MS);
  await page.clock.setSystemTime(server.clock.now());
  await open('/estimates');
  await expect(page.getByText('No estimates yet')).toBeVisible();
  await button(page, 'Find older estimates').click();
  await expect(cards(page)).toHaveText([/Withdrawn.*Water heater replacement/]);
  await button(page, 'Actions for Water heater replacement').click();
  await button(page, /^Duplicate for/).click();
  await expect(footerTotal(page)).toContainText('$1,995.40');
});

test('the list and the editor agree to the cent on the worked cases', async ({ page, owner, open }) => {
  const withId = <Part>(part: Part) => ({ ...part, id: newId() });
  const expected = new Map([['Both taxes', '$160.97']]);
  await addEstimate(owner.api, {
    title: 'Both taxes',
    taxes: [
      { name: 'GST', ratePercent: '5' },
      { name: 'QST', ratePercent: '9.975' },
    ],
    options: [anOption({ lines: [aLine({ unitPrice: '140.00' })] })],
  });
  for (const { title, taxes, options, right } of cases) {
    const made = options.map((option) =>
      withId({ ...option, lines: option.lines.map(withId), addOns: option.addOns.map(withId) }),
    );
    for (const { option, total } of right.filter(({ addOns }) => addOns.length === 0)) {
      const recommendedOptionId = made.find(({ label }) => label === option)?.id;
      await addEstimate(owner.api, {
        title: `${title} as ${option}`,
        taxes,
        options: made,
        recommendedOptionId,
      });
      expected.set(`${title} as ${option}`, formatMoney(total));
    }
  }

  await open('/estimates');
  for (const [title, total] of expected) {
    await search(page).fill(title);
    const card = cards(page).filter({ hasText: title });
    await expect(card).toContainText(total);
    await card.getByText(title).click();
    await expect(footerTotal(page)).toContainText(total);
    await button(page, 'Back').click();
  }
});

test('a new estimate starts from a template, for a lead added on the spot', async ({ page, owner, open }) => {
  const content = contentOf(await addOffer(owner));
  await owner.api.putTemplate({ params: { id: newId() }, body: { name: 'Heater swap', content } });
  await open('/estimates/new');
  await radio(page, 'Heater swap').click();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('Marcus Oye');
  await button(page, 'Add a lead').click();
  await button(page, 'Save and continue').click();
  await expect(page.getByText('Enter a phone number or an email address')).toBeVisible();
  await field(page, 'Phone').fill('312 555 0177');
  await button(page, 'Save and continue').click();
  await expect(footerTotal(page)).toContainText('$1,995.40');
  await expect(page.getByText('Marcus Oye').filter({ visible: true })).toBeVisible();
});

test('settings fill the next estimate, and a wrong value is marked beside its field', async ({
  page,
  owner,
  open,
}) => {
  await open('/settings/company');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add logo').click();
  await (await chooser).setFiles({ name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await aPicture() });
  await field(page, 'Licence number').fill('PL-20417');
  await field(page, 'Email').fill('office at hale');
  await radio(page, 'CAD').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Enter an email address, like name@example.com')).toBeVisible();
  await field(page, 'Email').fill('office@example.com');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.api.getCompany())
    .toMatchObject({ currency: 'CAD', licenceNumber: 'PL-20417', logoKey: expect.any(String) });

  await page.goto('/settings/estimates');
  await button(page, 'GST 5% + QST 9.975%').click();
  await field(page, 'Margin floor').fill('35');
  await field(page, 'Valid for').fill('soon');
  await field(page, 'Terms').fill('One year on labor.');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a whole number of days')).toBeVisible();
  await field(page, 'Valid for').fill('14');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.api.getCompany())
    .toMatchObject({ validityDays: 14, marginFloorPercent: '35' });

  await page.goto(`/estimates/new?leadId=${(await addLead(owner.api)).id}`);
  await expect(heading(topSheet(page), 'Add from pricebook')).toBeVisible();
  await expect.poll(async () => (await owner.api.listEstimates({ query: {} })).items).toHaveLength(1);
  const [{ id }] = (await owner.api.listEstimates({ query: {} })).items;
  expect(await owner.api.getEstimate({ params: { id } })).toMatchObject({
    terms: 'One year on labor.',
    taxes: [{ name: 'GST' }, { name: 'QST' }],
  });
});

test('the currency is refused beside its field while an estimate is open', async ({ page, owner, open }) => {
  const { id } = await addOffer(owner);
  await owner.api.sendEstimate({ params: { id }, body: { channels: [] } });
  await open('/settings/company');
  await radio(page, 'CAD').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: /currency/i })).toBeVisible();
  expect(await owner.api.getCompany()).toMatchObject({ currency: 'USD' });
});

import { aPicture } from '@crm/testkit/builders';
import { button, dialog, field } from './support/controls';
import { addTieredEstimate, done, expectSaved, optionTab, optionTotals, row } from './support/editor';
import { expect, test } from './support/fixtures';

test('a shared line is edited once, leaves an option, splits off and becomes an add-on', async ({
  page,
  owner,
  open,
}) => {
  await open(`/estimates/${(await addTieredEstimate(owner)).id}`);
  await row(page, 'Labor').click();
  await field(page, 'Quantity').fill('5 1/2');
  await expect(page.getByText('= 5.5')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Best' }).click();
  await done(page);
  await expect(optionTotals(page)).toHaveText(['$1,650.00', '$2,650.00', '$3,100.00']);

  await row(page, 'Labor, 5.5 hr × $100.00, $550.00, in option 1 and 2').click();
  await button(page, 'Split off for Good only').click();
  await field(page, 'Quantity').fill('1');
  await done(page);
  await expect(optionTotals(page)).toHaveText(['$1,200.00', '$2,650.00', '$3,100.00']);

  await row(page, 'Pipe').click();
  await page.getByRole('switch', { name: 'Optional add-on' }).click();
  await done(page);
  await expect(row(page, 'Pipe')).toContainText('+$100.00');
  await expect(optionTotals(page)).toHaveText(['$1,100.00', '$2,550.00', '$3,000.00']);

  await row(page, 'Labor').click();
  await button(page, 'Remove line').click();
  await expect(optionTotals(page).first()).toHaveText('$1,000.00');
  await button(page.getByRole('banner').or(page.locator('body')), 'Undo')
    .first()
    .click();
  await expect(optionTotals(page).first()).toHaveText('$1,100.00');
});

test('lines are put in sections, dragged and moved by their arrows, in every option', async ({
  page,
  owner,
  open,
}) => {
  const { id } = await addTieredEstimate(owner);
  await open(`/estimates/${id}`);
  await row(page, 'Pipe').click();
  await field(page, 'Section').fill('Basement');
  await button(page, 'Use this section').click();
  await done(page);

  await button(page, 'Arrange lines').click();
  await page.getByTestId('drag Pipe').click({ trial: true });
  await page.getByTestId('drag Labor').dragTo(page.getByTestId('drag Pipe'));
  await button(page, 'Move Good heater down').click();
  await button(page, 'Rename Basement').click();
  await field(page, 'Section name').fill('Cellar');
  await button(page, 'Rename').click();
  await expect(dialog(page, 'Rename section')).toBeHidden();
  await done(page);

  await expect(page.getByRole('heading', { name: 'Cellar' }).locator('..')).toContainText('$1,500.00');
  await expectSaved(page);
  const { options } = await owner.api.getEstimate({ params: { id } });
  expect(
    options.slice(0, 2).map(({ lines }) => lines.map(({ name, section }) => `${section ?? ''}/${name}`)),
  ).toEqual([
    ['Cellar/Good heater', 'Cellar/Pipe', 'Cellar/Labor'],
    ['/Better heater', 'Cellar/Pipe', 'Cellar/Labor'],
  ]);
});

test('a measurement gives quantities with waste and coverage, and updates every option', async ({
  page,
  owner,
  open,
}) => {
  await open(`/estimates/${(await addTieredEstimate(owner)).id}`);
  await row(page, 'Pipe').click();
  await button(page, 'New measurement').click();
  await field(page, 'Size').fill('2 × (12 + 14) × 8');
  await button(page, 'Save measurement').click();
  await expect(page.getByText('Name the measurement')).toBeVisible();
  await field(page, 'What you measured').fill('Walls');
  await button(page, 'Save measurement').click();
  await expect(field(page, 'Quantity')).toHaveValue('416');
  await field(page, 'Waste').fill('10');
  await field(page, 'Coverage').fill('350');
  await page.getByRole('switch', { name: 'Round up' }).click();
  await expect(field(page, 'Quantity')).toHaveValue('2');
  await done(page);

  await row(page, 'Measurements').click();
  await row(dialog(page, 'Measurements'), 'Walls').click();
  await field(page, 'Size').fill(`87' 6" × 8`);
  await button(page, 'Save measurement').click();
  await expect(dialog(page, 'Measurement')).toBeHidden();
  await done(page);
  await expect(row(page, 'Pipe, 3 ft × $10.00 · from Walls')).toBeVisible();
  await expect(optionTotals(page)).toHaveText(['$1,430.00', '$2,430.00', '$3,430.00']);
});

test('an option is described, pictured, recommended, removed and copied', async ({ page, owner, open }) => {
  const { id } = await addTieredEstimate(owner);
  await open(`/estimates/${id}`);
  await optionTab(page, 'Best').click();
  await button(page, 'Edit Best').click();
  await button(page, 'Remove this option').click();
  await expect(optionTotals(page)).toHaveCount(2);

  await button(page, 'Edit Good').click();
  await button(page, 'Copy as a new option').click();
  const third = dialog(page, 'Option 3');
  await field(third, 'Label').fill('<b>Deluxe</b>');
  await field(third, 'Description').fill('With the longest warranty');
  await page.getByRole('switch', { name: 'Recommended' }).click();
  const chooser = page.waitForEvent('filechooser');
  await row(third, 'Add photo').click();
  await (await chooser).setFiles({ name: 'cover.jpg', mimeType: 'image/jpeg', buffer: await aPicture() });
  await expect(third.locator('img')).toBeVisible();
  await done(page);

  await expect(optionTab(page, '<b>Deluxe</b> ★')).toContainText('$1,500.00');
  await expectSaved(page);
  const { options, recommendedOptionId } = await owner.api.getEstimate({ params: { id } });
  expect(options[2]).toMatchObject({
    id: recommendedOptionId,
    description: 'With the longest warranty',
    photoKeys: [expect.any(String)],
  });
});

import type { Page } from '@playwright/test';
import { button } from './support/controls';
import { done, footerTotal, row } from './support/editor';
import { expect, test } from './support/fixtures';
import { addOffer } from './support/offers';

/** Amounts that break over two lines, or reach past their box or the screen. */
const spoiltAmounts = (page: Page) =>
  page
    .getByText(/^\+?\$[\d,.]+$/)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.flatMap((element) => {
        const range = document.createRange();
        range.selectNodeContents(element);
        const { left, right, height } = range.getBoundingClientRect();
        const box = element.parentElement.getBoundingClientRect();
        const isBroken = height > 1.5 * Number.parseFloat(getComputedStyle(element).fontSize);
        return isBroken || left < box.left - 1 || right > Math.min(box.right + 1, innerWidth)
          ? element.textContent
          : [];
      }),
    );

test('with the browser’s text doubled, the builder’s text is too, and every amount stays whole', async ({
  page,
  context,
  owner,
  open,
}) => {
  const { id } = await addOffer(owner, { taxes: [{ name: 'Sales tax', ratePercent: '100' }] });
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await open(`/estimates/${id}`);
  await expect(page.getByText('Install labor')).toHaveCSS('font-size', '28px');
  await expect(footerTotal(page)).toBeInViewport();
  expect(await spoiltAmounts(page)).toEqual([]);

  await row(page, 'Install labor').click();
  await page.getByText('Amount', { exact: true }).waitFor();
  expect(await spoiltAmounts(page)).toEqual([]);
  await done(page);

  await button(page, 'Compare').click();
  await page.getByText('What differs').waitFor();
  expect(await spoiltAmounts(page)).toEqual([]);

  await button(page, 'Present').click();
  await expect(button(page, 'Review and sign')).toBeInViewport();
  expect(await spoiltAmounts(page)).toEqual([]);
});

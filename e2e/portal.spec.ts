import { addPhoto, aLine, anOption } from '@crm/testkit/builders';
import { addSentEstimate, aSignature, threeOptions } from '@crm/testkit/estimates';
import { expect, expectAccessible, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });
const option = (page, label) => page.getByRole('radio', { name: new RegExp(`^${label}`) });
const standingTotal = (page) => page.getByRole('status');

async function draw(page) {
  const pad = page.getByRole('img', { name: 'Draw your signature here' });
  await pad.hover({ position: { x: 30, y: 90 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 180, y + 60, { steps: 8 });
  await page.mouse.up();
}

async function fillSignature(page) {
  await button(page, 'Review and sign').click();
  await page.getByLabel('Your full name').fill('Dana Whitfield');
  await draw(page);
  await page.getByLabel('I accept').check();
}

const overflow = (page) =>
  page.evaluate(() =>
    Math.max(
      ...[document.documentElement, ...document.querySelectorAll('dialog[open]')].map(
        (box) => box.scrollWidth - box.clientWidth,
      ),
    ),
  );

test('a client chooses, ticks and signs, with prices hidden and totals live', async ({
  page,
  owner: { api },
}) => {
  const { estimate: params, portalUrl } = await addSentEstimate(api, {
    ...threeOptions(),
    priceDisplay: 'total',
  });
  await page.goto(portalUrl);
  await expect(option(page, 'Better')).toBeChecked();
  await expect.poll(async () => (await api.getEstimate({ params })).status).toBe('viewed');

  await option(page, 'Best').check();
  await expect(standingTotal(page)).toContainText('$4,499.95');
  await page.getByRole('checkbox', { name: 'Leak sensor' }).check();
  await option(page, 'Better').check();
  await expect(standingTotal(page)).toHaveText('$3,139.25 with tax · $941.78 due on signing');

  await fillSignature(page);
  await button(page, 'Sign for $3,139.25').click();
  await page.getByRole('link', { name: 'Contract' }).click();
  await expect(page.getByRole('heading', { name: 'You chose Better' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Signature of Dana Whitfield' })).toBeVisible();
  await expectAccessible(page);
  expect(await api.getEstimate({ params })).toMatchObject({ status: 'signed', total: '3139.25' });
});

test('says what is missing, and loses nothing to a lost connection or a revision', async ({
  page,
  context,
  owner: { api },
}) => {
  const { estimate: params, portalUrl } = await addSentEstimate(api);
  await page.goto(portalUrl);
  await option(page, 'Good').check();
  await button(page, 'Review and sign').click();
  await button(page, 'Sign for').click();
  await expect(page.getByLabel('Your full name')).toBeFocused();
  await expect(page.getByLabel('Your full name')).toHaveAccessibleDescription('Enter your full name');
  await expect(page.getByText('Draw your signature, or use your typed name')).toBeVisible();
  await button(page, 'Close').click();

  await fillSignature(page);
  await context.setOffline(true);
  await button(page, 'Sign for').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');
  await context.setOffline(false);

  await api.putEstimate({ params, body: { taxes: [], baseVersion: 1 } });
  await api.sendEstimate({ params, body: { channels: [] } });
  await button(page, 'Sign for').click();
  await expect(page.getByRole('alert')).toContainText('revised since you opened it');
  await button(page, 'Show the latest').click();
  await expect(standingTotal(page)).toContainText('$2,111.00');
  await button(page, 'Review and sign').click();
  await expect(page.getByLabel('Your full name')).toHaveValue('Dana Whitfield');
  await page.getByLabel('Use my typed name').check();
  await page.getByLabel('I accept').check();
  await button(page, 'Sign for $2,111.00').click();
  await expect(page.getByText(/Contract 1001 · signed/)).toBeVisible();
});

test('keeps a choice made before the script arrived', async ({ page, owner }) => {
  const { portalUrl } = await addSentEstimate(owner.api);
  const script = page.waitForRequest(/portal\.js/);
  const held = [];
  await page.route(/portal\.js/, (route) => void held.push(route));
  await page.goto(portalUrl, { waitUntil: 'commit' });
  await script;
  await option(page, 'Best').check();
  await held[0].continue();
  await expect(standingTotal(page)).toContainText('$4,499.95');
});

test('a hidden tab and a staff preview are not views', async ({ page, owner: { api } }) => {
  const { estimate: params, portalUrl } = await addSentEstimate(api);
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await page.goto((await api.getEstimatePreviewUrl({ params })).url);
  await fillSignature(page);
  await button(page, 'Sign for').click();
  await expect(page.getByRole('alert')).toContainText('This is a preview');

  await page.addInitScript(() =>
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', writable: true }),
  );
  await page.goto(portalUrl);
  await option(page, 'Best').check();
  await expect(standingTotal(page)).toContainText('$4,499.95');
  expect(posts).toEqual([]);
  await page.evaluate(() =>
    Object.assign(document, { visibilityState: 'visible' }).dispatchEvent(new Event('visibilitychange')),
  );
  await expect.poll(async () => (await api.getEstimate({ params })).status).toBe('viewed');
});

test('a declined, withdrawn or expired estimate says so and cannot be signed', async ({
  page,
  server,
  owner: { api },
}) => {
  const [declined, withdrawn, expired] = [
    await addSentEstimate(api),
    await addSentEstimate(api),
    await addSentEstimate(api),
  ];
  await page.goto(declined.portalUrl);
  await button(page, 'Decline').click();
  await page.getByLabel('Your reason').fill('Moving house');
  await button(page, 'Decline estimate').click();
  await expect(page.getByText('You declined this estimate')).toBeVisible();
  expect((await api.getEstimate({ params: declined.estimate })).timeline.at(-1).detail).toBe('Moving house');

  await api.withdrawEstimate({ params: withdrawn.estimate });
  server.clock.advance(32 * 86_400_000);
  for (const [{ portalUrl }, notice] of [
    [withdrawn, 'was withdrawn'],
    [expired, 'has expired'],
  ]) {
    await page.goto(portalUrl);
    await expect(page.getByText(`This estimate ${notice}`)).toBeVisible();
    await expect(button(page, 'Review and sign')).toHaveCount(0);
  }
});

test('photos open in a viewer with their captions and marks', async ({ page, owner: { api } }) => {
  const [site, sill] = [await addPhoto(api), await addPhoto(api)];
  const { portalUrl } = await addSentEstimate(api, {
    options: [anOption({ lines: [aLine({ name: 'Sill', photoKeys: [sill] })] })],
    photoKeys: [site],
    photoNotes: [
      { key: site, caption: 'North wall', marks: [{ kind: 'text', at: { x: 0.5, y: 0.5 }, text: 'Rot' }] },
    ],
  });
  await page.goto(portalUrl);
  await page.getByRole('link', { name: 'Photo 1 of Sill' }).click();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  await button(viewer, 'Next photo').click();
  await expect(viewer).toContainText(/2 of 2.*Rot.*North wall/);
  await expect(viewer.getByRole('img', { name: 'North wall' })).toHaveJSProperty('naturalWidth', 800);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
});

test('holds at 320 wide with large text, in light and dark, and stands side by side when wide', async ({
  page,
  server,
  owner,
}) => {
  const { estimate, link, portalUrl } = await addSentEstimate(owner.api, {
    ...threeOptions(),
    terms: 'W'.repeat(200),
  });
  const openLarge = async (address) => {
    await page.goto(address);
    await page.addStyleTag({ content: 'html{font-size:150%}' });
  };
  await page.setViewportSize({ width: 320, height: 640 });
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await openLarge(portalUrl);
    await page.getByText('Compare side by side').click();
    await expectAccessible(page);
    await button(page, 'Review and sign').click();
    await expectAccessible(page);
    expect(await overflow(page)).toBe(0);
    const heights = await page
      .locator('button:visible, summary:visible, a:visible, label:visible')
      .evaluateAll((targets) => targets.map((target) => target.offsetHeight));
    expect(Math.min(...heights)).toBeGreaterThanOrEqual(44);
  }

  await page.setViewportSize({ width: 1280, height: 800 });
  const tops = await page.locator('.option').evaluateAll((cards) => cards.map((card) => card.offsetTop));
  expect(tops).toEqual([tops[0], tops[0], tops[0]]);

  await server.visitor.signEstimate({ params: link, body: aSignature(estimate) });
  await page.setViewportSize({ width: 320, height: 640 });
  await openLarge(`${portalUrl}?tab=contract`);
  expect(await overflow(page)).toBe(0);
});

import { applyFilters, button, cards, openFeed, readWholeFeed } from './support/feed';
import { expect, test } from './support/test';

const chip = (page, label) => button(page, `Remove filter: ${label}`);
const option = (page, name) => page.getByRole('radio', { name, exact: true });
const tickBox = (page, name) => page.getByRole('checkbox', { name, exact: true });

test.beforeEach(({ page }) => openFeed(page));

test('check 2: with the Military filter, every card shows the military family', async ({ page }) => {
  await applyFilters(page, async () => {
    await tickBox(page, 'Military').click();
    for (const rule of ['On station', 'High flyer', 'Rare type'])
      await expect(tickBox(page, rule)).toBeChecked();
  });

  await expect(chip(page, 'Military')).toBeVisible();
  expect(new Set((await readWholeFeed(page)).map(([family]) => family))).toEqual(new Set(['Military']));

  await page.reload();
  await chip(page, 'Military').click();
  await expect(page.getByTestId('event-family').getByText('Airport').first()).toBeVisible();
});

test('check 3: Near me without permission reverts to Anywhere, with a notice', async ({ page }) => {
  await button(page, 'Filters').click();
  await option(page, 'Near me').click();

  await expect(page.getByRole('alert')).toContainText('Location permission is off');
  await expect(option(page, 'Anywhere')).toBeChecked();
});

test('Near me sends a position rounded to 0.1°, and shows what happened there', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.47712, longitude: -0.46139 });
  const asked = page.waitForRequest((request) => request.postData()?.includes('circle'));

  await applyFilters(page, async () => {
    await option(page, 'Near me').click();
    await option(page, '50 km').click();
  });

  expect((await asked).postDataJSON().filter.area).toEqual({
    kind: 'circle',
    lat: 51.5,
    lon: -0.5,
    radiusKm: 50,
  });
  await expect(chip(page, 'Near me · 50 km')).toBeVisible();
  await expect(cards(page).first()).toContainText('United Kingdom');
});

test('Home airport asks for one first, and Settings then shows it', async ({ page }) => {
  await applyFilters(page, async () => {
    await option(page, 'Home airport').click();
    await page.getByRole('textbox').fill('lhr');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Heathrow/ })
      .click();
  });

  await expect(chip(page, 'Heathrow · 100 km')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('LHR · EGLL')).toBeVisible();
});

test('a filter that nothing matches offers Reset', async ({ page }) => {
  await applyFilters(page, async () => {
    await option(page, 'Countries').click();
    await page.getByRole('textbox', { name: 'Search countries' }).fill('SÃO tome');
    await page.getByRole('checkbox', { name: /Tom[eé]/ }).click();
    await tickBox(page, 'Helicopters').click();
  });
  await expect(page.getByText('Nothing matches these filters')).toBeVisible();

  await button(page, 'Reset').click();
  await expect(cards(page).first()).toBeVisible();
});

test('routine events stay hidden until their chip is removed', async ({ page }) => {
  await applyFilters(page, async () => {
    await tickBox(page, 'Go-around').click();
    await tickBox(page, 'General aviation').click();
  });
  await expect(page.getByText('Nothing matches these filters')).toBeVisible();

  await chip(page, 'Routine events hidden').click();
  await expect(cards(page).first()).toContainText('Routine');
});

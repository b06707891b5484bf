import { applyFilters, button, cards, openFeed } from './support/feed';
import { expect, test } from './support/test';

test('metric units reach the feed, and outlast a restart', async ({ page }) => {
  await openFeed(page);
  await applyFilters(page, () => page.getByRole('checkbox', { name: 'Unusual', exact: true }).click());
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'm', exact: true }).click();
  await page.getByRole('radio', { name: 'km/h' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(cards(page).getByText('km/h ground speed').first()).toBeVisible();

  await page.reload();
  await expect(cards(page).getByText('km/h ground speed').first()).toBeVisible();
  await expect(cards(page).getByText(/\d\s(ft|kt)\b/)).toHaveCount(0);
});

test('Settings carries the safety notice, and credits the sources', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByText('Not a navigation or safety service')).toBeVisible();

  await button(page, 'Credits and licences').click();
  await expect(page.getByText('Simulated sky')).toBeVisible();
  await expect(page.getByRole('link', { name: /OurAirports/ })).toContainText('ODbL');
});

import { expect } from '@playwright/test';

export const cards = (page) => page.getByTestId('event-card');
export const button = (page, name) => page.getByRole('button', { name, exact: true });

export async function openFeed(page) {
  await page.goto('/');
  await expect(cards(page).first()).toBeVisible();
}

/** Opens Filters, runs `choose` there, and applies. */
export async function applyFilters(page, choose) {
  await button(page, 'Filters').click();
  await choose();
  await button(page, 'Apply').click();
}

/** Scrolls the feed to its end, and gives the lines of text of every card on the way. */
export async function readWholeFeed(page) {
  const seen = new Map();
  const readOn = async () => {
    const atEnd = await page.getByText(/That’s everything/).isVisible();
    const stillMoves = await page.getByTestId('card-list').evaluate((list) => {
      const before = list.scrollTop;
      list.scrollTop += 2_500;
      return list.scrollTop > before;
    });
    const texts = await page.evaluate(() =>
      [...document.querySelectorAll('[data-testid=event-card]')].map((card) => card.innerText),
    );
    for (const text of texts) seen.set(text.replace(/.* ago|just now/, ''), text.split('\n'));
    return atEnd && !stillMoves;
  };
  await expect.poll(readOn, { intervals: [150], timeout: 90_000 }).toBe(true);
  return [...seen.values()];
}

import type { FlightEvent, RuleId } from '@oddtrack/shared';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Api } from './api';

/** The newest event of a rule by a callsign, or that passes a test. By default, one whose flight is over. */
export async function findEvent(
  api: Api,
  ruleId: RuleId,
  wanted: string | ((event: FlightEvent) => boolean) = ({ flight }) => flight?.status !== 'airborne',
): Promise<FlightEvent> {
  const { events } = await api('feed', { filter: { ruleIds: [ruleId] } });
  const event = events.find(
    typeof wanted === 'string' ? ({ flight }) => flight?.callsign === wanted : wanted,
  );
  if (!event) throw new Error(`The feed has no such ${ruleId} event.`);
  return event;
}

export async function openEvent(page: Page, { id }: FlightEvent): Promise<void> {
  await page.goto(`/event/${id}`);
  await expect(page.getByTestId('aircraft-marker')).toBeVisible();
}

export async function showStory(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Full story' }).click();
  await expect(page.getByRole('button', { name: 'Show map' })).toBeVisible();
}

export const readouts = (page: Page) => page.getByTestId(/^readout-/);

/** An element's centre and width. */
export async function boxOf(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2, width };
}

/** From one share of the scrubber's length to another. */
export async function dragScrubber(page: Page, from: number, to: number, steps = 8): Promise<void> {
  const scrubber = page.getByTestId('scrubber');
  // The sheet may still be on its way up, and a hover waits until it is at rest.
  await expect(scrubber).toBeInViewport();
  await scrubber.hover();
  const { x, y, width } = await boxOf(scrubber);
  await page.mouse.move(x + (from - 0.5) * width, y);
  await page.mouse.down();
  await page.mouse.move(x + (to - 0.5) * width, y, { steps });
  await page.mouse.up();
}

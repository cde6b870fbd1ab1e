import type { Locator, Page } from 'playwright-core';

import { getButton } from './previewPage';

/** Longer than the delay of a long-press. */
const LONG_PRESS_MS = 900;

export function getLoopPad(page: Page, loopNumber: number, state = '.*'): Locator {
  return getButton(page, new RegExp(`^Loop ${loopNumber}, ${state}$`));
}

/** Waits for a turn of the box to end. */
export async function waitUntilStable(locator: Locator): Promise<void> {
  const element = await locator.elementHandle();
  await element?.waitForElementState('stable');
}

export async function openLoopAdjust(page: Page, loopNumber: number): Promise<void> {
  await getLoopPad(page, loopNumber).click({ delay: LONG_PRESS_MS });
  await waitUntilStable(page.getByRole('slider', { name: 'Loop end' }));
}

/** Drags from the center of the slider named `name` by `distance` points to the right. */
export async function dragSlider(page: Page, name: string, distance: number): Promise<void> {
  const box = await page.getByRole('slider', { name }).boundingBox();
  if (!box) throw new Error(`The slider (${name}) is not visible`);
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
  await page.mouse.up();
}

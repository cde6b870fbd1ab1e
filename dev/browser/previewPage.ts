import fs from 'node:fs';
import { chromium, type Browser, type Locator, type Page } from 'playwright-core';
import which from 'which';

import type {} from '../page/startPage';

export type Phone = { width: number; height: number; topInset: number; bottomInset: number };

export const PHONES = {
  small: { width: 360, height: 640, topInset: 24, bottomInset: 0 },
  medium: { width: 393, height: 852, topInset: 59, bottomInset: 34 },
  large: { width: 440, height: 956, topInset: 62, bottomInset: 34 },
} satisfies Record<string, Phone>;

export type PageOptions = {
  phone?: Phone;
  deviceScaleFactor?: number;
  reducedMotion?: 'reduce' | 'no-preference';
  /** Stops at the tutorial's welcome instead of skipping it. */
  showsTutorial?: boolean;
};

const ACTION_TIMEOUT_MS = 60_000;

/** Starts the Chromium that CHROMIUM_PATH names, or the one on PATH. */
export function launchBrowser(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return chromium.launch({ executablePath, args: ['--disable-quic'] });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function waitForApp(page: Page): Promise<void> {
  await getButton(page, 'Play').waitFor();
}

/** Opens the preview in a new browser profile, with a phone's size, safe area and touch screen. */
export async function openPreviewPage(
  browser: Browser,
  url: string,
  { phone = PHONES.medium, showsTutorial = false, ...options }: PageOptions = {},
): Promise<Page> {
  const { width, height, topInset, bottomInset } = phone;
  const page = await browser.newPage({ viewport: { width, height }, hasTouch: true, ...options });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(error));
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: topInset, bottom: bottomInset },
  });
  await page.goto(url);
  const skipButton = getButton(page, 'Skip tutorial');
  await skipButton.waitFor();
  if (showsTutorial) return page;
  await skipButton.click();
  await skipButton.waitFor({ state: 'hidden' });
  await waitForApp(page);
  return page;
}

/** Presses the edge that leads to the face named `faceName`, such as "Sampler". */
export async function turnToFace(page: Page, faceName: string): Promise<void> {
  const edge = getButton(page, `Go to ${faceName}`);
  await edge.click();
  await edge.waitFor({ state: 'hidden' });
}

/** Presses `button` and answers the file dialog that it opens. */
export async function chooseFile(button: Locator, name: string, bytes: Uint8Array): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

/** Presses `button` and returns the file that the page then downloads. */
export async function pressAndDownload(button: Locator): Promise<Buffer> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  return fs.readFileSync(await download.path());
}

/** The left channel of the next `seconds` of output. */
export async function recordOutput(page: Page, seconds: number): Promise<Float32Array> {
  const json = await page.evaluate(
    async (duration) => JSON.stringify(await preview.soundCard.recordOutput(duration)),
    seconds,
  );
  return Float32Array.from(JSON.parse(json));
}

// `npm run screenshots -- [--phone small|medium|large] [SCENARIO...]` runs the default export of each
// file in scenarios/ and writes screenshots/<width>x<height>/<state>.png.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser, Page } from 'playwright-core';

import { launchBrowser, openPreviewPage, PHONES, type Phone } from '../browser/previewPage';
import { startPreviewProcess } from '../browser/previewProcess';
import { PROJECT_DIRECTORY } from '../engine/buildEngine';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** Lets springs and fades come to rest. */
const ANIMATION_END_DELAY_MS = 700;

/** A software renderer can take seconds over one frame, during which no animation starts. */
async function waitForFrames(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
}

async function runScenario(
  browser: Browser,
  url: string,
  name: string,
  phone: Phone,
): Promise<void> {
  const scenario: Scenario = (await import(path.join(SCENARIO_DIRECTORY, name))).default;
  const directory = path.join(PROJECT_DIRECTORY, 'screenshots', `${phone.width}x${phone.height}`);
  const page = await openPreviewPage(browser, url, { phone, deviceScaleFactor: 2 });
  try {
    await scenario(page, async (stateName) => {
      const filePath = path.join(directory, `${stateName}.png`);
      await waitForFrames(page);
      await page.waitForTimeout(ANIMATION_END_DELAY_MS);
      await page.screenshot({ path: filePath });
      console.log(path.relative(PROJECT_DIRECTORY, filePath));
    });
  } catch (error) {
    await page.screenshot({ path: path.join(directory, `${name}-failed.png`) });
    console.error(`Scenario ${name} failed at ${phone.width}x${phone.height}:`, error);
    process.exitCode = 1;
  }
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { phone: { type: 'string', multiple: true, default: Object.keys(PHONES) } },
    allowPositionals: true,
  });
  const allNames = fs.readdirSync(SCENARIO_DIRECTORY).map((fileName) => path.parse(fileName).name);
  const phones = Object.entries(PHONES).filter(([phoneName]) => values.phone.includes(phoneName));

  const browser = await launchBrowser();
  const previewProcess = await startPreviewProcess();
  try {
    for (const name of positionals.length > 0 ? positionals : allNames) {
      for (const [, phone] of phones) await runScenario(browser, previewProcess.url, name, phone);
    }
  } finally {
    await browser.close();
    await previewProcess.stop();
  }
}

void captureScreenshots();

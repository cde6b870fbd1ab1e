import type { Page } from 'playwright-core';

import { chooseFile, getButton, turnToFace } from '../../browser/previewPage';
import { createDrumBreakWav } from '../../stand-ins/drumBreak';
import type { Scenario } from '../scenario';

const LONG_FILE_NAME = 'Rooftop session, second take (final mix, mastered).wav';

async function importFile(
  page: Page,
  padName: string,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  await getButton(page, `Pad ${padName}, empty`).click();
  await chooseFile(getButton(page, 'IMPORT FILE'), name, bytes);
}

async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

const captureChop: Scenario = async (page, capture) => {
  await importFile(page, 'A1', 'rooftop.wav', createDrumBreakWav(6));
  await getButton(page, 'Pad A1, rooftop.wav').waitFor();
  await capture('sampler-imported');

  await selectOption(page, 'TAP');
  await getButton(page, 'LISTEN').click();
  await page.waitForTimeout(400);
  await getButton(page, /^Pad A2/).click();
  await capture('sampler-tap-chop');

  await selectOption(page, 'AUTO');
  await page.getByText('6 slices').waitFor();
  await capture('sampler-chop-preview');

  await getButton(page, 'CHOP').click();
  await getButton(page, 'REC').click();
  for (const padName of ['A1', 'A2', 'A3'])
    await getButton(page, `Pad ${padName}, rooftop.wav`).click();
  await capture('sampler');

  await getButton(page, 'Stop').click();
  await page.getByRole('slider', { name: 'Marker A3' }).dblclick({ force: true });
  await capture('sampler-zoomed');

  await getButton(page, 'ERASE').click();
  await capture('sampler-erase');
  await getButton(page, 'CANCEL').click();
};

const captureRecording: Scenario = async (page, capture) => {
  await page.evaluate(() => preview.system.setState({ permission: 'denied' }));
  await getButton(page, 'Pad A7, empty').click();
  await capture('sampler-source');
  await getButton(page, 'RECORD').click();
  await capture('sampler-microphone-locked');
  await getButton(page, 'CANCEL').click();

  await page.evaluate(() => preview.system.setState({ permission: 'granted' }));
  await getButton(page, 'Pad A7, empty').click();
  await capture('sampler-source-locked');
  await getButton(page, 'RECORD').click();
  await page.getByRole('timer').waitFor();
  await page.waitForTimeout(2000);
  await capture('sampler-recording');
  await getButton(page, 'DONE').click();
};

const captureImport: Scenario = async (page, capture) => {
  await importFile(page, 'A8', 'notes.wav', new TextEncoder().encode('This is text, not audio.'));
  await getButton(page, 'OK').waitFor();
  await capture('sampler-import-error');
  await getButton(page, 'OK').click();

  await importFile(page, 'A8', LONG_FILE_NAME, createDrumBreakWav(360));
  await page.getByRole('slider', { name: 'Part to keep' }).waitFor();
  await page.getByText('of 3:00').click({ position: { x: -80, y: 40 }, force: true });
  await getButton(page, 'LISTEN').click();
  await capture('sampler-long-file');
  await getButton(page, 'KEEP THIS PART').click();
  await getButton(page, `Pad A8, ${LONG_FILE_NAME}`).waitFor();
  await capture('sampler-long-name');
};

const captureAudioStatuses: Scenario = async (page, capture) => {
  for (const status of ['loading', 'failed'] as const) {
    await page.evaluate((audioStatus) => {
      const { audioCache, projectStore } = preview.session;
      audioCache.setState({ [projectStore.getProject().pads[7].sourceId ?? '']: audioStatus });
    }, status);
    await capture(status === 'failed' ? 'sampler-missing' : 'sampler-loading');
  }
};

const captureSampler: Scenario = async (page, capture) => {
  await turnToFace(page, 'Sampler');
  await capture('sampler-empty');
  await captureChop(page, capture);
  await captureRecording(page, capture);
  await captureImport(page, capture);
  await captureAudioStatuses(page, capture);
};

export default captureSampler;

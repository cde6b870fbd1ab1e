import type { Page } from 'playwright-core';

import { getButton, turnToFace } from '../../browser/previewPage';
import type { InputSignal } from '../../server/messages';
import {
  BLUETOOTH_ROUTE,
  COMPUTER_ROUTE,
  INTERFACE_ROUTE,
  SPEAKER_ROUTE,
  type DeviceState,
} from '../../stand-ins/simulatedDevice';
import type { Scenario } from '../scenario';

const LONG_NAME = 'Stagecraft Audio Professional Series 18i20 Mark III (Class Compliant)';

async function setDevice(page: Page, state: Partial<DeviceState>): Promise<void> {
  await page.evaluate((changes) => preview.device.setState(changes), state);
}

async function setInputSignal(page: Page, signal: InputSignal): Promise<void> {
  await page.evaluate((value) => preview.soundCard.input.setState({ signal: value }), signal);
}

const captureInputs: Scenario = async (page, capture) => {
  await setDevice(page, { route: SPEAKER_ROUTE });
  await capture('io-first-use');

  await getButton(page, /^Input/).click();
  await setDevice(page, { route: INTERFACE_ROUTE });
  await page.getByText('USB INTERFACE', { exact: true }).waitFor();
  await page.getByRole('switch', { name: 'MONITOR' }).click();
  await capture('io-interface');

  await setDevice(page, {
    route: { ...INTERFACE_ROUTE, inputName: LONG_NAME, sampleRate: 44_100 },
  });
  await page.getByRole('radio', { name: 'IN 2' }).click();
  await capture('io-long-name');

  await setDevice(page, { route: BLUETOOTH_ROUTE });
  await capture('io-bluetooth');
};

const captureLatency: Scenario = async (page, capture) => {
  // A real measurement ends sooner than a capture.
  await page.evaluate(() => preview.session.device.setState({ isMeasuring: true }));
  await capture('io-measuring');
  await page.evaluate(() => preview.session.device.setState({ isMeasuring: false }));

  await setInputSignal(page, 'silence');
  await getButton(page, 'MEASURE').click();
  await getButton(page, 'MEASURE AGAIN').waitFor();
  await capture('io-measurement-not-detected');

  await setInputSignal(page, 'loopback');
  await getButton(page, 'MEASURE AGAIN').click();
  await page.getByText('Saved for this setup').waitFor();
  await getButton(page, /^Latency/).click();
  await capture('io-latency-prompt');
  await getButton(page, 'CANCEL').click();
};

const captureComputer: Scenario = async (page, capture) => {
  await setDevice(page, {
    route: COMPUTER_ROUTE,
    host: { isConnected: true, supportsAudio: true },
  });
  await capture('io-computer');

  await setDevice(page, {
    route: SPEAKER_ROUTE,
    host: { isConnected: true, supportsAudio: false },
  });
  await capture('io-android');
};

const captureProblems: Scenario = async (page, capture) => {
  await page.evaluate(() => {
    preview.system.setState({ isForeground: false, permission: 'denied' });
    preview.system.setState({ isForeground: true });
  });
  await capture('io-locked');
  await getButton(page, /^Input/).click();
  await capture('io-locked-prompt');
  await getButton(page, 'CANCEL').click();

  await setDevice(page, { route: INTERFACE_ROUTE, failingPart: 'output' });
  await capture('io-failure-prompt');
  await getButton(page, 'NOT NOW').click();
  await capture('io-failure');
};

const captureInputOutput: Scenario = async (page, capture) => {
  await turnToFace(page, 'In / Out');
  for (const scenario of [captureInputs, captureLatency, captureComputer, captureProblems]) {
    await scenario(page, capture);
  }
};

export default captureInputOutput;

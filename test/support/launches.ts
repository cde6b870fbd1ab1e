import fs from 'node:fs';

import { createTemporaryDirectory } from './cleanup';
import { startSessionHarness } from './sessionHarness';

/** Ends the session without any further write, and starts another on the same data. */
export function relaunchSession(harness, options) {
  harness.close();
  return startSessionHarness({ ...options, dataDirectory: harness.dataDirectory });
}

/** Starts a session on a copy of the data as it is now, which is what a killed process leaves. */
export function launchAfterCrash(harness, options) {
  const dataDirectory = createTemporaryDirectory();
  fs.cpSync(harness.dataDirectory, dataDirectory, { recursive: true });
  return startSessionHarness({ ...options, dataDirectory });
}

/** Lets `prepare` edit a new project, and returns the data directory from which it reopens. */
export async function prepareDataDirectory(prepare) {
  const harness = await startSessionHarness();
  await prepare(harness);
  harness.system.setState({ isForeground: false });
  await harness.waitUntilIdle();
  harness.close();
  return harness.dataDirectory;
}

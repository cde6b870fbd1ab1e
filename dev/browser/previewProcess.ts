import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { PROJECT_DIRECTORY } from '../engine/buildEngine';
import { findBusyPort } from '../server/ports';

export type PreviewProcess = { url: string; stop(): Promise<void> };

const POLL_INTERVAL_MS = 500;

export async function findFreePreviewPort(): Promise<number> {
  const port = randomInt(20_000, 30_000);
  return (await findBusyPort(port)) ? findFreePreviewPort() : port;
}

/** Resolves with null while the server does not answer. */
function requestText(url: string): Promise<string | null> {
  return fetch(url).then(
    (response) => response.text(),
    () => null,
  );
}

/**
 * Runs `npm run dev` in production mode on a free port with empty data, and resolves once its bundle
 * is built. With PREVIEW_URL set, uses that running preview instead.
 */
export async function startPreviewProcess(): Promise<PreviewProcess> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => undefined };

  const port = await findFreePreviewPort();
  const url = `http://localhost:${port}`;
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'preview-data-'));
  const child = spawn('npm', ['run', 'dev', '--', '--no-dev'], {
    // Its own process group, to which `stop` sends the signal that Ctrl-C would.
    detached: true,
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      // Jest's value, "test", would select Babel's test transforms.
      NODE_ENV: 'production',
      PORT: String(port),
      PREVIEW_DATA_DIRECTORY: dataDirectory,
      BROWSER: 'none',
      CI: 'true',
    },
  });
  const exit = once(child, 'exit');
  const interruptPreview = (): boolean => process.kill(-Number(child.pid), 'SIGINT');
  process.once('exit', interruptPreview);

  let html: string | null;
  while ((html = await requestText(url)) === null) {
    if (child.exitCode !== null) throw new Error(`The preview exited with code ${child.exitCode}`);
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  await requestText(`${url}${/<script src="([^"]+)"/.exec(html)?.[1]}`);

  return {
    url,
    async stop() {
      process.off('exit', interruptPreview);
      interruptPreview();
      await exit;
      fs.rmSync(dataDirectory, { recursive: true, force: true });
    },
  };
}

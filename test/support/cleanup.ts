import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

/** Runs `cleanUp` after the current test, in reverse order of registration. */
export function addCleanup(cleanUp) {
  cleanups.push(cleanUp);
}

export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'pocket-music-sampler-'));
  addCleanup(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

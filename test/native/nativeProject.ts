import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/engine/buildEngine';

export const MODULE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/audio-engine');

export function readModuleFile(relativePath) {
  return fs.readFileSync(path.join(MODULE_DIRECTORY, relativePath), 'utf8');
}

/** The paths of the files beneath `directory`, both relative to the module. */
export function listModuleFiles(directory, extension) {
  return fs
    .readdirSync(path.join(MODULE_DIRECTORY, directory), { recursive: true })
    .filter((fileName) => fileName.endsWith(extension))
    .map((fileName) => path.join(directory, fileName));
}

/** The distinct values of the first group of `pattern`, sorted. */
export function findNames(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

/** Returns the standard output. A failure throws with the standard error. */
export function runCommand(command, commandArguments, { cwd = PROJECT_DIRECTORY, env = {} } = {}) {
  // Without a variant this is the release configuration, and Expo chooses its own NODE_ENV.
  const unsetEnv = { APP_VARIANT: undefined, NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  return execFileSync(command, commandArguments, {
    cwd,
    env: {
      ...process.env,
      ...unsetEnv,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...env,
    },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

export function runPackageCommand(name, commandArguments, options) {
  const executablePath = path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name);
  return runCommand(executablePath, commandArguments, options);
}

/** A directory that lasts until all tests of the file have run. Call it at the top level. */
export function createSuiteDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'pocket-music-sampler-native-'));
  afterAll(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

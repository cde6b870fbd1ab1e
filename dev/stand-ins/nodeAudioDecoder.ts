import { execFile, execFileSync } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import type { AudioDecoder } from '../../src/services';
import type { DataDirectories } from '../engine/nativeEngine';
import { resolveAppPath } from './nodeFileSystem';

/** A separate process, because the decoder is an ES module and would stall the preview's audio. */
const SCRIPT_PATH = path.join(__dirname, 'decodeAudioFile.mjs');

/**
 * Stands in for the phone's system decoder. With `isBlocking`, a call has completed when it returns,
 * so tests need not wait for the process.
 */
export function createNodeAudioDecoder(
  directories: DataDirectories,
  { isBlocking = false } = {},
): AudioDecoder {
  return {
    async decodeToWav(inputPath, outputPath, maxSeconds) {
      const scriptArguments = [
        SCRIPT_PATH,
        resolveAppPath(directories, inputPath),
        resolveAppPath(directories, outputPath),
        String(maxSeconds),
      ];
      try {
        if (isBlocking) execFileSync(process.execPath, scriptArguments, { stdio: 'pipe' });
        else await promisify(execFile)(process.execPath, scriptArguments);
      } catch (error) {
        const { stderr } = error as { stderr: unknown };
        throw new Error(`The file is not decodable audio: ${stderr}`, { cause: error });
      }
    },
  };
}

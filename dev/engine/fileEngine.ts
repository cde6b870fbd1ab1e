import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {
  type AudioEngine,
  type AudioEngineBinding,
  createAudioEngine,
  EngineError,
  hasErrorCode,
} from '../../modules/audio-engine/src';
import type { AudioFormat } from '../../src/domain/audioFile';
import { createNodeAudioDecoder } from '../stand-ins/nodeAudioDecoder';
import { createDataDirectories, resolveAppPath } from '../stand-ins/nodeFileSystem';
import { createNativeEngine, type NativeEngine } from './nativeEngine';
import { encodeWav, SAMPLE_RATE } from './wavFiles';

/** Longer than any audio that the engine can load. */
const MAX_SECONDS = 86_400;

/** The engine at 48 kHz without a stream, for running jobs on files anywhere on this machine. */
export type FileEngine = {
  engine: AudioEngine;
  nativeEngine: NativeEngine;
  /** Blocks until a job that has been started ends. Throws if an earlier command was refused. */
  finishJob<Result>(job: Promise<Result>): Promise<Result>;
  /** Returns the engine's path of a WAV or AIFF version of a file in any format. */
  openInput(filePath: string): Promise<string>;
  importFile(audioId: string, filePath: string): Promise<AudioFormat>;
  /** Calls `write` with a path of the engine, and copies that file to `filePath` if it succeeds. */
  writeOutput(filePath: string, write: (appPath: string) => Promise<unknown>): Promise<void>;
  saveFile(audioId: string, filePath: string): Promise<void>;
  /** An unused path in the temporary directory, for this machine and not for the engine. */
  createFilePath(extension: string): string;
  /** Writes one array of samples per channel to a temporary float WAV file and returns its path. */
  writeSamples(channels: Float32Array[], sampleRate?: number): string;
};

function createFileEngine(temporaryDirectory: string): FileEngine {
  const directories = createDataDirectories(temporaryDirectory);
  const nativeEngine = createNativeEngine(directories);
  // Jobs and commands use none of the binding's device functions.
  const engine = createAudioEngine(nativeEngine as unknown as AudioEngineBinding);
  let fileCount = 0;
  const createAppPath = (): string => `cache/${fileCount++}`;

  function finishJob<Result>(job: Promise<Result>): Promise<Result> {
    nativeEngine.waitUntilIdle();
    for (const event of engine.pollEvents()) {
      if (event.type === 'error') throw new EngineError(event.code, event.message);
    }
    return job;
  }

  async function openInput(filePath: string): Promise<string> {
    const appPath = createAppPath();
    fs.symlinkSync(fs.realpathSync(filePath), resolveAppPath(directories, appPath));
    try {
      await finishJob(engine.inspectAudio({ path: appPath, maxSeconds: 0, peakCount: 0 }));
      return appPath;
    } catch (error) {
      if (!hasErrorCode(error, 'unsupportedFormat')) throw error;
    }
    const decodedPath = createAppPath();
    await createNodeAudioDecoder(directories).decodeToWav(appPath, decodedPath, MAX_SECONDS);
    return decodedPath;
  }

  async function importFile(audioId: string, filePath: string): Promise<AudioFormat> {
    const inputPath = await openInput(filePath);
    const whole = { startSeconds: 0, maxSeconds: MAX_SECONDS };
    return finishJob(engine.importAudio({ audioId, inputPath, outputPath: null, ...whole }));
  }

  const writeOutput: FileEngine['writeOutput'] = async (filePath, write) => {
    const appPath = createAppPath();
    await finishJob(write(appPath));
    fs.copyFileSync(resolveAppPath(directories, appPath), filePath);
    fs.rmSync(resolveAppPath(directories, appPath));
  };

  const saveFile: FileEngine['saveFile'] = (audioId, filePath) =>
    writeOutput(filePath, (outputPath) =>
      engine.saveAudio({ audioId, outputPath, startSeconds: 0, endSeconds: MAX_SECONDS }),
    );

  const createFilePath: FileEngine['createFilePath'] = (extension) =>
    resolveAppPath(directories, `${createAppPath()}.${extension}`);

  function writeSamples(channels: Float32Array[], sampleRate = SAMPLE_RATE): string {
    const filePath = createFilePath('wav');
    fs.writeFileSync(filePath, encodeWav(channels, sampleRate));
    return filePath;
  }

  return {
    engine,
    nativeEngine,
    finishJob,
    openInput,
    importFile,
    writeOutput,
    saveFile,
    createFilePath,
    writeSamples,
  };
}

/** Calls `run` with a new engine, then destroys the engine and its temporary files. */
export async function runWithFileEngine<Result>(
  run: (fileEngine: FileEngine) => Promise<Result>,
): Promise<Result> {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pocket-music-sampler-'));
  const fileEngine = createFileEngine(temporaryDirectory);
  try {
    return await run(fileEngine);
  } finally {
    fileEngine.nativeEngine.destroy();
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}

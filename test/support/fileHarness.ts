import fs from 'node:fs';

import { encodeWav } from '../../dev/engine/wavFiles';
import { createEngineHarness } from './engineHarness';
import { decodeWav } from './wav';

/** An engine harness for the jobs on files. Takes the options of `createEngineHarness`. */
export function createFileHarness(options = {}) {
  const harness = createEngineHarness(options);
  const { engine, finishJob, resolvePath } = harness;
  let fileCount = 0;

  /** Returns the engine's path of a new file. */
  function writeFile(bytes) {
    const path = `cache/file-${fileCount++}`;
    fs.writeFileSync(resolvePath(path), bytes);
    return path;
  }

  const readWav = (path) => decodeWav(fs.readFileSync(resolvePath(path)));

  async function readChannels(audioId) {
    const region = { audioId, startSeconds: 0, endSeconds: 3600 };
    await finishJob(engine.saveAudio({ ...region, outputPath: 'cache/saved.wav' }));
    return readWav('cache/saved.wav').channels;
  }

  /** Starts an import of the whole file as audio "imported", to `cache/imported.wav`. */
  function startImport(inputPath, parameters = {}, jobOptions = {}) {
    const defaults = { outputPath: 'cache/imported.wav', startSeconds: 0, maxSeconds: 3600 };
    return engine.importAudio(
      { audioId: 'imported', inputPath, ...defaults, ...parameters },
      jobOptions,
    );
  }

  /** Returns the imported channels. */
  async function importBytes(bytes, parameters) {
    await finishJob(startImport(writeFile(bytes), parameters));
    return readWav('cache/imported.wav').channels;
  }

  /** Starts mixing layers of `{ channels, bpm, sampleRate }` as audio "mix". */
  function startMix(layers, bpm, jobOptions = {}) {
    const files = layers.map(({ channels, bpm: layerBpm = 120, sampleRate = 48_000 }) => ({
      path: writeFile(encodeWav(channels, sampleRate)),
      bpm: layerBpm,
    }));
    return engine.mixLayers({ audioId: 'mix', layers: files, bpm }, jobOptions);
  }

  /** Returns the mixed channels. */
  async function mixLayers(layers, bpm) {
    await finishJob(startMix(layers, bpm));
    return readChannels('mix');
  }

  const hasFile = (path) => fs.existsSync(resolvePath(path));

  return {
    ...harness,
    writeFile,
    hasFile,
    readWav,
    readChannels,
    startImport,
    importBytes,
    startMix,
    mixLayers,
  };
}

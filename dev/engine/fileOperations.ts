import { getDurationSeconds } from '../../src/domain/audioFile';
import { DEFAULT_ONSET_SENSITIVITY } from '../../src/domain/pad';
import { DEFAULT_PAD_SETTINGS } from '../../src/domain/project';
import type { FileEngine } from './fileEngine';

const audioId = 'file';

/** Converts to 48 kHz. */
export async function convertFile(
  { importFile, saveFile }: FileEngine,
  inputPath: string,
  outputPath: string,
): Promise<void> {
  await importFile(audioId, inputPath);
  await saveFile(audioId, outputPath);
}

/** Returns the markers at the default sensitivity, in seconds. */
export async function detectFileOnsets(
  { engine, finishJob, importFile }: FileEngine,
  inputPath: string,
): Promise<number[]> {
  await importFile(audioId, inputPath);
  const { onsets } = await finishJob(engine.detectOnsets({ audioId }));
  return onsets
    .filter((onset) => onset.minSensitivity <= DEFAULT_ONSET_SENSITIVITY)
    .map((onset) => onset.seconds);
}

/** Renders one hit of a pad with default settings. */
export async function renderPadFile(
  { engine, importFile, writeOutput }: FileEngine,
  inputPath: string,
  outputPath: string,
  pitchSemitones: number,
): Promise<void> {
  const format = await importFile(audioId, inputPath);
  const region = { audioId, startSeconds: 0, endSeconds: getDurationSeconds(format) };
  const sound = { ...DEFAULT_PAD_SETTINGS, ...region, pitchSemitones };
  await writeOutput(outputPath, (path) =>
    engine.renderOffline({
      commands: [
        { type: 'setPad', padIndex: 0, sound },
        { type: 'triggerPad', padIndex: 0 },
      ],
      frameCount: Math.ceil(format.frameCount / 2 ** (pitchSemitones / 12)),
      outputs: [{ bus: 'sampler', path }],
      sampleFormat: 'float32',
      preventsClipping: false,
    }),
  );
}

export async function stretchFile(
  { engine, finishJob, openInput, saveFile }: FileEngine,
  inputPath: string,
  outputPath: string,
  { fromBpm, toBpm }: { fromBpm: number; toBpm: number },
): Promise<void> {
  const layers = [{ path: await openInput(inputPath), bpm: fromBpm }];
  await finishJob(engine.mixLayers({ audioId, layers, bpm: toBpm }));
  await saveFile(audioId, outputPath);
}

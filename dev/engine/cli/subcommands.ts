import { DEFAULT_ONSET_SENSITIVITY } from '../../../modules/audio-engine/src';
import { getDurationSeconds } from '../../../src/domain/audioFile';
import { BPM_RANGE, PITCH_RANGE_SEMITONES, type Range } from '../../../src/domain/limits';
import { DEFAULT_PAD_SETTINGS } from '../../../src/domain/project';
import type { FileEngine } from '../fileEngine';

export type Subcommand = {
  parameterNames: string[];
  /** Returns the lines to print, if any. */
  run(fileEngine: FileEngine, values: string[]): Promise<string[] | void>;
};

const audioId = 'input';

export function parseNumber(name: string, text: string, { min, max }: Range): number {
  const value = text.trim() === '' ? NaN : Number(text);
  if (value >= min && value <= max) return value;
  throw new Error(`${name} (${text}) must be a number from ${min} to ${max}`);
}

const importAudio: Subcommand = {
  parameterNames: ['IN', 'OUT.wav'],
  async run({ importFile, saveFile }, [inputPath, outputPath]) {
    await importFile(audioId, inputPath);
    await saveFile(audioId, outputPath);
  },
};

const detectOnsets: Subcommand = {
  parameterNames: ['IN'],
  async run({ engine, finishJob, importFile }, [inputPath]) {
    await importFile(audioId, inputPath);
    const { onsets } = await finishJob(engine.detectOnsets({ audioId }));
    return onsets
      .filter((onset) => onset.minSensitivity <= DEFAULT_ONSET_SENSITIVITY)
      .map((onset) => onset.seconds.toFixed(6));
  },
};

const renderPad: Subcommand = {
  parameterNames: ['IN', 'OUT.wav', 'SEMITONES'],
  async run({ engine, importFile, writeOutput }, [inputPath, outputPath, semitones]) {
    const pitchSemitones = parseNumber('SEMITONES', semitones, PITCH_RANGE_SEMITONES);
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
  },
};

const stretchAudio: Subcommand = {
  parameterNames: ['IN', 'OUT.wav', 'FROM_BPM', 'TO_BPM'],
  async run({ engine, finishJob, openInput, saveFile }, [inputPath, outputPath, fromBpm, toBpm]) {
    const layerBpm = parseNumber('FROM_BPM', fromBpm, BPM_RANGE);
    const bpm = parseNumber('TO_BPM', toBpm, BPM_RANGE);
    const layers = [{ path: await openInput(inputPath), bpm: layerBpm }];
    await finishJob(engine.mixLayers({ audioId, layers, bpm }));
    await saveFile(audioId, outputPath);
  },
};

export const SUBCOMMANDS = new Map<string, Subcommand>([
  ['import-audio', importAudio],
  ['detect-onsets', detectOnsets],
  ['render-pad', renderPad],
  ['stretch-audio', stretchAudio],
]);

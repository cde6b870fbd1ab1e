import { BPM_RANGE, PITCH_RANGE_SEMITONES, type Range } from '../../../src/domain/limits';
import type { FileEngine } from '../fileEngine';
import { convertFile, detectFileOnsets, renderPadFile, stretchFile } from '../fileOperations';
import { measureRendering, startReferenceMix } from '../referenceMix';

export type Subcommand = {
  parameterNames: string[];
  /** Returns the lines to print, if any. */
  run(fileEngine: FileEngine, values: string[]): Promise<string[] | void>;
};

function parseNumber(name: string, text: string, { min, max }: Range): number {
  const value = text.trim() === '' ? NaN : Number(text);
  if (value >= min && value <= max) return value;
  throw new Error(`${name} (${text}) must be a number from ${min} to ${max}`);
}

const importAudio: Subcommand = {
  parameterNames: ['IN', 'OUT.wav'],
  run: (fileEngine, [inputPath, outputPath]) => convertFile(fileEngine, inputPath, outputPath),
};

const detectOnsets: Subcommand = {
  parameterNames: ['IN'],
  async run(fileEngine, [inputPath]) {
    return (await detectFileOnsets(fileEngine, inputPath)).map((seconds) => seconds.toFixed(6));
  },
};

const renderPad: Subcommand = {
  parameterNames: ['IN', 'OUT.wav', 'SEMITONES'],
  async run(fileEngine, [inputPath, outputPath, semitones]) {
    const pitchSemitones = parseNumber('SEMITONES', semitones, PITCH_RANGE_SEMITONES);
    await renderPadFile(fileEngine, inputPath, outputPath, pitchSemitones);
  },
};

const stretchAudio: Subcommand = {
  parameterNames: ['IN', 'OUT.wav', 'FROM_BPM', 'TO_BPM'],
  async run(fileEngine, [inputPath, outputPath, fromBpm, toBpm]) {
    await stretchFile(fileEngine, inputPath, outputPath, {
      fromBpm: parseNumber('FROM_BPM', fromBpm, BPM_RANGE),
      toBpm: parseNumber('TO_BPM', toBpm, BPM_RANGE),
    });
  },
};

const renderMix: Subcommand = {
  parameterNames: ['SECONDS'],
  async run(fileEngine, [secondsText]) {
    const seconds = parseNumber('SECONDS', secondsText, { min: 0, max: 86_400 });
    await startReferenceMix(fileEngine);
    return [JSON.stringify({ cpuSeconds: measureRendering(fileEngine, seconds) })];
  },
};

export const SUBCOMMANDS = new Map<string, Subcommand>([
  ['import-audio', importAudio],
  ['detect-onsets', detectOnsets],
  ['render-pad', renderPad],
  ['stretch-audio', stretchAudio],
  ['render-mix', renderMix],
]);

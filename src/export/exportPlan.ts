import type { RenderBus } from '../../modules/audio-engine/src';
import type { Range } from '../domain/limits';
import { convertTicksToSeconds, getMeter } from '../domain/musicalTime';
import type { Project } from '../domain/project';
import type { ExportSize } from './writeExport';

export type ExportKind = 'stems' | 'mix';

export const REPEAT_COUNT_RANGE: Range = { min: 1, max: 16 };
export const DEFAULT_REPEAT_COUNT = 4;

/** Stereo, 24-bit. */
const BYTES_PER_FRAME = 6;
/** An upper bound for one file's WAV header and zip records. */
const OVERHEAD_BYTES_PER_FILE = 1024;
const LOOP_BUSES = ['loop1', 'loop2', 'loop3', 'loop4'] as const;

export type Stem = { bus: RenderBus; name: string };

export type ExportPlan = ExportSize & {
  /** The project as it is rendered. */
  project: Project;
  sampleRate: number;
  frameCount: number;
  seconds: number;
  stems: Stem[];
  /** The size of each WAV file. */
  wavByteCount: number;
};

export type ExportOptions = { kind: ExportKind; repeatCount: number; sampleRate: number };

/** The longest of the loops, the pattern and one bar. A loop plays at its own tempo. */
function getLongestCycleSeconds({ tracks, pattern, bpm, timeSignature }: Project): number {
  return Math.max(
    convertTicksToSeconds(getMeter(timeSignature).ticksPerBar, bpm),
    pattern ? convertTicksToSeconds(pattern.lengthTicks, bpm) : 0,
    ...tracks.map(({ loop }) => (loop ? convertTicksToSeconds(loop.periodTicks, loop.bpm) : 0)),
  );
}

/** Stems are material for a DAW, where anything can be muted again, so no switch silences one. */
function unmuteAll(project: Project): Project {
  return {
    ...project,
    tracks: project.tracks.map((track) => ({ ...track, isMuted: false })),
    isPatternEnabled: true,
    isClickEnabled: true,
    clickToMaster: true,
  };
}

function getStems({ tracks }: Project): Stem[] {
  const loopStems = tracks.flatMap(({ loop }, trackIndex) =>
    loop ? [{ bus: LOOP_BUSES[trackIndex], name: `loop-${trackIndex + 1}.wav` }] : [],
  );
  return [
    ...loopStems,
    { bus: 'sampler', name: 'sampler.wav' },
    { bus: 'click', name: 'click.wav' },
  ];
}

export function planExport(project: Project, options: ExportOptions): ExportPlan {
  const { kind, repeatCount, sampleRate } = options;
  const seconds = getLongestCycleSeconds(project) * repeatCount;
  const frameCount = Math.round(seconds * sampleRate);
  const wavByteCount = frameCount * BYTES_PER_FRAME + OVERHEAD_BYTES_PER_FILE;
  const length = { sampleRate, frameCount, seconds, wavByteCount };
  if (kind === 'mix') {
    const size = { fileByteCount: wavByteCount, peakByteCount: wavByteCount };
    return { ...length, ...size, project, stems: [] };
  }

  const stems = getStems(project);
  const fileByteCount = stems.length * wavByteCount;
  // Each stem is deleted once it is in the zip, so only one exists twice.
  const peakByteCount = fileByteCount + wavByteCount;
  return { ...length, fileByteCount, peakByteCount, project: unmuteAll(project), stems };
}

import { BPM_RANGE, clampToRange, MAX_LOOP_BARS, MIN_REGION_SAMPLES } from './limits';
import { convertTakeSampleToTicks, convertTicksToTakeSample } from './loop';
import { convertTicksToSeconds, getMeter } from './musicalTime';
import type { Loop, PadPattern, Project } from './project';
import { normalizeBpm } from './tempo';
import { isWholeBeats } from './trim';

export type TempoFit = { bpm: number; barCount: number };

const BPM_STEP = 0.1;

/** Whether the loop's period is unrelated to the click's beats. */
export function isFreeLoop(project: Project, loop: Loop): boolean {
  return !isWholeBeats(project, loop.periodTicks);
}

/**
 * The bar count whose tempo is nearest to the project's. The tempo is rounded to 0.1 BPM, upward if
 * the period would otherwise outlast the take. Null when no valid tempo fits.
 */
export function findTempoFit(project: Project, loop: Loop): TempoFit | null {
  const { ticksPerBar } = getMeter(project.timeSignature);
  const getExactBpm = (barCount: number): number =>
    (loop.bpm * barCount * ticksPerBar) / loop.periodTicks;
  const getDistance = (barCount: number): number =>
    Math.abs(Math.log(getExactBpm(barCount) / project.bpm));

  const [barCount] = Array.from({ length: MAX_LOOP_BARS }, (_, index) => index + 1)
    .filter((count) => getExactBpm(count) >= BPM_RANGE.min && getExactBpm(count) <= BPM_RANGE.max)
    .sort((left, right) => getDistance(left) - getDistance(right));
  if (barCount === undefined) return null;

  const exactBpm = getExactBpm(barCount);
  const bpm = normalizeBpm(exactBpm);
  const regionSamples = (convertTicksToTakeSample(loop, loop.periodTicks) * exactBpm) / bpm;
  const fitsTake = loop.trimStartSample + regionSamples < loop.layers[0].audioFile.frameCount + 1;
  return { barCount, bpm: fitsTake ? bpm : normalizeBpm(bpm + BPM_STEP) };
}

/** Describes the same audio at the same speed as if it had been recorded at `bpm`. */
function relabelLoop(loop: Loop, bpm: number, anchorTick: number, periodTicks: number): Loop {
  const ratio = bpm / loop.bpm;
  const layers = loop.layers.map((layer) => ({
    ...layer,
    bpm: layer.bpm === loop.bpm ? bpm : layer.bpm * ratio,
  }));
  const relabeled = { ...loop, layers, bpm, lengthTicks: loop.lengthTicks * ratio };
  const regionSamples = Math.round(convertTicksToTakeSample(relabeled, periodTicks));
  const leadTicks = convertTakeSampleToTicks(relabeled, loop.trimStartSample);
  const shortestEndSample = loop.trimStartSample + MIN_REGION_SAMPLES;
  return {
    ...relabeled,
    startTick: anchorTick - leadTicks,
    anchorTick,
    periodTicks,
    trimEndSample: clampToRange(loop.trimStartSample + regionSamples, {
      min: shortestEndSample,
      max: layers[0].audioFile.frameCount,
    }),
  };
}

function scalePattern(pattern: PadPattern, startTick: number, lengthTicks: number): PadPattern {
  const ratio = lengthTicks / pattern.lengthTicks;
  const hits = pattern.hits.map((hit) => ({
    ...hit,
    tick: hit.tick * ratio,
    durationTicks: hit.durationTicks * ratio,
  }));
  return { startTick, lengthTicks, hits };
}

/**
 * Sets the tempo at which the first loop is `fit.barCount` bars and starts on 1:1, without
 * stretching. The other loops, and a pattern that is as long as the first loop, stay in time with it.
 */
export function fitTempo(project: Project, baseLoop: Loop, fit: TempoFit): Project {
  const { originTick, pattern } = project;
  const fittedTicks = fit.barCount * getMeter(project.timeSignature).ticksPerBar;
  const getBaseCycleCount = (ticks: number, bpm: number): number =>
    convertTicksToSeconds(ticks, bpm) / convertTicksToSeconds(baseLoop.periodTicks, baseLoop.bpm);
  const mapDuration = (ticks: number, bpm: number): number =>
    getBaseCycleCount(ticks, bpm) * fittedTicks;
  const mapPosition = (tick: number, bpm: number): number =>
    originTick +
    (mapDuration(tick - originTick, bpm) -
      mapDuration(baseLoop.anchorTick - originTick, baseLoop.bpm));

  const tracks = project.tracks.map((track) => {
    const { loop } = track;
    if (!loop) return track;
    const anchorTick = mapPosition(loop.anchorTick, loop.bpm);
    const periodTicks = mapDuration(loop.periodTicks, loop.bpm);
    return { ...track, loop: relabelLoop(loop, fit.bpm, anchorTick, periodTicks) };
  });
  const hasBaseLoopLength = pattern?.lengthTicks === baseLoop.periodTicks;
  return {
    ...project,
    bpm: fit.bpm,
    tracks,
    pattern: hasBaseLoopLength
      ? scalePattern(pattern, mapPosition(pattern.startTick, baseLoop.bpm), fittedTicks)
      : pattern,
  };
}

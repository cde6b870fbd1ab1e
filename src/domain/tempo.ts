import { BPM_RANGE, clampToRange } from './limits';
import type { Project } from './project';

/** A longer gap between two taps starts a new series. It exceeds one beat at the lowest tempo. */
export const TAP_TIMEOUT_MS = 2000;
const MAX_AVERAGED_TAP_COUNT = 8;
const MS_PER_MINUTE = 60_000;

/** Clamps to the valid range and rounds to 0.1. */
export function normalizeBpm(bpm: number): number {
  return Math.round(clampToRange(bpm, BPM_RANGE) * 10) / 10;
}

/** The mean tempo of the latest taps, each a quarter note. Null for fewer than two taps. */
export function getTappedBpm(tapTimesMs: readonly number[]): number | null {
  const timesMs = tapTimesMs.slice(-MAX_AVERAGED_TAP_COUNT);
  if (timesMs.length < 2) return null;
  const meanIntervalMs = (timesMs[timesMs.length - 1] - timesMs[0]) / (timesMs.length - 1);
  return normalizeBpm(MS_PER_MINUTE / meanIntervalMs);
}

/** Changes the tempo of the click and the pattern. Loops keep their speed. */
export function setBpm(project: Project, bpm: number): Project {
  return bpm === project.bpm ? project : { ...project, bpm };
}

/** Changes the tempo of the whole project. Each loop keeps its length in beats. */
export function stretchLoops(project: Project, bpm: number): Project {
  const tracks = project.tracks.map((track) =>
    track.loop && track.loop.bpm !== bpm ? { ...track, loop: { ...track.loop, bpm } } : track,
  );
  return { ...project, bpm, tracks };
}

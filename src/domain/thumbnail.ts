import * as yup from 'yup';

import { getClickHits } from './clickPattern';
import { convertTakeSampleToSeconds, getLoopAudioId } from './loop';
import { getMeter } from './musicalTime';
import type { Project } from './project';

/** A project's circular waveform: one digit, 0 to 9, per bar, clockwise from the top. */
export type Thumbnail = string;

export const THUMBNAIL_BAR_COUNT = 36;
const MAX_LEVEL = 9;
const CLICK_VOICE_PEAKS = { kick: 1, snare: 0.8, hat: 0.55 };
const UNACCENTED_GAIN = 0.7;
const CLICK_DECAY_PER_BAR = 0.66;

export const BLANK_THUMBNAIL: Thumbnail = '0'.repeat(THUMBNAIL_BAR_COUNT);

export const thumbnailSchema = yup
  .string()
  .matches(new RegExp(`^\\d{${THUMBNAIL_BAR_COUNT}}$`))
  .required();

export type ThumbnailRegion = { audioId: string; startSeconds: number; endSeconds: number };

/** The audio that the thumbnail shows: the first loop, or else the first sampled sound. */
export function getThumbnailRegion({ tracks, sources }: Project): ThumbnailRegion | null {
  const loop = tracks.find((track) => track.loop)?.loop;
  if (loop) {
    return {
      audioId: getLoopAudioId(loop),
      startSeconds: convertTakeSampleToSeconds(loop, loop.trimStartSample),
      endSeconds: convertTakeSampleToSeconds(loop, loop.trimEndSample),
    };
  }
  if (sources.length === 0) return null;
  const { id, frameCount, sampleRate } = sources[0].audioFile;
  return { audioId: id, startSeconds: 0, endSeconds: frameCount / sampleRate };
}

/** Scales `THUMBNAIL_BAR_COUNT` peaks so that the highest fills its bar. */
export function createThumbnail(peaks: readonly number[]): Thumbnail {
  const highestPeak = Math.max(...peaks);
  if (highestPeak === 0) return BLANK_THUMBNAIL;
  return peaks.map((peak) => Math.round((peak / highestPeak) * MAX_LEVEL)).join('');
}

/** The envelope of one bar of the click, for a project without audio. */
export function createClickThumbnail(project: Project): Thumbnail {
  const { ticksPerBar } = getMeter(project.timeSignature);
  const peaks = new Array<number>(THUMBNAIL_BAR_COUNT).fill(0);
  for (const { tick, voice, isAccent } of getClickHits(project.clickPattern, project)) {
    const index = Math.floor((tick / ticksPerBar) * THUMBNAIL_BAR_COUNT);
    const peak = CLICK_VOICE_PEAKS[voice] * (isAccent ? 1 : UNACCENTED_GAIN);
    peaks[index] = Math.max(peaks[index], peak);
  }
  for (let index = 1; index < peaks.length; index++) {
    peaks[index] = Math.max(peaks[index], peaks[index - 1] * CLICK_DECAY_PER_BAR);
  }
  return createThumbnail(peaks);
}

/** Each bar's level, from 0 to 1. */
export function getThumbnailLevels(thumbnail: Thumbnail): number[] {
  return Array.from(thumbnail, (digit) => Number(digit) / MAX_LEVEL);
}

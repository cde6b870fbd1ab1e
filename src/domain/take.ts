import type { AudioFormat } from './audioFile';

export const RECORD_SOURCES = ['mic', 'pads', 'both'] as const;
export type RecordSource = (typeof RECORD_SOURCES)[number];

export type TakeEndReason =
  /** Ended by the player or by the requested length. */
  | 'completed'
  | 'transportStopped'
  | 'lengthLimit'
  | 'memoryLimit'
  | 'streamStopped'
  | 'diskError'
  | 'crash';

type TakeBase = AudioFormat & {
  takeId: string;
  projectId: string;
  endReason: TakeEndReason;
};

export type FinishedLoopTake = TakeBase & {
  kind: 'loop';
  trackIndex: number;
  bpm: number;
  /** The timeline tick of frame 0. */
  startTick: number;
  /** The exact period. A quantized take that was cut short has more audio than this. */
  lengthTicks: number;
};

export type FinishedOverdub = TakeBase & {
  kind: 'overdub';
  trackIndex: number;
  loopId: string;
  /** The tempo at which the loop played. */
  bpm: number;
};

export type FinishedSample = TakeBase & {
  kind: 'sample';
  padIndex: number;
  /** The end of the leading silence, just before the first attack; 0 for a silent recording. */
  firstSoundFrame: number;
};

/** A recording whose file is complete. */
export type FinishedTake = FinishedLoopTake | FinishedOverdub | FinishedSample;

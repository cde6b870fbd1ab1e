export type AudioFormat = {
  sampleRate: number;
  channelCount: number;
  frameCount: number;
};

/** An immutable WAV file in a project's directory. Its ID is unique within that project. */
export type AudioFile = AudioFormat & { id: string };

const BYTES_PER_LOADED_SAMPLE = 4;

export function getDurationSeconds(format: AudioFormat): number {
  return format.frameCount / format.sampleRate;
}

export function getLoadedByteCount(format: AudioFormat): number {
  return format.frameCount * format.channelCount * BYTES_PER_LOADED_SAMPLE;
}

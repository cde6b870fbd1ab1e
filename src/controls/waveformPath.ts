import { Skia, type SkPath } from '@shopify/react-native-skia';

/** The maximum of each of `barCount` equal spans of `peaks`. */
export function resamplePeaks(peaks: ArrayLike<number>, barCount: number): number[] {
  'worklet';
  const bars: number[] = [];
  for (let barIndex = 0; barIndex < barCount; barIndex++) {
    const startIndex = Math.floor((barIndex * peaks.length) / barCount);
    const endIndex = Math.max(startIndex + 1, ((barIndex + 1) * peaks.length) / barCount);
    let maximum = 0;
    for (let index = startIndex; index < endIndex && index < peaks.length; index++) {
      maximum = Math.max(maximum, peaks[index]);
    }
    bars.push(Math.min(1, maximum));
  }
  return bars;
}

export type WaveformSize = { width: number; height: number; barPitch?: number };

/** Vertical bars around the center line, to be filled. `peaks` are absolute, from 0 to 1. */
export function createWaveformPath(peaks: ArrayLike<number>, size: WaveformSize): SkPath {
  'worklet';
  const barCount = Math.max(1, Math.floor(size.width / (size.barPitch ?? 2.5)));
  const pitch = size.width / barCount;
  const builder = Skia.PathBuilder.Make();
  resamplePeaks(peaks, barCount).forEach((peak, index) => {
    const height = Math.max(1, peak * size.height);
    builder.addRect({
      x: index * pitch,
      y: (size.height - height) / 2,
      width: pitch * 0.66,
      height,
    });
  });
  return builder.build();
}

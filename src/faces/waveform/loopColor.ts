import { palette } from '../../controls';
import { TRACK_COUNT } from '../../domain/limits';

/** Loops take the cool half of the palette, which leaves red and amber to recording and arming. */
export function getLoopColor(trackIndex: number): string {
  return palette[palette.length - TRACK_COUNT + trackIndex];
}

import { EngineError, hasErrorCode } from '../../../modules/audio-engine/src';
import { getDurationSeconds } from '../../domain/audioFile';
import { rejectOnAbort } from '../../services/cancellation';
import type { ProgressContext } from '../prompts';
import type { SessionCore } from '../sessionCore';
import type { InspectedFile } from './excerptPicker';

/** How much of a long file the player can choose from. */
const MAX_SHOWN_SECONDS = 15 * 60;
const PEAK_COUNT = 240;

async function inspectPcmFile(
  { engine }: SessionCore,
  path: string,
  context: ProgressContext,
): Promise<InspectedFile> {
  const parameters = { path, maxSeconds: MAX_SHOWN_SECONDS, peakCount: PEAK_COUNT };
  const { peaks, ...format } = await engine.inspectAudio(parameters, context);
  const durationSeconds = getDurationSeconds(format);
  const shownSeconds = Math.min(durationSeconds, MAX_SHOWN_SECONDS);
  return { path, channelCount: format.channelCount, durationSeconds, shownSeconds, peaks };
}

async function decodeFile(
  { services }: SessionCore,
  path: string,
  decodedPath: string,
  signal: AbortSignal,
): Promise<void> {
  // One second more than is shown distinguishes a longer file from one of exactly that length.
  const decoding = services.audioDecoder
    .decodeToWav(path, decodedPath, MAX_SHOWN_SECONDS + 1)
    .catch((error: unknown) => {
      if (hasErrorCode(error, 'diskFull') || hasErrorCode(error, 'ioError')) throw error;
      throw new EngineError('unsupportedFormat', `decodeToWav (${path}) failed: ${error}`);
    })
    // The system decoder cannot be cancelled, so it may write its output after the caller's cleanup.
    .finally(() => (signal.aborted ? services.fileSystem.deletePath(decodedPath) : undefined));
  await Promise.race([decoding, rejectOnAbort(signal)]);
}

/**
 * Reads the length and the waveform of an audio file of any format. What the engine cannot read is
 * first decoded to `decodedPath`, which the caller deletes.
 */
export async function inspectFile(
  core: SessionCore,
  path: string,
  decodedPath: string,
  context: ProgressContext,
): Promise<InspectedFile> {
  try {
    return await inspectPcmFile(core, path, context);
  } catch (error) {
    if (!hasErrorCode(error, 'unsupportedFormat')) throw error;
  }
  await decodeFile(core, path, decodedPath, context.signal);
  return inspectPcmFile(core, decodedPath, context);
}

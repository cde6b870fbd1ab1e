import { EngineError, type EngineErrorCode } from '../../../modules/audio-engine/src';
import type { PromptText } from '../prompts';

const FAILURE_TEXTS: Partial<Record<EngineErrorCode, (fileName: string) => PromptText>> = {
  emptyFile: (fileName) => ({
    title: 'This file is empty',
    message: `There is no sound in “${fileName}”. Choose another file.`,
  }),
  truncatedFile: (fileName) => ({
    title: 'This file is cut short',
    message: `Part of “${fileName}” is missing. Download or export it again.`,
  }),
  damagedFile: (fileName) => ({
    title: 'This file is damaged',
    message: `The sound in “${fileName}” can’t be read. Download or export it again.`,
  }),
  unsupportedFormat: (fileName) => ({
    title: 'No sound found in this file',
    message: `“${fileName}” is not audio, or it is damaged or copy-protected. WAV, AIFF, MP3, AAC and FLAC files work.`,
  }),
  fileNotFound: (fileName) => ({
    title: 'This file is gone',
    message: `“${fileName}” was moved or deleted. Choose it again.`,
  }),
  diskFull: () => ({
    title: 'Storage is full',
    message: 'Free some space, then import the sound again.',
  }),
  outOfMemory: () => ({
    title: 'The phone is short of memory',
    message: 'Close other apps or clear a loop, then import the sound again.',
  }),
};

/** Names the cause of a failed import in the player's words. */
export function getImportFailureText(error: unknown, fileName: string): PromptText {
  const getText = error instanceof EngineError ? FAILURE_TEXTS[error.code] : undefined;
  return (
    getText?.(fileName) ?? {
      title: 'Could not import the sound',
      message: `The phone could not read or store “${fileName}”. Check that it has free storage and try again.`,
    }
  );
}

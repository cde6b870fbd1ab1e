import { assertFreeStorage, writeDirectory } from '../storage/files';
import { EXPORTS_DIRECTORY } from '../storage/paths';
import type { Task } from './task';

export type ExportedFile = { path: string; mimeType: string };

export type ExportSize = {
  fileByteCount: number;
  /** The most storage that is in use at one time, temporary files included. */
  peakByteCount: number;
};

/** Sizes and offsets are 32-bit in WAV and in zip without its 64-bit extension. */
export const MAX_FILE_BYTE_COUNT = 4_000_000_000;

export class FileTooLargeError extends Error {
  readonly byteCount: number;

  constructor(byteCount: number) {
    super(`byteCount (${byteCount}) exceeds the limit of ${MAX_FILE_BYTE_COUNT}`);
    this.name = 'FileTooLargeError';
    this.byteCount = byteCount;
  }
}

/**
 * Refuses an export that cannot fit, and otherwise runs `write` in an empty exports directory. The
 * previous export is deleted only now, because a receiving app may read it after the share sheet
 * has closed.
 */
export async function writeExport(
  { services: { fileSystem } }: Task,
  size: ExportSize,
  write: () => Promise<ExportedFile>,
): Promise<ExportedFile> {
  if (size.fileByteCount > MAX_FILE_BYTE_COUNT) throw new FileTooLargeError(size.fileByteCount);
  await fileSystem.deletePath(EXPORTS_DIRECTORY);
  await assertFreeStorage(fileSystem, size.peakByteCount);
  return writeDirectory(fileSystem, EXPORTS_DIRECTORY, write);
}

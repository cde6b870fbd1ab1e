import { EngineError } from '../../modules/audio-engine/src';
import type { Services } from '../services';
import { assertFreeStorage, writeDirectory } from '../storage/files';
import { EXPORTS_DIRECTORY } from '../storage/paths';

/** What a long file operation needs. It rejects with the code "cancelled" when `signal` aborts. */
export type Task = {
  services: Pick<Services, 'fileSystem' | 'waitForIdle'>;
  signal: AbortSignal;
  /** `progress` is 0 to 1. */
  onProgress(progress: number): void;
};

export type ExportedFile = { path: string; mimeType: string };

/** Checksumming this much takes about 2 ms without a JIT compiler. */
export const CHUNK_BYTE_COUNT = 32 * 1024;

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

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new EngineError('cancelled', 'The task was cancelled');
}

/** Lets pending touches and frames run. */
export async function yieldToInterface({ services, signal }: Task): Promise<void> {
  await services.waitForIdle();
  throwIfCancelled(signal);
}

/** A part of `task` whose progress covers `start` to `end` of the whole. */
export function createSubtask(task: Task, start: number, end: number): Task {
  return { ...task, onProgress: (progress) => task.onProgress(start + progress * (end - start)) };
}

export type ExportSize = {
  fileByteCount: number;
  /** The most storage that is in use at one time, temporary files included. */
  peakByteCount: number;
};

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

import type { FileSystem } from '../services';

/** Kept free so that the database can still save after a large write. */
const STORAGE_RESERVE_BYTES = 10_000_000;

export class InsufficientStorageError extends Error {
  readonly requiredByteCount: number;
  readonly freeByteCount: number;

  constructor(requiredByteCount: number, freeByteCount: number) {
    super(`requiredByteCount (${requiredByteCount}) exceeds freeByteCount (${freeByteCount})`);
    this.name = 'InsufficientStorageError';
    this.requiredByteCount = requiredByteCount;
    this.freeByteCount = freeByteCount;
  }
}

export async function assertFreeStorage(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const requiredByteCount = byteCount + STORAGE_RESERVE_BYTES;
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (requiredByteCount > freeByteCount) {
    throw new InsufficientStorageError(requiredByteCount, freeByteCount);
  }
}

export async function createEmptyFile(fileSystem: FileSystem, path: string): Promise<void> {
  const writer = await fileSystem.openWriter(path);
  await writer.close();
}

/** Runs `write` in a new directory, which is deleted again if `write` rejects. */
export async function writeDirectory<Result>(
  fileSystem: FileSystem,
  directory: string,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    await fileSystem.createDirectory(directory);
    return await write();
  } catch (error) {
    // The cause is the error to report. A directory that remains is removed at the next launch.
    await Promise.allSettled([fileSystem.deletePath(directory)]);
    throw error;
  }
}

export async function emptyDirectory(fileSystem: FileSystem, directory: string): Promise<void> {
  for (const { name } of await fileSystem.listDirectory(directory)) {
    await fileSystem.deletePath(`${directory}/${name}`);
  }
}

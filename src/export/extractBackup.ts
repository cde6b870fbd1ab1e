import { formatByteCount } from '../domain/byteCount';
import { MAX_LOADED_AUDIO_BYTES } from '../domain/limits';
import { getLoadedProjectByteCount } from '../domain/memory';
import { assertFreeStorage } from '../storage/files';
import { getAudioFilePath } from '../storage/paths';
import { sumByteCounts } from '../storage/projectFiles';
import {
  getAudioEntries,
  getManifestEntry,
  indexBackupEntries,
  type AudioEntry,
} from './backupEntries';
import { BackupError } from './backupError';
import { parseManifest, type BackupManifest } from './backupManifest';
import { createSubtask, type Task } from './task';
import { readZipDirectory, type ZipEntry, type ZipFile } from './zip/readZipDirectory';
import { readZipEntry } from './zip/readZipEntry';

/** A take that reaches the memory limit ends a little past it, and its backup must restore. */
const MAX_RESTORED_AUDIO_BYTES = MAX_LOADED_AUDIO_BYTES * 1.05;

async function readManifest(task: Task, file: ZipFile, entry: ZipEntry): Promise<BackupManifest> {
  const bytes = new Uint8Array(entry.byteCount);
  let offset = 0;
  await readZipEntry(createSubtask(task, 0, 0), file, entry, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  const manifest = parseManifest(bytes);
  const loadedByteCount = getLoadedProjectByteCount(manifest.project);
  if (loadedByteCount > MAX_RESTORED_AUDIO_BYTES) {
    throw new BackupError('projectTooLarge', formatByteCount(loadedByteCount));
  }
  return manifest;
}

async function extractAudio(
  task: Task,
  file: ZipFile,
  entries: AudioEntry[],
  projectId: string,
): Promise<void> {
  const { fileSystem } = task.services;
  const totalByteCount = sumByteCounts(entries);
  await assertFreeStorage(fileSystem, totalByteCount);

  let startProgress = 0;
  for (const entry of entries) {
    const endProgress = startProgress + entry.byteCount / Math.max(1, totalByteCount);
    const subtask = createSubtask(task, startProgress, endProgress);
    const writer = await fileSystem.openWriter(getAudioFilePath(projectId, entry.audioFileId));
    try {
      await readZipEntry(subtask, file, entry, (chunk) => writer.appendBytes(chunk));
    } finally {
      await writer.close();
    }
    startProgress = endProgress;
  }
}

/**
 * Validates the backup at `path` and streams its audio into the existing directory of `projectId`.
 * Rejects with a `BackupError` when the file is at fault. The caller then deletes that directory.
 */
export async function extractBackup(
  task: Task,
  path: string,
  projectId: string,
): Promise<BackupManifest> {
  const { fileSystem } = task.services;
  const byteCount = (await fileSystem.getFileSize(path)) ?? 0;
  const file = { reader: await fileSystem.openReader(path), byteCount };
  try {
    const entries = indexBackupEntries(await readZipDirectory(file));
    const manifest = await readManifest(task, file, getManifestEntry(entries));
    await extractAudio(task, file, getAudioEntries(entries, manifest), projectId);
    return manifest;
  } finally {
    await file.reader.close();
  }
}

import type { AudioEngine } from '../../modules/audio-engine/src';
import { getDurationSeconds, type AudioFormat } from '../domain/audioFile';
import { formatByteCount } from '../domain/formatting';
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
/** Only the header is of interest. */
const INSPECTED_SECONDS = 0.01;
const LENGTH_TOLERANCE_SECONDS = 1;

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
    const writer = await fileSystem.openWriter(getAudioFilePath(projectId, entry.audioFile.id));
    try {
      await readZipEntry(subtask, file, entry, (chunk) => writer.appendBytes(chunk));
    } finally {
      await writer.close();
    }
    startProgress = endProgress;
  }
}

function countChannelSeconds(format: AudioFormat): number {
  return getDurationSeconds(format) * format.channelCount;
}

/**
 * The memory limit was checked against the manifest, so a file must not hold more audio than that
 * states. An unreadable file passes: like any damaged file, it marks its loop or pad.
 */
async function assertStatedLength(
  engine: AudioEngine,
  { name, audioFile }: AudioEntry,
  projectId: string,
): Promise<void> {
  const path = getAudioFilePath(projectId, audioFile.id);
  const format = await engine
    .inspectAudio({ path, maxSeconds: INSPECTED_SECONDS, peakCount: 1 })
    .catch(() => audioFile);
  if (countChannelSeconds(format) > countChannelSeconds(audioFile) + LENGTH_TOLERANCE_SECONDS) {
    throw new BackupError('oversizedEntry', name);
  }
}

/**
 * Validates the backup at `path` and streams its audio into the existing directory of `projectId`.
 * Rejects with a `BackupError` when the file is at fault. The caller then deletes that directory.
 */
export async function extractBackup(
  task: Task,
  engine: AudioEngine,
  path: string,
  projectId: string,
): Promise<BackupManifest> {
  const { fileSystem } = task.services;
  const byteCount = (await fileSystem.getFileSize(path)) ?? 0;
  const file = { reader: await fileSystem.openReader(path), byteCount };
  try {
    const entries = indexBackupEntries(await readZipDirectory(file));
    const manifest = await readManifest(task, file, getManifestEntry(entries));
    const audioEntries = getAudioEntries(entries, manifest);
    await extractAudio(task, file, audioEntries, projectId);
    for (const entry of audioEntries) await assertStatedLength(engine, entry, projectId);
    return manifest;
  } finally {
    await file.reader.close();
  }
}

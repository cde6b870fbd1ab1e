import type { AudioFile } from '../domain/audioFile';
import { getUniqueAudioFiles, type Project } from '../domain/project';
import type { FileSystem } from '../services';
import { createEmptyFile } from './files';
import {
  AUDIO_FILE_SUFFIX,
  getAudioFilePath,
  getProjectDirectory,
  PROJECTS_DIRECTORY,
  TAKE_MANIFEST_SUFFIX,
} from './paths';
import type { Repository } from './repository';

/** An empty file that exempts its directory from removal. */
const RETENTION_MARKER_NAME = 'keep';

export type SizedAudioFile = { audioFile: AudioFile; path: string; byteCount: number };

/** The audio files of `versions`, which are values of one project. Missing files are omitted. */
export async function findAudioFiles(
  fileSystem: FileSystem,
  projectId: string,
  versions: readonly Project[],
): Promise<SizedAudioFile[]> {
  const files: SizedAudioFile[] = [];
  for (const audioFile of getUniqueAudioFiles(versions)) {
    const path = getAudioFilePath(projectId, audioFile.id);
    const byteCount = await fileSystem.getFileSize(path);
    if (byteCount !== null) files.push({ audioFile, path, byteCount });
  }
  return files;
}

export function sumByteCounts(items: readonly { byteCount: number }[]): number {
  return items.reduce((sum, item) => sum + item.byteCount, 0);
}

export async function listFileNames(fileSystem: FileSystem, projectId: string): Promise<string[]> {
  const entries = await fileSystem.listDirectory(getProjectDirectory(projectId));
  return entries.map(({ name }) => name);
}

/** The IDs of the takes that have a manifest among `fileNames`. */
export function getManifestTakeIds(fileNames: readonly string[]): string[] {
  return fileNames
    .filter((name) => name.endsWith(TAKE_MANIFEST_SUFFIX))
    .map((name) => name.slice(0, -TAKE_MANIFEST_SUFFIX.length));
}

/** Deletes the audio files among `fileNames` that neither one of `versions` nor a manifest names. */
export async function removeUnreferencedFiles(
  fileSystem: FileSystem,
  projectId: string,
  fileNames: readonly string[],
  versions: readonly Project[],
): Promise<void> {
  const referencedIds = new Set([
    ...getUniqueAudioFiles(versions).map(({ id }) => id),
    ...getManifestTakeIds(await listFileNames(fileSystem, projectId)),
  ]);
  for (const name of fileNames.filter((fileName) => fileName.endsWith(AUDIO_FILE_SUFFIX))) {
    const audioFileId = name.slice(0, -AUDIO_FILE_SUFFIX.length);
    if (referencedIds.has(audioFileId)) continue;
    await fileSystem.deletePath(getAudioFilePath(projectId, audioFileId));
  }
}

async function listDirectoryNames(fileSystem: FileSystem): Promise<string[]> {
  const entries = await fileSystem.listDirectory(PROJECTS_DIRECTORY);
  return entries.filter(({ isDirectory }) => isDirectory).map(({ name }) => name);
}

/**
 * For an empty database. Android deletes a database file that it finds corrupt, and the directories
 * that it described then hold the only copy of their audio. Returns the number of those directories.
 */
export async function retainExistingDirectories(fileSystem: FileSystem): Promise<number> {
  let retainedCount = 0;
  for (const name of await listDirectoryNames(fileSystem)) {
    if ((await listFileNames(fileSystem, name)).length === 0) continue;
    await createEmptyFile(fileSystem, `${getProjectDirectory(name)}/${RETENTION_MARKER_NAME}`);
    retainedCount++;
  }
  return retainedCount;
}

/**
 * Removes what an interrupted copy, restore or deletion left behind, and new projects that were
 * never changed. No other project may be in the course of creation.
 */
export async function removeOrphanedProjects(
  fileSystem: FileSystem,
  repository: Repository,
  openProjectId: string,
): Promise<void> {
  const { listedIds, unlistedIds } = await repository.listProjectIds();
  const retainedIds = new Set([...listedIds, openProjectId]);
  const candidateIds = new Set([...unlistedIds, ...(await listDirectoryNames(fileSystem))]);

  for (const projectId of [...candidateIds].filter((id) => !retainedIds.has(id))) {
    const fileNames = await listFileNames(fileSystem, projectId);
    const isUnlisted = unlistedIds.includes(projectId);
    const hasUnrecoveredTake = isUnlisted && getManifestTakeIds(fileNames).length > 0;
    if (hasUnrecoveredTake || fileNames.includes(RETENTION_MARKER_NAME)) continue;
    if (isUnlisted) await repository.deleteProject(projectId);
    await fileSystem.deletePath(getProjectDirectory(projectId));
  }
}

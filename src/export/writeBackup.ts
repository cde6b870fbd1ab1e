import { getUniqueAudioFiles, type Project } from '../domain/project';
import { createFileName } from '../domain/projectName';
import type { Thumbnail } from '../domain/thumbnail';
import { EXPORTS_DIRECTORY } from '../storage/paths';
import { findAudioFiles, sumByteCounts } from '../storage/projectFiles';
import { formatManifest, getAudioEntryName, MANIFEST_NAME } from './backupManifest';
import type { Task } from './task';
import { type ExportedFile, writeExport } from './writeExport';
import { writeZip, ZIP_MIME_TYPE } from './zip/writeZip';

export async function writeBackup(
  task: Task,
  project: Project,
  thumbnail: Thumbnail,
): Promise<ExportedFile> {
  const files = await findAudioFiles(task.services.fileSystem, project.id, [project]);
  const missingAudioFileIds = getUniqueAudioFiles([project])
    .map(({ id }) => id)
    .filter((id) => !files.some(({ audioFile }) => audioFile.id === id));
  const manifest = formatManifest({ thumbnail, missingAudioFileIds, project });
  const byteCount = sumByteCounts(files) + manifest.length;

  return writeExport(task, { fileByteCount: byteCount, peakByteCount: byteCount }, async () => {
    const path = `${EXPORTS_DIRECTORY}/${createFileName(project.name, 'backup.zip')}`;
    await writeZip(task, path, {
      documents: { [MANIFEST_NAME]: manifest },
      files: files.map((file) => ({ ...file, name: getAudioEntryName(file.audioFile.id) })),
    });
    return { path, mimeType: ZIP_MIME_TYPE };
  });
}

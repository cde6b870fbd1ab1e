import * as yup from 'yup';

import { parseOrDefault } from '../domain/parseOrDefault';
import type { Project } from '../domain/project';
import { idSchema, parseProject } from '../domain/projectSchema';
import { createClickThumbnail, thumbnailSchema, type Thumbnail } from '../domain/thumbnail';
import { BackupError } from './backupError';

export const MANIFEST_NAME = 'project.json';

const BACKUP_FORMAT = 'pocket-music-sampler-backup';

/**
 * Version 1 holds a `Project` as it is. A change to that type needs a higher version, a conversion
 * of older manifests in `parseManifest`, and a new fixture in test/fixtures.
 */
export const BACKUP_FORMAT_VERSION = 1;

export type BackupManifest = {
  project: Project;
  thumbnail: Thumbnail;
  /** Files that were already lost when the backup was made. */
  missingAudioFileIds: string[];
};

const formatSchema = yup.object({ format: yup.string().oneOf([BACKUP_FORMAT]).required() });
const versionSchema = yup.number().integer().min(1).required().label('formatVersion');
const missingIdsSchema = yup.array(idSchema).default([]).label('missingAudioFileIds');

export function getAudioEntryName(audioFileId: string): string {
  return `audio/${audioFileId}.wav`;
}

export function formatManifest(manifest: BackupManifest): string {
  const header = { format: BACKUP_FORMAT, formatVersion: BACKUP_FORMAT_VERSION };
  return `${JSON.stringify({ ...header, ...manifest }, null, 2)}\n`;
}

function parseDocument(document: Record<string, unknown>): BackupManifest {
  if (!formatSchema.isValidSync(document)) {
    throw new BackupError('notBackup', `${MANIFEST_NAME} has another format`);
  }
  const { formatVersion, ...fields }: Record<string, unknown> = document;
  const version = versionSchema.validateSync(formatVersion);
  if (version > BACKUP_FORMAT_VERSION) throw new BackupError('newerVersion', `version ${version}`);

  const project = parseProject(fields.project);
  return {
    project,
    thumbnail: parseOrDefault(thumbnailSchema, fields.thumbnail, createClickThumbnail(project)),
    missingAudioFileIds: missingIdsSchema.validateSync(fields.missingAudioFileIds),
  };
}

/** `bytes` is UTF-8, with or without a byte order mark. Throws a `BackupError`. */
export function parseManifest(bytes: Uint8Array): BackupManifest {
  try {
    return parseDocument(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)));
  } catch (error) {
    if (error instanceof BackupError) throw error;
    throw new BackupError('invalidProject', (error as Error).message);
  }
}

import { ValidationError } from 'yup';

import { EngineError } from '../../../modules/audio-engine/src';
import { formatByteCount } from '../../domain/formatting';
import { MAX_LOADED_AUDIO_BYTES } from '../../domain/limits';
import { BackupError, type BackupErrorCode } from '../../export/backupError';
import { FileTooLargeError, MAX_FILE_BYTE_COUNT } from '../../export/writeExport';
import { InsufficientStorageError } from '../../storage/files';

/** The wordings of POSIX, SQLite and Foundation. */
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|disk is full|SQLITE_FULL|enough space/i;
const MAX_DETAIL_LENGTH = 160;

const BACKUP_MESSAGES: Record<BackupErrorCode, (detail: string) => string> = {
  notZip: () => 'This is not a zip file. Choose a file that was made with BACK UP.',
  damagedZip: (detail) => `The zip file is damaged: ${detail}.`,
  encrypted: () => 'The zip file has a password. Unzip it, then zip it again without one.',
  unsupportedCompression: (detail) =>
    `The zip file uses an unsupported compression (${detail}). Zip it again with Deflate.`,
  unsafeEntry: (detail) => `It holds a file outside the project’s folder: ${detail}`,
  oversizedEntry: (detail) => `${detail} is larger than it should be.`,
  notBackup: (detail) => `This is not a project backup: ${detail}.`,
  multipleProjects: (detail) => `The zip file holds ${detail} projects. Zip each one by itself.`,
  newerVersion: () => 'It was made by a newer version of the app. Update the app to restore it.',
  invalidProject: (detail) => `Its project.json is damaged: ${detail}`,
  missingAudio: (detail) => `One of its sounds is missing: ${detail}`,
  projectTooLarge: (detail) =>
    `It has ${detail} of audio, and the limit is ${formatByteCount(MAX_LOADED_AUDIO_BYTES)}.`,
};

function getMessage(error: unknown): string {
  return (error as Partial<Error> | null)?.message ?? String(error);
}

export function isStorageFullError(error: unknown): boolean {
  if (error instanceof EngineError) return error.code === 'diskFull';
  return STORAGE_FULL_PATTERN.test(getMessage(error));
}

function shortenDetail(detail: string): string {
  return detail.length > MAX_DETAIL_LENGTH ? `${detail.slice(0, MAX_DETAIL_LENGTH)}…` : detail;
}

/** The cause of a failed project operation, for the player. */
export function describeError(error: unknown): string {
  if (error instanceof BackupError) return BACKUP_MESSAGES[error.code](shortenDetail(error.detail));
  if (error instanceof InsufficientStorageError) {
    const [required, free] = [error.requiredByteCount, error.freeByteCount].map(formatByteCount);
    return `It needs ${required} of storage and ${free} is free. Free some space, then try again.`;
  }
  if (error instanceof FileTooLargeError) {
    const [size, limit] = [error.byteCount, MAX_FILE_BYTE_COUNT].map(formatByteCount);
    return `The file would be ${size}, and the limit is ${limit}.`;
  }
  if (isStorageFullError(error)) return 'Storage is full. Free some space, then try again.';
  const detail = shortenDetail(getMessage(error));
  return error instanceof ValidationError
    ? `Its data is damaged: ${detail}. Its recordings have been kept.`
    : `The phone reported an error: ${detail}`;
}

export type BackupErrorCode =
  | 'notZip'
  | 'damagedZip'
  | 'encrypted'
  | 'unsupportedCompression'
  | 'unsafeEntry'
  | 'oversizedEntry'
  | 'notBackup'
  | 'multipleProjects'
  | 'newerVersion'
  | 'invalidProject'
  | 'missingAudio'
  | 'projectTooLarge';

/** A file that cannot be restored. `detail` names the entry, field or value at fault. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly detail: string;

  constructor(code: BackupErrorCode, detail: string) {
    super(`The backup was refused (${code}): ${detail}`);
    this.name = 'BackupError';
    this.code = code;
    this.detail = detail;
  }
}

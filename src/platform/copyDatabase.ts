import { Directory, File, Paths } from 'expo-file-system';

import { DATABASE_COPY_DIRECTORY } from '../storage/paths';
import { getUri } from './appDirectories';

/** WatermelonDB's default name. On Android its files are in the parent of the document directory. */
const DATABASE_FILE_NAME = 'watermelon.db';

/**
 * Android deletes a database when SQLite reports corruption, unless it was opened with an error
 * handler, and WatermelonDB passes none. Call this before the database is opened. When the database
 * is already deleted, the previous copy remains.
 */
export function copyAndroidDatabase(): void {
  const databaseFile = new File(Paths.document.parentDirectory, DATABASE_FILE_NAME);
  if (!databaseFile.exists) return;

  const copyDirectory = new Directory(getUri(DATABASE_COPY_DIRECTORY));
  if (copyDirectory.exists) copyDirectory.delete();
  copyDirectory.create();
  databaseFile.copySync(copyDirectory);
  const writeAheadLog = new File(`${databaseFile.uri}-wal`);
  if (writeAheadLog.exists) writeAheadLog.copySync(copyDirectory);
}

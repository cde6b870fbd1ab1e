import { Database, Model } from '@nozbe/watermelondb';
import logger from '@nozbe/watermelondb/utils/common/logger';

import type { FileSystem, Services } from '../services';
import { createEmptyFile } from './files';
import {
  DATABASE_COPY_DIRECTORY,
  LOST_DATABASES_DIRECTORY,
  SCHEMA_VERSIONS_DIRECTORY,
} from './paths';
import { migrations, schema, SCHEMA_VERSION } from './schema';

export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number) {
    super(
      `The database schema (version ${databaseVersion}) is newer than the app's (version ${SCHEMA_VERSION})`,
    );
    this.name = 'NewerDatabaseError';
  }
}

/**
 * WatermelonDB erases a database whose schema is newer than the app's as soon as an adapter is
 * created. Each version therefore leaves an empty file, named after it, before it opens the database.
 */
async function registerSchemaVersion(fileSystem: FileSystem): Promise<void> {
  const entries = await fileSystem.listDirectory(SCHEMA_VERSIONS_DIRECTORY);
  const newestVersion = Math.max(0, ...entries.map(({ name }) => Number(name) || 0));
  if (newestVersion > SCHEMA_VERSION) throw new NewerDatabaseError(newestVersion);
  if (newestVersion === SCHEMA_VERSION) return;
  await fileSystem.createDirectory(SCHEMA_VERSIONS_DIRECTORY);
  await createEmptyFile(fileSystem, `${SCHEMA_VERSIONS_DIRECTORY}/${SCHEMA_VERSION}`);
}

/** The app keeps its state in plain objects, so the models need no fields. */
function createModelClass(tableName: string): typeof Model {
  return class extends Model {
    static override table = tableName;
  };
}

/** Rejects, leaving the database as it is, when it cannot be opened or is newer than the app. */
export async function openDatabase(
  services: Pick<Services, 'fileSystem' | 'createDatabaseAdapter'>,
): Promise<Database> {
  await registerSchemaVersion(services.fileSystem);
  // Every failure also arrives as a rejection.
  logger.silence();
  const adapter = services.createDatabaseAdapter({ schema, migrations });
  if ('initializingPromise' in adapter) await adapter.initializingPromise;
  return new Database({ adapter, modelClasses: Object.keys(schema.tables).map(createModelClass) });
}

/** After the database was lost, saves the platform's copy of it, which the next launch replaces. */
export async function retainDatabaseCopy(fileSystem: FileSystem): Promise<void> {
  const directory = `${LOST_DATABASES_DIRECTORY}/${Date.now()}`;
  for (const { name } of await fileSystem.listDirectory(DATABASE_COPY_DIRECTORY)) {
    await fileSystem.createDirectory(directory);
    await fileSystem.copyFile(`${DATABASE_COPY_DIRECTORY}/${name}`, `${directory}/${name}`);
  }
}

import { Q, type Database, type Model, type Query } from '@nozbe/watermelondb';
import { sanitizedRaw, type DirtyRaw } from '@nozbe/watermelondb/RawRecord';

import { parseProjectSummary, type ProjectSummary } from '../domain/projectSummary';
import type { DeviceSettings } from '../domain/settings';
import { parseSettings } from '../domain/settingsSchema';
import { decodeProject } from './decodeProject';
import { encodeProject, type StoredProject } from './encodeProject';
import { deviceSettingsTable, PROJECT_TABLE_NAMES, projectsTable } from './schema';
import { PROJECT_ID_COLUMN } from './table';

export type Changes = { project?: StoredProject | null; settings?: DeviceSettings | null };

export type Repository = {
  /** Null in a database that has never been written. */
  loadSettings(): Promise<DeviceSettings | null>;
  /** The listed projects, most recently changed first. Reads one row each and no audio. */
  listProjects(): Promise<ProjectSummary[]>;
  listProjectIds(): Promise<{ listedIds: string[]; unlistedIds: string[] }>;
  /** Null when there is no such project. Rejects with a `ValidationError` when it is damaged. */
  loadProject(projectId: string): Promise<StoredProject | null>;
  /** One transaction. */
  saveChanges(changes: Changes): Promise<void>;
  /** Writes only the project's own row. `updatedAt` is in milliseconds since the Unix epoch. */
  renameProject(projectId: string, name: string, updatedAt: number): Promise<void>;
  /** One transaction. The project's files are the caller's to delete. */
  deleteProject(projectId: string): Promise<void>;
};

/** After the batch, `query` matches exactly `rows`. */
type Replacement = { query: Query<Model>; rows: DirtyRaw[] };

const SETTINGS_ROW_ID = 'device';
const IS_LISTED_COLUMN = 'is_listed';
const UPDATED_AT_COLUMN = 'updated_at';

/**
 * A failed batch leaves its changes, deletions included, in the cached models. Every write therefore
 * replaces a model's whole row, and every read bypasses the models.
 */
function prepareReplacement({ query, rows }: Replacement, models: Model[]): Model[] {
  const { collection } = query;
  const unusedModels = new Map(models.map((model) => [model.id, model]));
  const writtenModels = rows.map((row) => {
    const model = unusedModels.get(row.id);
    unusedModels.delete(row.id);
    if (!model) return collection.prepareCreateFromDirtyRaw(row);
    return model.prepareUpdate(() => {
      model._raw = sanitizedRaw(row, collection.schema);
    });
  });
  const deletedModels = [...unusedModels.values()].map((model) =>
    model.prepareDestroyPermanently(),
  );
  return [...writtenModels, ...deletedModels];
}

export function createRepository(database: Database): Repository {
  const projects = database.get(projectsTable.schema.name);
  const listedProjectsQuery = projects.query(Q.where(IS_LISTED_COLUMN, Q.notEq(false)));
  const settingsQuery = database.get(deviceSettingsTable.schema.name).query();

  function getProjectQueries(projectId: string): Query<Model>[] {
    return PROJECT_TABLE_NAMES.map((tableName) => {
      const column = tableName === projectsTable.schema.name ? 'id' : PROJECT_ID_COLUMN;
      return database.get(tableName).query(Q.where(column, projectId));
    });
  }

  function getProjectReplacements(storedProject: StoredProject): Replacement[] {
    const rowsByTable = encodeProject(storedProject);
    return getProjectQueries(storedProject.project.id).map((query) => ({
      query,
      rows: rowsByTable[query.table],
    }));
  }

  function getSettingsReplacement(settings: DeviceSettings): Replacement {
    return {
      query: settingsQuery,
      rows: [deviceSettingsTable.encodeRow(SETTINGS_ROW_ID, settings)],
    };
  }

  function replaceRows(replacements: Replacement[]): Promise<void> {
    return database.write(async () => {
      const modelLists = await Promise.all(replacements.map(({ query }) => query.fetch()));
      await database.batch(
        replacements.flatMap((item, index) => prepareReplacement(item, modelLists[index])),
      );
    });
  }

  return {
    async loadSettings() {
      const [row] = await settingsQuery.unsafeFetchRaw();
      return row ? parseSettings(deviceSettingsTable.decodeRow(row)) : null;
    },
    async listProjects() {
      const rows = await listedProjectsQuery.unsafeFetchRaw();
      return rows
        .flatMap((row) => parseProjectSummary(projectsTable.decodeRow(row)) ?? [])
        .sort((first, second) => second.updatedAt - first.updatedAt);
    },
    listProjectIds: () =>
      database.read(async () => ({
        listedIds: await listedProjectsQuery.fetchIds(),
        unlistedIds: await projects.query(Q.where(IS_LISTED_COLUMN, false)).fetchIds(),
      })),
    async loadProject(projectId) {
      const entries = await database.read(() =>
        Promise.all(
          getProjectQueries(projectId).map(
            async (query) => [query.table, await query.unsafeFetchRaw()] as const,
          ),
        ),
      );
      const rowsByTable = Object.fromEntries(entries);
      return rowsByTable[projectsTable.schema.name].length > 0 ? decodeProject(rowsByTable) : null;
    },
    saveChanges: async ({ project, settings }) =>
      replaceRows([
        ...(project ? getProjectReplacements(project) : []),
        ...(settings ? [getSettingsReplacement(settings)] : []),
      ]),
    async renameProject(projectId, name, updatedAt) {
      const query = projects.query(Q.where('id', projectId));
      const rows = await database.read(() => query.unsafeFetchRaw());
      const renamedRows = rows.map((row) => ({ ...row, name, [UPDATED_AT_COLUMN]: updatedAt }));
      await replaceRows([{ query, rows: renamedRows }]);
    },
    deleteProject: (projectId) =>
      replaceRows(getProjectQueries(projectId).map((query) => ({ query, rows: [] }))),
  };
}

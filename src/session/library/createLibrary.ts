import type { StoreApi } from 'zustand/vanilla';

import type { ExportKind } from '../../export/exportPlan';
import { emptyDirectory } from '../../storage/files';
import { openDatabase, retainDatabaseCopy } from '../../storage/openDatabase';
import { CACHE_DIRECTORY } from '../../storage/paths';
import { retainExistingDirectories } from '../../storage/projectFiles';
import { createRepository } from '../../storage/repository';
import type { EditHistory } from '../projectStore';
import type { SessionCore } from '../sessionCore';
import { duplicateProject, saveProjectAs } from './copyProject';
import { deleteProject, discardProject, renameProject, saveProject } from './editProject';
import { createLibraryContext, type LibraryContext, type LibraryParts } from './libraryContext';
import type { LibraryState } from './libraryStore';
import { openLastProject, openNewProject, openProject } from './openProject';
import { backUpProject, exportProject, restoreProject } from './shareProject';
import { trackThumbnail } from './thumbnails';

/**
 * The stored projects. The operations show their own prompts and failures, so only
 * `loadLibrary` rejects.
 */
export type Library = StoreApi<LibraryState> & {
  /** Opens the database and loads the settings and the list. Required before any other operation. */
  loadLibrary(): Promise<void>;
  openLastProject(): Promise<void>;
  /** Resolves with false when the open project cannot be saved and the player stays in it. */
  openNewProject(): Promise<boolean>;
  /** `history` is what the project had when it was last open. Its audio files are retained. */
  openProject(projectId: string, history?: EditHistory): Promise<void>;
  selectProject(projectId: string): void;
  saveProject(): Promise<void>;
  saveProjectAs(): Promise<void>;
  renameProject(projectId: string): Promise<void>;
  duplicateProject(projectId: string): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
  /** Deletes without a confirmation or a toast. */
  discardProject(projectId: string): Promise<boolean>;
  exportProject(kind: ExportKind, repeatCount: number): Promise<void>;
  backUpProject(): Promise<void>;
  restoreProject(): Promise<void>;
};

const DATABASE_MISSING_TEXT = {
  title: 'The project list was lost',
  message: 'The recordings are still on this phone. RESTORE brings back a project from a backup.',
};

async function connectLibrary(core: SessionCore, parts: LibraryParts): Promise<LibraryContext> {
  const { fileSystem, logError } = core.services;
  // First, because stale exports may occupy the storage that the database needs.
  await emptyDirectory(fileSystem, CACHE_DIRECTORY).catch(logError);
  const repository = createRepository(await openDatabase(core.services));
  const settings = await repository.loadSettings();
  const projects = await repository.listProjects();
  if (!settings && (await retainExistingDirectories(fileSystem)) > 0) {
    await retainDatabaseCopy(fileSystem).catch(logError);
    void core.prompts.showMessage(DATABASE_MISSING_TEXT);
  }

  parts.library.setState({ projects });
  parts.autosave.connect(repository, settings);
  return createLibraryContext(core, parts, repository);
}

export function createLibrary(core: SessionCore, parts: LibraryParts): Library {
  let context: LibraryContext | null = null;
  trackThumbnail(core, parts.autosave);

  function getContext(): LibraryContext {
    if (!context) throw new Error('loadLibrary must resolve before any other library operation');
    return context;
  }

  return {
    ...parts.library,
    async loadLibrary() {
      context ??= await connectLibrary(core, parts);
    },
    openLastProject: () => openLastProject(getContext()),
    openNewProject: () => openNewProject(getContext()),
    openProject: (projectId, history) => openProject(getContext(), projectId, history),
    selectProject: (selectedProjectId) => parts.library.setState({ selectedProjectId }),
    saveProject: () => saveProject(getContext()),
    saveProjectAs: () => saveProjectAs(getContext()),
    renameProject: (projectId) => renameProject(getContext(), projectId),
    duplicateProject: (projectId) => duplicateProject(getContext(), projectId),
    deleteProject: (projectId) => deleteProject(getContext(), projectId),
    discardProject: (projectId) => discardProject(getContext(), projectId),
    exportProject: (kind, repeatCount) => exportProject(getContext(), kind, repeatCount),
    backUpProject: () => backUpProject(getContext()),
    restoreProject: () => restoreProject(getContext()),
  };
}

import { Mutex } from 'async-mutex';

import { createProject } from '../../domain/project';
import type { DeviceSettings } from '../../domain/settings';
import type { Thumbnail } from '../../domain/thumbnail';
import { throwIfCancelled } from '../../services/cancellation';
import type { StoredProject } from '../../storage/encodeProject';
import { getProjectDirectory, getTakeManifestPath } from '../../storage/paths';
import type { Repository } from '../../storage/repository';
import type { EditHistory } from '../projectStore';
import type { SessionCore } from '../sessionCore';
import { isStorageFullError } from './describeError';
import type { LibraryStore } from './libraryStore';

export const AUTOSAVE_DELAY_MS = 2000;

/** Keeps the database equal to the open project and the settings. */
export type Autosave = {
  /** `storedSettings` is what `repository` holds. */
  connect(repository: Repository, storedSettings: DeviceSettings | null): void;
  /** Opens a project in the store. Unsaved changes to the previous one are dropped. */
  openProject(storedProject: StoredProject, isStored: boolean, history?: EditHistory): void;
  /** The open project as the next save writes it. */
  getOpenProject(): StoredProject | null;
  /** Whether the open project has a row and a directory, which a take needs to be recoverable. */
  isStored(): boolean;
  hasUnsavedChanges(): boolean;
  /** Puts the open project in the list without an edit. */
  markListed(): void;
  setThumbnail(thumbnail: Thumbnail): void;
  /** Saves at once. The take's manifest is deleted only after a save has succeeded. */
  saveAdoptedTake(takeId: string): void;
  /** Resolves once everything up to this call is written. A failure is also shown and retried. */
  saveNow(): Promise<void>;
  /** `saveNow` for callers that do not wait. */
  requestSave(): void;
};

export function createAutosave(core: SessionCore, library: LibraryStore): Autosave {
  const { services, projectStore, settings, closeSignal } = core;
  const mutex = new Mutex();
  let repository: Repository | null = null;
  let openProject: StoredProject | null = null;
  let savedProject: StoredProject | null = null;
  let savedSettings: DeviceSettings | null = null;
  const manifestPaths = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const isStored = (): boolean =>
    !!openProject && openProject.project.id === savedProject?.project.id;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  /** A running timer is not restarted, so continuous editing cannot postpone the save. */
  function scheduleSave(): void {
    if (!closeSignal.aborted) timer ??= setTimeout(requestSave, AUTOSAVE_DELAY_MS);
  }

  function updateOpenProject(changes: Partial<StoredProject>): void {
    if (!openProject) return;
    openProject = { ...openProject, ...changes };
    scheduleSave();
  }

  async function writeChanges(): Promise<void> {
    const project = openProject !== savedProject ? openProject : null;
    const newSettings = settings.getState() !== savedSettings ? settings.getState() : null;
    if (!repository || (!project && !newSettings)) return;
    if (project && !isStored()) {
      await services.fileSystem.createDirectory(getProjectDirectory(project.project.id));
    }
    await repository.saveChanges({ project, settings: newSettings });
    if (project?.project.id === openProject?.project.id) savedProject = project;
    if (project?.isListed) library.listProject(project);
    savedSettings = newSettings ?? savedSettings;
  }

  /** A manifest that cannot be deleted is tried again after the next save. */
  async function deleteManifests(paths: string[]): Promise<void> {
    for (const path of paths) {
      await services.fileSystem
        .deletePath(path)
        .then(() => manifestPaths.delete(path), services.logError);
    }
  }

  function reportFailure(error: unknown): void {
    if (!library.getState().saveFailure) {
      services.logError(error);
      services.showToast('Could not save the project. Trying again.', 'error');
    }
    library.setState({ saveFailure: isStorageFullError(error) ? 'storageFull' : 'error' });
    scheduleSave();
  }

  async function savePendingChanges(): Promise<void> {
    throwIfCancelled(closeSignal);
    cancelTimer();
    const adoptedManifestPaths = [...manifestPaths];
    try {
      await writeChanges();
    } catch (error) {
      reportFailure(error);
      throw error;
    }
    if (library.getState().saveFailure) library.setState({ saveFailure: null });
    await deleteManifests(adoptedManifestPaths);
  }

  const saveNow = (): Promise<void> => mutex.runExclusive(savePendingChanges);

  function requestSave(): void {
    void Promise.allSettled([saveNow()]);
  }

  function storeLastProjectId(lastProjectId: string): void {
    if (lastProjectId !== settings.getState().lastProjectId) settings.setState({ lastProjectId });
  }

  projectStore.subscribe(({ project }) => {
    if (!openProject || project === openProject.project) return;
    updateOpenProject({ project, updatedAt: Date.now(), isListed: true });
    storeLastProjectId(project.id);
  });
  settings.subscribe(requestSave);
  const removeLifecycleListener = services.lifecycle.addListener((isForeground) => {
    if (!isForeground) requestSave();
  });
  closeSignal.addEventListener('abort', () => {
    cancelTimer();
    removeLifecycleListener();
  });

  return {
    connect(connectedRepository, storedSettings) {
      if (storedSettings) settings.setState(storedSettings, true);
      savedSettings = settings.getState();
      repository = connectedRepository;
    },
    openProject(storedProject, isAlreadyStored, history) {
      const { id, name, createdAt, colorIndex } = storedProject.project;
      openProject = null;
      // Audio IDs are unique only within a project, so an empty one first unloads all audio.
      projectStore.openProject(createProject({ id, name, createdAt, colorIndex }));
      projectStore.openProject(storedProject.project, history);
      openProject = storedProject;
      savedProject = isAlreadyStored ? storedProject : null;
      manifestPaths.clear();
      storeLastProjectId(id);
    },
    getOpenProject: () => openProject,
    isStored,
    hasUnsavedChanges: () => openProject !== savedProject,
    markListed() {
      if (!openProject?.isListed) updateOpenProject({ isListed: true, updatedAt: Date.now() });
    },
    setThumbnail(thumbnail) {
      if (thumbnail !== openProject?.thumbnail) updateOpenProject({ thumbnail });
    },
    saveAdoptedTake(takeId) {
      manifestPaths.add(getTakeManifestPath(projectStore.getProject().id, takeId));
      requestSave();
    },
    saveNow,
    requestSave,
  };
}

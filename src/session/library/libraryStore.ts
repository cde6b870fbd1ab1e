import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProjectSummary } from '../../domain/projectSummary';
import type { StoredProject } from '../../storage/encodeProject';

export type LibraryState = {
  /** Most recently changed first. */
  projects: readonly ProjectSummary[];
  /** Not among `projects` while it is a new project that has never been changed. */
  selectedProjectId: string | null;
  /** The tutorial's project, which is deleted at its end unless the player renames or saves it. */
  practiceProjectId: string | null;
  /** Why the last save failed, until one succeeds. */
  saveFailure: 'storageFull' | 'error' | null;
};

export type LibraryStore = StoreApi<LibraryState> & {
  getNames(): string[];
  /** Adds or replaces the summary of a project that has just been written. */
  listProject(storedProject: StoredProject): void;
  updateSummary(projectId: string, changes: Pick<ProjectSummary, 'name' | 'updatedAt'>): void;
  unlistProject(projectId: string): void;
};

export function createLibraryStore(): LibraryStore {
  const store = createStore<LibraryState>(() => ({
    projects: [],
    selectedProjectId: null,
    practiceProjectId: null,
    saveFailure: null,
  }));

  function getOtherProjects(projectId: string): ProjectSummary[] {
    return store.getState().projects.filter(({ id }) => id !== projectId);
  }

  function insertSummary(summary: ProjectSummary): void {
    const projects = getOtherProjects(summary.id);
    const olderIndex = projects.findIndex((other) => other.updatedAt <= summary.updatedAt);
    projects.splice(olderIndex === -1 ? projects.length : olderIndex, 0, summary);
    store.setState({ projects });
  }

  return {
    ...store,
    getNames: () => store.getState().projects.map(({ name }) => name),
    listProject: ({ project: { id, name, bpm, colorIndex }, updatedAt, thumbnail }) =>
      insertSummary({ id, name, bpm, colorIndex, updatedAt, thumbnail }),
    updateSummary(projectId, changes) {
      const summary = store.getState().projects.find(({ id }) => id === projectId);
      if (summary) insertSummary({ ...summary, ...changes });
    },
    unlistProject: (projectId) => store.setState({ projects: getOtherProjects(projectId) }),
  };
}

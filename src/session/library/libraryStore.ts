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

  return {
    ...store,
    getNames: () => store.getState().projects.map(({ name }) => name),
    listProject({ project: { id, name, bpm, colorIndex }, updatedAt, thumbnail }) {
      const summary: ProjectSummary = { id, name, bpm, colorIndex, updatedAt, thumbnail };
      const projects = getOtherProjects(id);
      const olderIndex = projects.findIndex((other) => other.updatedAt <= updatedAt);
      projects.splice(olderIndex === -1 ? projects.length : olderIndex, 0, summary);
      store.setState({ projects });
    },
    unlistProject: (projectId) => store.setState({ projects: getOtherProjects(projectId) }),
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLoopId } from '../domain/loop';
import type { LoopTrack, Project, ProjectEdit } from '../domain/project';

export const MAX_UNDO_STEPS = 100;

export type ProjectState = {
  project: Project;
  undoStack: readonly Project[];
  redoStack: readonly Project[];
};

export type ProjectStore = StoreApi<ProjectState> & {
  getProject(): Project;
  /** Replaces the open project and clears the history. */
  openProject(project: Project): void;
  /** One undo step. An edit that returns its argument is no step. */
  applyEdit(edit: ProjectEdit): void;
  /** All edits with one `gestureId` form one undo step, until `endGesture`. */
  applyGestureEdit(gestureId: string, edit: ProjectEdit): void;
  endGesture(gestureId: string): void;
  /** For the fields that undo leaves alone: mutes, the click and pattern switches, the identity. */
  applyUntrackedEdit(edit: ProjectEdit): void;
  undoEdit(): void;
  redoEdit(): void;
};

function retainMute(restored: LoopTrack, current: LoopTrack): LoopTrack {
  const isSameLoop =
    restored.loop && current.loop && getLoopId(restored.loop) === getLoopId(current.loop);
  const needsChange = isSameLoop && restored.isMuted !== current.isMuted;
  return needsChange ? { ...restored, isMuted: current.isMuted } : restored;
}

function retainUntrackedFields(restored: Project, current: Project): Project {
  const { id, name, createdAt, colorIndex, isClickEnabled, isPatternEnabled } = current;
  const tracks = restored.tracks.map((track, index) => retainMute(track, current.tracks[index]));
  return { ...restored, id, name, createdAt, colorIndex, isClickEnabled, isPatternEnabled, tracks };
}

/** Holds the open project and its undo history. */
export function createProjectStore(initialProject: Project): ProjectStore {
  const store = createStore<ProjectState>(() => ({
    project: initialProject,
    undoStack: [],
    redoStack: [],
  }));
  const openGestureIds = new Set<string>();
  const getProject = (): Project => store.getState().project;

  function applyEdit(edit: ProjectEdit): void {
    const { project, undoStack } = store.getState();
    const nextProject = edit(project);
    if (nextProject === project) return;
    store.setState({
      project: nextProject,
      undoStack: [...undoStack, project].slice(-MAX_UNDO_STEPS),
      redoStack: [],
    });
  }

  function applyUntrackedEdit(edit: ProjectEdit): void {
    const nextProject = edit(getProject());
    if (nextProject !== getProject()) store.setState({ project: nextProject });
  }

  function restoreFrom(source: 'undoStack' | 'redoStack'): void {
    const state = store.getState();
    const restored = state[source].at(-1);
    if (!restored) return;
    const destination = source === 'undoStack' ? 'redoStack' : 'undoStack';
    openGestureIds.clear();
    store.setState({
      project: retainUntrackedFields(restored, state.project),
      [source]: state[source].slice(0, -1),
      [destination]: [...state[destination], state.project],
    });
  }

  return {
    ...store,
    getProject,
    applyEdit,
    applyUntrackedEdit,
    openProject(project) {
      openGestureIds.clear();
      store.setState({ project, undoStack: [], redoStack: [] });
    },
    applyGestureEdit(gestureId, edit) {
      if (openGestureIds.has(gestureId)) return applyUntrackedEdit(edit);
      const previousProject = getProject();
      applyEdit(edit);
      if (getProject() !== previousProject) openGestureIds.add(gestureId);
    },
    endGesture: (gestureId) => void openGestureIds.delete(gestureId),
    undoEdit: () => restoreFrom('undoStack'),
    redoEdit: () => restoreFrom('redoStack'),
  };
}

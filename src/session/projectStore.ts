import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLoopId } from '../domain/loop';
import type { LoopTrack, Project, ProjectEdit } from '../domain/project';

export const MAX_UNDO_STEPS = 100;

export type EditHistory = { undoStack: readonly Project[]; redoStack: readonly Project[] };

export type ProjectState = EditHistory & { project: Project };

export type ProjectStore = StoreApi<ProjectState> & {
  getProject(): Project;
  /** Replaces the open project and its history, which is empty by default. */
  openProject(project: Project, history?: EditHistory): void;
  /**
   * Calls `listener` after each `openProject`, and not for SAVE AS, which only changes the ID.
   * Returns the function that removes the listener.
   */
  addOpenListener(listener: () => void): () => void;
  /** One undo step, which ends all gestures. An edit that returns its argument is no step. */
  applyEdit(edit: ProjectEdit): void;
  /** All edits with one `gestureId` form one undo step, until `endGesture`. */
  applyGestureEdit(gestureId: string, edit: ProjectEdit): void;
  endGesture(gestureId: string): void;
  /** For the fields that undo does not change: mutes, the click and pattern switches, the identity. */
  applyUntrackedEdit(edit: ProjectEdit): void;
  undoEdit(): void;
  redoEdit(): void;
};

const EMPTY_HISTORY: EditHistory = { undoStack: [], redoStack: [] };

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
  const store = createStore<ProjectState>(() => ({ project: initialProject, ...EMPTY_HISTORY }));
  const openGestureIds = new Set<string>();
  const openListeners = new Set<() => void>();
  const getProject = (): Project => store.getState().project;

  function addUndoStep(nextProject: Project): void {
    const { project, undoStack } = store.getState();
    store.setState({
      project: nextProject,
      undoStack: [...undoStack, project].slice(-MAX_UNDO_STEPS),
      redoStack: [],
    });
  }

  function applyEdit(edit: ProjectEdit): void {
    const nextProject = edit(getProject());
    if (nextProject === getProject()) return;
    // Otherwise the rest of a drag would join this step, and undoing the drag would remove a take.
    openGestureIds.clear();
    addUndoStep(nextProject);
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
    openProject(project, history = EMPTY_HISTORY) {
      openGestureIds.clear();
      store.setState({ ...history, project });
      openListeners.forEach((listener) => listener());
    },
    addOpenListener(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
    applyGestureEdit(gestureId, edit) {
      if (openGestureIds.has(gestureId)) return applyUntrackedEdit(edit);
      const nextProject = edit(getProject());
      if (nextProject === getProject()) return;
      openGestureIds.add(gestureId);
      addUndoStep(nextProject);
    },
    endGesture: (gestureId) => void openGestureIds.delete(gestureId),
    undoEdit: () => restoreFrom('undoStack'),
    redoEdit: () => restoreFrom('redoStack'),
  };
}

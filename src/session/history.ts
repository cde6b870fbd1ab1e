import type { SessionCore } from './sessionCore';
import type { Takes } from './takes/createTakes';

export type History = {
  /** During a take, discards that take and nothing else. */
  undo(): void;
  /** Does nothing during a take, whose track or tempo the redone edit could change. */
  redo(): void;
};

export function createHistory({ projectStore }: SessionCore, takes: Takes): History {
  return {
    undo() {
      const takeId = takes.getState().activeTakeIds.at(-1);
      if (takeId) takes.discardTake(takeId);
      else projectStore.undoEdit();
    },
    redo() {
      if (!takes.hasActiveTake()) projectStore.redoEdit();
    },
  };
}

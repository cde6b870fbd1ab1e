import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBankIndex } from '../../domain/pad';
import type { SessionCore } from '../sessionCore';

/** The selected pad may be in the other bank, which is how a sound is chopped into this one. */
export type SelectionState = { padIndex: number; bankIndex: number };

export type Selection = StoreApi<SelectionState> & {
  selectPad(padIndex: number): void;
  selectBank(bankIndex: number): void;
};

export function createSelection({ projectStore }: SessionCore): Selection {
  const store = createStore<SelectionState>(() => ({ padIndex: 0, bankIndex: 0 }));

  function selectPad(padIndex: number): void {
    store.setState({ padIndex, bankIndex: getBankIndex(padIndex) });
  }

  // The selection follows a pad that gains a sound, and otherwise the slices of a chop that is undone.
  projectStore.subscribe(({ project }, { project: previous }) => {
    if (project.pads === previous.pads && project.id === previous.id) return;
    const { pads } = project;
    if (project.id !== previous.id) {
      const firstLoadedIndex = pads.findIndex((pad) => pad.sourceId !== null);
      return selectPad(Math.max(0, firstLoadedIndex));
    }
    const newSource = project.sources.find(({ id }) =>
      previous.sources.every((source) => source.id !== id),
    );
    const { padIndex } = store.getState();
    const lostSourceId = pads[padIndex].sourceId === null ? previous.pads[padIndex].sourceId : null;
    const followedSourceId = newSource?.id ?? lostSourceId;
    const followedIndex = pads.findIndex((pad) => pad.sourceId === followedSourceId);
    if (followedSourceId !== null && followedIndex >= 0) selectPad(followedIndex);
  });

  return { ...store, selectPad, selectBank: (bankIndex) => store.setState({ bankIndex }) };
}

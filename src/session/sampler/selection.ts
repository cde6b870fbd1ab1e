import { createStore, type StoreApi } from 'zustand/vanilla';

import { getBankIndex } from '../../domain/pad';
import { findPadSource, type Project } from '../../domain/project';
import type { SessionCore } from '../sessionCore';

/** The selected pad may be in the other bank, which is how a sound is chopped into this one. */
export type SelectionState = { padIndex: number; bankIndex: number };

export type Selection = StoreApi<SelectionState> & {
  selectPad(padIndex: number): void;
  selectBank(bankIndex: number): void;
};

/**
 * The pad of a new source, or another slice of the source that the selected pad has lost. Null
 * means no change of selection.
 */
function findPadToSelect(
  project: Project,
  previous: Project,
  selectedIndex: number,
): number | null {
  const { pads, sources } = project;
  if (pads === previous.pads) return null;

  const newSource = sources.find((source) => !previous.sources.some((old) => old.id === source.id));
  const removedSource =
    pads[selectedIndex].sourceId === null && findPadSource(previous, selectedIndex);
  const source = newSource ?? removedSource;
  const padIndex = source ? pads.findIndex((pad) => pad.sourceId === source.id) : -1;
  return padIndex >= 0 ? padIndex : null;
}

export function createSelection({ projectStore }: SessionCore): Selection {
  const store = createStore<SelectionState>(() => ({ padIndex: 0, bankIndex: 0 }));

  function selectPad(padIndex: number): void {
    store.setState({ padIndex, bankIndex: getBankIndex(padIndex) });
  }

  projectStore.subscribe(({ project }, previous) => {
    const padIndex = findPadToSelect(project, previous.project, store.getState().padIndex);
    if (padIndex !== null) selectPad(padIndex);
  });
  projectStore.addOpenListener(() => {
    const padIndex = projectStore.getProject().pads.findIndex((pad) => pad.sourceId !== null);
    selectPad(Math.max(0, padIndex));
  });

  return { ...store, selectPad, selectBank: (bankIndex) => store.setState({ bankIndex }) };
}

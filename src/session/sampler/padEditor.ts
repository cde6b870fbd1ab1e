import { moveSliceMarker } from '../../domain/chop';
import {
  clearPad,
  getPadName,
  movePadBracket,
  setPadSetting,
  type NumericPadSetting,
  type RegionEdge,
} from '../../domain/pad';
import { erasePadHits, erasePattern, hasPadHits } from '../../domain/padPattern';
import { PAD_MODES, type PadSettings, type Project, type ProjectEdit } from '../../domain/project';
import type { Choice } from '../prompts';
import type { SessionCore } from '../sessionCore';
import type { Selection } from './selection';

/** Edits of the selected pad. */
export type PadEditor = {
  /** Until `endSettingChange`, the pad stays the same even if another one is hit. */
  changeSetting(name: NumericPadSetting, value: number): void;
  endSettingChange(name: NumericPadSetting): void;
  cycleMode(): void;
  toggleSetting(name: 'isReversed' | 'isChoked'): void;
  moveBracket(padIndex: number, edge: RegionEdge, sample: number): void;
  moveMarker(padIndex: number, sample: number): void;
  /** Ends the undo step of `moveBracket` and `moveMarker`. */
  endRegionChange(): void;
  promptToErase(captionColor: string): Promise<void>;
};

const REGION_GESTURE_ID = 'pad region';

/** Only the choices that would change something. */
export function getEraseChoices(project: Project, padIndex: number): Choice<ProjectEdit>[] {
  const choices: Choice<ProjectEdit>[] = [];
  if (project.pads[padIndex].sourceId !== null) {
    choices.push({ label: 'CLEAR PAD', value: (current) => clearPad(current, padIndex) });
  }
  if (hasPadHits(project, padIndex)) {
    choices.push({
      label: 'ERASE PAD’S HITS',
      value: (current) => erasePadHits(current, padIndex),
    });
  }
  if (project.pattern) choices.push({ label: 'ERASE PATTERN', value: erasePattern });
  return choices;
}

export function createPadEditor(core: SessionCore, selection: Selection): PadEditor {
  const { projectStore, prompts } = core;
  const padIndexesBySetting = new Map<NumericPadSetting, number>();

  function updateSetting<Name extends keyof PadSettings>(
    name: Name,
    getNextValue: (value: PadSettings[Name]) => PadSettings[Name],
  ): void {
    const { padIndex } = selection.getState();
    projectStore.applyEdit((project) =>
      setPadSetting(project, padIndex, name, getNextValue(project.pads[padIndex].settings[name])),
    );
  }

  return {
    changeSetting(name, value) {
      const padIndex = padIndexesBySetting.get(name) ?? selection.getState().padIndex;
      padIndexesBySetting.set(name, padIndex);
      projectStore.applyGestureEdit(`pad ${name}`, (project) =>
        setPadSetting(project, padIndex, name, value),
      );
    },
    endSettingChange(name) {
      padIndexesBySetting.delete(name);
      projectStore.endGesture(`pad ${name}`);
    },
    cycleMode: () =>
      updateSetting('mode', (mode) => PAD_MODES[(PAD_MODES.indexOf(mode) + 1) % PAD_MODES.length]),
    toggleSetting: (name) => updateSetting(name, (isOn) => !isOn),
    moveBracket(padIndex, edge, sample) {
      projectStore.applyGestureEdit(REGION_GESTURE_ID, (project) =>
        movePadBracket(project, padIndex, edge, sample),
      );
    },
    moveMarker(padIndex, sample) {
      projectStore.applyGestureEdit(REGION_GESTURE_ID, (project) =>
        moveSliceMarker(project, padIndex, sample),
      );
    },
    endRegionChange: () => projectStore.endGesture(REGION_GESTURE_ID),
    async promptToErase(captionColor) {
      const { padIndex } = selection.getState();
      const project = projectStore.getProject();
      const edit = await prompts.requestChoice({
        caption: `PAD ${getPadName(padIndex)}`,
        captionColor,
        title: 'What do you want to erase?',
        message: 'Undo brings it back.',
        choices: getEraseChoices(project, padIndex),
      });
      if (edit && projectStore.getProject().id === project.id) projectStore.applyEdit(edit);
    },
  };
}

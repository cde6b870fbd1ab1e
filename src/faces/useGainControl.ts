import type { GainParam } from '../../modules/audio-engine/src';
import { GAIN_PARAMETER, type Parameter } from '../controls';
import { DEFAULT_CLICK_GAIN_DB } from '../domain/project';
import { useProject, useSession } from '../session/react/hooks';

type GainControl = {
  parameter: Parameter;
  value: number;
  onChange: (gainDb: number) => void;
  onChangeEnd: () => void;
};

const CLICK_GAIN_PARAMETER: Parameter = { ...GAIN_PARAMETER, defaultValue: DEFAULT_CLICK_GAIN_DB };

/** The props that bind a knob or fader to one of the project's gains. */
export function useGainControl(param: GainParam): GainControl {
  const { projectStore } = useSession();
  return {
    parameter: param === 'clickGainDb' ? CLICK_GAIN_PARAMETER : GAIN_PARAMETER,
    value: useProject((project) => project[param]),
    onChange: (gainDb) =>
      projectStore.applyGestureEdit(param, (project) => ({ ...project, [param]: gainDb })),
    onChangeEnd: () => projectStore.endGesture(param),
  };
}

import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import {
  colors,
  createRubberFinish,
  getKeyFinish,
  Icon,
  Keycap,
  palette,
  Touchable,
} from '../../controls';
import { cycleStep, type ClickVoice } from '../../domain/clickPattern';
import { useProject, useSession } from '../../session/react/hooks';

export const VOICE_STYLES: Record<ClickVoice, { name: string; color: string }> = {
  kick: { name: 'Kick', color: palette[0] },
  snare: { name: 'Snare', color: palette[2] },
  hat: { name: 'Hat', color: palette[4] },
};

const LEVEL_NAMES = ['off', 'on', 'accent'];
const LEVEL_BRIGHTNESS = [0, 0, 0.7];
const HIT_SLOP = { top: 3, bottom: 3, left: 2, right: 2 };

type StepCellProps = {
  voice: ClickVoice;
  stepIndex: number;
  isShaded: boolean;
  width: number;
  height: number;
  /** -1 while stopped. */
  playingStepIndex: DerivedValue<number>;
};

export const StepCell = memo(function StepCell(props: StepCellProps): ReactElement {
  const { voice, stepIndex, width, height, playingStepIndex } = props;
  const { projectStore } = useSession();
  // The selector also runs for a step that a shorter bar is about to unmount.
  const level = useProject((project) => project.clickPattern[voice].at(stepIndex) ?? 0);
  const light = useDerivedValue(() =>
    level > 0 && playingStepIndex.value === stepIndex ? 1 : LEVEL_BRIGHTNESS[level],
  );
  const { name, color } = VOICE_STYLES[voice];
  const finish =
    level > 0 ? createRubberFinish(color) : getKeyFinish(props.isShaded ? 'shaded' : 'light');
  return (
    <Touchable
      label={`${name} step ${stepIndex + 1}, ${LEVEL_NAMES[level]}`}
      hitSlop={HIT_SLOP}
      onPressIn={() => projectStore.applyEdit((project) => cycleStep(project, voice, stepIndex))}
      style={{ width, height }}
    >
      <Keycap finish={finish} borderRadius={width < 26 ? 5 : 6} light={light}>
        {level === 1 && <View style={styles.dot} />}
        {level === 2 && <Icon name="triangleUp" size={11} color={colors.ink} />}
      </Keycap>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  dot: { width: 5, height: 5, borderRadius: 2.5, backgroundColor: colors.ink },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FACE_NAMES } from '../body/faceNames';
import { useVisiblePrompt } from '../body/prompt/useVisiblePrompt';
import { Button, colors } from '../controls';
import { hasLoops } from '../domain/loop';
import { useDeviceState, useIsTakeActive, useProject, useSession } from '../session/react/hooks';
import { useIsPlaying } from '../session/react/looperHooks';
import { TUTORIAL_STEPS } from '../session/tutorial';
import { Spotlight } from './Spotlight';
import { getStepContent, type PlayerProgress } from './stepContent';
import { TutorialCard } from './TutorialCard';

/** Lies over the real box. It steps aside for a prompt, and for a face that it has no step for. */
export function TutorialOverlay(): ReactElement | null {
  const { tutorial, navigation } = useSession();
  const { stage, stepIndex } = useStore(tutorial);
  const isStepFaceInView = useStore(
    navigation,
    ({ faceId }) => faceId === TUTORIAL_STEPS[stepIndex].faceId,
  );
  const isPromptOpen = useVisiblePrompt((prompt) => prompt !== undefined);
  if (stage !== 'steps' || !isStepFaceInView || isPromptOpen) return null;
  return <TutorialStep stepIndex={stepIndex} />;
}

function usePlayerProgress(): PlayerProgress {
  return {
    isPlaying: useIsPlaying(),
    isMicrophoneLocked: useDeviceState((state) => state.permission === 'denied'),
    isTakeActive: useIsTakeActive(),
    hasLoop: useProject(hasLoops),
  };
}

function TutorialStep({ stepIndex }: { stepIndex: number }): ReactElement {
  const { tutorial } = useSession();
  const { id, faceId } = TUTORIAL_STEPS[stepIndex];
  const content = getStepContent(id, usePlayerProgress());
  const isLast = stepIndex === TUTORIAL_STEPS.length - 1;
  return (
    <>
      <Spotlight key={id} targetName={content.targetName} />
      <TutorialCard
        position={content.cardPosition}
        caption={`${FACE_NAMES[faceId].toUpperCase()} · ${stepIndex + 1} OF ${TUTORIAL_STEPS.length}`}
        title={content.title}
        message={content.message}
        indicator={<StepLights stepIndex={stepIndex} isDone={content.isDone ?? false} />}
      >
        {stepIndex > 0 && (
          <Button
            label="BACK"
            onPress={() => tutorial.goToStep(stepIndex - 1)}
            style={styles.back}
          />
        )}
        <Button
          label={isLast ? 'START PLAYING' : 'NEXT'}
          variant={content.isDone === false ? 'light' : 'accent'}
          onPress={() => tutorial.goToStep(stepIndex + 1)}
          style={styles.next}
        />
      </TutorialCard>
    </>
  );
}

function StepLights({ stepIndex, isDone }: { stepIndex: number; isDone: boolean }): ReactElement {
  function getColor(index: number): string {
    if (index > stepIndex) return colors.displayUnlit;
    return index < stepIndex || isDone ? colors.signal : colors.armed;
  }
  return (
    <View style={styles.lights}>
      {TUTORIAL_STEPS.map(({ id }, index) => (
        <View key={id} style={[styles.light, { backgroundColor: getColor(index) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  back: { width: 76 },
  next: { flex: 1 },
  lights: { flexDirection: 'row', gap: 3 },
  light: { width: 10, height: 4, borderRadius: 1 },
});

import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { FocusableContext } from '../../controls';
import type { Prompt } from '../../session/prompts';
import { useSession } from '../../session/react/hooks';
import { PANEL_RADIUS, type BodyLayout } from '../bodyLayout';
import type { Rotation } from '../rotation/useRotation';
import { PromptCard } from './PromptCard';
import { useKeyboardTop } from './useKeyboardTop';
import { useVisiblePrompt } from './useVisiblePrompt';

type PromptLayerProps = {
  layout: BodyLayout;
  /** The window coordinate of the box's lower edge. */
  boxBottom: number;
  rotation: Rotation;
};

const CARD_MARGIN = 9;
/** The scrim starts this far above the content area, clear of the transport strip. */
const SCRIM_OVERHANG = 5;

/** Covers the front face below the transport strip while a prompt is open. */
export function PromptLayer({ layout, boxBottom, rotation }: PromptLayerProps): ReactElement {
  const prompts = useStore(useSession().prompts, (state) => state.prompts);
  const visibleId = useVisiblePrompt((prompt) => prompt?.id);
  const isOpen = visibleId !== undefined;
  const keyboardOverlap = (boxBottom - useKeyboardTop()) / layout.scale - layout.frameY;

  const { turn } = rotation;
  // An animation inside the style can stay at 0 when one prompt follows another within a frame.
  const opacity = useDerivedValue(() =>
    isOpen && turn.value.toFaceId === null ? withTiming(1, { duration: 140 }) : 0,
  );
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  const frame = {
    top: layout.frameY + layout.contentTop - SCRIM_OVERHANG,
    bottom: layout.frameY,
    left: layout.frameX,
    right: layout.frameX,
    paddingBottom: CARD_MARGIN + Math.max(0, keyboardOverlap),
  };

  // A covered prompt stays mounted, so that it keeps its typed text.
  return (
    <Animated.View style={[styles.scrim, frame, !isOpen && styles.closed, fadeStyle]}>
      {prompts.map((prompt) => (
        <View key={prompt.id} style={prompt.id === visibleId ? styles.shown : styles.covered}>
          <FocusableContext value={prompt.id === visibleId}>
            <DeferredPromptCard prompt={prompt} />
          </FocusableContext>
        </View>
      ))}
    </Animated.View>
  );
}

/** Progress arrives while music plays, so a touch must be able to interrupt its render. */
function DeferredPromptCard({ prompt }: { prompt: Prompt }): ReactElement {
  return <PromptCard prompt={useDeferredValue(prompt)} />;
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    justifyContent: 'flex-end',
    padding: CARD_MARGIN,
    borderBottomLeftRadius: PANEL_RADIUS,
    borderBottomRightRadius: PANEL_RADIUS,
    backgroundColor: '#14110dbb',
  },
  closed: { pointerEvents: 'none' },
  shown: { flexShrink: 1 },
  covered: { display: 'none' },
});

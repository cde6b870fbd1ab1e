import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Button, HighlightTarget } from '../../controls';
import { useIsTakeActive, useSession, useTakeLockReason } from '../../session/react/hooks';
import { useIsPlaying } from '../../session/react/looperHooks';
import type { BodyLayout } from '../bodyLayout';
import { TransportDisplay } from './TransportDisplay';

type KeyProps = { style: ViewStyle };

export const TransportStrip = memo(function TransportStrip(props: {
  layout: BodyLayout;
}): ReactElement {
  const { transportHeight, panelPadding, content } = props.layout;
  const keyHeight = Math.max(44, transportHeight - 4);
  return (
    <View style={[styles.strip, { height: transportHeight, marginHorizontal: panelPadding }]}>
      <HighlightTarget name="transport.play">
        <PlayButton style={{ width: content.isShort ? 46 : 52, height: keyHeight }} />
      </HighlightTarget>
      <TransportDisplay />
      <View style={styles.history}>
        <UndoButton style={{ height: keyHeight }} />
        <RedoButton style={{ height: keyHeight }} />
      </View>
    </View>
  );
});

function PlayButton({ style }: KeyProps): ReactElement {
  const { transport } = useSession();
  const isPlaying = useIsPlaying();
  return (
    <Button
      label={isPlaying ? 'Stop' : 'Play'}
      icon={isPlaying ? 'stop' : 'play'}
      variant="accent"
      trigger="touchDown"
      onPress={transport.togglePlayback}
      style={style}
    />
  );
}

function UndoButton({ style }: KeyProps): ReactElement {
  const { projectStore, history } = useSession();
  const hasSteps = useStore(projectStore, (state) => state.undoStack.length > 0);
  const isTakeActive = useIsTakeActive();
  return (
    <Button
      label="Undo"
      icon="undo"
      disabledReason={hasSteps || isTakeActive ? null : 'Nothing to undo'}
      onPress={history.undo}
      style={style}
    />
  );
}

function RedoButton({ style }: KeyProps): ReactElement {
  const { projectStore, history } = useSession();
  const hasSteps = useStore(projectStore, (state) => state.redoStack.length > 0);
  const takeReason = useTakeLockReason();
  return (
    <Button
      label="Redo"
      icon="redo"
      disabledReason={hasSteps ? takeReason : 'Nothing to redo'}
      onPress={history.redo}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'flex-start', gap: 7 },
  history: { flexDirection: 'row', gap: 4 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, colors, Selector } from '../../controls';
import { findTempoFit, isFreeLoop } from '../../domain/fitTempo';
import type { Project } from '../../domain/project';
import { isLoopTrimmed, SNAP_MODES, type BracketName } from '../../domain/trim';
import { getPadCopyRefusal } from '../../session/looper/copyLoopToPad';
import { useProject, useSession } from '../../session/react/hooks';
import { useTempoLockReason } from '../../session/react/looperHooks';

/** Set when the track has no loop that can be adjusted. */
type ActionProps = { disabledReason: string | null };

const SNAP_OPTIONS = SNAP_MODES.map((value) => ({ value, label: value.toUpperCase() }));
const NUDGES = [
  { direction: -1, icon: 'minus', name: 'earlier' },
  { direction: 1, icon: 'plus', name: 'later' },
] as const;

/** Holding a button repeats the nudge; the whole hold is one undo step. */
export function NudgeButtons(props: ActionProps & { bracket: BracketName }): ReactElement {
  const { bracket, disabledReason } = props;
  const { loopAdjust } = useSession();
  return (
    <View style={[styles.row, styles.grow]}>
      {NUDGES.map(({ direction, icon, name }) => (
        <Button
          key={name}
          label={`Move ${bracket} ${name}`}
          icon={icon}
          trigger="repeat"
          disabledReason={disabledReason}
          onPress={() => loopAdjust.nudgeBracket(bracket, direction)}
          onPressOut={loopAdjust.commitTrim}
          style={styles.grow}
        />
      ))}
    </View>
  );
}

export function SnapSelector(): ReactElement {
  const { loopAdjust } = useSession();
  const snap = useStore(loopAdjust, (state) => state.snap);
  return (
    <Selector label="SNAP" options={SNAP_OPTIONS} value={snap} onChange={loopAdjust.setSnap} />
  );
}

function getFitTempoRefusal(project: Project, trackIndex: number): string | null {
  const { loop } = project.tracks[trackIndex];
  if (!loop || trackIndex !== project.baseTrackIndex) return 'Only the first loop sets the tempo';
  if (!isFreeLoop(project, loop)) return 'This loop already fits the tempo';
  return findTempoFit(project, loop) ? null : 'No tempo from 40 to 240 BPM fits this length';
}

export function EditButtons(props: ActionProps & { trackIndex: number }): ReactElement {
  const { trackIndex, disabledReason } = props;
  const { loopAdjust } = useSession();
  const resetRefusal = useProject(({ tracks }) => {
    const { loop } = tracks[trackIndex];
    return loop && isLoopTrimmed(loop) ? null : 'This loop is not trimmed';
  });
  const fitRefusal = useProject((project) => getFitTempoRefusal(project, trackIndex));
  const lockRefusal = useTempoLockReason();
  const copyRefusal = useProject((project) => {
    const { loop } = project.tracks[trackIndex];
    return loop && getPadCopyRefusal(project, loop);
  });
  const buttons = [
    { label: 'RESET', refusal: resetRefusal, onPress: loopAdjust.resetTrim },
    { label: 'FIT TEMPO', refusal: fitRefusal ?? lockRefusal, onPress: loopAdjust.fitTempo },
    { label: 'TO PAD', refusal: copyRefusal, onPress: loopAdjust.copyToPad },
  ];
  return (
    <View style={styles.row}>
      {buttons.map(({ label, refusal, onPress }) => (
        <Button
          key={label}
          label={label}
          disabledReason={disabledReason ?? refusal}
          onPress={onPress}
          style={styles.grow}
        />
      ))}
    </View>
  );
}

export function PlayLoopButton(props: ActionProps & { height: number }): ReactElement {
  const { loopAdjust } = useSession();
  return (
    <Button
      label="PLAY LOOP"
      variant="dark"
      ledColor={colors.signal}
      isLatched={useStore(loopAdjust, (state) => state.isSoloed)}
      trigger="touchDown"
      disabledReason={props.disabledReason}
      onPress={loopAdjust.toggleSolo}
      style={{ height: props.height }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  grow: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, colors, Fader, GAIN_PARAMETER, Icon } from '../../controls';
import { getLoopAudioId, updateTrack } from '../../domain/loop';
import { useAudioStatus, useProject, useSession } from '../../session/react/hooks';
import { useIsRecordingLocked, useLoop, useTrackState } from '../../session/react/looperHooks';
import { getLoopColor } from '../waveform/loopColor';

export const DUB_BUTTON_WIDTH = 52;

export function TrackFader(props: { trackIndex: number; length: number }): ReactElement {
  const { trackIndex, length } = props;
  const { projectStore } = useSession();
  const gestureId = `loop ${trackIndex} volume`;
  return (
    <Fader
      label={`Loop ${trackIndex + 1} volume`}
      parameter={GAIN_PARAMETER}
      value={useProject((project) => project.tracks[trackIndex].gainDb)}
      length={length}
      color={getLoopColor(trackIndex)}
      onChange={(gainDb) =>
        projectStore.applyGestureEdit(gestureId, (project) =>
          updateTrack(project, trackIndex, { gainDb }),
        )
      }
      onChangeEnd={() => projectStore.endGesture(gestureId)}
    />
  );
}

function useDubDisabledReason(trackIndex: number): string | null {
  const state = useTrackState(trackIndex);
  const loop = useLoop(trackIndex);
  const audioStatus = useAudioStatus(loop && getLoopAudioId(loop));
  if (state === 'empty' || state === 'armed') return 'Record a loop first, then DUB adds to it';
  if (state === 'recording') return 'Finish the recording first, then DUB adds to it';
  return audioStatus === 'failed' ? 'The audio of this loop is missing' : null;
}

export function DubButton({ trackIndex }: { trackIndex: number }): ReactElement {
  const actor = useSession().looper.tracks[trackIndex];
  const isOverdubbing = useTrackState(trackIndex) === 'overdubbing';
  const isLocked = useIsRecordingLocked();
  return (
    <Button
      label={`DUB loop ${trackIndex + 1}`}
      text="DUB"
      isCompact
      ledColor={isLocked ? undefined : colors.recording}
      isLatched={isOverdubbing}
      trigger="touchDown"
      disabledReason={useDubDisabledReason(trackIndex)}
      onPress={() => actor.send({ type: 'dubPressed' })}
      style={styles.dubButton}
    >
      {isLocked && <Icon name="lock" size={10} />}
    </Button>
  );
}

const styles = StyleSheet.create({ dubButton: { width: DUB_BUTTON_WIDTH, height: 36 } });

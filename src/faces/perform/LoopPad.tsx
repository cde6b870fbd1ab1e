import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, shadows, Touchable, type AccessibleAction } from '../../controls';
import { formatDuration, formatMusicalLength } from '../../domain/formatting';
import { getLoopAudioId } from '../../domain/loop';
import { getMeter } from '../../domain/musicalTime';
import { useAudioStatus, useProject, useSession } from '../../session/react/hooks';
import { useIsRecordingLocked, useLoop, useTrackState } from '../../session/react/looperHooks';
import { getLoopColor } from '../waveform/loopColor';
import { LoopCap } from './LoopCap';
import { LoopRing } from './LoopRing';
import { getPadAppearance, getPadState } from './padAppearance';
import { useRingContent } from './useRingContent';
import { useTakeTiming } from './useTakeTiming';

type LoopPadProps = { trackIndex: number; size: number };

const CAP_SIZE_RATIO = 0.535;

export const LoopPad = memo(function LoopPad({ trackIndex, size }: LoopPadProps): ReactElement {
  const actor = useSession().looper.tracks[trackIndex];
  const loop = useLoop(trackIndex);
  const timeSignature = useProject((project) => project.timeSignature);
  const meter = useMemo(() => getMeter(timeSignature), [timeSignature]);
  const audioStatus = useAudioStatus(loop && getLoopAudioId(loop));
  const state = getPadState(useTrackState(trackIndex), audioStatus, useIsRecordingLocked());
  const takeTiming = useTakeTiming(trackIndex, state === 'armed' || state === 'recording');
  const ringContent = useRingContent({ trackIndex, state, loop, meter, takeTiming });

  const appearance = getPadAppearance(state, getLoopColor(trackIndex));
  const lengthText = loop
    ? (formatMusicalLength(loop.periodTicks, meter) ??
      formatDuration(loop.periodTicks, loop.bpm, 2))
    : undefined;
  const loopActions: AccessibleAction[] = [
    { label: 'Adjust loop', onActivate: () => actor.send({ type: 'adjustRequested' }) },
    { label: 'Clear loop', onActivate: () => actor.send({ type: 'clearRequested' }) },
  ];
  return (
    <Touchable
      label={`Loop ${trackIndex + 1}, ${state}`}
      accessibilityValue={{ text: lengthText }}
      actions={loop && state !== 'overdubbing' ? loopActions : []}
      onPressIn={() => actor.send({ type: 'padTouched' })}
      onPress={() => actor.send({ type: 'padReleased' })}
      onLongPress={() => actor.send({ type: 'padLongPressed' })}
      onActivate={() => actor.send({ type: 'padActivated' })}
      style={[styles.pad, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <LoopRing
        {...ringContent}
        size={size}
        ringColor={appearance.ringColor}
        waveformColor={appearance.waveformColor}
        isDashed={appearance.isDashed}
      />
      <LoopCap
        size={Math.round(size * CAP_SIZE_RATIO)}
        trackIndex={trackIndex}
        appearance={appearance}
        caption={appearance.caption ?? lengthText ?? ''}
        meter={meter}
        takeTiming={takeTiming}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  pad: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.display,
    boxShadow: `inset 0 2px 6px #000, ${shadows.display}`,
  },
});

import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { SNAPSHOT_LENGTH, SnapshotIndex } from '../../../modules/audio-engine/src';
import { convertSecondsToTicks } from '../../domain/musicalTime';
import { useSession } from './hooks';

/** The engine's positions and levels, for use on the UI thread. */
export type LiveState = {
  /** Indexed by `SnapshotIndex`. It is not written while nothing moves. */
  snapshot: SharedValue<number[]>;
  /** Add this to a running position of `snapshot` to get the currently audible position. */
  audibleOffsetSeconds: SharedValue<number>;
  /** The currently audible timeline tick. */
  audibleTick: SharedValue<number>;
};

const LiveStateContext = createContext<LiveState | null>(null);

/** Limits how far positions run ahead of a snapshot when the JavaScript thread is late. */
const MAX_EXTRAPOLATION_SECONDS = 0.5;

/** The clock and the delay change in every snapshot, even when nothing moves. */
const FIRST_COMPARED_INDEX = SnapshotIndex.audibleDelaySeconds + 1;

function hasChanged(values: Float64Array, previous: number[]): boolean {
  for (let index = FIRST_COMPARED_INDEX; index < SNAPSHOT_LENGTH; index++) {
    if (!Object.is(values[index], previous[index])) return true;
  }
  return false;
}

/** Polls the engine once per display frame. Nothing that it reads passes through React state. */
export function LiveStateProvider({ children }: { children: ReactNode }): ReactNode {
  const { engine, device } = useSession();
  const isForeground = useStore(device, (state) => state.isForeground);
  const initialValues = useMemo(() => Array.from(engine.readSnapshot()), [engine]);
  const snapshot = useSharedValue(initialValues);
  const audibleOffsetSeconds = useSharedValue(0);
  const audibleTick = useSharedValue(0);
  const arrival = useSharedValue({ frame: -1, timeMs: 0 });

  useEffect(() => {
    // In the background, iOS runs animation frames as timers without a delay, which would spin.
    if (!isForeground) return;
    let publishedValues: number[] = [];
    let requestId = requestAnimationFrame(function pollEngine() {
      requestId = requestAnimationFrame(pollEngine);
      engine.pollEvents();
      const values = engine.readSnapshot();
      if (!hasChanged(values, publishedValues)) return;
      publishedValues = Array.from(values);
      snapshot.set(publishedValues);
    });
    return () => cancelAnimationFrame(requestId);
  }, [engine, isForeground, snapshot]);

  useFrameCallback(({ timestamp }) => {
    const values = snapshot.get();
    const frame = values[SnapshotIndex.frame];
    if (frame !== arrival.get().frame) arrival.set({ frame, timeMs: timestamp });

    const elapsedSeconds = (timestamp - arrival.get().timeMs) / 1000;
    const offsetSeconds =
      Math.min(elapsedSeconds, MAX_EXTRAPOLATION_SECONDS) -
      values[SnapshotIndex.audibleDelaySeconds];
    const offsetTicks = values[SnapshotIndex.isPlaying]
      ? convertSecondsToTicks(offsetSeconds, values[SnapshotIndex.bpm])
      : 0;
    audibleOffsetSeconds.set(offsetSeconds);
    audibleTick.set(values[SnapshotIndex.tick] + offsetTicks);
  });

  const liveState = useMemo(
    () => ({ snapshot, audibleOffsetSeconds, audibleTick }),
    [snapshot, audibleOffsetSeconds, audibleTick],
  );
  return <LiveStateContext value={liveState}>{children}</LiveStateContext>;
}

export function useLiveState(): LiveState {
  const liveState = useContext(LiveStateContext);
  if (!liveState) throw new Error('useLiveState requires a LiveStateProvider');
  return liveState;
}

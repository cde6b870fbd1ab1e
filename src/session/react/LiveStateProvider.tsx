import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';
import {
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { convertSecondsToTicks } from '../../domain/musicalTime';
import { useSession } from './hooks';

/** The engine's positions and levels, for use on the UI thread. */
export type LiveState = {
  /** Indexed by `SnapshotIndex`, with `takePeaks` only during a take. */
  snapshot: DerivedValue<number[]>;
  /** Add this to a running position of `snapshot` to get the currently audible position. */
  audibleOffsetSeconds: DerivedValue<number>;
  /** The currently audible timeline tick. */
  audibleTick: DerivedValue<number>;
};

const LiveStateContext = createContext<LiveState | null>(null);

/** Limits how far positions run ahead of a snapshot when the JavaScript thread is late. */
const MAX_EXTRAPOLATION_SECONDS = 0.5;

/** The clock and the delay change in every snapshot, even when nothing moves. */
const FIRST_COMPARED_INDEX = SnapshotIndex.audibleDelaySeconds + 1;

const IDLE_SNAPSHOT = new Array<number>(SnapshotIndex.takePeaks)
  .fill(0)
  .fill(-1, SnapshotIndex.auditionSeconds, SnapshotIndex.takeSeconds)
  .fill(-1, SnapshotIndex.loopSeconds, SnapshotIndex.loopTick)
  .fill(NaN, SnapshotIndex.takeStartTick, SnapshotIndex.padSeconds)
  .fill(-1, SnapshotIndex.padSeconds);

/** Each value is copied to the UI thread by a native call, and four in five are take peaks. */
function getUsedValues(values: Float64Array): Float64Array {
  const isRecording = values[SnapshotIndex.takeSeconds] > 0;
  return isRecording ? values : values.subarray(0, SnapshotIndex.takePeaks);
}

function hasChanged(values: Float64Array, previous: number[]): boolean {
  for (let index = FIRST_COMPARED_INDEX; index < values.length; index++) {
    if (!Object.is(values[index], previous[index])) return true;
  }
  return false;
}

/** Polls the engine once per display frame. Nothing that it reads passes through React state. */
export function LiveStateProvider({ children }: { children: ReactNode }): ReactNode {
  const { engine, device } = useSession();
  const isForeground = useStore(device, (state) => state.isForeground);
  const snapshot = useSharedValue(IDLE_SNAPSHOT);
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
      const values = getUsedValues(engine.readSnapshot());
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

type LiveStateGateProps = { isOpen: DerivedValue<boolean>; children: ReactNode };

/**
 * While `isOpen` is false, the children see a constant, idle engine, so none of their worklets
 * runs. The switch happens on the UI thread and renders nothing.
 */
export function LiveStateGate({ isOpen, children }: LiveStateGateProps): ReactNode {
  const source = useLiveState();
  const snapshot = useGatedValue(source.snapshot, isOpen, IDLE_SNAPSHOT);
  const audibleOffsetSeconds = useGatedValue(source.audibleOffsetSeconds, isOpen, 0);
  const audibleTick = useGatedValue(source.audibleTick, isOpen, 0);
  const liveState = useMemo(
    () => ({ snapshot, audibleOffsetSeconds, audibleTick }),
    [snapshot, audibleOffsetSeconds, audibleTick],
  );
  return <LiveStateContext value={liveState}>{children}</LiveStateContext>;
}

function useGatedValue<Value>(
  source: DerivedValue<Value>,
  isOpen: DerivedValue<boolean>,
  idleValue: Value,
): DerivedValue<Value> {
  return useDerivedValue(() => (isOpen.value ? source.value : idleValue));
}

/** On a hidden face, this is the state of an idle engine. */
export function useLiveState(): LiveState {
  const liveState = useContext(LiveStateContext);
  if (!liveState) throw new Error('useLiveState requires a LiveStateProvider');
  return liveState;
}

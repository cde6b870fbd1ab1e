import { assign, or, raise, setup, stateIn, type ActorRefFrom, type SnapshotFrom } from 'xstate';

import type { TrackCommands } from './trackCommands';

/** The longest time from the first tap's release to the second tap's touch-down. */
export const DOUBLE_TAP_TIMEOUT_MS = 280;

export type TrackState = 'empty' | 'armed' | 'recording' | 'playing' | 'muted' | 'overdubbing';

export type GestureEvent = {
  type:
    | 'padTouched'
    | 'padReleased'
    | 'padLongPressed'
    /** A screen reader's activation, which is never half of a double tap. */
    | 'padActivated'
    | 'dubPressed'
    | 'clearRequested'
    | 'adjustRequested';
};

export type TrackEvent =
  | GestureEvent
  | { type: 'takeAllowed' | 'overdubAllowed' | 'trackChanged' }
  | { type: 'takeRequested' | 'overdubRequested' | 'captureRequested'; takeId: string }
  | { type: 'recordingStarted' | 'recordingEnded' }
  /** The take is in the project or cancelled. It `isPlaying` if it is added and Stop did not end it. */
  | { type: 'takeDeactivated'; isPlaying: boolean };

type TrackContext = {
  commands: TrackCommands;
  takeId: string | null;
  /** DUB was pressed while the previous layer, which the next one builds on, was being finished. */
  isOverdubQueued: boolean;
};

const machineSetup = setup({
  types: {
    context: {} as TrackContext,
    events: {} as TrackEvent,
    input: {} as { commands: TrackCommands },
  },
  guards: {
    isEmpty: ({ context }) => context.commands.getTrack().loop === null,
    isMuted: ({ context }) => context.commands.getTrack().isMuted,
    showsLoop: or([stateIn({ track: 'loop' }), stateIn({ track: { take: 'finishing' } })]),
    startsQueuedOverdub: ({ context, event }) =>
      context.isOverdubQueued && event.type === 'takeDeactivated' && event.isPlaying,
  },
  actions: {
    requestTake: ({ context, self }) =>
      context.commands.runWhenAllowed(() => self.send({ type: 'takeAllowed' })),
    armTrack({ context, self }) {
      const takeId = context.commands.armTrack();
      if (takeId) self.send({ type: 'takeRequested', takeId });
    },
    requestOverdub: ({ context, self }) =>
      context.commands.runWhenAllowed(() => self.send({ type: 'overdubAllowed' })),
    startOverdub({ context, self }) {
      const takeId = context.commands.startOverdub();
      if (takeId) self.send({ type: 'overdubRequested', takeId });
    },
    endTake: ({ context: { commands, takeId } }) => void (takeId && commands.endTake(takeId)),
    storeTakeId: assign(({ event }) => ({ takeId: 'takeId' in event ? event.takeId : null })),
    resetTakeContext: assign({ takeId: null, isOverdubQueued: false }),
    toggleQueuedOverdub: assign(({ context }) => ({ isOverdubQueued: !context.isOverdubQueued })),
    toggleMute: ({ context }) => context.commands.toggleMute(),
    promptToClear: ({ context }) => context.commands.promptToClear(),
    openLoopAdjust: ({ context }) => context.commands.openLoopAdjust(),
  },
});

/** From the request to the engine until the take is in the project or cancelled. */
const takeState = machineSetup.createStateConfig({
  entry: 'storeTakeId',
  exit: 'resetTakeContext',
  initial: 'armed',
  on: {
    recordingEnded: '.finishing',
    takeDeactivated: [
      { guard: 'startsQueuedOverdub', target: 'resolving', actions: raise({ type: 'dubPressed' }) },
      { target: 'resolving' },
    ],
  },
  states: {
    armed: {
      on: {
        padTouched: { actions: 'endTake' },
        padActivated: { actions: 'endTake' },
        recordingStarted: 'recording',
      },
    },
    recording: {
      on: { padTouched: { actions: 'endTake' }, padActivated: { actions: 'endTake' } },
    },
    overdubbing: {
      on: {
        padTouched: { target: 'finishing', actions: 'endTake' },
        padActivated: { target: 'finishing', actions: 'endTake' },
        dubPressed: { target: 'finishing', actions: 'endTake' },
      },
    },
    // The take plays while its last input arrives and its file is closed.
    finishing: { on: { dubPressed: { actions: 'toggleQueuedOverdub' } } },
  },
});

const trackRegion = machineSetup.createStateConfig({
  initial: 'resolving',
  states: {
    resolving: {
      always: [
        { guard: 'isEmpty', target: 'empty' },
        { guard: 'isMuted', target: 'loop.muted' },
        { target: 'loop.playing' },
      ],
    },
    empty: {
      on: {
        trackChanged: 'resolving',
        padTouched: { actions: 'requestTake' },
        padActivated: { actions: 'requestTake' },
        takeAllowed: { actions: 'armTrack' },
        takeRequested: 'take.armed',
        captureRequested: 'take.finishing',
      },
    },
    loop: {
      initial: 'playing',
      states: { playing: {}, muted: {} },
      on: {
        trackChanged: 'resolving',
        padActivated: { actions: 'toggleMute' },
        clearRequested: { actions: 'promptToClear' },
        adjustRequested: { actions: 'openLoopAdjust' },
        dubPressed: { actions: 'requestOverdub' },
        overdubAllowed: { actions: 'startOverdub' },
        overdubRequested: 'take.overdubbing',
      },
    },
    take: takeState,
  },
});

/** Follows only touches that begin on a loop, so the touch that ends a take never mutes it. */
const touchRegion = machineSetup.createStateConfig({
  initial: 'idle',
  on: { padTouched: [{ guard: 'showsLoop', target: '.held' }, { target: '.idle' }] },
  states: {
    idle: {},
    held: {
      on: {
        padReleased: { target: 'tapped', actions: 'toggleMute' },
        padLongPressed: { target: 'idle', actions: raise({ type: 'adjustRequested' }) },
      },
    },
    tapped: {
      after: { [DOUBLE_TAP_TIMEOUT_MS]: 'idle' },
      on: { padTouched: { guard: 'showsLoop', target: 'heldAgain' } },
    },
    heldAgain: {
      on: {
        // The first tap has toggled the mute without waiting for a second one.
        padReleased: { target: 'idle', actions: ['toggleMute', raise({ type: 'clearRequested' })] },
        padLongPressed: { target: 'idle', actions: raise({ type: 'adjustRequested' }) },
      },
    },
  },
});

/** Turns one pad's gestures into commands. The engine's events and the project move its state. */
export const trackMachine = machineSetup.createMachine({
  id: 'loopTrack',
  type: 'parallel',
  context: ({ input }) => ({ ...input, takeId: null, isOverdubQueued: false }),
  states: { track: trackRegion, touch: touchRegion },
});

export type TrackActor = ActorRefFrom<typeof trackMachine>;

export function getTrackState(snapshot: SnapshotFrom<typeof trackMachine>): TrackState {
  if (snapshot.matches({ track: 'empty' })) return 'empty';
  if (snapshot.matches({ track: { loop: 'muted' } })) return 'muted';
  if (snapshot.matches({ track: { take: 'armed' } })) return 'armed';
  if (snapshot.matches({ track: { take: 'recording' } })) return 'recording';
  if (snapshot.matches({ track: { take: 'overdubbing' } })) return 'overdubbing';
  return 'playing';
}

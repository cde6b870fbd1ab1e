import { createActor, setup, type ActorRefFrom } from 'xstate';

import type { SessionCore } from '../sessionCore';

type TransportContext = Pick<SessionCore, 'engine'>;
type TransportEvent = { type: 'togglePressed' | 'transportStarted' | 'transportStopped' };

const transportMachine = setup({
  types: {
    context: {} as TransportContext,
    events: {} as TransportEvent,
    input: {} as TransportContext,
  },
  actions: {
    startPlayback: ({ context }) => context.engine.play(),
    stopPlayback: ({ context }) => context.engine.stop(),
  },
}).createMachine({
  id: 'transport',
  context: ({ input }) => input,
  initial: 'stopped',
  states: {
    stopped: { on: { togglePressed: { actions: 'startPlayback' }, transportStarted: 'playing' } },
    playing: { on: { togglePressed: { actions: 'stopPlayback' }, transportStopped: 'stopped' } },
  },
});

export type Transport = {
  actor: ActorRefFrom<typeof transportMachine>;
  isPlaying(): boolean;
  /** The play/stop button. */
  togglePlayback(): void;
};

/** Only the engine's events change the state, because arming and overdubbing start playback too. */
export function createTransport({ engine }: SessionCore): Transport {
  const actor = createActor(transportMachine, { input: { engine } }).start();
  engine.addListener('transportStarted', () => actor.send({ type: 'transportStarted' }));
  engine.addListener('transportStopped', () => actor.send({ type: 'transportStopped' }));

  return {
    actor,
    isPlaying: () => actor.getSnapshot().matches('playing'),
    togglePlayback: () => actor.send({ type: 'togglePressed' }),
  };
}

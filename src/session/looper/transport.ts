import { createActor, setup, type ActorRefFrom } from 'xstate';

import type { SessionCore } from '../sessionCore';

type TransportEvent = { type: 'togglePressed' | 'transportStarted' | 'transportStopped' };

function createTransportMachine({ engine }: SessionCore) {
  return setup({ types: { events: {} as TransportEvent } }).createMachine({
    id: 'transport',
    initial: 'stopped',
    states: {
      stopped: {
        on: { togglePressed: { actions: () => engine.play() }, transportStarted: 'playing' },
      },
      playing: {
        on: { togglePressed: { actions: () => engine.stop() }, transportStopped: 'stopped' },
      },
    },
  });
}

export type Transport = {
  actor: ActorRefFrom<ReturnType<typeof createTransportMachine>>;
  isPlaying(): boolean;
  /** The play/stop button. */
  togglePlayback(): void;
};

/** Only the engine's events change the state, because arming and overdubbing start playback too. */
export function createTransport(core: SessionCore): Transport {
  const actor = createActor(createTransportMachine(core)).start();
  core.engine.addListener('transportStarted', () => actor.send({ type: 'transportStarted' }));
  core.engine.addListener('transportStopped', () => actor.send({ type: 'transportStopped' }));

  return {
    actor,
    isPlaying: () => actor.getSnapshot().matches('playing'),
    togglePlayback: () => actor.send({ type: 'togglePressed' }),
  };
}

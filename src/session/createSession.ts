import type { Services } from '../services';
import { pollInBackground } from './device/backgroundPolling';
import { createDevice, type Device } from './device/createDevice';
import { createHapticPlayer, keepAwakeWhilePlaying } from './device/screenAndHaptics';
import { createHistory, type History } from './history';
import { createLooper, type Looper } from './looper/createLooper';
import { createLoopAdjust, type LoopAdjust } from './looper/loopAdjust';
import { createAutosave } from './library/autosave';
import { createLibrary, type Library } from './library/createLibrary';
import { createLibraryStore } from './library/libraryStore';
import { createTempo, type Tempo } from './looper/tempo';
import { createTransport, type Transport } from './looper/transport';
import { createSampler, type Sampler } from './sampler/createSampler';
import { createSessionCore, type SessionCore } from './sessionCore';
import { createTakes, type Takes } from './takes/createTakes';
import { createTutorial, type Tutorial } from './tutorial';

export type Session = SessionCore & {
  device: Device;
  takes: Takes;
  library: Library;
  transport: Transport;
  tempo: Tempo;
  looper: Looper;
  loopAdjust: LoopAdjust;
  history: History;
  tutorial: Tutorial;
  sampler: Sampler;
  playHaptic(): void;
  /** Rejects when the app cannot run; it may then be called again. */
  start(): Promise<void>;
  close(): void;
};

/** Builds the app's state and behavior, without React. The caller polls `engine` for events. */
export function createSession(services: Services): Session {
  const closeController = new AbortController();
  const core = createSessionCore(services, closeController.signal);
  const device = createDevice(core);
  const libraryStore = createLibraryStore();
  const autosave = createAutosave(core, libraryStore);
  const takes = createTakes(core, device, autosave);
  const library = createLibrary(core, { device, takes, autosave, library: libraryStore });
  const transport = createTransport(core);
  const tempo = createTempo(core, takes);
  const looperContext = { ...core, device, takes, transport, tempo };
  const history = createHistory(core, takes);
  const tutorial = createTutorial(core, { library, autosave, takes });
  pollInBackground(core, device, takes);
  keepAwakeWhilePlaying(core, takes);

  return {
    ...core,
    device,
    takes,
    library,
    transport,
    tempo,
    looper: createLooper(looperContext),
    loopAdjust: createLoopAdjust(looperContext),
    history,
    tutorial,
    playHaptic: createHapticPlayer(services, takes),
    sampler: createSampler(core, device, takes),
    async start(): Promise<void> {
      await library.loadLibrary();
      await device.startDevice();
      await library.openLastProject();
      await takes.refreshFreeStorage();
      tutorial.showWelcomeUnlessDone();
    },
    close(): void {
      closeController.abort();
    },
  };
}

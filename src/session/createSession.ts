import type { Services } from '../services';
import { pollInBackground } from './device/backgroundPolling';
import { createDevice } from './device/createDevice';
import { createHapticPlayer, keepAwakeWhilePlaying } from './device/screenAndHaptics';
import { createHistory } from './history';
import { createLooper } from './looper/createLooper';
import { createLoopAdjust } from './looper/loopAdjust';
import { createAutosave } from './library/autosave';
import { createLibrary } from './library/createLibrary';
import { createLibraryStore } from './library/libraryStore';
import { createTempo } from './looper/tempo';
import { createTransport } from './looper/transport';
import { createSampler } from './sampler/createSampler';
import { createSessionCore } from './sessionCore';
import { createTakes } from './takes';
import { createTutorial } from './tutorial';

export type Session = ReturnType<typeof createSession>;

/** Builds the app's state and behavior, without React. The caller polls `engine` for events. */
export function createSession(services: Services) {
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
    /** Rejects when the app cannot run; it may then be called again. */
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

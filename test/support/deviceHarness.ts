import fs from 'node:fs';

import { SnapshotIndex } from '../../modules/audio-engine/src';
import { getAudioFilePath } from '../../src/storage/paths';
import { startSessionHarness } from './sessionHarness';
import { decodeWav } from './wav';

/** The samples of a track's first layer, as its file holds them. */
export function readLoopFile(harness, trackIndex = 0) {
  const { id, tracks } = harness.getProject();
  const path = getAudioFilePath(id, tracks[trackIndex].loop.layers[0].audioFile.id);
  return decodeWav(fs.readFileSync(harness.resolvePath(path)));
}

/** A started session harness that logs the calls to the device and changes the hardware. */
export async function startDeviceHarness(options = {}) {
  const deviceCalls = [];
  const pollEvents = jest.fn();
  function wrapServices(services) {
    const binding = services.engineBinding;
    pollEvents.mockImplementation(binding.pollEvents);
    const engineBinding = {
      ...binding,
      pollEvents,
      startDevice(isInputEnabled) {
        deviceCalls.push(isInputEnabled ? 'startWithInput' : 'startWithoutInput');
        return binding.startDevice(isInputEnabled);
      },
      stopDevice() {
        deviceCalls.push('stop');
        return binding.stopDevice();
      },
    };
    const spiedServices = { ...services, engineBinding };
    return options.wrapServices?.(spiedServices) ?? spiedServices;
  }
  const harness = await startSessionHarness({ ...options, wrapServices });
  const { session } = harness;

  return {
    ...harness,
    deviceCalls,
    pollEvents,
    getDeviceState: session.device.getState,
    isPlaying: () => session.engine.readSnapshot()[SnapshotIndex.isPlaying] === 1,
    isStreamOpen: () => harness.soundCard.getStream() !== null,

    async setHardware(state) {
      harness.device.setState(state);
      await harness.waitUntilIdle();
    },
    async setSystem(state) {
      harness.system.setState(state);
      await harness.waitUntilIdle();
    },
    async startPlayback() {
      session.transport.togglePlayback();
      await harness.processFrames(800);
    },
    /** Arms track 1. A free take starts at once, and any other after a bar of count-in. */
    async armTrack(quantize = 'free') {
      session.projectStore.applyEdit((project) => ({ ...project, quantize }));
      session.looper.tracks[0].send({ type: 'padActivated' });
      await harness.processFrames(800);
    },
  };
}

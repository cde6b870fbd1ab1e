import fs from 'node:fs';

import { encodeWav } from '../../dev/engine/wavFiles';
import { createAudioEngine } from '../../modules/audio-engine/src';
import { createHardware } from './hardware';

/**
 * The real engine with its stream running, driven through `AudioEngine`. Takes the options of
 * `createHardware`, and `bpm`.
 */
export function createEngineHarness(options = {}) {
  const hardware = createHardware(options);
  const engine = createAudioEngine(hardware.binding);
  const events = [];

  void hardware.binding.startDevice(true);
  if (options.bpm) engine.setTempo({ bpm: options.bpm });

  /** Waits for the engine's threads and collects their events. */
  function waitUntilIdle() {
    hardware.nativeEngine.waitUntilIdle();
    for (const event of engine.pollEvents()) events.push(event);
  }

  /** Returns the result of a job that has been started. */
  function finishJob(job) {
    waitUntilIdle();
    return job;
  }

  function getEvents(type) {
    waitUntilIdle();
    return events.filter((event) => event.type === type);
  }

  return {
    ...hardware,
    engine,
    waitUntilIdle,
    finishJob,
    getEvents,
    getLastEvent: (type) => getEvents(type).at(-1),
    processFrames: hardware.soundCard.processFrames,
    /** `channels` is one or two arrays of samples. */
    loadSamples(audioId, channels, sampleRate = hardware.soundCard.getStream().sampleRate) {
      const path = `cache/${audioId}.wav`;
      fs.writeFileSync(hardware.resolvePath(path), encodeWav(channels, sampleRate));
      return finishJob(engine.loadAudio({ audioId, path }));
    },
  };
}

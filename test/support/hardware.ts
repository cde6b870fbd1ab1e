import { createNativeEngine } from '../../dev/engine/nativeEngine';
import { createDataDirectories, resolveAppPath } from '../../dev/stand-ins/nodeFileSystem';
import { createSimulatedDevice, HEADPHONES_ROUTE } from '../../dev/stand-ins/simulatedDevice';
import { addCleanup, createTemporaryDirectory } from './cleanup';
import { createSoundCard } from './soundCard';

/**
 * The real engine behind a simulated device and a sound card, destroyed after the test.
 *
 * Options: `dataDirectory`, `route`, `sampleRate`, `inputChannelCount`, `host`, `outputLatencyFrames`,
 * `reportedRoundTripFrames` (default: `loopbackFrames`, or 0), and those of `createSoundCard`.
 */
export function createHardware(options) {
  const { dataDirectory = createTemporaryDirectory(), route = HEADPHONES_ROUTE } = options;
  const { sampleRate = route.sampleRate, inputChannelCount = route.inputChannelCount } = options;
  const directories = createDataDirectories(dataDirectory);
  const nativeEngine = createNativeEngine(directories);
  const soundCard = createSoundCard(nativeEngine, options);
  const device = createSimulatedDevice(soundCard, {
    route: { ...route, sampleRate, inputChannelCount },
    reportedRoundTripFrames: options.reportedRoundTripFrames ?? options.loopbackFrames ?? 0,
    outputLatencyFrames: options.outputLatencyFrames ?? 0,
    ...(options.host && { host: options.host }),
  });

  let isDestroyed = false;
  function destroy() {
    if (!isDestroyed) nativeEngine.destroy();
    isDestroyed = true;
  }
  addCleanup(destroy);

  const { sendCommand, pollEvents, readSnapshot } = nativeEngine;
  return {
    dataDirectory,
    directories,
    nativeEngine,
    soundCard,
    device,
    binding: { sendCommand, pollEvents, readSnapshot, ...device.binding },
    /** Converts a `documents/...` or `cache/...` path to an absolute one. */
    resolvePath: (appPath) => resolveAppPath(directories, appPath),
    getFrame: soundCard.getFrame,
    getOutput: soundCard.getOutput,
    destroy,
  };
}

import { DEFAULT_PAD_SETTINGS } from '../../src/domain/project';
import { createEngineHarness } from './engineHarness';

/** A `setPad` command for all of `audioId`, with default settings unless `sound` overrides them. */
export function createSetPad(padIndex, audioId, sound = {}) {
  const region = { audioId, startSeconds: 0, endSeconds: 3600 };
  return { type: 'setPad', padIndex, sound: { ...DEFAULT_PAD_SETTINGS, ...region, ...sound } };
}

/** A `setClick` command that plays `voice` at each of `ticks`. */
export function createSetClick(ticks, { voice = 'hat', isAccent = false, ...options } = {}) {
  const hits = ticks.map((tick) => ({ tick, voice, isAccent }));
  return { type: 'setClick', hits, isEnabled: true, isRoutedToMaster: true, ...options };
}

/** A `setPattern` command of one 4/4 bar. Hits are for pad 0 and last a beat by default. */
export function createSetPattern(hits, options = {}) {
  return {
    type: 'setPattern',
    hits: hits.map((hit) => ({ padIndex: 0, durationTicks: 1440, ...hit })),
    startTick: 0,
    lengthTicks: 5760,
    duplicateWindowTicks: 480,
    isEnabled: true,
    ...options,
  };
}

/** An engine harness with `samples` on pad 0. `changeSound` changes some of the pad's settings. */
export async function createPadHarness(samples, sound = {}, options = {}) {
  const harness = createEngineHarness(options);
  await harness.loadSamples('sample', [samples]);
  const changeSound = (changes) =>
    harness.engine.sendBatch([createSetPad(0, 'sample', { ...sound, ...changes })]);
  changeSound({});
  return { ...harness, changeSound };
}

/** The first `frameCount` frames of one hit. */
export async function renderPadHit(samples, sound, frameCount, options = {}) {
  const harness = await createPadHarness(samples, sound, options);
  harness.engine.triggerPad({ padIndex: 0 });
  harness.processFrames(frameCount + 100);
  return harness.getOutput(0, frameCount);
}

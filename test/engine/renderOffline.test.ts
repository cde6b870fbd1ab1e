import fs from 'node:fs';

import { LIMITER_DELAY_FRAMES, SnapshotIndex } from '../../modules/audio-engine/src';
import { loadDemoMix } from '../support/demoMix';
import { createSetClick, createSetPad } from '../support/engineCommands';
import { createEngineHarness } from '../support/engineHarness';
import { createConstant, getMaxDifference, getPeak } from '../support/signals';
import { decodeWav } from '../support/wav';

const STEM_BUSES = ['loop1', 'loop4', 'sampler', 'click'];
const FRAME_COUNT = 30_001;

/** Too long to finish before a test cancels it: 50 minutes. */
const LONG_RENDER = { frameCount: 144_000_000, preventsClipping: true };

const getPath = (bus) => `cache/${bus}.render.wav`;

function startRender(harness, commands, buses, parameters = {}, options = {}) {
  const outputs = buses.map((bus) => ({ bus, path: getPath(bus) }));
  const defaults = { frameCount: FRAME_COUNT, sampleFormat: 'float32', preventsClipping: false };
  return harness.engine.renderOffline({ commands, outputs, ...defaults, ...parameters }, options);
}

async function renderBuses(harness, commands, buses, parameters = {}) {
  const { gainDb } = await harness.finishJob(startRender(harness, commands, buses, parameters));
  const files = buses.map((bus) => decodeWav(fs.readFileSync(harness.resolvePath(getPath(bus)))));
  return { gainDb, files };
}

function playLive(harness, commands, channelIndex) {
  harness.processFrames(777);
  harness.engine.sendBatch([...commands, { type: 'play' }]);
  harness.processFrames(FRAME_COUNT + LIMITER_DELAY_FRAMES);
  return harness.getOutput(777, 777 + FRAME_COUNT, channelIndex);
}

const listRenderedFiles = (harness) =>
  fs.readdirSync(harness.directories.cache).filter((name) => name.endsWith('.render.wav'));

test.each([44_100, 48_000])(
  '24-bit stems sum to the live output within 3 LSB at %i Hz',
  async (sampleRate) => {
    const harness = createEngineHarness({ sampleRate });
    const commands = await loadDemoMix(harness);

    const { files } = await renderBuses(harness, commands, STEM_BUSES, { sampleFormat: 'int24' });

    const stems = files.map((file) => file.channels[1]);
    const sum = stems.reduce((total, stem) => total.map((sample, frame) => sample + stem[frame]));
    expect(Math.min(...stems.map(getPeak))).toBeGreaterThan(0.01);
    expect(getMaxDifference(sum, playLive(harness, commands, 1))).toBeLessThanOrEqual(3 * 2 ** -23);
  },
);

test('the master equals the live output, also under the limiter', async () => {
  const harness = createEngineHarness();
  const masterGain = { type: 'setParam', param: 'masterGainDb', value: 18 };
  const commands = [...(await loadDemoMix(harness)), masterGain];

  const { files } = await renderBuses(harness, commands, ['master']);

  expect(getMaxDifference(files[0].channels[0], playLive(harness, commands, 0))).toBe(0);
});

test.each([1, 32, 33, 160, 20_000])('every bus has exactly %i frames', async (frameCount) => {
  const { files } = await renderBuses(createEngineHarness(), [], ['click', 'master'], {
    frameCount,
  });

  expect(files.map((file) => file.frameCount)).toEqual([frameCount, frameCount]);
});

test('a guide click is in its stem and not in the master', async () => {
  const commands = [createSetClick([0], { isRoutedToMaster: false })];

  const { files } = await renderBuses(createEngineHarness(), commands, ['click', 'master']);

  expect(files.map((file) => getPeak(file.channels[0]) > 0)).toEqual([true, false]);
});

test('stems precede the master gain', async () => {
  const harness = createEngineHarness();
  const silentMaster = { type: 'setParam', param: 'masterGainDb', value: -60 };

  const { files } = await renderBuses(harness, [createSetClick([0]), silentMaster], ['click']);

  expect(getPeak(files[0].channels[0])).toBeGreaterThan(0.1);
});

describe('with preventsClipping', () => {
  async function renderPadAndClick(padLevel) {
    const harness = createEngineHarness();
    await harness.loadSamples('sample', [createConstant(padLevel, 1_000)]);
    const commands = [
      createSetClick([0]),
      createSetPad(0, 'sample'),
      { type: 'triggerPad', padIndex: 0 },
    ];
    const result = await renderBuses(harness, commands, ['sampler', 'click'], {
      preventsClipping: true,
    });
    return { gainDb: result.gainDb, peaks: result.files.map((file) => getPeak(file.channels[0])) };
  }

  test('stems within full scale keep their level', async () => {
    expect(await renderPadAndClick(0.5)).toMatchObject({ gainDb: 0, peaks: { 0: 0.5 } });
  });

  test('all stems are lowered by the gain that the loudest needs', async () => {
    const [, clickPeak] = (await renderPadAndClick(0.5)).peaks;

    const { gainDb, peaks } = await renderPadAndClick(2);

    expect(gainDb).toBeCloseTo(-6.02, 2);
    expect(peaks).toEqual([1, clickPeak / 2]);
  });
});

test('leaves the live engine as it was', async () => {
  const harness = createEngineHarness();

  await renderBuses(harness, [{ type: 'setTempo', bpm: 90 }], ['master']);
  harness.processFrames(1);

  expect(harness.engine.readSnapshot()[SnapshotIndex.bpm]).toBe(120);
  expect(harness.getEvents('transportStarted')).toEqual([]);
});

test('reports rising progress at most 50 times', async () => {
  const harness = createEngineHarness();
  const progressValues = [];
  const options = { onProgress: (progress) => progressValues.push(progress) };

  await harness.finishJob(startRender(harness, [], ['click'], { preventsClipping: true }, options));

  expect(progressValues).toEqual(progressValues.toSorted((first, second) => first - second));
  expect(progressValues.at(-1)).toBeGreaterThan(0.95);
  expect(progressValues.length).toBeLessThanOrEqual(50);
});

test('refuses a command that records or needs a device', async () => {
  const harness = createEngineHarness();

  const job = harness.finishJob(startRender(harness, [{ type: 'stopAudition' }], ['master']));

  await expect(job).rejects.toThrow('commands[0].type ("stopAudition") must be');
});

test('leaves no file when one output cannot be created', async () => {
  const harness = createEngineHarness();
  const outputs = [
    { bus: 'click', path: getPath('click') },
    { bus: 'master', path: 'cache/absent/master.wav' },
  ];

  const job = harness.finishJob(startRender(harness, [], [], { outputs }));

  await expect(job).rejects.toMatchObject({ code: 'fileNotFound' });
  expect(listRenderedFiles(harness)).toEqual([]);
});

test('leaves no file when it is cancelled while writing', async () => {
  const harness = createEngineHarness();
  const controller = new AbortController();
  const parameters = { ...LONG_RENDER, preventsClipping: false };
  const job = startRender(harness, [], ['master'], parameters, { signal: controller.signal });
  while (listRenderedFiles(harness).length === 0) await new Promise(setImmediate);

  controller.abort();

  await expect(harness.finishJob(job)).rejects.toMatchObject({ code: 'cancelled' });
  expect(listRenderedFiles(harness)).toEqual([]);
});

test('does not delay a job for the display', async () => {
  const harness = createEngineHarness();
  await harness.loadSamples('sample', [createConstant(0.5, 100)]);
  const controller = new AbortController();
  const renders = ['click', 'master'].map((bus) =>
    startRender(harness, [], [bus], LONG_RENDER, { signal: controller.signal }),
  );

  void harness.engine.getSamples({ audioId: 'sample', startSeconds: 0, frameCount: 1 });
  while (!harness.engine.pollEvents().some((event) => event.type === 'jobFinished')) {
    await new Promise(setImmediate);
  }
  controller.abort();

  const results = await harness.finishJob(Promise.allSettled(renders));
  expect(results.map((result) => result.reason?.code)).toEqual(['cancelled', 'cancelled']);
});

test('is cancelled when the engine is destroyed', () => {
  const harness = createEngineHarness();
  void startRender(harness, [], ['master'], LONG_RENDER);

  harness.destroy();

  expect(listRenderedFiles(harness)).toEqual([]);
});

import { getStepTicks } from '../../src/domain/musicalTime';
import { createSetClick } from '../support/engineCommands';
import { createEngineHarness } from '../support/engineHarness';
import {
  convertGainToDb,
  findAttackFrames,
  findEndFrame,
  getMaxDifference,
  getMaxStep,
  getPeak,
  getRms,
} from '../support/signals';

const VOICES = ['kick', 'snare', 'hat'];

function startClick(ticks, clickOptions = {}, harnessOptions = {}) {
  const harness = createEngineHarness(harnessOptions);
  harness.engine.sendBatch([createSetClick(ticks, clickOptions), { type: 'play' }]);
  return harness;
}

function renderHit(clickOptions) {
  const harness = startClick([0], clickOptions);
  harness.processFrames(20_000);
  return harness.getOutput();
}

/** Counts the hi-hat hits in each block; they are separated by at least 300 frames of silence. */
function createHitCounter() {
  let wasSounding = false;
  const counter = {
    hitCount: 0,
    countHits(block) {
      for (let index = 0; index < block.length; index += 256) {
        const isSounding = block[index] !== 0;
        if (isSounding && !wasSounding) counter.hitCount++;
        wasSounding = isSounding;
      }
    },
  };
  return counter;
}

test('plays exactly 32 sixteenths in two bars at every tempo from 40.0 to 240.0', () => {
  const harness = createEngineHarness({ blockSize: 65_536, recordsOutput: false });
  harness.engine.sendBatch([createSetClick(getStepTicks('4/4', 'sixteenth'))]);
  const wrongTempos = [];

  for (let tenths = 400; tenths <= 2400; tenths++) {
    const bpm = tenths / 10;
    const counter = createHitCounter();
    harness.soundCard.onBlock = counter.countHits;
    harness.engine.sendBatch([{ type: 'setTempo', bpm }, { type: 'play' }]);
    harness.processFrames((8 * 60 * 48_000) / bpm);
    harness.engine.stop();
    harness.processFrames(512);
    if (counter.hitCount !== 32) wrongTempos.push(bpm);
  }

  expect(wrongTempos).toEqual([]);
});

test('keeps the swing offsets and the downbeats of 7/8 for 100 bars', () => {
  const harness = createEngineHarness({ bpm: 233.3, blockSize: 4096 });
  const stepTicks = getStepTicks('7/8', 'swing');
  const framesPerTick = (60 * 48_000) / (233.3 * 1440);
  harness.engine.setMeter({ ticksPerBar: 5040, ticksPerBeat: 720, originTick: 0 });
  harness.engine.sendBatch([createSetClick(stepTicks), { type: 'play' }]);

  harness.processFrames(100 * 5040 * framesPerTick);

  const expectedFrames = Array.from({ length: 100 }).flatMap((_, barIndex) =>
    stepTicks.map((tick) => Math.round((barIndex * 5040 + tick) * framesPerTick)),
  );
  expect(findAttackFrames(harness.getOutput())).toEqual(expectedFrames);
});

test('aligns barlines to a fractional originTick', () => {
  const harness = createEngineHarness();
  harness.engine.setMeter({ ticksPerBar: 5760, ticksPerBeat: 1440, originTick: 1234.567 });
  harness.engine.sendBatch([createSetClick([0]), { type: 'play' }]);

  harness.processFrames(200_000);

  expect(findAttackFrames(harness.getOutput())).toEqual([0, 96_000, 192_000]);
});

test.each(VOICES)(
  'the %s starts with a fifth of its peak or more on the frame of its step',
  (voice) => {
    const harness = startClick([1440], { voice });

    harness.processFrames(40_000);

    const output = harness.getOutput();
    expect(getPeak(output.subarray(0, 24_000))).toBe(0);
    expect(output[24_000]).toBeGreaterThan(getPeak(output) / 5);
  },
);

test.each(VOICES)('an accented %s is at least 6 dB louder', (voice) => {
  const normal = renderHit({ voice });
  const accented = renderHit({ voice, isAccent: true });

  expect(convertGainToDb(getRms(accented) / getRms(normal))).toBeGreaterThan(6);
});

test.each(VOICES)('the %s decays to silence without a step', (voice) => {
  const output = renderHit({ voice, isAccent: true });

  const endFrame = findEndFrame(output);
  expect(getPeak(output.subarray(endFrame - 20, endFrame))).toBeLessThan(1e-4);
});

test('a retriggered kick fades out the previous one within 5 ms', () => {
  const harness = startClick([0, 180], { voice: 'kick' }); // 3,000 frames apart.

  harness.processFrames(7_000);

  const firstHit = harness.getOutput(0, 3_000);
  const tail = harness.getOutput(3_000, 6_000).map((sample, frame) => sample - firstHit[frame]);
  expect(getMaxStep(Float32Array.of(firstHit.at(-1), ...tail))).toBeLessThan(0.01);
  expect(findEndFrame(tail)).toBeLessThanOrEqual(240);
});

test('stop fades out a kick within 5 ms', () => {
  const harness = startClick([0], { voice: 'kick', isAccent: true });
  harness.processFrames(2_000);

  harness.engine.stop();
  harness.processFrames(1_000);

  expect(getMaxStep(harness.getOutput(1_990, 2_900))).toBeLessThan(0.03);
  expect(findEndFrame(harness.getOutput())).toBeLessThanOrEqual(2_240);
});

test('is the same on both channels', () => {
  const harness = startClick([0], { voice: 'snare' });

  harness.processFrames(5_000);

  expect(getMaxDifference(harness.getOutput(0, 4_000, 0), harness.getOutput(0, 4_000, 1))).toBe(0);
});

test('is silent while disabled', () => {
  expect(getPeak(renderHit({ isEnabled: false }))).toBe(0);
});

test('leaves out hits beyond the barline', () => {
  const harness = startClick([0, 5000]);
  harness.engine.setMeter({ ticksPerBar: 4320, ticksPerBeat: 1440, originTick: 0 });

  harness.processFrames(100_000);

  expect(findAttackFrames(harness.getOutput())).toEqual([0, 72_000]);
});

import { SnapshotIndex } from '../../modules/audio-engine/src';
import { createPadHarness, createSetClick, createSetPad } from '../support/engineCommands';
import { createEngineHarness } from '../support/engineHarness';
import { createLooperHarness } from '../support/looperHarness';
import { createConstant } from '../support/signals';

const MAX_PENDING_COMMANDS = 1_024;

function readBpm(harness) {
  harness.processFrames(1);
  return harness.engine.readSnapshot()[SnapshotIndex.bpm];
}

describe('an invalid message', () => {
  test.each([
    [{}, 'type (missing) must be a string'],
    [{ type: 'rewind' }, 'type ("rewind") must be a known command type'],
    [{ type: 'setTempo' }, 'bpm (missing) must be a number from 40 to 240'],
    [{ type: 'setTempo', bpm: 240.1 }, 'bpm (240.1) must be a number from 40 to 240'],
    [{ type: 'setTempo', bpm: NaN }, 'bpm (null) must be a number from 40 to 240'],
    [{ type: 'setTempo', bpm: 'a"\\\n' }, 'bpm ("a\\"\\\\\\n") must be a number from 40 to 240'],
    [{ type: 'triggerPad', padIndex: 16 }, 'padIndex (16) must be an integer from 0 to 15'],
    [{ type: 'triggerPad', padIndex: 1.5 }, 'padIndex (1.5) must be an integer from 0 to 15'],
    [
      createSetClick([0], { voice: 'tom' }),
      'hits[0].voice ("tom") must be one of "kick" "snare" "hat"',
    ],
    [
      createSetPad(0, 'sample', { pitchSemitones: 30 }),
      'sound.pitchSemitones (30) must be a number from -24 to 24',
    ],
    [{ type: 'batch', commands: [1] }, 'commands ([1]) must be an array of at most 1024 objects'],
  ])('%j is reported with its field and value', async (message, expected) => {
    const harness = await createPadHarness(createConstant(0.5, 100));

    harness.binding.sendCommand(JSON.stringify(message));

    expect(harness.getEvents('error')).toEqual([
      { type: 'error', code: 'invalidCommand', message: expected },
    ]);
  });

  test.each([
    ['empty text', ''],
    ['a truncated object', '{"type":"play"'],
    ['an array', '[]'],
    ['deep nesting', `{"type":${'['.repeat(10_000)}${']'.repeat(10_000)}}`],
  ])('%s is refused', (_, json) => {
    const harness = createEngineHarness();

    harness.binding.sendCommand(json);

    expect(harness.getLastEvent('error').message).toMatch(/^message must be a JSON object/);
  });

  test('is quoted only in part, in whole characters', () => {
    const harness = createEngineHarness();

    harness.engine.setTempo({ bpm: '🥁'.repeat(1_000) });

    expect(harness.getLastEvent('error').message).toMatch(/^bpm \("(🥁){19}\.\.\.\) must be/u);
  });

  test('names audio that is not loaded', () => {
    const harness = createEngineHarness();

    harness.engine.sendBatch([createSetPad(0, 'absent')]);

    expect(harness.getLastEvent('error')).toMatchObject({
      code: 'audioNotLoaded',
      message: 'audioId ("absent") is not loaded',
    });
  });

  test.each([
    '/a.wav',
    'a.wav',
    'cache/../a.wav',
    'documents/a/..',
    'cached/a.wav',
    'cache/a\0.wav',
  ])('with the path %j fails its job', async (path) => {
    const harness = createEngineHarness();

    const job = harness.finishJob(harness.engine.loadAudio({ audioId: 'sample', path }));

    await expect(job).rejects.toMatchObject({ code: 'invalidCommand' });
  });
});

describe('a batch', () => {
  test('applies its commands in order', () => {
    const harness = createEngineHarness();

    harness.engine.sendBatch([90, 100].map((bpm) => ({ type: 'setTempo', bpm })));

    expect(readBpm(harness)).toBe(100);
  });

  test('with an invalid command changes no setting', () => {
    const harness = createEngineHarness();

    harness.engine.sendBatch([90, 0].map((bpm) => ({ type: 'setTempo', bpm })));

    expect(readBpm(harness)).toBe(120);
  });

  test('with an invalid command unloads no audio', async () => {
    const harness = await createPadHarness(createConstant(0.5, 100));

    harness.engine.sendBatch([{ type: 'unloadAudio', audioId: 'sample' }, { type: 'setTempo' }]);
    harness.changeSound({});

    expect(harness.getEvents('error')).toMatchObject([{ code: 'invalidCommand' }]);
  });
});

describe('while the audio thread is stalled and the queue is full', () => {
  function fillQueue(harness) {
    for (let index = 0; index < MAX_PENDING_COMMANDS; index++) {
      harness.engine.triggerPad({ padIndex: 0 });
    }
  }

  test('another command is refused with queueFull', () => {
    const harness = createEngineHarness();
    fillQueue(harness);

    harness.engine.setTempo({ bpm: 90 });

    expect(harness.getEvents('error')).toMatchObject([{ code: 'queueFull' }]);
    expect(readBpm(harness)).toBe(120);
  });

  test('stop is accepted, and keeps the running take', () => {
    const harness = createLooperHarness();
    harness.armTrack({ quantizeTicks: 0 });
    harness.processFrames(10_000);
    fillQueue(harness);

    harness.engine.stop();
    harness.processFrames(1_000);

    expect(harness.getEvents('transportStopped')).toHaveLength(1);
    expect(harness.getTake().endReason).toBe('transportStopped');
  });

  test('accepts commands again after one block', () => {
    const harness = createEngineHarness();
    fillQueue(harness);
    harness.processFrames(1);

    harness.engine.setTempo({ bpm: 90 });

    expect(readBpm(harness)).toBe(90);
  });
});

test('no event is lost or reordered while nothing polls', () => {
  const harness = createLooperHarness({ recordsOutput: false });
  harness.armTrack({ quantizeTicks: 0 });
  for (let index = 0; index < 20_000; index++) {
    harness.engine.triggerPad({ padIndex: 0 });
    harness.processFrames(1);
  }
  harness.engine.stop();
  harness.processFrames(1_000);
  harness.nativeEngine.waitUntilIdle();

  const types = harness.engine.pollEvents().map((event) => event.type);

  expect(types.filter((type) => type === 'padTriggered')).toHaveLength(20_000);
  expect(types.at(-1)).toBe('takeFinished');
  expect(types.indexOf('transportStopped')).toBeGreaterThan(types.lastIndexOf('padTriggered'));
});

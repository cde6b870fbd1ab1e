import { startSamplerHarness } from '../../../test/support/samplerHarness';
import { createSine, getToneAmplitude } from '../../../test/support/signals';
import { addPatternHit } from '../../domain/padPattern';

/** Pads 0 and 1 hold a tone and one pattern hit each; pad 0 is selected. */
async function startWithTwoPads() {
  const harness = await startSamplerHarness();
  await harness.importSamples(1, createSine(1000, 48_000));
  await harness.importSamples(0, createSine(1000, 48_000));
  harness.session.projectStore.applyEdit((project) =>
    addPatternHit(addPatternHit(project, 0, 0), 1, 0),
  );
  return { harness, editor: harness.sampler.editor };
}

test('a knob acts on the sounding pad', async () => {
  const { harness, editor } = await startWithTwoPads();
  await harness.renderOutput(4800, () => harness.tapPad(0));

  const output = await harness.renderOutput(9600, () => editor.changeSetting('gainDb', -20));

  expect(getToneAmplitude(output.subarray(4800), 1000)).toBeCloseTo(0.05, 3);
});

test('a knob drag stays on its pad when another pad is hit', async () => {
  const { harness, editor } = await startWithTwoPads();
  editor.changeSetting('gainDb', -3);

  harness.tapPad(1);
  editor.changeSetting('gainDb', -6);

  expect(
    harness
      .getProject()
      .pads.slice(0, 2)
      .map((pad) => pad.settings.gainDb),
  ).toEqual([-6, 0]);
});

test('a knob drag is one undo step', async () => {
  const { harness, editor } = await startWithTwoPads();
  [-3, -6, -9].forEach((gainDb) => editor.changeSetting('gainDb', gainDb));
  editor.endSettingChange('gainDb');

  harness.session.history.undo();

  expect(harness.getProject().pads[0].settings.gainDb).toBe(0);
});

test.each([
  ['CLEAR PAD', { sourceCount: 1, hitPads: [0, 1] }],
  ['ERASE PAD’S HITS', { sourceCount: 2, hitPads: [1] }],
  ['ERASE PATTERN', { sourceCount: 2, hitPads: undefined }],
  ['CANCEL', { sourceCount: 2, hitPads: [0, 1] }],
])('%s in the ERASE prompt leaves %j', async (label, expected) => {
  const { harness, editor } = await startWithTwoPads();

  void editor.promptToErase('#ffffff');
  await harness.answerPrompt(label);

  const { sources, pattern } = harness.getProject();
  const hitPads = pattern?.hits.map((hit) => hit.padIndex);
  expect({ sourceCount: sources.length, hitPads }).toEqual(expected);
});

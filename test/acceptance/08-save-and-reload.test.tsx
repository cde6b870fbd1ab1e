import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/appHarness';
import { prepareDataDirectory } from '../support/launches';
import { addPad, addPattern, applyEdit } from '../support/projects';
import { createSineSource, getMaxDifference, getToneAmplitude } from '../support/signals';
import { BAR_FRAMES } from '../support/timing';

async function playFromStart(app) {
  await app.processFrames(9600);
  const startFrame = app.soundCard.getFrame();
  await app.pressControl('Play');
  await app.processFrames(BAR_FRAMES + 256);
  await app.pressControl('Stop');
  await app.processFrames(9600);
  return app.soundCard.getOutput(startFrame, startFrame + BAR_FRAMES);
}

test('Save and reload: "Test" comes back with its loops, pads, pattern and BPM', async () => {
  const dataDirectory = await prepareDataDirectory(async (harness) => {
    await applyEdit(harness, { bpm: 200, recordLengthBars: 1 });
    await addPad(harness, 3);
    await addPattern(harness, 3, [720, 2880]);
  });
  const app = await renderApp({ dataDirectory, input: createSineSource(440, 0.25) });
  await app.pressControl('Loop 1, empty');
  await app.processFrames(1.5 * BAR_FRAMES);
  await app.pressControl('Stop');
  const expected = await playFromStart(app);
  await app.turnToFace('Projects');
  await app.pressControl('SAVE');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Test');
  await app.pressControl('SAVE NAME');
  const savedProject = app.getProject();

  await app.pressControl('NEW');
  expect(getToneAmplitude(await playFromStart(app), 440)).toBeLessThan(0.01);
  await app.pressControl('Test, 200 BPM, Just now');
  await app.pressControl('OPEN');

  expect(app.getProject()).toEqual(savedProject);
  expect(getToneAmplitude(expected, 440)).toBeGreaterThan(0.2);
  expect(getMaxDifference(await playFromStart(app), expected)).toBe(0);
});

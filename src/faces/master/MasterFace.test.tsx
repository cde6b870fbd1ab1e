import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/appHarness';
import { convertGainToDb, getPeak } from '../../../test/support/signals';
import { CLICK_STEP_FRAMES } from '../../../test/support/timing';

async function openMasterFace() {
  const app = await renderApp();
  act(() => app.session.navigation.goToFace('master'));
  return app;
}

async function typeGain(app, label, gainDb) {
  await app.pressControl(`Type ${label}`);
  fireEvent.changeText(screen.getByLabelText('dB'), String(gainDb));
  await app.pressControl('SET');
}

async function measureFirstStepDb(app) {
  await app.processFrames(CLICK_STEP_FRAMES);
  const startFrame = app.soundCard.getFrame();
  await app.pressControl('Play');
  await app.processFrames(CLICK_STEP_FRAMES / 2);
  await app.pressControl('Stop');
  return convertGainToDb(getPeak(app.soundCard.getOutput(startFrame)));
}

test.each([
  ['Volume', -10],
  ['Click', -16],
])('setting %s to %d dB lowers the click by 10 dB', async (label, gainDb) => {
  const app = await openMasterFace();
  const defaultDb = await measureFirstStepDb(app);

  await typeGain(app, label, gainDb);

  expect((await measureFirstStepDb(app)) - defaultDb).toBeCloseTo(-10, 1);
});

test('the limiter light reports an overloaded mix', async () => {
  const app = await openMasterFace();
  await typeGain(app, 'Volume', 6);
  await typeGain(app, 'Click', 6);

  await app.pressControl('Play');
  await app.processFrames(1000);

  expect(screen.getByLabelText('Limiter, active')).toBeOnTheScreen();
});

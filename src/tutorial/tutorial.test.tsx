import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/support/appHarness';
import { createSineSource } from '../../test/support/signals';
import { BAR_FRAMES } from '../../test/support/timing';

async function startTutorial(options = {}) {
  const app = await renderApp({ showsTutorial: true, ...options });
  await app.pressControl('SHOW ME AROUND');
  return app;
}

test('the first launch shows the tutorial, and skipping it shows the instrument', async () => {
  const app = await renderApp({ showsTutorial: true });

  await app.pressControl('Skip tutorial');

  expect(screen.queryByRole('button', { name: 'Skip tutorial' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Loop 1, empty' })).toBeTruthy();
});

test('the loop step follows a recording made with the real pad', async () => {
  const app = await startTutorial({ input: createSineSource(440) });
  await app.pressControl('NEXT');

  await app.pressControl('Loop 1, empty');
  await app.processFrames(1.5 * BAR_FRAMES);
  await app.pressControl('Loop 1, recording');
  await app.processFrames(BAR_FRAMES);

  expect(screen.getByRole('heading', { name: 'You made a loop' })).toBeTruthy();
});

test('every step can be passed with NEXT while the microphone is denied', async () => {
  const app = await startTutorial({ system: { permission: 'denied' } });
  const visitedFaceIds = new Set();

  while (screen.queryByRole('button', { name: 'NEXT' })) {
    await app.pressControl('NEXT');
    visitedFaceIds.add(app.session.navigation.getState().faceId);
  }
  await app.pressControl('START PLAYING');

  expect(visitedFaceIds.size).toBe(6);
  expect(app.session.tutorial.getState().stage).toBe('closed');
});

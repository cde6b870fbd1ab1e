import { act, screen } from '@testing-library/react-native';

import { getButton, renderApp } from '../../test/support/appHarness';

function FailingContent() {
  throw new Error('content failed to render');
}

async function renderCrashedApp() {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp();
  act(() => app.session.tempo.commitBpm(96));
  act(() => void app.session.prompts.showMessage({ title: 'Test', content: <FailingContent /> }));
  await app.waitUntilIdle();
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('TRY AGAIN returns to the project as it was', async () => {
  const app = await renderCrashedApp();

  await app.pressControl('TRY AGAIN');

  expect(screen.getByLabelText(/^96.0 BPM/)).toBeOnTheScreen();
});

test('START A NEW PROJECT keeps the previous project in the list', async () => {
  const app = await renderCrashedApp();

  await app.pressControl('START A NEW PROJECT');
  await app.waitUntil(() => app.getProject().bpm === 120);
  await app.waitUntilIdle();

  expect(getButton('Play')).toBeOnTheScreen();
  expect(app.session.library.getState().projects).toMatchObject([{ bpm: 96 }]);
});

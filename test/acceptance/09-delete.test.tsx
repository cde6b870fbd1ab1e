import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/appHarness';
import { addLoop, listProjectFiles, prepareDataDirectory } from '../support/projects';

test('Delete: a confirmed deletion removes the card and the audio files', async () => {
  const dataDirectory = await prepareDataDirectory((harness) =>
    addLoop(harness, 0, { barCount: 0.25 }),
  );
  const app = await renderApp({ dataDirectory });
  const { id } = app.getProject();
  await app.turnToFace('Projects');
  await app.press('NEW');
  await app.press(/^Untitled 1,/);
  expect(listProjectFiles(app, id)).toEqual(['loop0.wav']);

  await app.press('DELETE');
  expect(screen.getByText('Delete “Untitled 1”?')).toBeOnTheScreen();
  await app.press('DELETE PROJECT');

  expect(screen.getByText('No saved projects')).toBeOnTheScreen();
  expect(listProjectFiles(app, id)).toBeNull();
});

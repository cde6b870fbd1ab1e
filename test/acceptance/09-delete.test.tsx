import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/appHarness';
import { prepareDataDirectory } from '../support/launches';
import { addLoop, listProjectFiles } from '../support/projects';

test('Delete: a confirmed deletion removes the card and the audio files', async () => {
  const dataDirectory = await prepareDataDirectory((harness) =>
    addLoop(harness, 0, { barCount: 0.25 }),
  );
  const app = await renderApp({ dataDirectory });
  const { id } = app.getProject();
  await app.turnToFace('Projects');
  await app.pressControl('NEW');
  await app.pressControl(/^Untitled 1,/);
  expect(listProjectFiles(app, id)).toEqual(['loop0.wav']);

  await app.pressControl('DELETE');
  expect(screen.getByText('Delete “Untitled 1”?')).toBeOnTheScreen();
  await app.pressControl('DELETE PROJECT');

  expect(screen.getByText('No saved projects')).toBeOnTheScreen();
  expect(listProjectFiles(app, id)).toBeNull();
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/appHarness';
import { dragControl } from '../../../test/support/gestures';

async function openClickFace() {
  const app = await renderApp();
  act(() => app.session.navigation.goToFace('click'));
  return app;
}

test.each([
  ['92,5', 92.5],
  ['999', 240],
])('typing %j sets the tempo to %d', async (text, expectedBpm) => {
  const app = await openClickFace();

  await app.pressControl('Type Tempo');
  fireEvent.changeText(screen.getByLabelText('BPM'), text);
  await app.pressControl('SET');

  expect(app.getProject().bpm).toBe(expectedBpm);
});

test('one undo reverts a whole drag of the tempo dial', async () => {
  const app = await openClickFace();
  dragControl('Tempo', [21, 21]);
  const draggedBpm = app.getProject().bpm;

  await app.pressControl('Undo');

  expect([draggedBpm, app.getProject().bpm]).toEqual([140, 120]);
});

test('taps 600 ms apart set 100 BPM', async () => {
  const app = await openClickFace();

  for (let tapIndex = 0; tapIndex < 3; tapIndex++) {
    fireEvent.press(screen.getByRole('button', { name: 'TAP TEMPO' }));
    act(() => jest.advanceTimersByTime(600));
  }

  expect(app.getProject().bpm).toBe(100);
});

test('the signature is locked during a take', async () => {
  const app = await openClickFace();
  act(() => void app.session.takes.beginTake());

  await app.pressControl('3/4', 'radio');

  expect(app.getProject().timeSignature).toBe('4/4');
  expect(app.toasts.at(-1).message).toMatch(/locked during a take/);
});

test('switching TO MASTER off explains the guide click', async () => {
  const app = await openClickFace();

  await app.pressControl('TO MASTER', 'switch');

  expect(screen.getByText(/stays out of the mix/)).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getButton, renderApp } from '../../test/support/appHarness';
import { BEAT_FRAMES } from '../../test/support/timing';
import { goBack } from './useBackButton';

const TURN_MS = 1000;

function isFaceInView(title) {
  return screen.queryByRole('heading', { name: title }) !== null;
}

async function dragEdge(app, edge, { x = 0, y = 0, velocityX = 0 }) {
  const position = { absoluteX: x, absoluteY: y, velocityX, velocityY: 0 };
  act(() =>
    fireGestureHandler(getByGestureTestId(`${edge} edge`), [
      { state: State.BEGAN, absoluteX: 0, absoluteY: 0 },
      { state: State.ACTIVE, ...position },
      { state: State.ACTIVE, ...position },
      { state: State.END, ...position },
    ]),
  );
  await app.advanceTime(TURN_MS);
}

describe('rotation', () => {
  test('a screen reader sees only the front face', async () => {
    const app = await renderApp();

    await app.turnToFace('Sampler');

    expect([isFaceInView('PERFORM'), isFaceInView('SAMPLER')]).toEqual([false, true]);
  });

  test('a turn ends with one haptic tick', async () => {
    const app = await renderApp();

    await app.turnToFace('Sampler');

    expect(app.triggerHaptic).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a long drag to the left', 'right', { x: -400 }, 'SAMPLER'],
    ['a short drag', 'right', { x: -40 }, 'PERFORM'],
    ['a flick to the right', 'left', { x: 40, velocityX: 2500 }, 'PROJECTS'],
    ['a downward drag on a side edge', 'left', { y: 600 }, 'IN / OUT'],
  ])('%s ends on the expected face', async (_name, edge, drag, expectedTitle) => {
    const app = await renderApp();

    await dragEdge(app, edge, drag);

    expect(isFaceInView(expectedTitle)).toBe(true);
  });

  test('the back button leads to Perform and then leaves the app', async () => {
    const app = await renderApp();
    await app.turnToFace('Projects');

    const results = [];
    act(() => void results.push(goBack(app.session), goBack(app.session)));

    expect(results).toEqual([true, false]);
  });
});

describe('transport strip', () => {
  test('shows the audible bar and beat', async () => {
    const app = await renderApp();

    await app.pressControl('Play');
    await app.processFrames(6.5 * BEAT_FRAMES);

    expect(screen.getByText('2:3')).toBeOnTheScreen();
  });

  test('counts in before a take that starts the transport', async () => {
    const app = await renderApp();

    await app.pressControl(/^Loop 1, empty/);
    await app.processFrames(BEAT_FRAMES);

    expect(screen.getByText('COUNT-IN')).toBeOnTheScreen();
  });
});

describe('prompt panel', () => {
  const field = {
    label: 'Name',
    initialText: '',
    keyboard: 'text',
    getError: (text) => (text === '' ? 'Type a name' : null),
  };

  async function renderNamePrompt() {
    const app = await renderApp();
    let answer;
    act(() => {
      answer = app.session.prompts.requestText({ title: 'Rename', field, submitLabel: 'DONE' });
    });
    return { app, answer };
  }

  test('leaves the transport usable', async () => {
    const { app } = await renderNamePrompt();

    await app.pressControl('Play');
    await app.processFrames(1000);

    expect(getButton('Stop')).toBeOnTheScreen();
  });

  test('keeps the box from turning', async () => {
    const { app } = await renderNamePrompt();

    await app.turnToFace('Sampler');

    expect(isFaceInView('PERFORM')).toBe(true);
  });

  test('shows the error of an invalid field instead of submitting', async () => {
    const { app } = await renderNamePrompt();

    await app.pressControl('DONE');

    expect(screen.getByRole('alert')).toHaveTextContent('Type a name');
  });

  test('keeps typed text while another prompt covers it', async () => {
    const { app, answer } = await renderNamePrompt();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Waltz');

    act(() => void app.session.prompts.showMessage({ title: 'Storage is low' }));
    await app.pressControl('OK');
    await app.pressControl('DONE');

    expect(await answer).toBe('Waltz');
  });

  test('is dismissed by the back button', async () => {
    const { app, answer } = await renderNamePrompt();

    act(() => void goBack(app.session));

    expect(await answer).toBeNull();
  });

  test('stays on its own face when it is pinned there', async () => {
    const app = await renderApp();
    act(() => void app.session.prompts.showMessage({ title: 'Exporting', faceId: 'perform' }));

    await app.turnToFace('Sampler');

    expect([isFaceInView('SAMPLER'), isFaceInView('Exporting')]).toEqual([true, false]);
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { getButton, renderApp } from '../../test/support/appHarness';
import { dragControl } from '../../test/support/gestures';
import { Touchable } from '../controls';

const AUDIO_FRAMES_PER_DISPLAY_FRAME = 800;

function findNamedControls() {
  return screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props['aria-label'] !== undefined,
  );
}

/** The names of the controls on any face that render during `interact`. */
function findRenderedControlNames(interact) {
  const previousProps = new Set(findNamedControls().map((node) => node.props));
  interact();
  const renderedControls = findNamedControls().filter((node) => !previousProps.has(node.props));
  return renderedControls.map((node) => node.props['aria-label']);
}

/** The Click face after one edit, so that the next edit does not also enable Undo. */
async function openEditedClickFace() {
  const app = await renderApp();
  act(() => app.session.navigation.goToFace('click'));
  await app.advanceTime(1000);
  await app.pressControl('Snare step 1, off');
  return app;
}

test.each(['perform', 'sampler', 'click', 'inputOutput', 'master'])(
  'playback causes no React commit between two beats on the %s face',
  async (faceId) => {
    const onRender = jest.fn();
    const app = await renderApp({
      wrapApp: (children) => (
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      ),
    });
    act(() => app.session.navigation.goToFace(faceId));
    await app.advanceTime(1000);
    await app.pressControl('Play');
    await app.processFrames(AUDIO_FRAMES_PER_DISPLAY_FRAME);
    onRender.mockClear();

    for (let index = 0; index < 20; index++)
      await app.processFrames(AUDIO_FRAMES_PER_DISPLAY_FRAME);

    expect(onRender).not.toHaveBeenCalled();
  },
);

test('a step tap renders only that step', async () => {
  await openEditedClickFace();

  const names = findRenderedControlNames(() => fireEvent.press(getButton('Kick step 3, off')));

  expect(names).toEqual(['Kick step 3, on']);
});

test('a knob drag renders only the controls that show its value', async () => {
  await openEditedClickFace();

  const names = findRenderedControlNames(() => dragControl('Click level', [10, 10]));

  expect(names).toEqual(['Click level', 'Type Click level', 'Click', 'Type Click']);
});

test('a turn renders no pad again', async () => {
  const app = await renderApp();
  const getPadProps = () =>
    screen.UNSAFE_root.findAllByType(Touchable)
      .map((node) => node.props)
      .filter(({ label }) => /^(Loop \d|Pad A\d),/.test(label));
  const previousProps = getPadProps();

  await app.turnToFace('Sampler');

  const renderedProps = getPadProps().filter((props) => !previousProps.includes(props));
  expect(renderedProps.map(({ label }) => label)).toEqual([]);
});

test('only the front face follows the playing position', async () => {
  const app = await renderApp();
  await app.pressControl('Play');

  await app.processFrames(100_000);

  expect(screen.getAllByText('2:1', { includeHiddenElements: true })).toHaveLength(1);
});

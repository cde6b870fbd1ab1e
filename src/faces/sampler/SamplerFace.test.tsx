import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getButton } from '../../../test/support/appHarness';
import { dragControl, performAccessibilityAction } from '../../../test/support/gestures';
import { getBankRegions } from '../../../test/support/projectFixtures';
import { openSamplerFace } from '../../../test/support/samplerFace';
import { getPeak } from '../../../test/support/signals';
import { createToneSequence } from '../../../test/support/toneSequence';
import { addPatternHit } from '../../domain/padPattern';

const SLICE_FRAMES = 12_000;

async function openWithSlices(options) {
  const app = await openSamplerFace(options);
  await app.importSamples(createToneSequence(SLICE_FRAMES));
  await app.pressControl('CHOP');
  return app;
}

/** The names of the buttons and sliders that `action` renders: each render gives them new props. */
async function findRenderedControls(action) {
  const controls = screen.getAllByRole(/^(button|adjustable)$/);
  const previousProps = controls.map((control) => control.props);
  await action();
  return controls
    .filter((control, index) => control.props !== previousProps[index])
    .map((control) => control.props['aria-label']);
}

function getSlider(name) {
  return screen.getByRole('adjustable', { name });
}

function getPadBrightness(padName) {
  const [litLayer] = getButton(`Pad ${padName}, sound.wav`).findAll(
    (node) => node.props.jestAnimatedStyle?.value.opacity !== undefined,
  );
  return litLayer.props.jestAnimatedStyle.value.opacity;
}

/** Drags 10 points to the right from the slider named `name`, `y` points below the waveform's top. */
function dragWaveform(name, y) {
  const { transform } = Object.assign({}, ...getSlider(name).props.style);
  const start = { x: transform[0].translateX + 12, y, translationX: 0 };
  const events = [
    { ...start, state: State.BEGAN },
    { ...start, state: State.ACTIVE },
    { state: State.ACTIVE, translationX: 10 },
  ];
  act(() => fireGestureHandler(getByGestureTestId('Waveform drag'), events));
}

describe('rendering', () => {
  test('a hit on the selected pad renders nothing, also while it sounds', async () => {
    const onRender = jest.fn();
    const app = await openWithSlices({
      wrapApp: (children) => (
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      ),
    });
    onRender.mockClear();

    await app.playPad('A1', SLICE_FRAMES / 2);
    await app.processFrames(SLICE_FRAMES);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('a hit on another pad renders only the brackets and the knobs that differ', async () => {
    const app = await openWithSlices();
    dragControl('Pitch', [20]);

    const names = await findRenderedControls(() => app.pressControl('Pad A2, sound.wav'));

    expect(names).toEqual(['Sample start', 'Sample end', 'Pitch', 'Type Pitch']);
  });

  test('a knob drag renders only that knob', async () => {
    await openWithSlices();

    const names = await findRenderedControls(() => dragControl('Low', [10, 10, 10]));

    expect(names).toEqual(['Low', 'Type Low']);
  });
});

describe('the display', () => {
  test("a drag on a marker's flag moves the boundary of both slices", async () => {
    const app = await openWithSlices();

    dragWaveform('Marker A2', 4);

    const [first, second] = getBankRegions(app.getProject());
    expect(second[0]).toBeGreaterThan(SLICE_FRAMES);
    expect(first[1]).toBe(second[0]);
  });

  test("a drag on a bracket's tab trims only the selected slice", async () => {
    const app = await openWithSlices();
    await app.pressControl('Pad A2, sound.wav');

    dragWaveform('Sample start', 60);

    const [first, second] = getBankRegions(app.getProject());
    expect(second[0]).toBeGreaterThan(SLICE_FRAMES);
    expect(first[1]).toBe(SLICE_FRAMES);
  });

  test('a screen reader moves a bracket', async () => {
    await openWithSlices();

    performAccessibilityAction(getSlider('Sample end'), 'decrement');

    expect(getSlider('Sample end')).toHaveAccessibilityValue({ text: '0.245 seconds' });
  });
});

test('a pad is lit while the pattern plays it', async () => {
  const app = await openWithSlices();
  act(() => app.session.projectStore.applyEdit((project) => addPatternHit(project, 2, 0)));
  await app.pressControl('Play');

  await app.processFrames(SLICE_FRAMES / 2);
  await app.advanceTime(200);
  const whileSounding = ['A1', 'A3'].map(getPadBrightness);
  await app.processFrames(SLICE_FRAMES);
  await app.advanceTime(200);

  expect([...whileSounding, getPadBrightness('A3')]).toEqual([0, 1, 0]);
});

test('bank B has its own pads', async () => {
  const app = await openWithSlices();

  await app.pressControl('B', 'radio');

  expect(screen.getAllByRole('button', { name: /^Pad B\d, empty$/ })).toHaveLength(8);
});

test('a gate pad sounds from touch-down to release', async () => {
  const app = await openWithSlices();
  await app.pressControl('MODE');
  const startFrame = app.getFrame();

  fireEvent(getButton('Pad A1, sound.wav'), 'pressIn');
  await app.processFrames(3000);
  fireEvent(getButton('Pad A1, sound.wav'), 'pressOut');
  await app.processFrames(3000);

  const output = app.getOutput(startFrame);
  expect(getPeak(output.subarray(2500, 3000))).toBeCloseTo(0.1, 3);
  expect(getPeak(output.subarray(3300))).toBe(0);
});

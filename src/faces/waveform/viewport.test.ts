import { convertSampleToX, MIN_VIEWPORT_SAMPLES, scrollViewport, zoomViewport } from './viewport';

const FRAME_COUNT = 10_000;
const wholeViewport = { startSample: 0, sampleCount: FRAME_COUNT };

test('keeps the focused sample at the same x while zooming', () => {
  const zoomed = zoomViewport(wholeViewport, 8, 2500, FRAME_COUNT);

  expect(convertSampleToX(zoomed, 2500, 300)).toBeCloseTo(75);
});

test('stops zooming in at the minimum sample count', () => {
  expect(zoomViewport(wholeViewport, 1e6, 0, FRAME_COUNT).sampleCount).toBe(MIN_VIEWPORT_SAMPLES);
});

test('stops zooming out at the whole recording', () => {
  const viewport = { startSample: 9000, sampleCount: 500 };

  expect(zoomViewport(viewport, 0.001, 9100, FRAME_COUNT)).toEqual(wholeViewport);
});

test('stops scrolling at the end of the recording', () => {
  const viewport = { startSample: 0, sampleCount: 500 };

  expect(scrollViewport(viewport, 1e6, FRAME_COUNT).startSample).toBe(9500);
});

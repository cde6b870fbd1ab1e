import fc from 'fast-check';

import { getBodyLayout } from './bodyLayout';

function assertForAnyWindow(check) {
  const safeArea = fc.record({
    width: fc.integer({ min: 280, max: 1400 }),
    height: fc.integer({ min: 400, max: 1400 }),
  });
  fc.assert(
    fc.property(safeArea, (size) => check(getBodyLayout(size), size)),
    { seed: 1 },
  );
}

test('the box fits inside the safe area', () => {
  assertForAnyWindow((layout, safeArea) => {
    expect(layout.width * layout.scale).toBeLessThanOrEqual(safeArea.width);
    expect(layout.height * layout.scale).toBeLessThanOrEqual(safeArea.height);
  });
});

test('faces always get at least 290 by 455 points', () => {
  assertForAnyWindow(({ content }) => {
    expect(content.width).toBeGreaterThanOrEqual(290);
    expect(content.height).toBeGreaterThanOrEqual(455);
  });
});

test.each([
  [360, 616],
  [393, 759],
  [440, 860],
])('a phone with a safe area of %i by %i is not scaled', (width, height) => {
  expect(getBodyLayout({ width, height }).scale).toBe(1);
});

test('a tablet scales the box up', () => {
  expect(getBodyLayout({ width: 820, height: 1136 }).scale).toBeGreaterThan(1.25);
});

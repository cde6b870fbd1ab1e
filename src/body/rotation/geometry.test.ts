import fc from 'fast-check';

import { getFaceAngle, projectFace, shouldCompleteTurn } from './geometry';

const RADIUS = 190;
const TURN = { fromFaceId: 'perform', toFaceId: 'sampler', edge: 'right' };

/** Applies both nested transforms to the face's corner at `localX`, as the platforms do. */
function projectCorner(angle, localX) {
  const { offset, scaleAlong, scaleAcross, perspective } = projectFace(angle, RADIUS);
  const divisor = 1 + (localX * Math.sin(angle)) / perspective;
  return {
    x: offset + (scaleAlong * localX * Math.cos(angle)) / divisor,
    y: (scaleAcross * RADIUS) / divisor,
  };
}

function assertDuringTurn(check) {
  const property = fc.property(fc.double({ min: 0.1, max: 0.9, noNaN: true }), (progress) =>
    check(getFaceAngle('perform', TURN, progress), getFaceAngle('sampler', TURN, progress)),
  );
  fc.assert(property, { seed: 1 });
}

test('a face at rest is neither scaled nor offset', () => {
  expect(projectFace(0, RADIUS)).toMatchObject({ offset: 0, scaleAlong: 1, scaleAcross: 1 });
});

test('a face at a right angle is hidden', () => {
  expect(projectFace(Math.PI / 2, RADIUS)).toBeNull();
});

test('a face outside the turn has no angle', () => {
  expect(getFaceAngle('master', TURN, 0.5)).toBeNull();
});

test('the two faces of a turn meet at their shared edge', () => {
  assertDuringTurn((fromAngle, toAngle) => {
    const fromCorner = projectCorner(fromAngle, RADIUS);
    const toCorner = projectCorner(toAngle, -RADIUS);

    expect(fromCorner.x).toBeCloseTo(toCorner.x);
    expect(fromCorner.y).toBeCloseTo(toCorner.y);
  });
});

test('the turning box stays within its resting width', () => {
  assertDuringTurn((fromAngle) => {
    expect(projectCorner(fromAngle, -RADIUS).x).toBeGreaterThanOrEqual(-RADIUS);
  });
});

test.each([
  ['a short, slow drag', 0.2, 0, false],
  ['a long, slow drag', 0.6, 0, true],
  ['a flick', 0.1, 3, true],
  ['a flick back', 0.7, -3, false],
])('decides whether %s completes the turn', (_name, progress, velocity, expected) => {
  expect(shouldCompleteTurn(progress, velocity)).toBe(expected);
});

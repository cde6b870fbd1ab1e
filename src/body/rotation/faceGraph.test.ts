import { FACE_IDS } from '../faceNames';
import { getNeighbors, getTurnEdge } from './faceGraph';

test('the left edge of Perform leads to Projects', () => {
  expect(getNeighbors('perform', 'perform').left).toBe('projects');
});

test('the top and the bottom return to the side that was left', () => {
  expect(getNeighbors('inputOutput', 'click')).toEqual({ bottom: 'click' });
  expect(getNeighbors('master', 'click')).toEqual({ top: 'click' });
});

test.each(FACE_IDS)('a tap turns %s over the edge that was tapped', (faceId) => {
  for (const [edge, neighborId] of Object.entries(getNeighbors(faceId, 'sampler'))) {
    expect(getTurnEdge(faceId, neighborId)).toBe(edge);
  }
});

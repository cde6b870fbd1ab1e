import fc from 'fast-check';

import { createEmptyProject } from '../../test/support/projectFixtures';
import { changeClickGrid, cycleStep, getClickHits } from './clickPattern';
import { getStepTicks, SUBDIVISIONS, TIME_SIGNATURES } from './musicalTime';

function createProjectWithKick(kick) {
  const project = createEmptyProject();
  return { ...project, clickPattern: { ...project.clickPattern, kick } };
}

const project = createProjectWithKick([2, 0, 0, 1, 1, 0, 0, 2]);

test('a new project has the hi-hat on every eighth, accented on 1', () => {
  expect(project.clickPattern.hat).toEqual([2, 1, 1, 1, 1, 1, 1, 1]);
});

test.each([
  [1, 1],
  [3, 2],
  [0, 0],
])('cycling step %i gives level %i', (stepIndex, expectedLevel) => {
  expect(cycleStep(project, 'kick', stepIndex).clickPattern.kick[stepIndex]).toBe(expectedLevel);
});

test.each([
  [{ subdivision: 'sixteenth' }, [2, 0, 0, 0, 0, 0, 1, 0, 1, 0, 0, 0, 0, 0, 2, 0]],
  [{ subdivision: 'quarter' }, [2, 0, 1, 0]],
  [{ subdivision: 'triplet' }, [2, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0]],
  [{ subdivision: 'swing' }, [2, 0, 0, 1, 1, 0, 0, 2]],
  [{ timeSignature: '3/4' }, [2, 0, 0, 1, 1, 0]],
  [{ timeSignature: '5/4' }, [2, 0, 0, 1, 1, 0, 0, 2, 0, 0]],
])('the change %j keeps the hits that fall on the new grid', (changes, expectedKick) => {
  expect(changeClickGrid(project, changes).clickPattern.kick).toEqual(expectedKick);
});

test('swing plays an off-beat hit 11/18 of a quarter note after the beat', () => {
  const swung = changeClickGrid(project, { subdivision: 'swing' });

  expect(getClickHits(swung.clickPattern, swung)[2]).toMatchObject({ voice: 'hat', tick: 880 });
});

test('every voice has one level per step after any series of grid changes', () => {
  const grid = fc.record({
    timeSignature: fc.constantFrom(...TIME_SIGNATURES),
    subdivision: fc.constantFrom(...SUBDIVISIONS),
  });
  const property = fc.property(fc.array(grid), (grids) => {
    const result = grids.reduce((current, changes) => changeClickGrid(current, changes), project);

    const stepCount = getStepTicks(result.timeSignature, result.subdivision).length;
    for (const steps of Object.values(result.clickPattern)) expect(steps).toHaveLength(stepCount);
  });
  fc.assert(property, { seed: 1 });
});

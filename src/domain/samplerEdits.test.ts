import fc from 'fast-check';

import { addSound, EMPTY_PROJECT } from '../../test/support/projectFixtures';
import { chopSource, getChopRegion, moveSliceMarker } from './chop';
import { getGridMarkers, GRID_DIVISIONS } from './chopMarkers';
import { clearPad, movePadBracket, PAD_SETTING_RANGES, setPadSetting } from './pad';
import { addPatternHit, erasePadHits, setHitDuration } from './padPattern';
import { parseProject } from './projectSchema';

function chopByGrid(project, padIndex, bankIndex, divisionCount) {
  if (project.pads[padIndex].sourceId === null) return project;
  const markers = getGridMarkers(getChopRegion(project, padIndex), divisionCount);
  return chopSource(project, padIndex, bankIndex, markers);
}

const anyNumber = fc.integer({ min: -20_000, max: 20_000 }).map((value) => value / 3);
const anyEdge = fc.constantFrom('startSample', 'endSample');
const anySetting = fc.constantFrom(...Object.keys(PAD_SETTING_RANGES));

/** An edit function, then its arguments after the project. The first of them is a pad index. */
function createEditArbitrary(edit, ...argumentArbitraries) {
  return fc.tuple(fc.constant(edit), fc.constantFrom(0, 1, 2, 7, 8, 9), ...argumentArbitraries);
}

const anyEdit = fc.oneof(
  createEditArbitrary(addSound, fc.constantFrom(4, 100, 1000, 8000), fc.uuid()),
  createEditArbitrary(chopByGrid, fc.nat(1), fc.constantFrom(...GRID_DIVISIONS)),
  createEditArbitrary(movePadBracket, anyEdge, anyNumber),
  createEditArbitrary(moveSliceMarker, anyNumber),
  createEditArbitrary(setPadSetting, anySetting, anyNumber),
  createEditArbitrary(addPatternHit, anyNumber),
  createEditArbitrary(setHitDuration, anyNumber, anyNumber),
  createEditArbitrary(erasePadHits),
  createEditArbitrary(clearPad),
);

test('any sequence of sampler edits gives a project that can be stored and opened', () => {
  fc.assert(
    fc.property(fc.array(anyEdit, { minLength: 20, maxLength: 60 }), (edits) => {
      const project = edits.reduce(
        (current, [edit, ...editArguments]) => edit(current, ...editArguments),
        EMPTY_PROJECT,
      );

      expect(parseProject(project)).toEqual(project);
    }),
    { seed: 1, numRuns: 200 },
  );
});

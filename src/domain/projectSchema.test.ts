import { createProject } from './project';
import { parseProject } from './projectSchema';

const VALID_HIT = { padIndex: 15, tick: 0.5, durationTicks: 360 };

function parseHits(hits) {
  const project = createProject({ id: 'song', name: 'Song', createdAt: 0, colorIndex: 0 });
  const pattern = { startTick: 0, lengthTicks: 5760, hits };
  return parseProject({ ...project, pattern }).pattern.hits;
}

test('valid pattern hits are returned unchanged', () => {
  expect(parseHits([VALID_HIT])).toEqual([VALID_HIT]);
});

test('an unknown field of a pattern hit is removed', () => {
  expect(parseHits([{ ...VALID_HIT, velocity: 1 }])).toEqual([VALID_HIT]);
});

test.each([
  ['padIndex', 16],
  ['padIndex', 1.5],
  ['tick', -1],
  ['tick', NaN],
  ['durationTicks', Infinity],
  ['durationTicks', undefined],
])('a pattern hit whose %s is %p is refused by name', (fieldName, value) => {
  const hits = [VALID_HIT, { ...VALID_HIT, [fieldName]: value }];

  expect(() => parseHits(hits)).toThrow(`pattern.hits[1].${fieldName}`);
});

test('a null pattern hit is refused by index', () => {
  expect(() => parseHits([null])).toThrow('pattern.hits[0]');
});

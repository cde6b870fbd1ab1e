import fc from 'fast-check';

import {
  createCopyName,
  createFileName,
  createUntitledName,
  getProjectNameError,
} from './projectName';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const validNames = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 40, size: 'max' }),
    fc.string({ unit: 'binary-ascii', maxLength: 40 }),
  )
  .filter((name) => getProjectNameError(name) === null);

test.each(['a', 'x'.repeat(40), '👨‍👩‍👧'.repeat(40), 'e\u0301'.repeat(40)])('accepts %s', (name) => {
  expect(getProjectNameError(name)).toBeNull();
});

test.each([
  ['', 'Give the project a name'],
  [' \n ', 'Give the project a name'],
  ['x'.repeat(41), 'Use 40 characters or fewer'],
])('refuses "%s"', (name, expected) => {
  expect(getProjectNameError(name)).toBe(expected);
});

test('numbers an untitled project above the highest one', () => {
  expect(createUntitledName(['Untitled 2', 'Song 9', 'Untitled 7'])).toBe('Untitled 8');
});

test('numbers a copy whose name is in use', () => {
  expect(createCopyName('Song copy', ['Song', 'Song copy', 'Song copy 2'])).toBe('Song copy 3');
});

test('gives every copy a valid name', () => {
  const property = fc.property(validNames, (name) => {
    expect(getProjectNameError(createCopyName(name, []))).toBeNull();
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('gives every project a visible file name of at most 255 bytes without reserved characters', () => {
  const property = fc.property(validNames, (name) => {
    const fileName = createFileName(name, 'backup.zip');
    expect(fileName).toMatch(/^[^.\s][^\\/:*?"<>|\p{Cc}]* backup\.zip$/u);
    expect(fileName[0]).not.toMatch(/[\\/:*?"<>|]/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('names the file "Project" when nothing of the name is usable', () => {
  expect(createFileName('../..', 'mix.wav')).toBe('Project mix.wav');
});

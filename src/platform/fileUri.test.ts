import { convertUriToPath, joinFileUri } from './fileUri';

test('escapes the brackets of a file name', () => {
  expect(joinFileUri('file:///cache/', ['export', 'Jam [2].zip'])).toBe(
    'file:///cache/export/Jam%20%5B2%5D.zip',
  );
});

test.each(['Jam [2].zip', '100% #1?.wav', 'a%20b', 'Café 🎸'])(
  'the path of a joined URI ends in the original name: %s',
  (name) => {
    expect(convertUriToPath(joinFileUri('file:///My%20App', [name]))).toBe(`/My App/${name}`);
  },
);

test('the path of a directory has no trailing slash', () => {
  expect(convertUriToPath(joinFileUri('file:///documents/', []))).toBe('/documents');
});

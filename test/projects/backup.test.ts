import { zipSync } from 'fflate';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { encodeWav } from '../../dev/engine/wavFiles';
import { getAudioFilePath } from '../../src/storage/paths';
import { createBackup, readZip, restoreBackup } from '../support/archives';
import { createTemporaryDirectory } from '../support/cleanup';
import {
  getProjectNames,
  openNewestProject,
  playProject,
  startWithSong,
} from '../support/projects';
import { startSessionHarness } from '../support/sessionHarness';
import { getMaxDifference } from '../support/signals';

const CENTRAL_HEADER_SIGNATURE = Buffer.from('PK\x01\x02');

async function createSongBackup() {
  const harness = await startWithSong();
  const bytes = await createBackup(harness);
  return { harness, bytes, project: harness.getProject(), entries: readZip(bytes) };
}

function renameEntries(entries, rename) {
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]));
}

function editManifest(entries, edit) {
  const manifest = JSON.parse(entries['project.json'].toString());
  edit(manifest);
  return zipSync({ ...entries, 'project.json': Buffer.from(JSON.stringify(manifest)) });
}

/** Zips the entries inside a directory with Info-ZIP's `zip`. Its output to a pipe is streamed. */
function zipWithCommand(entries, options, outputName = 'out.zip') {
  const cwd = createTemporaryDirectory();
  for (const [name, bytes] of Object.entries(entries)) {
    fs.mkdirSync(path.dirname(path.join(cwd, 'Sóng backup', name)), { recursive: true });
    fs.writeFileSync(path.join(cwd, 'Sóng backup', name), bytes);
  }
  const output = execFileSync('zip', ['-qr', ...options, outputName, 'Sóng backup'], { cwd });
  return outputName === '-' ? output : fs.readFileSync(path.join(cwd, outputName));
}

/** Overwrites a field in the central directory header of the last entry. */
function patchLastHeader(zip, fieldOffset, bytes) {
  const patched = Buffer.from(zip);
  patched.set(bytes, patched.lastIndexOf(CENTRAL_HEADER_SIGNATURE) + fieldOffset);
  return patched;
}

test('a backup restores on another phone and plays the same', async () => {
  const { harness, bytes, project } = await createSongBackup();
  const other = await startSessionHarness();

  await restoreBackup(other, bytes);

  expect(await openNewestProject(other)).toEqual({ ...project, id: expect.any(String) });
  expect(getMaxDifference(await playProject(other), await playProject(harness))).toBe(0);
});

test('a backup restores beside its original as a new project', async () => {
  const { harness, bytes } = await createSongBackup();

  await restoreBackup(harness, bytes);

  expect(getProjectNames(harness)).toEqual(['Song copy', 'Song']);
});

test('a project with a missing file can be backed up and restored', async () => {
  const harness = await startWithSong();
  fs.rmSync(harness.resolvePath(getAudioFilePath(harness.getProject().id, 'loop0')));

  await restoreBackup(harness, await createBackup(harness));
  await openNewestProject(harness);

  expect(harness.session.audioCache.getState()).toEqual({ loop0: 'failed', pad2: 'ready' });
});

test('audio that contains zip signatures is restored byte for byte', async () => {
  const harness = await startWithSong();
  const getLoopPath = ({ id }) => harness.resolvePath(getAudioFilePath(id, 'loop0'));
  const expected = fs.readFileSync(getLoopPath(harness.getProject()));
  expected.write('PK\x07\x08PK\x03\x04PK\x01\x02PK\x05\x06', expected.length - 1000, 'latin1');
  fs.writeFileSync(getLoopPath(harness.getProject()), expected);

  await restoreBackup(harness, await createBackup(harness));

  const restored = await openNewestProject(harness);
  expect(restored.name).toBe('Song copy');
  expect(fs.readFileSync(getLoopPath(restored)).equals(expected)).toBe(true);
});

const FINDER_FILES = {
  '__MACOSX/Song/._project.json': Buffer.from('resource fork'),
  'Song/.DS_Store': Buffer.from('view settings'),
};

test.each([
  ['by zip, deflated', (entries) => zipWithCommand(entries, [])],
  ['by zip, with data descriptors', (entries) => zipWithCommand(entries, [], '-')],
  ['by zip, as zip64', (entries) => zipWithCommand(entries, ['-fz'])],
  [
    'with the files that Finder adds',
    (entries) => zipSync({ ...renameEntries(entries, (name) => `Song/${name}`), ...FINDER_FILES }),
  ],
  [
    'with backslashes, as on Windows',
    (entries) => zipSync(renameEntries(entries, (name) => `Song/${name}`.replaceAll('/', '\\'))),
  ],
  [
    'with notes and a byte order mark added',
    (entries) =>
      zipSync({
        ...entries,
        'notes.txt': Buffer.from('Verse twice'),
        'project.json': Buffer.from(`\ufeff${entries['project.json']}`),
      }),
  ],
])('a backup restores when zipped again %s', async (_, createZip) => {
  const { harness, entries, project } = await createSongBackup();

  await restoreBackup(harness, createZip(entries));

  const restored = await openNewestProject(harness);
  const restoredLoop = fs.readFileSync(harness.resolvePath(getAudioFilePath(restored.id, 'loop0')));
  expect(restored).toEqual({ ...project, id: restored.id, name: 'Song copy' });
  expect(restoredLoop.equals(entries['audio/loop0.wav'])).toBe(true);
});

const NOTE = Buffer.from('note');

test.each([
  ['an empty file', () => Buffer.alloc(0), /not a zip/],
  ['a WAV file', ({ entries }) => entries['audio/pad2.wav'], /not a zip/],
  ['a truncated zip', ({ bytes }) => bytes.subarray(0, 50_000), /damaged: its end is missing/],
  [
    'a changed audio byte',
    ({ bytes }) => Buffer.from(bytes).fill(7, 50_000, 50_004),
    /loop0.wav fails its checksum/,
  ],
  [
    'a damaged deflate stream',
    ({ entries }) => Buffer.from(zipSync(entries)).fill(0xff, 42, 80),
    /project.json cannot be decompressed/,
  ],
  ['an offset past the end', ({ bytes }) => patchLastHeader(bytes, 42, [0, 0, 0, 9]), /damaged/],
  ['a password', ({ entries }) => zipWithCommand(entries, ['-P', 'word']), /password/],
  ['Deflate64', ({ bytes }) => patchLastHeader(bytes, 10, [9]), /method 9/],
  ['another zip', () => zipSync({ 'notes.txt': NOTE }), /not a project backup/],
  ['two projects', ({ entries }) => zipSync({ a: entries, b: entries }), /2 projects/],
  ['a parent path', ({ entries }) => zipSync({ ...entries, '../x': NOTE }), /outside.*\.\.\/x/],
  ['an absolute path', ({ entries }) => zipSync({ ...entries, '/x': NOTE }), /outside/],
  ['a Windows path', ({ entries }) => zipSync({ ...entries, 'a\\..\\..\\x': NOTE }), /outside/],
  ['a file beside the project', ({ entries }) => zipSync({ a: entries, x: NOTE }), /outside/],
  [
    'an oversized entry',
    ({ entries }) => zipSync({ ...entries, 'audio/pad2.wav': Buffer.alloc(1_100_000) }),
    /pad2.wav is larger/,
  ],
  [
    'an entry that inflates past its stated size',
    ({ entries }) => patchLastHeader(zipSync(entries), 24, [10, 0, 0, 0]),
    /pad2.wav is larger/,
  ],
  [
    'a sound that is longer than stated',
    ({ entries }) =>
      zipSync({ ...entries, 'audio/pad2.wav': encodeWav([new Float32Array(16_000)], 8000) }),
    /pad2.wav is larger/,
  ],
  [
    'a missing sound',
    ({ entries }) => zipSync({ 'project.json': entries['project.json'] }),
    /missing: audio\/loop0.wav/,
  ],
  [
    'a newer format version',
    ({ entries }) => editManifest(entries, (manifest) => (manifest.formatVersion = 99)),
    /newer version/,
  ],
  [
    'a value out of range',
    ({ entries }) => editManifest(entries, ({ project }) => (project.bpm = 900)),
    /bpm must be less than or equal to 240/,
  ],
  [
    'an audio ID that is a path',
    ({ entries }) =>
      editManifest(entries, ({ project }) => (project.sources[0].audioFile.id = '../x')),
    /sources\[0\].audioFile.id/,
  ],
  [
    'more than 768 MB of audio',
    ({ entries }) =>
      editManifest(entries, ({ project }) => (project.sources[0].audioFile.frameCount = 3e8)),
    /1.2 GB of audio, and the limit is 768 MB/,
  ],
])('restore refuses %s, names the cause and changes nothing', async (_, createFile, cause) => {
  const backup = await createSongBackup();
  const { harness } = backup;
  const listFiles = () => fs.readdirSync(harness.dataDirectory, { recursive: true }).sort();
  const expectedFiles = listFiles();

  await restoreBackup(harness, createFile(backup));

  expect(harness.getPrompt().message).toMatch(cause);
  expect(getProjectNames(harness)).toEqual(['Song']);
  expect(listFiles()).toEqual(expectedFiles);
});

test('restore is refused before any audio is written when storage is short', async () => {
  const { harness, bytes } = await createSongBackup();
  harness.system.setState({ freeByteCount: 1_000_000 });

  await restoreBackup(harness, bytes);

  expect(harness.getPrompt().message).toMatch(/1.0 MB is free/);
});

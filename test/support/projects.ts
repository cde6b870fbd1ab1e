import fs from 'node:fs';

import { encodeWav } from '../../dev/engine/wavFiles';
import { LIMITER_DELAY_FRAMES } from '../../modules/audio-engine/src';
import { addTake } from '../../src/domain/addTake';
import { updateAt } from '../../src/domain/arrays';
import { convertTicksToSeconds, getMeter } from '../../src/domain/musicalTime';
import { assignSource, createSampleSource } from '../../src/domain/pad';
import { getAudioFilePath, getProjectDirectory } from '../../src/storage/paths';
import { startSessionHarness } from './sessionHarness';
import { createNoise } from './signals';
import { BAR_FRAMES, BAR_TICKS } from './timing';

/** Writes `channels` into the open project's directory. */
function writeAudioFile(harness, id, channels, sampleRate = 48_000) {
  const path = harness.resolvePath(getAudioFilePath(harness.getProject().id, id));
  fs.writeFileSync(path, encodeWav(channels, sampleRate));
  return { id, sampleRate, channelCount: channels.length, frameCount: channels[0].length };
}

export async function applyEdit(harness, changes) {
  const edit = typeof changes === 'function' ? changes : (project) => ({ ...project, ...changes });
  harness.session.projectStore.applyEdit(edit);
  await harness.waitUntilIdle();
}

/** Adds a loop without recording it. `createChannels(frameCount)` defaults to quiet noise. */
export async function addLoop(harness, trackIndex, options = {}) {
  const { bpm, timeSignature } = harness.getProject();
  const { barCount = 1, startTick = 0, sampleRate = 48_000, id = `loop${trackIndex}` } = options;
  const { createChannels = (count) => [createNoise(trackIndex, count, 0.1)] } = options;
  const lengthTicks = barCount * getMeter(timeSignature).ticksPerBar;
  const frameCount = Math.ceil(convertTicksToSeconds(lengthTicks, bpm) * sampleRate);
  const format = writeAudioFile(harness, id, createChannels(frameCount), sampleRate);
  const take = { ...format, kind: 'loop', takeId: id, trackIndex, bpm, startTick, lengthTicks };
  await applyEdit(harness, (project) => addTake(project, take));
}

/** Puts `samples` on a pad, with changes to its default settings. */
export async function addPad(harness, padIndex, samples = createNoise(9, 4800, 0.1), settings) {
  const source = createSampleSource(
    writeAudioFile(harness, `pad${padIndex}`, [samples]),
    'file',
    'hit.wav',
  );
  await applyEdit(harness, (project) => {
    const { pads, ...rest } = assignSource(project, padIndex, source, 0);
    const applySettings = (pad) => ({ ...pad, settings: { ...pad.settings, ...settings } });
    return { ...rest, pads: updateAt(pads, padIndex, applySettings) };
  });
}

/** One hit on each of `ticks`. */
export function addPattern(harness, padIndex, ticks, lengthTicks = BAR_TICKS) {
  const hits = ticks.map((tick) => ({ padIndex, tick, durationTicks: 360 }));
  return applyEdit(harness, { pattern: { startTick: 0, lengthTicks, hits } });
}

/** Names the open project and saves it. */
export async function saveWithName(harness, name) {
  harness.session.projectStore.applyUntrackedEdit((project) => ({ ...project, name }));
  await harness.finishTask(harness.session.library.saveProject());
  return harness.getProject();
}

/** A session whose open project, "Song", is saved and has a loop, a pad and a pattern. */
export async function startWithSong(options) {
  const harness = await startSessionHarness(options);
  await addLoop(harness, 0, { barCount: 0.25 });
  await addPad(harness, 2);
  await addPattern(harness, 2, [0, 2160]);
  await saveWithName(harness, 'Song');
  return harness;
}

/** Plays the open project from 1:1, after any gain ramp has ended, and returns the left output. */
export async function playProject(harness, frameCount = BAR_FRAMES) {
  await harness.processFrames(9600);
  const startFrame = harness.getFrame();
  harness.session.engine.play();
  await harness.processFrames(frameCount + LIMITER_DELAY_FRAMES);
  harness.session.engine.stop();
  await harness.processFrames(9600);
  return harness.getOutput(startFrame, startFrame + frameCount);
}

/** Runs a library operation, answering its prompt with the button `label` and `text`. */
export async function answerOperation(harness, operation, label, text) {
  await harness.answerPrompt(label, text);
  return harness.finishTask(operation);
}

export function getProjectNames(harness) {
  return harness.session.library.getState().projects.map(({ name }) => name);
}

/** Null when the directory does not exist. */
export function listProjectFiles(harness, projectId = harness.getProject().id) {
  const directory = harness.resolvePath(getProjectDirectory(projectId));
  return fs.existsSync(directory) ? fs.readdirSync(directory).sort() : null;
}

/** Opens the project at the top of the list and returns it. */
export async function openNewestProject(harness) {
  const { library } = harness.session;
  await harness.finishTask(library.openProject(library.getState().projects[0].id));
  await harness.waitUntilIdle();
  return harness.getProject();
}

/** Taps a loop pad, which arms an empty track or ends its take. */
export async function tapTrack(harness, trackIndex) {
  harness.session.looper.tracks[trackIndex].send({ type: 'padActivated' });
  await harness.waitUntilIdle();
}

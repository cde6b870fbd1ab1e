import { parseMidi } from 'midi-file';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { createClickPattern } from '../../src/domain/clickPattern';
import { updateTrack } from '../../src/domain/loop';
import { getAudioFilePath } from '../../src/storage/paths';
import { decodeStems, exportFile, readZip } from '../support/archives';
import { createTemporaryDirectory } from '../support/cleanup';
import { relaunchSession } from '../support/launches';
import {
  addLoop,
  addPad,
  addPattern,
  applyEdit,
  playProject,
  saveWithName,
  startWithSong,
} from '../support/projects';
import { startSessionHarness } from '../support/sessionHarness';
import { createNoise, createSine, getMaxDifference, getPeak } from '../support/signals';
import { BAR_FRAMES, BAR_TICKS } from '../support/timing';
import { decodeWav } from '../support/wav';

const LSB = 2 ** -23;

const exportEntries = async (harness, repeatCount) =>
  readZip((await exportFile(harness, 'stems', repeatCount)).bytes);
const exportStems = async (harness) => decodeStems(await exportEntries(harness));
const exportMix = async (harness) =>
  decodeWav((await exportFile(harness, 'mix')).bytes).channels[0];
const getStemPeak = (stem) => getPeak(stem.channels[0]);

function muteAllParts(harness) {
  return applyEdit(harness, (project) => ({
    ...updateTrack(project, 0, { isMuted: true }),
    isPatternEnabled: false,
    isClickEnabled: false,
  }));
}

describe('stems', () => {
  test('sum to the live output within 3 LSB', async () => {
    const harness = await startWithSong();
    await addLoop(harness, 3, { startTick: 1440, barCount: 0.75 });
    await applyEdit(harness, (project) => ({
      ...updateTrack(project, 3, { gainDb: -4 }),
      loopsGainDb: -2,
      samplerGainDb: 3,
    }));

    const stems = Object.values(await exportStems(harness));

    const sum = Float64Array.from(stems[0].channels[0], (_, frame) =>
      stems.reduce((total, stem) => total + stem.channels[0][frame], 0),
    );
    expect(stems.every((stem) => getStemPeak(stem) > 0.01)).toBe(true);
    expect(getMaxDifference(sum, await playProject(harness))).toBeLessThanOrEqual(3 * LSB);
  });

  test('are four files of 768,000 frames for two-bar loops, as unzip and ffprobe read them', async () => {
    const harness = await startSessionHarness();
    await addLoop(harness, 0, { barCount: 2 });
    await addLoop(harness, 3, { barCount: 2 });
    await addPad(harness, 0, createNoise(1, 48_000, 0.1), { mode: 'loop', releaseMs: 5000 });
    await addPattern(harness, 0, [4320]);
    const directory = createTemporaryDirectory();
    fs.writeFileSync(
      path.join(directory, 'stems.zip'),
      (await exportFile(harness, 'stems', 4)).bytes,
    );

    execFileSync('unzip', ['-q', 'stems.zip'], { cwd: directory });

    const wavNames = fs.readdirSync(directory).filter((name) => name.endsWith('.wav'));
    const fields = 'stream=codec_name,sample_rate,channels,duration_ts';
    const options = ['-v', 'error', '-of', 'csv=p=0', '-show_entries', fields];
    const formats = wavNames.map((name) =>
      execFileSync('ffprobe', [...options, name], { cwd: directory, encoding: 'utf8' }).trim(),
    );
    expect(wavNames.sort()).toEqual(['click.wav', 'loop-1.wav', 'loop-4.wav', 'sampler.wav']);
    expect(formats).toEqual(Array(4).fill('pcm_s24le,48000,2,768000'));
  });

  test('of a project with only the click are a click and a silent sampler', async () => {
    const stems = await exportStems(await startSessionHarness());

    expect(Object.keys(stems)).toEqual(['sampler.wav', 'click.wav']);
    expect(getStemPeak(stems['sampler.wav'])).toBe(0);
    expect(getStemPeak(stems['click.wav'])).toBeGreaterThan(0.01);
  });

  test('of a project with only a pattern are as long as the pattern', async () => {
    const harness = await startSessionHarness();
    await addPad(harness, 0);
    await addPattern(harness, 0, [BAR_TICKS], 1.25 * BAR_TICKS);

    const [samples] = (await exportStems(harness))['sampler.wav'].channels;

    expect(samples.length).toBe(1.25 * BAR_FRAMES);
    expect(samples.findIndex((sample) => sample !== 0)).toBe(BAR_FRAMES);
  });

  test('ignore mutes, the pattern and click switches and the master volume', async () => {
    const harness = await startWithSong();
    const expected = await exportEntries(harness);
    await muteAllParts(harness);
    await applyEdit(harness, { masterGainDb: -20, clickToMaster: false });

    const entries = await exportEntries(harness);

    const changedNames = Object.keys(expected).filter(
      (name) => !entries[name].equals(expected[name]),
    );
    expect(changedNames).toEqual([]);
  });

  test('are all lowered by the gain that the tempo map states when one would clip', async () => {
    const harness = await startSessionHarness();
    await addLoop(harness, 0, { barCount: 0.25, createChannels: (n) => [createSine(500, n, 0.9)] });
    const clickPeak = getStemPeak((await exportStems(harness))['click.wav']);
    await applyEdit(harness, { loopsGainDb: 6 });

    const entries = await exportEntries(harness);

    const gainDb = Number(/Gain: (\S+) dB/.exec(entries['tempo-map.txt'].toString())[1]);
    const stems = decodeStems(entries);
    expect(getStemPeak(stems['loop-1.wav'])).toBeCloseTo(1, 2);
    expect(getStemPeak(stems['click.wav']) / clickPeak).toBeCloseTo(10 ** (gainDb / 20), 2);
  });

  test('hold a whole loop that has a slower tempo, which the tempo map states', async () => {
    const harness = await startSessionHarness();
    await addLoop(harness, 0);
    await applyEdit(harness, { bpm: 150 });

    const entries = await exportEntries(harness);

    expect(decodeStems(entries)['loop-1.wav'].frameCount).toBe(BAR_FRAMES);
    expect(entries['tempo-map.txt'].toString()).toContain('Loop 1: kept at 120 BPM');
  });

  test('leave out a loop whose file is missing', async () => {
    const harness = await startWithSong();
    fs.rmSync(harness.resolvePath(getAudioFilePath(harness.getProject().id, 'loop0')));

    const entries = await exportEntries(await relaunchSession(harness));

    expect(Object.keys(entries)).not.toContain('loop-1.wav');
  });

  test('have the rate of a 44.1 kHz session', async () => {
    const stems = await exportStems(await startSessionHarness({ sampleRate: 44_100 }));

    expect(stems['click.wav']).toMatchObject({ sampleRate: 44_100, frameCount: 88_200 });
  });

  test.each(['6/8', '7/8', '12/8'])('are as long as the MIDI file in %s', async (timeSignature) => {
    const harness = await startSessionHarness();
    const grid = { timeSignature, subdivision: 'eighth' };
    await applyEdit(harness, { ...grid, bpm: 227.1, clickPattern: createClickPattern(grid) });

    const entries = await exportEntries(harness);

    const { header, tracks } = parseMidi(entries['tempo-map.mid']);
    const findEvent = (type) => tracks[0].find((event) => event.type === type);
    const quarterCount = findEvent('noteOff').deltaTime / header.ticksPerBeat;
    const frameCount = quarterCount * findEvent('setTempo').microsecondsPerBeat * 0.048;
    const { numerator, denominator } = findEvent('timeSignature');
    expect(`${numerator}/${denominator}`).toBe(timeSignature);
    expect(Math.abs(decodeStems(entries)['click.wav'].frameCount - frameCount)).toBeLessThan(1);
  });
});

describe('the mix', () => {
  test('is the live output, master volume included', async () => {
    const harness = await startWithSong();
    await applyEdit(harness, { masterGainDb: -5 });

    const mix = await exportMix(harness);

    expect(getMaxDifference(mix, await playProject(harness))).toBeLessThanOrEqual(LSB);
  });

  test('leaves out what is muted or switched off', async () => {
    const harness = await startWithSong();
    await muteAllParts(harness);

    expect(getPeak(await exportMix(harness))).toBe(0);
  });

  test('leaves out a guide click', async () => {
    const harness = await startSessionHarness();
    await applyEdit(harness, { clickToMaster: false });

    expect(getPeak(await exportMix(harness))).toBe(0);
  });

  test('is shared under a safe file name', async () => {
    const harness = await startSessionHarness();
    await saveWithName(harness, '../AC/DC: "live" 🎸');

    const file = await exportFile(harness, 'mix');

    expect(file).toMatchObject({ name: 'AC DC live 🎸 mix.wav', mimeType: 'audio/wav' });
  });
});

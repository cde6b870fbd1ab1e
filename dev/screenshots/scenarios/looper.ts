import type { Page } from 'playwright-core';

import { SnapshotIndex } from '../../../modules/audio-engine/src';
import { TICKS_PER_QUARTER } from '../../../src/domain/musicalTime';
import type { Project } from '../../../src/domain/project';
import type { GestureEvent } from '../../../src/session/looper/trackMachine';
import { dragSlider, getLoopPad, openLoopAdjust, waitUntilStable } from '../../browser/loopActions';
import { getButton, turnToFace } from '../../browser/previewPage';
import type { Scenario } from '../scenario';

function changeProject(page: Page, changes: Partial<Project>): Promise<void> {
  return page.evaluate(
    (fields) => preview.session.projectStore.applyEdit((project) => ({ ...project, ...fields })),
    changes,
  );
}

function sendToTrack(page: Page, trackIndex: number, type: GestureEvent['type']): Promise<void> {
  return page.evaluate(
    (request) => preview.session.looper.tracks[request.trackIndex].send({ type: request.type }),
    { trackIndex, type },
  );
}

/** Runs the engine to `beat`, counted from 1:1, and pauses it there for the screenshot. */
async function playToBeat(page: Page, beat: number): Promise<void> {
  await page.evaluate(
    async ({ tick, indexes }) => {
      await preview.soundCard.setPaused(false);
      for (let hasReachedTick = false; !hasReachedTick;) {
        await new Promise((resolve) => setTimeout(resolve, 10));
        const snapshot = preview.session.engine.readSnapshot();
        hasReachedTick = snapshot[indexes.isPlaying] === 1 && snapshot[indexes.tick] >= tick;
      }
      await preview.soundCard.setPaused(true);
    },
    { tick: beat * TICKS_PER_QUARTER, indexes: SnapshotIndex },
  );
}

/** Software rendering of the rings delays the pause by whole bars, so they are hidden meanwhile. */
async function playHiddenToBeat(page: Page, beat: number): Promise<void> {
  await page.evaluate(() => preview.session.navigation.goToFace('projects'));
  await waitUntilStable(getButton(page, 'SAVE'));
  await playToBeat(page, beat);
  await page.evaluate(() => preview.session.navigation.goToFace('perform'));
  await waitUntilStable(getLoopPad(page, 1));
}

const captureLocked: Scenario = async (page, capture) => {
  await page.evaluate(() => preview.system.setState({ permissionAnswer: 'denied' }));
  await getLoopPad(page, 1).click();
  await capture('perform-locked-prompt');
  await getButton(page, 'CANCEL').click();
  await capture('perform-locked');
  await page.evaluate(() => preview.system.setState({ permission: 'granted' }));
  await getButton(page, 'INPUT').click();
  await getButton(page, 'INPUT').waitFor({ state: 'hidden' });
};

const captureRecording: Scenario = async (page, capture) => {
  await changeProject(page, { bpm: 96, recordLengthBars: 4 });
  await sendToTrack(page, 0, 'padActivated');
  await playToBeat(page, -2.7);
  await capture('perform-count-in');

  await playHiddenToBeat(page, 16.5);
  await changeProject(page, { recordLengthBars: 1 });
  await sendToTrack(page, 1, 'padActivated');
  await playHiddenToBeat(page, 25);
  await getLoopPad(page, 2, 'playing').waitFor();
  await sendToTrack(page, 1, 'padActivated');
  await changeProject(page, { recordLengthBars: null });
  await sendToTrack(page, 2, 'padActivated');
  await playHiddenToBeat(page, 37.2);
  await capture('perform-recording');

  await changeProject(page, { recordLengthBars: 1 });
  await sendToTrack(page, 3, 'padActivated');
  await playHiddenToBeat(page, 37.6);
  await capture('perform-armed');
  await playHiddenToBeat(page, 50);
  await capture('perform-playing');

  await sendToTrack(page, 0, 'dubPressed');
  await playToBeat(page, 51);
  await capture('perform-overdub');
  await page.evaluate(() => preview.session.history.undo());
  await sendToTrack(page, 2, 'clearRequested');
  await capture('perform-clear-prompt');
  await getButton(page, 'CANCEL').click();
};

const captureLoopAdjust: Scenario = async (page, capture) => {
  await getButton(page, 'Stop').click();
  await openLoopAdjust(page, 1);
  await dragSlider(page, 'Loop start', 36);
  await dragSlider(page, 'Loop end', -36);
  await getButton(page, 'PLAY LOOP').click();
  await page.evaluate(() => preview.session.transport.togglePlayback());
  await playToBeat(page, 5);
  await capture('loop-adjust');
  await getButton(page, 'Stop').click();
  await page.getByRole('slider', { name: 'Loop start' }).dblclick();
  await capture('loop-adjust-zoomed');
  await turnToFace(page, 'Perform');
};

const captureTempoChange: Scenario = async (page, capture) => {
  await page.evaluate(() => preview.session.tempo.commitBpm(110));
  await capture('tempo-prompt');
  // A stretch this short ends before a screenshot can be taken, so its job is held at 60%.
  await page.evaluate(() => {
    preview.session.engine.mixLayers = (_, options) => {
      options?.onProgress?.(0.6);
      return new Promise(() => {});
    };
  });
  await getButton(page, 'STRETCH LOOPS').click();
  await capture('tempo-stretching');
  await getButton(page, 'CANCEL').click();
};

const captureUnavailableAudio: Scenario = async (page, capture) => {
  await page.evaluate(() => {
    const { audioCache, projectStore } = preview.session;
    const [first, , third] = projectStore.getProject().tracks;
    audioCache.setState({
      [String(first.loop?.layers[0].audioFile.id)]: 'failed',
      [String(third.loop?.layers[0].audioFile.id)]: 'loading',
    });
  });
  await capture('perform-damaged-and-loading');
  await page.evaluate(() => preview.session.navigation.openLoopAdjust(0));
  await waitUntilStable(getButton(page, 'PLAY LOOP'));
  await capture('loop-adjust-damaged');
  await page.evaluate(() => preview.session.navigation.openLoopAdjust(2));
  await capture('loop-adjust-loading');
};

const captureLooper: Scenario = async (page, capture) => {
  await capture('perform-empty');
  await captureLocked(page, capture);
  await captureRecording(page, capture);
  await captureLoopAdjust(page, capture);
  await captureTempoChange(page, capture);
  await captureUnavailableAudio(page, capture);
};

export default captureLooper;

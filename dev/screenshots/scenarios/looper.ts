import type { Page } from 'playwright-core';

import type { Project } from '../../../src/domain/project';
import { dragSlider, getLoopPad, openLoopAdjust, recordLoop } from '../../browser/loopActions';
import { getButton, turnToFace } from '../../browser/previewPage';
import type { Scenario } from '../scenario';

function changeProject(page: Page, changes: Partial<Project>): Promise<void> {
  return page.evaluate(
    (fields) => preview.session.projectStore.applyEdit((project) => ({ ...project, ...fields })),
    changes,
  );
}

const captureLocked: Scenario = async (page, capture) => {
  await page.evaluate(() => preview.system.setState({ permissionAnswer: 'denied' }));
  await getLoopPad(page, 1).click();
  await capture('perform-locked-prompt');
  await getButton(page, 'CANCEL').click();
  await capture('perform-locked');
  await page.evaluate(() => preview.system.setState({ permission: 'granted' }));
  await getButton(page, 'INPUT').click();
};

const captureRecording: Scenario = async (page, capture) => {
  // A slow bar holds each state long enough for its picture.
  await changeProject(page, { bpm: 40 });
  await getLoopPad(page, 1, 'empty').click();
  await capture('perform-count-in');
  await getButton(page, 'Stop').click();

  await changeProject(page, { bpm: 96, recordLengthBars: 4 });
  await recordLoop(page, 1);
  await changeProject(page, { recordLengthBars: 1 });
  await recordLoop(page, 2);
  await getLoopPad(page, 2).click();
  await changeProject(page, { recordLengthBars: null });
  await getLoopPad(page, 3).click();
  await page.getByText('REC 2:3').waitFor();
  await capture('perform-recording');
  await page.getByText(/REC \d+:1/).waitFor();
  await getLoopPad(page, 4).click();
  await capture('perform-armed');
  await getLoopPad(page, 4, 'recording').click();
  await getLoopPad(page, 4, 'playing').waitFor();
  await capture('perform-playing');
  await getButton(page, 'DUB loop 1').click();
  await capture('perform-overdub');
  await getButton(page, 'Undo').click();
  await getLoopPad(page, 3).dblclick();
  await capture('perform-clear-prompt');
  await getButton(page, 'CANCEL').click();
};

const captureLoopAdjust: Scenario = async (page, capture) => {
  await openLoopAdjust(page, 1);
  await dragSlider(page, 'Loop start', 36);
  await dragSlider(page, 'Loop end', -36);
  await getButton(page, 'PLAY LOOP').click();
  await capture('loop-adjust');
  await page.getByRole('slider', { name: 'Loop start' }).dblclick();
  await capture('loop-adjust-zoomed');
  await turnToFace(page, 'Perform');
};

const captureTempoChange: Scenario = async (page, capture) => {
  await page.evaluate(() => preview.session.tempo.commitBpm(110));
  await capture('tempo-prompt');
  // A stretch this short ends before a picture can be taken, so its job is held at 60%.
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
  await getButton(page, 'PLAY LOOP').hover({ force: true });
  await capture('loop-adjust-damaged');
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

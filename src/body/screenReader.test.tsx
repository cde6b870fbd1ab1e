import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { encodeWav } from '../../dev/engine/wavFiles';
import { renderApp } from '../../test/support/appHarness';
import { decodeStems, readZip } from '../../test/support/archives';
import { createPlayerInput } from '../../test/support/looperSession';
import { createSine } from '../../test/support/signals';
import { BAR_FRAMES, BEAT_FRAMES } from '../../test/support/timing';

const TURN_MS = 1500;

/** The app with only what a screen reader can do: the listed actions of the elements it sees. */
async function renderWithScreenReader() {
  const app = await renderApp({ input: createPlayerInput() });

  async function performAction(role, name, actionName) {
    const element = screen.getByRole(role, { name });
    expect(element.props.accessibilityActions.map((action) => action.name)).toContain(actionName);
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
    await app.waitUntilIdle();
  }

  const activate = (name) => performAction('button', name, 'activate');

  return {
    ...app,
    performAction,
    activate,
    async turnToFace(faceName) {
      await activate(`Go to ${faceName}`);
      await app.advanceTime(TURN_MS);
    },
  };
}

/** Starts a take on loop 1 and returns in the middle of its first bar. */
async function startTake(app) {
  await app.activate('Loop 1, empty');
  await app.processFrames(1.5 * BAR_FRAMES);
}

async function recordOneBar(app) {
  await startTake(app);
  await app.activate('Loop 1, recording');
  await app.processFrames(BAR_FRAMES);
}

describe('by screen reader actions alone', () => {
  test('a loop is recorded and trimmed', async () => {
    const app = await renderWithScreenReader();
    await recordOneBar(app);

    await app.performAction('button', 'Loop 1, playing', 'Adjust loop');
    await app.advanceTime(TURN_MS);
    await app.performAction('adjustable', 'Loop end', 'decrement');

    const { trimStartSample, trimEndSample } = app.getProject().tracks[0].loop;
    expect(trimEndSample - trimStartSample).toBe(3 * BEAT_FRAMES);
  });

  test('a loop is cleared', async () => {
    const app = await renderWithScreenReader();
    await recordOneBar(app);

    await app.performAction('button', 'Loop 1, playing', 'Clear loop');
    await app.activate('CLEAR');

    expect(app.getProject().tracks[0].loop).toBeNull();
  });

  test('a sound is imported and chopped', async () => {
    const app = await renderWithScreenReader();
    app.addFileToPick('tone.wav', encodeWav([createSine(440, 48_000)], 48_000));
    await app.turnToFace('Sampler');

    await app.activate('Pad A1, empty');
    await app.activate('IMPORT FILE');
    await app.waitUntil(() => app.getProject().sources.length > 0);
    await app.activate('CHOP');

    expect(screen.getAllByRole('button', { name: /^Pad A\d, tone\.wav$/ })).toHaveLength(8);
  });

  test('a level is typed', async () => {
    const app = await renderWithScreenReader();

    await app.performAction('adjustable', 'Loop 1 volume', 'type');
    fireEvent.changeText(screen.getByLabelText('dB'), '-6');
    await app.activate('SET');

    expect(app.getProject().tracks[0].gainDb).toBe(-6);
  });

  test('the project is named and saved', async () => {
    const app = await renderWithScreenReader();
    await app.turnToFace('Projects');

    await app.activate('SAVE');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Kitchen funk');
    await app.activate('SAVE NAME');
    await app.waitUntil(() => app.session.library.getState().projects.length > 0);

    expect(screen.getByRole('button', { name: /^Kitchen funk, 120 BPM/ })).toBeOnTheScreen();
  });

  test('stems are exported', async () => {
    const app = await renderWithScreenReader();
    await recordOneBar(app);
    await app.turnToFace('Projects');

    await app.activate('EXPORT STEMS');
    await app.activate('Export');
    await app.waitUntil(() => app.sharedFiles.length > 0);

    expect(Object.keys(decodeStems(readZip(app.sharedFiles[0].bytes)))).toContain('loop-1.wav');
  });
});

describe('announcements', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

  test('a turn announces the face', async () => {
    const app = await renderWithScreenReader();
    announce.mockClear();

    await app.turnToFace('Sampler');

    expect(announce.mock.calls).toEqual([['Sampler']]);
  });

  test('a turn and a prompt are silent during a take', async () => {
    const app = await renderWithScreenReader();
    await startTake(app);
    announce.mockClear();

    await app.turnToFace('Sampler');
    await app.activate('Pad A1, empty');

    expect(screen.getByRole('heading', { name: 'Sample a sound' })).toBeOnTheScreen();
    expect(announce).not.toHaveBeenCalled();
  });
});

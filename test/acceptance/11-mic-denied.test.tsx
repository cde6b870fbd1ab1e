import { screen } from '@testing-library/react-native';

import { encodeWav } from '../../dev/engine/wavFiles';
import { openSamplerFace } from '../support/samplerFace';
import { createSine, getToneAmplitude } from '../support/signals';

async function chooseRecordWithoutPermission() {
  const app = await openSamplerFace({ system: { permission: 'denied' } });
  await app.pressControl('Pad A1, empty');
  await app.pressControl('RECORD');
  return app;
}

describe('Mic denied', () => {
  test('RECORD shows a locked message with a shortcut to the settings', async () => {
    const app = await chooseRecordWithoutPermission();
    expect(screen.getByText('The microphone is locked')).toBeOnTheScreen();

    await app.pressControl('OPEN SETTINGS');

    expect(app.system.getState().settingsOpenCount).toBe(1);
  });

  test('a sound can still be imported and played', async () => {
    const app = await chooseRecordWithoutPermission();
    app.addFileToPick('tone.wav', encodeWav([createSine(1000, 9600)], 48_000));

    await app.pressControl('IMPORT FILE');

    expect(getToneAmplitude(await app.playPad('A1', 4800), 1000)).toBeCloseTo(0.5, 2);
  });
});

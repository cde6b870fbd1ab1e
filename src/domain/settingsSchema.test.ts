import { DEFAULT_DEVICE_SETTINGS } from './settings';
import { parseSettings } from './settingsSchema';

test('replaces only the invalid settings with their defaults', () => {
  const settings = parseSettings({
    tutorialDone: 1,
    inputChannels: 'input9',
    roundTripSecondsByRoute: { speaker: 'slow' },
    lastProjectId: '../other',
  });

  expect(settings).toEqual({ ...DEFAULT_DEVICE_SETTINGS, tutorialDone: true });
});

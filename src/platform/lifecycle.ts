import { AppState, Platform } from 'react-native';

import type { NativeAudioEngine } from '../../modules/audio-engine/src/native';
import type { Lifecycle } from '../services';

export function createLifecycle(nativeModule: NativeAudioEngine): Lifecycle {
  return {
    supportsBackgroundAudio: Platform.OS === 'ios',
    addListener(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS is "inactive" under a system dialog, while the app is still in view.
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
    waitMs: (durationMs) => nativeModule.waitMs(durationMs),
  };
}

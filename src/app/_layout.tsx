import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { FailureScreen } from '../body/FailureScreen';
import { LaunchScreen } from '../body/LaunchScreen';
import { Shell } from '../body/Shell';
import { useLaunch } from '../body/useLaunch';
import { colors } from '../controls';
import { NewerDatabaseError } from '../storage/openDatabase';

export { CrashScreen as ErrorBoundary } from '../body/CrashScreen';

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.backdrop } };
const MODAL_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

function getLaunchAdvice(error: unknown): string {
  return error instanceof NewerDatabaseError
    ? 'They were saved by a newer version of the app. Update the app. Nothing has been deleted.'
    : 'Nothing has been deleted. If the phone is short of storage, free some, then try again.';
}

export default function RootLayout(): ReactElement {
  const launch = useLaunch();
  return (
    <Shell>
      {launch.status === 'starting' && <LaunchScreen />}
      {launch.status === 'failed' && (
        <FailureScreen
          title="Your projects could not be opened"
          advice={getLaunchAdvice(launch.error)}
          error={launch.error}
          onRetry={launch.retry}
        />
      )}
      {launch.status === 'ready' && (
        <Stack screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="index" />
          <Stack.Screen name="tutorial" options={MODAL_OPTIONS} />
        </Stack>
      )}
    </Shell>
  );
}

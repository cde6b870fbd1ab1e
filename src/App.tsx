import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Session } from './session/createSession';
import { SessionContext } from './session/react/hooks';
import { LiveStateProvider } from './session/react/LiveStateProvider';

const routeContext = require.context('./app');

export function App({ session }: { session: Session }): ReactNode {
  return (
    <SessionContext value={session}>
      <LiveStateProvider>
        <ExpoRoot context={routeContext} />
      </LiveStateProvider>
    </SessionContext>
  );
}

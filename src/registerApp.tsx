import { registerRootComponent } from 'expo';

import { App } from './App';
import type { Services } from './services';
import { createSession, type Session } from './session/createSession';

export function registerApp(services: Services): Session {
  const session = createSession(services);
  registerRootComponent(() => <App session={session} />);
  return session;
}

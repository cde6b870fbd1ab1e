import { registerRootComponent } from 'expo';

import { App } from './App';
import type { Services } from './services';
import { createSession } from './session/createSession';

export function registerApp(services: Services): void {
  const session = createSession(services);
  registerRootComponent(() => <App session={session} />);
}

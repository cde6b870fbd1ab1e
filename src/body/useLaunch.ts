import { useEffect, useState } from 'react';

import type { Session } from '../session/createSession';
import { useSession } from '../session/react/hooks';

export type Launch =
  { status: 'starting' | 'ready' } | { status: 'failed'; error: unknown; retry: () => void };

/** The layout mounts again after an error screen, which must not start its session again. */
const startsBySession = new WeakMap<Session, Promise<void>>();

export function useLaunch(): Launch {
  const session = useSession();
  const [launch, setLaunch] = useState<Launch>({ status: 'starting' });
  const isStarting = launch.status === 'starting';

  useEffect(() => {
    if (!isStarting) return;
    const start = startsBySession.get(session) ?? session.start();
    startsBySession.set(session, start);
    start.then(
      () => setLaunch({ status: 'ready' }),
      (error: unknown) => {
        startsBySession.delete(session);
        session.services.logError(error);
        setLaunch({ status: 'failed', error, retry: () => setLaunch({ status: 'starting' }) });
      },
    );
  }, [session, isStarting]);

  return launch;
}

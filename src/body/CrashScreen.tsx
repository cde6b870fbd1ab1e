import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useSession } from '../session/react/hooks';
import { FailureScreen } from './FailureScreen';
import { Shell } from './Shell';

/** Shown after an error in rendering. The session, with the open project, outlives it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { services, takes, prompts, library } = useSession();

  useEffect(() => {
    services.logError(error);
    // The controls are unmounted, so playback, takes and prompts must end.
    takes.finishAllTakes().catch(services.logError);
    prompts.getState().prompts.forEach((prompt) => prompt.dismissAction?.onPress());
  }, [services, takes, prompts, error]);

  return (
    <Shell>
      <FailureScreen
        title="Something went wrong"
        advice="Nothing has been deleted. Try again to carry on where you were. If this keeps happening, start a new project: this one stays in your list."
        error={error}
        onRetry={retry}
        onNewProject={() => void library.openNewProject().then(retry, services.logError)}
      />
    </Shell>
  );
}

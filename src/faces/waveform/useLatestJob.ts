import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '../../../modules/audio-engine/src';
import { useSession } from '../../session/react/hooks';

export type JobOutcome<Request, Result> = { request: Request; result: Result };

/**
 * Runs `runJob` for the latest `request`, one job at a time, so that a gesture never queues work.
 * Returns the last finished job, which may be for an earlier request. Memoize both arguments.
 */
export function useLatestJob<Request, Result>(
  request: Request | null,
  runJob: (request: Request) => Promise<Result>,
): JobOutcome<Request, Result> | null {
  const { services } = useSession();
  const [outcome, setOutcome] = useState<JobOutcome<Request, Result> | null>(null);
  const lastJob = useRef(Promise.resolve());

  useEffect(() => {
    if (request === null) return;
    let isSuperseded = false;
    lastJob.current = lastJob.current.then(async () => {
      try {
        if (!isSuperseded) setOutcome({ request, result: await runJob(request) });
      } catch (error) {
        // An edit may unload the audio before the job starts; a new request then follows.
        if (!hasErrorCode(error, 'audioNotLoaded')) services.logError(error);
      }
    });
    return () => {
      isSuperseded = true;
    };
  }, [request, runJob, services]);

  return outcome;
}

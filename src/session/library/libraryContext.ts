import { Mutex } from 'async-mutex';

import type { Task } from '../../export/task';
import { isCancellation } from '../../services/cancellation';
import type { StoredProject } from '../../storage/encodeProject';
import type { Repository } from '../../storage/repository';
import type { Device } from '../device/createDevice';
import type { PromptText } from '../prompts';
import type { SessionCore } from '../sessionCore';
import type { Takes } from '../takes/createTakes';
import type { Autosave } from './autosave';
import { describeError } from './describeError';
import type { LibraryStore } from './libraryStore';

export type LibraryParts = {
  device: Device;
  takes: Takes;
  autosave: Autosave;
  library: LibraryStore;
};

/** What the operations on projects share. */
export type LibraryContext = SessionCore &
  LibraryParts & {
    repository: Repository;
    /** Logs `error` and shows its cause, unless it is a cancellation. Returns null. */
    reportFailure(title: string, error: unknown): null;
    /**
     * Runs `operation` after all earlier ones. A failure is shown under `failureTitle` and, like a
     * cancellation, resolves with null.
     */
    runOperation<Result>(
      failureTitle: string,
      operation: () => Promise<Result>,
    ): Promise<Result | null>;
    /** Shows a progress prompt with CANCEL while `action` runs. */
    runTask<Result>(prompt: PromptText, action: (task: Task) => Promise<Result>): Promise<Result>;
    /** Rejects when the project is missing or damaged. */
    readProject(projectId: string): Promise<StoredProject>;
    isOpen(projectId: string): boolean;
  };

export function createLibraryContext(
  core: SessionCore,
  parts: LibraryParts,
  repository: Repository,
): LibraryContext {
  const { services, prompts, projectStore } = core;
  const mutex = new Mutex();

  function reportFailure(title: string, error: unknown): null {
    if (isCancellation(error)) return null;
    services.logError(error);
    void prompts.showMessage({ title, message: describeError(error) });
    return null;
  }

  return {
    ...core,
    ...parts,
    repository,
    reportFailure,
    runOperation: (failureTitle, operation) =>
      mutex.runExclusive(operation).catch((error: unknown) => reportFailure(failureTitle, error)),
    runTask: (prompt, action) =>
      prompts.runWithProgress(prompt, (progress) => action({ ...progress, services })),
    async readProject(projectId) {
      const openProject = parts.autosave.getOpenProject();
      if (openProject?.project.id === projectId) return openProject;
      const storedProject = await repository.loadProject(projectId);
      if (!storedProject) throw new Error(`No project has projectId (${projectId})`);
      return storedProject;
    },
    isOpen: (projectId) => projectId === projectStore.getProject().id,
  };
}

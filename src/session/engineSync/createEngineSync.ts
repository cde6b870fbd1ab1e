import { shallow } from 'zustand/vanilla/shallow';

import type { AudioEngine, Command } from '../../../modules/audio-engine/src';
import type { Project } from '../../domain/project';
import { rejectOnAbort } from '../../services/cancellation';
import type { ProjectStore } from '../projectStore';
import type { ProgressContext } from '../prompts';
import type { AudioCache } from './audioCache';
import { getAudioRequests, type AudioRequest } from './audioRequests';
import { getPlayableProject } from './playableProject';
import { getSetupEntries, type SetupEntry } from './setupCommands';

export type EngineSync = {
  /** The open project without the loops and sources whose audio is not loaded. */
  getPlayingProject(): Project;
  /** Sends what the engine lacks. Every change of the project calls this. */
  synchronizeEngine(): void;
  /**
   * Loads the audio of `project`, which need not be the open one, and keeps it loaded while `action`
   * runs. Audio that fails to load has the status "failed". Rejects with the code "cancelled" when
   * `context.signal` aborts first.
   */
  runWithAudio<Result>(
    project: Project,
    context: ProgressContext,
    action: () => Result | Promise<Result>,
  ): Promise<Result>;
  /** Sends `command` at the start of the batch that the project edit in `action` causes. */
  runWithLeadingCommand(command: Command, action: () => void): void;
};

/** Keeps the engine equal to the open project by sending what differs after each change. */
export function createEngineSync(
  engine: AudioEngine,
  projectStore: ProjectStore,
  audioCache: AudioCache,
): EngineSync {
  const retainedProjects: Project[] = [];
  let playingProject: Project | null = null;
  let sentEntries: SetupEntry[] = [];
  let leadingCommands: Command[] = [];

  function sendChanges(): void {
    const project = projectStore.getProject();
    playingProject = getPlayableProject(project, playingProject, audioCache.getState());
    const entries = getSetupEntries(playingProject);
    const commands = entries
      .filter((entry, index) => !shallow(entry.inputs, sentEntries[index]?.inputs))
      .map((entry) => entry.createCommand());
    sentEntries = entries;
    if (commands.length > 0) engine.sendBatch([...leadingCommands.splice(0), ...commands]);
  }

  function unloadUnusedAudio(): void {
    const projects = [projectStore.getProject(), playingProject ?? [], retainedProjects].flat();
    audioCache.retainOnly(new Set(projects.flatMap(getAudioRequests).map((item) => item.audioId)));
  }

  function synchronizeEngine(): void {
    for (const request of getAudioRequests(projectStore.getProject())) {
      if (!audioCache.getState()[request.audioId]) {
        void audioCache.requestAudio(request).then(synchronizeEngine);
      }
    }
    sendChanges();
    unloadUnusedAudio();
  }

  function isLoadPending({ audioId }: AudioRequest): boolean {
    const status = audioCache.getState()[audioId];
    return status !== 'ready' && status !== 'failed';
  }

  async function loadProjectAudio(
    project: Project,
    onProgress: ProgressContext['onProgress'],
  ): Promise<void> {
    const requests = getAudioRequests(project);
    const progresses = requests.map(() => 0);
    function reportProgress(index: number, progress: number): void {
      progresses[index] = progress;
      onProgress(progresses.reduce((sum, value) => sum + value) / progresses.length);
    }
    await Promise.all(
      requests.map(async (request, index) => {
        await audioCache.requestAudio(request, (progress) => reportProgress(index, progress));
        reportProgress(index, 1);
        synchronizeEngine();
      }),
    );
  }

  projectStore.subscribe(synchronizeEngine);
  engine.addListener('sampleRateChanged', () => {
    audioCache.retainOnly(new Set());
    playingProject = null;
    sentEntries = [];
    synchronizeEngine();
  });
  // The refused message may have been any batch, so the next one holds the whole project.
  engine.addListener('error', ({ code }) => {
    if (code === 'queueFull') sentEntries = [];
  });
  synchronizeEngine();

  return {
    getPlayingProject: () => playingProject ?? projectStore.getProject(),
    synchronizeEngine,
    async runWithAudio(project, { signal, onProgress }, action) {
      retainedProjects.push(project);
      try {
        // A change of sample rate unloads all audio, and cancels the loads that are running.
        do {
          await Promise.race([loadProjectAudio(project, onProgress), rejectOnAbort(signal)]);
        } while (getAudioRequests(project).some(isLoadPending));
        return await action();
      } finally {
        retainedProjects.splice(retainedProjects.indexOf(project), 1);
        unloadUnusedAudio();
      }
    },
    runWithLeadingCommand(command, action) {
      leadingCommands = [command];
      action();
      leadingCommands = [];
    },
  };
}

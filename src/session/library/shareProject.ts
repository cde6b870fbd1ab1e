import { SnapshotIndex } from '../../../modules/audio-engine/src';
import type { Project } from '../../domain/project';
import { createCopyName } from '../../domain/projectName';
import { planExport, type ExportKind, type ExportPlan } from '../../export/exportPlan';
import { extractBackup } from '../../export/extractBackup';
import { writeMix, writeStems } from '../../export/renderExport';
import type { Task } from '../../export/task';
import { writeBackup } from '../../export/writeBackup';
import type { ExportedFile } from '../../export/writeExport';
import { getPlayableProject } from '../engineSync/playableProject';
import { getSetupCommands } from '../engineSync/setupCommands';
import type { SessionCore } from '../sessionCore';
import { addProject } from './copyProject';
import type { LibraryContext } from './libraryContext';

const EXPORTS = {
  stems: { title: 'Exporting stems', readyTitle: 'Your stems are ready', write: writeStems },
  mix: { title: 'Exporting the mix', readyTitle: 'Your mix is ready', write: writeMix },
};

/** Loops and sounds whose audio is damaged are omitted. Audio that is still loading is counted. */
export function planProjectExport(
  { engine, audioCache }: SessionCore,
  project: Project,
  kind: ExportKind,
  repeatCount: number,
): ExportPlan {
  const statuses = Object.entries(audioCache.getState()).map(
    ([audioId, status]) => [audioId, status === 'loading' ? 'ready' : status] as const,
  );
  const sampleRate = engine.readSnapshot()[SnapshotIndex.sampleRate];
  const playableProject = getPlayableProject(project, null, Object.fromEntries(statuses));
  return planExport(playableProject, { kind, repeatCount, sampleRate });
}

/** The share sheet must not cover a performance, and cannot open from the background. */
async function shareFile(
  context: LibraryContext,
  file: ExportedFile,
  title: string,
): Promise<void> {
  const { navigation, device, prompts, services } = context;
  if (navigation.getState().faceId === 'projects' && device.getState().isForeground) {
    services.showToast(title, 'done');
  } else {
    services.showToast(`${title} on Projects`, 'done');
    const choices = [{ label: 'SHARE', value: true, isPrimary: true }];
    if (!(await prompts.requestChoice({ faceId: 'projects', title, choices }))) return;
  }
  try {
    await services.shareFile(file.path, file.mimeType);
  } catch (error) {
    context.reportFailure('Could not share the file', error);
    await services.fileSystem.deletePath(file.path).catch(services.logError);
  }
}

/** The box can be turned and played meanwhile. Later edits do not reach the file. */
function runPinnedTask(
  context: LibraryContext,
  text: { caption: string; title: string },
  write: (task: Task) => Promise<ExportedFile>,
): Promise<ExportedFile> {
  const message = 'You can turn the box and keep playing.';
  return context.runTask({ ...text, message, faceId: 'projects' }, write);
}

export async function exportProject(
  context: LibraryContext,
  kind: ExportKind,
  repeatCount: number,
): Promise<void> {
  const { engine, engineSync, projectStore } = context;
  const { title, readyTitle, write } = EXPORTS[kind];
  const file = await context.runOperation('Could not export', () => {
    const project = projectStore.getProject();
    return runPinnedTask(context, { caption: project.name, title }, (task) =>
      engineSync.runWithAudio(project, { signal: task.signal, onProgress: () => {} }, () => {
        const plan = planProjectExport(context, project, kind, repeatCount);
        return write(task, { engine, plan, commands: getSetupCommands(plan.project) });
      }),
    );
  });
  if (file) await shareFile(context, file, readyTitle);
}

export async function backUpProject(context: LibraryContext): Promise<void> {
  const file = await context.runOperation('Could not back up the project', async () => {
    const { project, thumbnail } = await context.readProject(context.projectStore.getProject().id);
    return runPinnedTask(context, { caption: project.name, title: 'Backing up' }, (task) =>
      writeBackup(task, project, thumbnail),
    );
  });
  if (file) await shareFile(context, file, 'Your backup is ready');
}

function addBackup(context: LibraryContext, task: Task, path: string): Promise<Project> {
  const id = context.services.createUuid();
  return addProject(context, id, async () => {
    const { project, thumbnail } = await extractBackup(task, context.engine, path, id);
    const usedNames = context.library.getNames();
    const isNameUsed = usedNames.includes(project.name);
    const name = isNameUsed ? createCopyName(project.name, usedNames) : project.name;
    return { project: { ...project, id, name }, thumbnail };
  });
}

export async function restoreProject(context: LibraryContext): Promise<void> {
  const { services } = context;
  const file = await services
    .pickFile()
    .catch((error: unknown) => context.reportFailure('Could not read this file', error));
  if (!file) return;
  await context.runOperation('Could not restore this file', async () => {
    const prompt = { caption: file.name, title: 'Restoring' };
    const { name } = await context.runTask(prompt, (task) => addBackup(context, task, file.path));
    services.showToast(`Restored “${name}”`, 'done');
  });
  await services.fileSystem.deletePath(file.path).catch(services.logError);
}

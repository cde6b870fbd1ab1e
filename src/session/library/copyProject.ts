import type { Project } from '../../domain/project';
import { createCopyName } from '../../domain/projectName';
import type { DeviceSettings } from '../../domain/settings';
import type { Task } from '../../export/task';
import { throwIfCancelled } from '../../services/cancellation';
import type { StoredProject } from '../../storage/encodeProject';
import { assertFreeStorage, writeDirectory } from '../../storage/files';
import { getAudioFilePath, getProjectDirectory } from '../../storage/paths';
import { findAudioFiles, sumByteCounts } from '../../storage/projectFiles';
import { promptForProjectName } from './editProject';
import type { LibraryContext } from './libraryContext';
import { createIdentity } from './openProject';

/** `versions` are values of the source project. Each project owns its files, so nothing is shared. */
async function copyAudioFiles(task: Task, versions: Project[], targetId: string): Promise<void> {
  const { fileSystem } = task.services;
  const files = await findAudioFiles(fileSystem, versions[0].id, versions);
  const totalByteCount = sumByteCounts(files);
  await assertFreeStorage(fileSystem, totalByteCount);
  let copiedByteCount = 0;
  for (const { audioFile, path, byteCount } of files) {
    await fileSystem.copyFile(path, getAudioFilePath(targetId, audioFile.id));
    throwIfCancelled(task.signal);
    copiedByteCount += byteCount;
    task.onProgress(copiedByteCount / Math.max(1, totalByteCount));
  }
}

/**
 * Adds a project to the list. `writeFiles` fills its directory and returns its contents. Its rows
 * are written last, so that it exists whole or not at all.
 */
export async function addProject(
  { services, repository, library }: LibraryContext,
  projectId: string,
  writeFiles: () => Promise<Pick<StoredProject, 'project' | 'thumbnail'>>,
  settings?: DeviceSettings,
): Promise<Project> {
  return writeDirectory(services.fileSystem, getProjectDirectory(projectId), async () => {
    const storedProject = { ...(await writeFiles()), updatedAt: Date.now(), isListed: true };
    await repository.saveChanges({ project: storedProject, settings });
    library.listProject(storedProject);
    library.setState({ selectedProjectId: projectId });
    return storedProject.project;
  });
}

export async function duplicateProject(context: LibraryContext, projectId: string): Promise<void> {
  await context.runOperation('Could not duplicate the project', async () => {
    const { project, thumbnail } = await context.readProject(projectId);
    const name = createCopyName(project.name, context.library.getNames());
    const identity = createIdentity(context, name);
    await context.runTask({ caption: 'DUPLICATE', title: `Copying “${project.name}”` }, (task) =>
      addProject(context, identity.id, async () => {
        await copyAudioFiles(task, [project], identity.id);
        return { project: { ...project, ...identity }, thumbnail };
      }),
    );
    context.services.showToast(`Duplicated as “${name}”`, 'done');
  });
}

/** The copy also gets the files that only undo and redo can reach. Its audio IDs stay the same. */
async function continueInCopy(context: LibraryContext, task: Task, name: string): Promise<void> {
  const { takes, autosave, projectStore, settings } = context;
  await takes.endAllTakes();
  await autosave.saveNow();
  throwIfCancelled(task.signal);

  const identity = createIdentity(context, name);
  const { project, undoStack, redoStack } = projectStore.getState();
  const { thumbnail } = await context.readProject(project.id);
  async function writeFiles(): Promise<Pick<StoredProject, 'project' | 'thumbnail'>> {
    await copyAudioFiles(task, [project, ...undoStack, ...redoStack], identity.id);
    return { project: { ...project, ...identity }, thumbnail };
  }
  const copySettings = { ...settings.getState(), lastProjectId: identity.id };
  await addProject(context, identity.id, writeFiles, copySettings);
  projectStore.applyUntrackedEdit((current) => ({ ...current, ...identity }));
}

export async function saveProjectAs(context: LibraryContext): Promise<void> {
  const { name: currentName } = context.projectStore.getProject();
  const name = await promptForProjectName(context, {
    caption: 'SAVE AS',
    title: 'Continue in a copy',
    initialText: createCopyName(currentName, context.library.getNames()),
    submitLabel: 'SAVE COPY',
  });
  if (name === null) return;
  await context.runOperation('Could not save the copy', async () => {
    const prompt = { caption: 'SAVE AS', title: `Saving “${name}”` };
    await context.runTask(prompt, (task) => continueInCopy(context, task, name));
    context.services.showToast(`Saved as “${name}”`, 'done');
  });
}

import { createProject, type ProjectIdentity } from '../../domain/project';
import { createUntitledName } from '../../domain/projectName';
import { chooseColorIndex } from '../../domain/projectSummary';
import { createClickThumbnail } from '../../domain/thumbnail';
import type { StoredProject } from '../../storage/encodeProject';
import {
  getManifestTakeIds,
  listFileNames,
  removeOrphanedProjects,
  removeUnreferencedFiles,
} from '../../storage/projectFiles';
import type { EditHistory } from '../projectStore';
import { describeError } from './describeError';
import type { LibraryContext } from './libraryContext';

export function createIdentity(
  { services, library }: LibraryContext,
  name: string,
): ProjectIdentity {
  const colorIndex = chooseColorIndex(library.getState().projects);
  return { id: services.createUuid(), name, createdAt: Date.now(), colorIndex };
}

/** Resolves with false when the project cannot be saved and the player chooses to stay in it. */
async function saveBeforeSwitch({
  takes,
  autosave,
  prompts,
  projectStore,
}: LibraryContext): Promise<boolean> {
  try {
    // The controls stay usable while this waits, so a save can be outdated when it completes.
    do {
      await takes.finishAllTakes();
      await autosave.saveNow();
    } while (autosave.hasUnsavedChanges() || takes.hasActiveTake());
    return true;
  } catch (error) {
    if (!autosave.hasUnsavedChanges() || !autosave.getOpenProject()?.isListed) return true;
    const choice = await prompts.requestChoice({
      caption: projectStore.getProject().name,
      title: 'The latest changes are not saved',
      message: describeError(error),
      choices: [{ label: 'LEAVE WITHOUT SAVING', value: true }],
      dismissLabel: 'STAY HERE',
    });
    return choice ?? false;
  }
}

/** Reads that fail here reject before anything is deleted. */
async function recoverAndCleanUp(context: LibraryContext, fileNames: string[]): Promise<void> {
  const { services, takes, autosave, projectStore, repository } = context;
  if (getManifestTakeIds(fileNames).length > 0) await takes.recoverTakes();
  await autosave.saveNow();
  const { project, undoStack, redoStack } = projectStore.getState();
  const versions = [project, ...undoStack, ...redoStack];
  await removeUnreferencedFiles(services.fileSystem, project.id, fileNames, versions);
  await removeOrphanedProjects(services.fileSystem, repository, project.id);
}

async function activateProject(
  context: LibraryContext,
  storedProject: StoredProject,
  /** The project's files before it opens; null for a new project. */
  fileNames: string[] | null,
  history?: EditHistory,
): Promise<void> {
  context.autosave.openProject(storedProject, fileNames !== null, history);
  context.library.setState({ selectedProjectId: storedProject.project.id });
  // The project is usable without these steps, and the next opening repeats them.
  await recoverAndCleanUp(context, fileNames ?? []).catch(context.services.logError);
}

/** Drops any unsaved changes of the open project. */
export function activateNewProject(context: LibraryContext, usedNames: string[]): Promise<void> {
  const project = createProject(createIdentity(context, createUntitledName(usedNames)));
  const thumbnail = createClickThumbnail(project);
  return activateProject(
    context,
    { project, thumbnail, updatedAt: Date.now(), isListed: false },
    null,
  );
}

/** Resolves with whether the project was opened. */
export async function openNewProject(context: LibraryContext): Promise<boolean> {
  const isOpened = await context.runOperation('Could not start a new project', async () => {
    if (!(await saveBeforeSwitch(context))) return false;
    await activateNewProject(context, context.library.getNames());
    return true;
  });
  return isOpened ?? false;
}

export async function openProject(
  context: LibraryContext,
  projectId: string,
  history?: EditHistory,
): Promise<void> {
  await context.runOperation('Could not open the project', async () => {
    if (context.isOpen(projectId)) return;
    const storedProject = await context.readProject(projectId);
    const fileNames = await listFileNames(context.services.fileSystem, projectId);
    if (!(await saveBeforeSwitch(context))) return;
    await activateProject(context, storedProject, fileNames, history);
  });
}

/** Opens a new project instead when there is no last one, or when it cannot be read. */
export async function openLastProject(context: LibraryContext): Promise<void> {
  const { lastProjectId } = context.settings.getState();
  await context.runOperation('Could not open your last project', async () => {
    const storedProject = lastProjectId && (await context.repository.loadProject(lastProjectId));
    if (!storedProject) return;
    const fileNames = await listFileNames(context.services.fileSystem, lastProjectId);
    await activateProject(context, storedProject, fileNames);
  });
  if (!context.autosave.getOpenProject())
    await activateNewProject(context, context.library.getNames());
}

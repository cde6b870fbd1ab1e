import {
  createUntitledName,
  getProjectNameError,
  isUntitled,
  PRACTICE_PROJECT_NAME,
  projectNameSchema,
} from '../../domain/projectName';
import { getProjectDirectory } from '../../storage/paths';
import type { PromptText } from '../prompts';
import type { LibraryContext } from './libraryContext';
import { activateNewProject } from './openProject';

/** Resolves with a valid name, or with null when dismissed. */
export async function promptForProjectName(
  { prompts }: LibraryContext,
  { initialText, ...prompt }: PromptText & { initialText: string; submitLabel: string },
): Promise<string | null> {
  const text = await prompts.requestText({
    ...prompt,
    field: { label: 'Name', initialText, keyboard: 'text', getError: getProjectNameError },
  });
  return text === null ? null : projectNameSchema.validateSync(text);
}

async function writeName(context: LibraryContext, projectId: string, name: string): Promise<void> {
  if (context.isOpen(projectId)) {
    context.projectStore.applyUntrackedEdit((project) => ({ ...project, name }));
    return context.autosave.saveNow();
  }
  const updatedAt = Date.now();
  await context.repository.renameProject(projectId, name, updatedAt);
  context.library.updateSummary(projectId, { name, updatedAt });
}

/** With another name, the tutorial's project outlasts the tutorial. */
function renamePracticeProject({ projectStore, library }: LibraryContext): void {
  const { id, name: currentName } = projectStore.getProject();
  if (id !== library.getState().practiceProjectId || currentName !== PRACTICE_PROJECT_NAME) return;
  const name = createUntitledName(library.getNames());
  projectStore.applyUntrackedEdit((project) => ({ ...project, name }));
}

export async function saveProject(context: LibraryContext): Promise<void> {
  const { autosave, projectStore, services } = context;
  renamePracticeProject(context);
  const { id, name: currentName } = projectStore.getProject();
  autosave.markListed();
  autosave.requestSave();
  const chosenName = isUntitled(currentName)
    ? await promptForProjectName(context, {
        caption: 'SAVE',
        title: 'Name this project',
        initialText: currentName,
        submitLabel: 'SAVE NAME',
      })
    : null;
  await context.runOperation('Could not save the project', async () => {
    await (chosenName === null ? autosave.saveNow() : writeName(context, id, chosenName));
    services.showToast(`Saved “${chosenName ?? currentName}”`, 'done');
  });
}

function getListedName({ library }: LibraryContext, projectId: string): string | undefined {
  return library.getState().projects.find(({ id }) => id === projectId)?.name;
}

export async function renameProject(context: LibraryContext, projectId: string): Promise<void> {
  const currentName = getListedName(context, projectId);
  if (currentName === undefined) return;
  const name = await promptForProjectName(context, {
    caption: 'RENAME',
    title: `Rename “${currentName}”`,
    initialText: currentName,
    submitLabel: 'SAVE NAME',
  });
  if (name === null || name === currentName) return;
  await context.runOperation('Could not rename the project', () =>
    writeName(context, projectId, name),
  );
}

/** The rows are deleted first: a directory without rows is removed when a project is next opened. */
async function removeProject(context: LibraryContext, projectId: string): Promise<void> {
  const { library, services, takes, autosave, projectStore } = context;
  if (context.isOpen(projectId)) {
    await takes.finishAllTakes();
    // If the deletion then fails, the project that remains is complete.
    await Promise.allSettled([autosave.saveNow()]);
    const otherProjects = library.getState().projects.filter(({ id }) => id !== projectId);
    await activateNewProject(
      context,
      otherProjects.map(({ name }) => name),
    );
  }
  await context.repository.deleteProject(projectId);
  library.unlistProject(projectId);
  library.setState({ selectedProjectId: projectStore.getProject().id });
  await services.fileSystem.deletePath(getProjectDirectory(projectId)).catch(services.logError);
}

/** Resolves with whether the project was deleted. */
export async function discardProject(context: LibraryContext, projectId: string): Promise<boolean> {
  const operation = (): Promise<void> => removeProject(context, projectId);
  return (await context.runOperation('Could not delete the project', operation)) !== null;
}

export async function deleteProject(context: LibraryContext, projectId: string): Promise<void> {
  const name = getListedName(context, projectId);
  if (name === undefined) return;
  const isConfirmed = await context.prompts.requestChoice({
    caption: 'DELETE',
    title: `Delete “${name}”?`,
    message: 'Its loops and samples are removed from this phone. This cannot be undone.',
    choices: [{ label: 'DELETE PROJECT', value: true, isPrimary: true }],
  });
  if (!isConfirmed) return;
  if (await discardProject(context, projectId))
    context.services.showToast(`Deleted “${name}”`, 'done');
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Autosave } from './library/autosave';
import type { Library } from './library/createLibrary';
import type { FaceId } from './navigation';
import type { SessionCore } from './sessionCore';

export const TUTORIAL_STEPS = [
  { id: 'startClick', faceId: 'perform' },
  { id: 'recordLoop', faceId: 'perform' },
  { id: 'turnBox', faceId: 'perform' },
  { id: 'sampler', faceId: 'sampler' },
  { id: 'click', faceId: 'click' },
  { id: 'projects', faceId: 'projects' },
  { id: 'inputOutput', faceId: 'inputOutput' },
  { id: 'master', faceId: 'master' },
] as const satisfies readonly { id: string; faceId: FaceId }[];

export type TutorialStepId = (typeof TUTORIAL_STEPS)[number]['id'];

export const PRACTICE_PROJECT_NAME = 'Tutorial';

export type TutorialState = { stage: 'closed' | 'welcome' | 'steps'; stepIndex: number };

/** The steps run in a practice project, so that nothing the player tries changes their own. */
export type Tutorial = StoreApi<TutorialState> & {
  showWelcome(): void;
  startSteps(): Promise<void>;
  /** An index past the last step finishes the tutorial. */
  goToStep(stepIndex: number): void;
  finishTutorial(): Promise<void>;
};

/** `returnProjectId` is null when the project that was open was new and unchanged. */
type Practice = { projectId: string; returnProjectId: string | null };

export function createTutorial(core: SessionCore, library: Library, autosave: Autosave): Tutorial {
  const { projectStore, navigation, settings } = core;
  const store = createStore<TutorialState>(() => ({ stage: 'closed', stepIndex: 0 }));
  let practice: Practice | null = null;

  const findListedProject = (projectId: string) =>
    library.getState().projects.find(({ id }) => id === projectId);

  function goToStep(stepIndex: number): void {
    if (stepIndex >= TUTORIAL_STEPS.length) return void finishTutorial();
    store.setState({ stage: 'steps', stepIndex });
    navigation.goToFace(TUTORIAL_STEPS[stepIndex].faceId);
  }

  async function startSteps(): Promise<void> {
    const previousId = projectStore.getProject().id;
    store.setState({ stage: 'closed' });
    if (!(await library.openNewProject())) return;
    projectStore.applyUntrackedEdit((project) => ({ ...project, name: PRACTICE_PROJECT_NAME }));
    practice = {
      projectId: projectStore.getProject().id,
      returnProjectId: findListedProject(previousId)?.id ?? null,
    };
    goToStep(0);
  }

  /** A practice project that the player has renamed is theirs, and stays. */
  async function leavePractice({ projectId, returnProjectId }: Practice): Promise<void> {
    const openProject = projectStore.getProject();
    const isOpen = openProject.id === projectId;
    const name = isOpen ? openProject.name : findListedProject(projectId)?.name;
    if (name !== PRACTICE_PROJECT_NAME) return;
    if (isOpen && returnProjectId && findListedProject(returnProjectId)) {
      await library.openProject(returnProjectId);
    }
    await library.discardProject(projectId);
  }

  async function finishTutorial(): Promise<void> {
    const finishedPractice = practice;
    practice = null;
    store.setState({ stage: 'closed' });
    settings.setState({ tutorialDone: true });
    autosave.requestSave();
    navigation.goToFace('perform');
    if (finishedPractice) await leavePractice(finishedPractice);
  }

  // The player may turn the box by hand; the tutorial continues on the face that comes into view.
  navigation.subscribe(({ faceId }) => {
    const { stage, stepIndex } = store.getState();
    if (stage !== 'steps' || TUTORIAL_STEPS[stepIndex].faceId === faceId) return;
    const faceStepIndex = TUTORIAL_STEPS.findIndex((step) => step.faceId === faceId);
    if (faceStepIndex >= 0) store.setState({ stepIndex: faceStepIndex });
  });

  projectStore.subscribe(({ project }) => {
    if (practice && project.id !== practice.projectId) void finishTutorial();
  });

  return {
    ...store,
    showWelcome: () => store.setState({ stage: 'welcome' }),
    startSteps,
    goToStep,
    finishTutorial,
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import { PRACTICE_PROJECT_NAME } from '../domain/projectName';
import type { ProjectSummary } from '../domain/projectSummary';
import type { Autosave } from './library/autosave';
import type { Library } from './library/createLibrary';
import type { FaceId } from './navigation';
import type { EditHistory } from './projectStore';
import type { SessionCore } from './sessionCore';
import type { Takes } from './takes/createTakes';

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

export type TutorialState = { stage: 'closed' | 'welcome' | 'steps'; stepIndex: number };

/** The steps run in a practice project, so that nothing the player tries changes their own. */
export type Tutorial = StoreApi<TutorialState> & {
  /** At launch: shows the welcome unless the tutorial has been finished or skipped before. */
  showWelcomeUnlessDone(): void;
  showWelcome(): void;
  startSteps(): Promise<void>;
  /** An index past the last step finishes the tutorial. */
  goToStep(stepIndex: number): void;
  finishTutorial(): Promise<void>;
};

/** The project that was open before the steps began. */
type PreviousProject = { id: string; history: EditHistory };

type TutorialParts = { library: Library; autosave: Autosave; takes: Takes };

export function createTutorial(core: SessionCore, parts: TutorialParts): Tutorial {
  const { projectStore, navigation, settings } = core;
  const { library, autosave, takes } = parts;
  const store = createStore<TutorialState>(() => ({ stage: 'closed', stepIndex: 0 }));
  let previousProject: PreviousProject | null = null;

  const getPracticeId = (): string | null => library.getState().practiceProjectId;
  const showWelcome = (): void => store.setState({ stage: 'welcome' });

  const findListedProject = (projectId: string): ProjectSummary | undefined =>
    library.getState().projects.find(({ id }) => id === projectId);

  function goToStep(stepIndex: number): void {
    if (stepIndex >= TUTORIAL_STEPS.length) return void finishTutorial();
    store.setState({ stage: 'steps', stepIndex });
    navigation.goToFace(TUTORIAL_STEPS[stepIndex].faceId);
  }

  /** Resolves with false when the open project cannot be saved and the player stays in it. */
  async function openPracticeProject(): Promise<boolean> {
    // A running take adds an undo step as it finishes.
    await takes.finishAllTakes();
    const { project, ...history } = projectStore.getState();
    if (!(await library.openNewProject())) return false;
    previousProject = { id: project.id, history };
    projectStore.applyUntrackedEdit((current) => ({ ...current, name: PRACTICE_PROJECT_NAME }));
    library.setState({ practiceProjectId: projectStore.getProject().id });
    return true;
  }

  async function startSteps(): Promise<void> {
    store.setState({ stage: 'closed' });
    if (getPracticeId() !== null || (await openPracticeProject())) goToStep(0);
  }

  /** A practice project that the player has renamed is not deleted. */
  async function closePracticeProject(practiceId: string): Promise<void> {
    const openProject = projectStore.getProject();
    const isOpen = openProject.id === practiceId;
    const name = isOpen ? openProject.name : findListedProject(practiceId)?.name;
    if (name !== PRACTICE_PROJECT_NAME) return;
    if (isOpen && previousProject && findListedProject(previousProject.id)) {
      await library.openProject(previousProject.id, previousProject.history);
    }
    await library.discardProject(practiceId);
  }

  async function finishTutorial(): Promise<void> {
    const practiceId = getPracticeId();
    library.setState({ practiceProjectId: null });
    store.setState({ stage: 'closed' });
    settings.setState({ tutorialDone: true });
    autosave.requestSave();
    navigation.goToFace('perform');
    if (practiceId !== null) await closePracticeProject(practiceId);
  }

  function showWelcomeUnlessDone(): void {
    if (settings.getState().tutorialDone) return;
    const { id, name } = projectStore.getProject();
    // The app was closed during the steps.
    if (name === PRACTICE_PROJECT_NAME) library.setState({ practiceProjectId: id });
    showWelcome();
  }

  // The player may turn the box manually; the tutorial continues on the face that comes into view.
  navigation.subscribe(({ faceId }) => {
    const { stage, stepIndex } = store.getState();
    if (stage !== 'steps' || TUTORIAL_STEPS[stepIndex].faceId === faceId) return;
    const faceStepIndex = TUTORIAL_STEPS.findIndex((step) => step.faceId === faceId);
    if (faceStepIndex >= 0) store.setState({ stepIndex: faceStepIndex });
  });

  projectStore.subscribe(({ project }) => {
    if (getPracticeId() !== null && project.id !== getPracticeId()) void finishTutorial();
  });

  return {
    ...store,
    showWelcomeUnlessDone,
    showWelcome,
    startSteps,
    goToStep,
    finishTutorial,
  };
}

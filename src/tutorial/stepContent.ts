import type { TutorialStepId } from '../session/tutorial';

/** What the player has done so far, on which the wording of the first steps depends. */
export type PlayerProgress = {
  isPlaying: boolean;
  isMicrophoneLocked: boolean;
  isTakeActive: boolean;
  hasLoop: boolean;
};

export type StepContent = {
  /** The name of a `HighlightTarget`. */
  targetName: string;
  /** The end of the screen that leaves the target uncovered. */
  cardPosition: 'top' | 'bottom';
  title: string;
  message: string;
  /** Whether the player has done the step's action; undefined for a step without one. */
  isDone?: boolean;
};

type StepText = Omit<StepContent, 'targetName' | 'cardPosition'>;

function getClickText({ isPlaying }: PlayerProgress): StepText {
  if (!isPlaying) {
    return {
      title: 'Start the click',
      message: 'Tap play. A drum machine keeps time for you.',
      isDone: false,
    };
  }
  return {
    title: 'That’s your click',
    message: 'Play, tempo and undo stay right here on every face of the box.',
    isDone: true,
  };
}

function getLoopText({ hasLoop, isTakeActive, isMicrophoneLocked }: PlayerProgress): StepText {
  if (hasLoop) {
    return {
      title: 'You made a loop',
      message: 'Tap it to mute, hold it to trim, double-tap it to clear. DUB adds a layer.',
      isDone: true,
    };
  }
  if (isTakeActive) {
    return {
      title: 'Sing, clap or play',
      message: 'The ring turns red on the next bar. Tap the pad again to close the loop.',
      isDone: false,
    };
  }
  if (isMicrophoneLocked) {
    return {
      title: 'These pads record loops',
      message: 'The microphone is locked for now. You can still loop the sampler’s pads.',
    };
  }
  return {
    title: 'Record a loop',
    message: 'Tap loop 1. Recording waits for the next bar.',
    isDone: false,
  };
}

export function getStepContent(stepId: TutorialStepId, progress: PlayerProgress): StepContent {
  switch (stepId) {
    case 'startClick':
      return { targetName: 'transport.play', cardPosition: 'bottom', ...getClickText(progress) };
    case 'recordLoop':
      return { targetName: 'perform.loop1', cardPosition: 'bottom', ...getLoopText(progress) };
    case 'turnBox':
      return {
        targetName: 'edge.right',
        cardPosition: 'bottom',
        title: 'Turn the box',
        message: 'Drag the wooden edge to the left, or just tap it. The music keeps playing.',
        isDone: false,
      };
    case 'sampler':
      return {
        targetName: 'sampler.pads',
        cardPosition: 'top',
        title: 'Sample anything',
        message: 'Tap an empty pad to record or import a sound. CHOP slices it across the pads.',
      };
    case 'click':
      return {
        targetName: 'click.steps',
        cardPosition: 'top',
        title: 'Build a beat',
        message: 'Tap a step once for a hit, again for an accent, and once more to clear it.',
      };
    case 'projects':
      return {
        targetName: 'projects.export',
        cardPosition: 'top',
        title: 'Everything saves itself',
        message: 'Your projects live here. Export stems to finish a piece in your DAW.',
      };
    case 'inputOutput':
      return {
        targetName: 'inputOutput.input',
        cardPosition: 'bottom',
        title: 'Plug in',
        message: 'The top of the box shows your microphone or USB interface, and a computer link.',
      };
    case 'master':
      return {
        targetName: 'master.levels',
        cardPosition: 'top',
        title: 'Mix it',
        message: 'Underneath, balance loops, pads and click. That’s all six faces. Your turn.',
      };
  }
}

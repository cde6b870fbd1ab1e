import { addLoopTake, addOverdub } from './loop';
import { assignSource, createSampleSource } from './pad';
import { getAudioFiles, type Project } from './project';
import type { FinishedTake } from './take';

/** Returns `project` unchanged when it already holds the take. */
export function addTake(project: Project, take: FinishedTake): Project {
  if (getAudioFiles(project).some((audioFile) => audioFile.id === take.takeId)) return project;

  const { takeId: id, sampleRate, channelCount, frameCount } = take;
  const audioFile = { id, sampleRate, channelCount, frameCount };
  switch (take.kind) {
    case 'loop':
      return addLoopTake(project, take, audioFile);
    case 'overdub':
      return addOverdub(project, take, audioFile);
    case 'sample': {
      const source = createSampleSource(audioFile, 'mic', null);
      return assignSource(project, take.padIndex, source, take.firstSoundFrame);
    }
  }
}

import type { AudioEngine, JobOptions } from '../../../modules/audio-engine/src';
import { getLoopAudioId } from '../../domain/loop';
import type { Loop, Project } from '../../domain/project';
import { getAudioFilePath } from '../../storage/paths';

export type AudioRequest = {
  audioId: string;
  load(engine: AudioEngine, options: JobOptions): Promise<unknown>;
};

function createFileRequest(projectId: string, audioId: string): AudioRequest {
  const path = getAudioFilePath(projectId, audioId);
  return { audioId, load: (engine, options) => engine.loadAudio({ audioId, path }, options) };
}

function createLoopRequest(projectId: string, loop: Loop): AudioRequest {
  const audioId = getLoopAudioId(loop);
  if (audioId === loop.layers[0].audioFile.id) return createFileRequest(projectId, audioId);
  return {
    audioId,
    load(engine, options) {
      const layers = loop.layers.map(({ audioFile, bpm }) => ({
        path: getAudioFilePath(projectId, audioFile.id),
        bpm,
      }));
      return engine.mixLayers({ audioId, layers, bpm: loop.bpm }, options);
    },
  };
}

/** The audio that the engine needs in order to play `project`. */
export function getAudioRequests(project: Project): AudioRequest[] {
  return [
    ...project.tracks.flatMap(({ loop }) => (loop ? [createLoopRequest(project.id, loop)] : [])),
    ...project.sources.map(({ audioFile }) => createFileRequest(project.id, audioFile.id)),
  ];
}

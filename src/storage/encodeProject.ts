import type { DirtyRaw } from '@nozbe/watermelondb/RawRecord';

import { getDurationSeconds } from '../domain/audioFile';
import { PADS_PER_BANK } from '../domain/limits';
import { getMeter } from '../domain/musicalTime';
import { getUniqueAudioFiles, type Loop, type Project } from '../domain/project';
import type { Thumbnail } from '../domain/thumbnail';
import { getAudioFilePath } from './paths';
import {
  type AudioFileFields,
  audioFilesTable,
  clickPatternsTable,
  type LoopFields,
  type LoopTrackFields,
  loopTracksTable,
  type PadFields,
  padPatternsTable,
  padsTable,
  projectsTable,
  type SampleSourceFields,
  sampleSourcesTable,
} from './schema';
import type { Table } from './table';

export type StoredProject = Readonly<{
  project: Project;
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
  thumbnail: Thumbnail;
  /** False until a new project's first change. It is stored before that so that a take can start. */
  isListed: boolean;
}>;

export type RowsByTable = Record<string, DirtyRaw[]>;

function getLoopFields({ layers, ...loop }: Loop, ticksPerBar: number): LoopFields {
  const [take, ...overdubs] = layers;
  return {
    ...loop,
    audioFileId: take.audioFile.id,
    takeBpm: take.bpm,
    overdubs: overdubs.map(({ audioFile, bpm }) => ({ audioFileId: audioFile.id, bpm })),
    lengthBars: Math.ceil(loop.lengthTicks / ticksPerBar),
  };
}

function getTrackFields(project: Project): LoopTrackFields[] {
  const { ticksPerBar } = getMeter(project.timeSignature);
  return project.tracks.map(({ loop, ...track }, trackIndex) => {
    if (!loop) return { ...track, trackIndex, state: 'empty' };
    const state = track.isMuted ? 'muted' : 'playing';
    return { ...track, ...getLoopFields(loop, ticksPerBar), trackIndex, state };
  });
}

function getSourceFields({ sources }: Project): SampleSourceFields[] {
  return sources.map(({ id, audioFile, ...source }, sourceIndex) => ({
    ...source,
    sourceIndex,
    sourceId: id,
    audioFileId: audioFile.id,
  }));
}

function getPadFields({ pads }: Project): PadFields[] {
  return pads.map(({ settings, ...pad }, padIndex) => ({
    ...pad,
    ...settings,
    bank: padIndex < PADS_PER_BANK ? 'A' : 'B',
    slot: padIndex % PADS_PER_BANK,
  }));
}

function getAudioFileFields(project: Project): AudioFileFields[] {
  return getUniqueAudioFiles([project]).map((audioFile) => ({
    audioFileId: audioFile.id,
    path: getAudioFilePath(project.id, audioFile.id),
    sampleRate: audioFile.sampleRate,
    channels: audioFile.channelCount,
    frames: audioFile.frameCount,
    durationSec: getDurationSeconds(audioFile),
  }));
}

export function encodeProject({ project, ...metadata }: StoredProject): RowsByTable {
  const { id: projectId, clickPattern, pattern } = project;

  function encodeChildren<Fields>(
    table: Table<Fields & { projectId: string }>,
    children: Fields[],
  ): RowsByTable {
    const rows = children.map((fields, index) =>
      table.encodeRow(`${projectId}.${index}`, { ...fields, projectId }),
    );
    return { [table.schema.name]: rows };
  }

  return {
    [projectsTable.schema.name]: [projectsTable.encodeRow(projectId, { ...project, ...metadata })],
    ...encodeChildren(loopTracksTable, getTrackFields(project)),
    ...encodeChildren(clickPatternsTable, [{ ...clickPattern, steps: clickPattern.hat.length }]),
    ...encodeChildren(sampleSourcesTable, getSourceFields(project)),
    ...encodeChildren(padsTable, getPadFields(project)),
    ...encodeChildren(padPatternsTable, pattern ? [pattern] : []),
    ...encodeChildren(audioFilesTable, getAudioFileFields(project)),
  };
}

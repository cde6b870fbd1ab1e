import { parseProject } from '../domain/projectSchema';
import { parseProjectSummary } from '../domain/projectSummary';
import type { RowsByTable, StoredProject } from './encodeProject';
import {
  audioFilesTable,
  clickPatternsTable,
  loopTracksTable,
  padPatternsTable,
  padsTable,
  projectsTable,
  sampleSourcesTable,
  type LoopFields,
} from './schema';
import type { Table, UnverifiedFields } from './table';

type FindAudioFile = (audioFileId: unknown) => unknown;

function decodeRows<Fields>(rows: RowsByTable, table: Table<Fields>): UnverifiedFields<Fields>[] {
  return rows[table.schema.name].map(table.decodeRow);
}

function sortByIndex<Item>(items: Item[], getIndex: (item: Item) => unknown): Item[] {
  return items.sort((first, second) => Number(getIndex(first)) - Number(getIndex(second)));
}

function createAudioFileFinder(rows: RowsByTable): FindAudioFile {
  const audioFiles = decodeRows(rows, audioFilesTable).map((fields) => ({
    id: fields.audioFileId,
    sampleRate: fields.sampleRate,
    channelCount: fields.channels,
    frameCount: fields.frames,
  }));
  return (audioFileId) => audioFiles.find(({ id }) => id === audioFileId);
}

function decodeLoop(fields: UnverifiedFields<LoopFields>, findAudioFile: FindAudioFile): unknown {
  const { audioFileId, takeBpm, overdubs } = fields;
  if (!Array.isArray(overdubs)) return fields;
  const layers = [{ audioFileId, bpm: takeBpm }, ...overdubs].map((layer) => ({
    audioFile: findAudioFile(layer?.audioFileId),
    bpm: layer?.bpm,
  }));
  return { ...fields, layers };
}

/** Reassembles and validates a project. Throws a `ValidationError` that names the invalid field. */
export function decodeProject(rows: RowsByTable): StoredProject {
  const findAudioFile = createAudioFileFinder(rows);
  const [projectFields] = decodeRows(rows, projectsTable);
  const tracks = sortByIndex(decodeRows(rows, loopTracksTable), (track) => track.trackIndex);
  const sources = sortByIndex(decodeRows(rows, sampleSourcesTable), (item) => item.sourceIndex);
  const pads = sortByIndex(decodeRows(rows, padsTable), (pad) => pad.slot);
  const summary = parseProjectSummary(projectFields);

  const project = parseProject({
    ...projectFields,
    name: summary?.name,
    colorIndex: summary?.colorIndex,
    clickPattern: decodeRows(rows, clickPatternsTable)[0],
    pattern: decodeRows(rows, padPatternsTable)[0] ?? null,
    tracks: tracks.map((track) => ({
      ...track,
      loop: track.state === 'empty' ? null : decodeLoop(track, findAudioFile),
    })),
    sources: sources.map((source) => ({
      ...source,
      id: source.sourceId,
      audioFile: findAudioFile(source.audioFileId),
    })),
    pads: ['A', 'B'].flatMap((bank) =>
      pads.filter((pad) => pad.bank === bank).map((pad) => ({ ...pad, settings: pad })),
    ),
  });
  // parseProject has validated the ID, without which there is no summary.
  const { updatedAt, thumbnail } = summary!;
  const isListed = projectFields.isListed !== false && projectFields.isListed !== 0;
  return { project, updatedAt, thumbnail, isListed };
}

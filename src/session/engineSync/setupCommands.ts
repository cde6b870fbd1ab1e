import type { Command, LoopPlayback, PadSound } from '../../../modules/audio-engine/src';
import { getClickHits } from '../../domain/clickPattern';
import { convertTakeSampleToSeconds, getLoopAudioId } from '../../domain/loop';
import { getMeter, TICKS_PER_QUARTER } from '../../domain/musicalTime';
import { findPadSource, type Loop, type Project } from '../../domain/project';

/** One part of the engine's state. Its command changes only when one of its inputs does. */
export type SetupEntry = { inputs: unknown[]; createCommand(): Command };

const GAIN_PARAMS = ['masterGainDb', 'loopsGainDb', 'samplerGainDb', 'clickGainDb'] as const;

/** Half of the widest gap in any grid to which pattern hits are quantized. */
const DUPLICATE_WINDOW_TICKS = TICKS_PER_QUARTER / 3;

function getLoopPlayback(loop: Loop): LoopPlayback {
  return {
    audioId: getLoopAudioId(loop),
    bpm: loop.bpm,
    startSeconds: convertTakeSampleToSeconds(loop, loop.trimStartSample),
    anchorTick: loop.anchorTick,
    periodTicks: loop.periodTicks,
  };
}

function getPadSound(project: Project, padIndex: number): PadSound | null {
  const audioFile = findPadSource(project, padIndex)?.audioFile;
  if (!audioFile) return null;
  const pad = project.pads[padIndex];
  return {
    ...pad.settings,
    audioId: audioFile.id,
    startSeconds: pad.startSample / audioFile.sampleRate,
    endSeconds: pad.endSample / audioFile.sampleRate,
  };
}

function getTransportEntries(project: Project): SetupEntry[] {
  const { bpm, timeSignature, subdivision, originTick, clickPattern } = project;
  const { isClickEnabled: isEnabled, clickToMaster: isRoutedToMaster } = project;
  return [
    { inputs: [bpm], createCommand: () => ({ type: 'setTempo', bpm }) },
    {
      inputs: [timeSignature, originTick],
      createCommand() {
        const { ticksPerBar, ticksPerBeat } = getMeter(timeSignature);
        return { type: 'setMeter', ticksPerBar, ticksPerBeat, originTick };
      },
    },
    {
      inputs: [clickPattern, timeSignature, subdivision, isEnabled, isRoutedToMaster],
      createCommand() {
        const hits = getClickHits(clickPattern, project);
        return { type: 'setClick', hits, isEnabled, isRoutedToMaster };
      },
    },
    ...GAIN_PARAMS.map((param): SetupEntry => ({
      inputs: [project[param]],
      createCommand: () => ({ type: 'setParam', param, value: project[param] }),
    })),
  ];
}

function getLooperEntries({ tracks, recordSource: source }: Project): SetupEntry[] {
  return [
    { inputs: [source], createCommand: () => ({ type: 'setRecordSource', source }) },
    ...tracks.flatMap(({ loop, gainDb, isMuted }, trackIndex): SetupEntry[] => [
      {
        inputs: [gainDb, isMuted],
        createCommand: () => ({ type: 'setTrack', trackIndex, gainDb, isMuted }),
      },
      {
        inputs: [loop],
        createCommand: () => ({ type: 'setLoop', trackIndex, loop: loop && getLoopPlayback(loop) }),
      },
    ]),
  ];
}

function getSamplerEntries(project: Project): SetupEntry[] {
  const { pads, pattern, isPatternEnabled } = project;
  return [
    ...pads.map((pad, padIndex): SetupEntry => ({
      inputs: [pad, findPadSource(project, padIndex)?.audioFile],
      createCommand: () => ({ type: 'setPad', padIndex, sound: getPadSound(project, padIndex) }),
    })),
    {
      inputs: [pattern, isPatternEnabled],
      createCommand: () => ({
        type: 'setPattern',
        ...(pattern ?? { hits: [], startTick: 0, lengthTicks: TICKS_PER_QUARTER }),
        duplicateWindowTicks: DUPLICATE_WINDOW_TICKS,
        isEnabled: isPatternEnabled,
      }),
    },
  ];
}

/** The same parts in the same order for every project. */
export function getSetupEntries(project: Project): SetupEntry[] {
  return [
    ...getTransportEntries(project),
    ...getLooperEntries(project),
    ...getSamplerEntries(project),
  ];
}

/** The commands that give a new engine the whole project. Its audio must be loaded. */
export function getSetupCommands(project: Project): Command[] {
  return getSetupEntries(project).map((entry) => entry.createCommand());
}

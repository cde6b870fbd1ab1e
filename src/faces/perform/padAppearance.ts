import { colors, type IconName } from '../../controls';
import type { AudioStatus } from '../../session/engineSync/audioCache';
import type { TrackState } from '../../session/looper/trackMachine';

/** The track's state, refined by what prevents recording or playback. */
export type PadState = TrackState | 'locked' | 'loading' | 'damaged';

type PadColors = { capColor: string; ringColor: string; waveformColor: string };

export type PadAppearance = PadColors & {
  /** The ring is a complete circle of dashes instead of a progress arc. */
  isDashed?: boolean;
  /** Null shows the loop's length. */
  caption: string | null;
  icon?: IconName;
};

const EMPTY_CAP_COLOR = '#ddd6c6';
const INACTIVE_CAP_COLOR = '#a39c8f';
const INACTIVE_RING_COLOR = '#7d766b';
const RECORDING_CAP_COLOR = '#ff6450';
const ARMED_CAP_COLOR = '#ffc24d';

function getColors(capColor: string, ringColor: string, waveformColor = ringColor): PadColors {
  return { capColor, ringColor, waveformColor };
}

export function getPadState(
  state: TrackState,
  audioStatus: AudioStatus | undefined,
  isRecordingLocked: boolean,
): PadState {
  if (state === 'empty' && isRecordingLocked) return 'locked';
  if (audioStatus === 'failed') return 'damaged';
  return audioStatus === 'loading' && state === 'playing' ? 'loading' : state;
}

export function getPadAppearance(state: PadState, loopColor: string): PadAppearance {
  const inactive = getColors(INACTIVE_CAP_COLOR, INACTIVE_RING_COLOR);
  const empty = getColors(EMPTY_CAP_COLOR, colors.displayUnlit);
  const appearances: Record<PadState, PadAppearance> = {
    empty: { ...empty, caption: 'TAP TO\nRECORD' },
    locked: { ...empty, caption: 'MIC\nLOCKED', icon: 'lock' },
    armed: { ...getColors(ARMED_CAP_COLOR, colors.armed), caption: 'ARMED', isDashed: true },
    recording: { ...getColors(RECORDING_CAP_COLOR, colors.recording), caption: 'REC' },
    playing: { ...getColors(loopColor, loopColor), caption: null },
    overdubbing: {
      ...getColors(RECORDING_CAP_COLOR, colors.recording, loopColor),
      caption: 'OVERDUB',
    },
    muted: { ...inactive, caption: 'MUTED' },
    loading: { ...getColors(loopColor, loopColor), caption: 'LOADING', isDashed: true },
    damaged: { ...inactive, caption: 'AUDIO\nMISSING', icon: 'warning', isDashed: true },
  };
  return appearances[state];
}

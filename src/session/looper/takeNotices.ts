import type { TakeCancelReason } from '../../../modules/audio-engine/src';
import { MAX_LOOP_BARS } from '../../domain/limits';
import type { TakeEndReason } from '../../domain/take';
import { canFeedBack } from '../device/routeRules';
import type { LooperContext } from './looperContext';
import { needsInput } from './recordingChecks';

// The other reasons are the player's own actions, or concern storage, which `takes` reports.
const END_NOTICES: Partial<Record<TakeEndReason, string>> = {
  lengthLimit: `reached ${MAX_LOOP_BARS} bars and closed`,
  streamStopped: 'was interrupted. The take is kept.',
};

const CANCEL_NOTICES: Partial<Record<TakeCancelReason, string>> = {
  noAudio: 'has nothing to keep yet. Play a little longer.',
  busy: 'has to wait for the running take to end',
};

export function showEndNotice(
  { services }: LooperContext,
  trackIndex: number,
  reason: TakeEndReason,
): void {
  const notice = END_NOTICES[reason];
  if (notice) services.showToast(`Loop ${trackIndex + 1} ${notice}`, 'notice');
}

export function showCancelNotice(
  { services }: LooperContext,
  trackIndex: number,
  reason: TakeCancelReason,
): void {
  const notice = CANCEL_NOTICES[reason];
  if (notice) services.showToast(`Loop ${trackIndex + 1} ${notice}`, 'notice');
}

/** A toast rather than a prompt, which would cover the pad that ends the take. */
export function showHeadphoneNoticeOnce(context: LooperContext): void {
  const { device, settings, services } = context;
  const { route } = device.getState();
  const recordsSpeaker = route !== null && canFeedBack(route) && needsInput(context);
  if (!recordsSpeaker || settings.getState().headphoneNoticeShown) return;
  settings.setState({ headphoneNoticeShown: true });
  services.showToast('Headphones keep the click and other loops out of the recording', 'notice');
}

import type { SamplingViews } from '../../../session/sampler/samplingRequest';
import { ExcerptView } from './ExcerptView';
import { RecordingView } from './RecordingView';

/** `color` is the pad's. */
export function createSamplingViews(color: string): SamplingViews {
  return {
    captionColor: color,
    renderRecording: (maxSeconds) => <RecordingView maxSeconds={maxSeconds} color={color} />,
    renderExcerptPicker: (picker) => <ExcerptView picker={picker} color={color} />,
  };
}

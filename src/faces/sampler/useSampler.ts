import { useMemo } from 'react';

import { findPadSource, type Pad, type Project, type SampleSource } from '../../domain/project';
import { useSession } from '../../session/react/hooks';
import { useStoresValue } from '../../session/react/useStoresValue';
import type { ChopPreview } from '../../session/sampler/chopPreview';

export const NO_SOUND_REASON = 'Tap a pad to sample a sound first';

const STATUS_REASONS = {
  loading: 'The sound is still loading',
  failed: "This pad's sound is missing",
  ready: null,
};

/** Renders only when the value changes, so `getValue` must return a stable reference. */
export function useSamplerValue<Value>(
  getValue: (project: Project, selectedPadIndex: number) => Value,
): Value {
  const { projectStore, audioCache, sampler } = useSession();
  const stores = useMemo(
    () => [projectStore, audioCache, sampler.selection, sampler.chopper, sampler.analysis],
    [projectStore, audioCache, sampler],
  );
  return useStoresValue(stores, () =>
    getValue(projectStore.getProject(), sampler.selection.getState().padIndex),
  );
}

export function useSelectedPad<Value>(select: (pad: Pad) => Value): Value {
  return useSamplerValue((project, padIndex) => select(project.pads[padIndex]));
}

export function useSelectedSource<Value>(
  select: (source: SampleSource) => Value,
): Value | undefined {
  return useSamplerValue((project, padIndex) => {
    const source = findPadSource(project, padIndex);
    return source && select(source);
  });
}

/** `select` must return a primitive. */
export function useChopPreview<Value>(select: (preview: ChopPreview | null) => Value): Value {
  const { chopper } = useSession().sampler;
  return useSamplerValue(() => select(chopper.getPreview()));
}

/** Why the controls of the selected pad are disabled; null when it can play. */
export function usePadDisabledReason(): string | null {
  const { audioCache } = useSession();
  return useSamplerValue((project, padIndex) => {
    const source = findPadSource(project, padIndex);
    if (!source) return NO_SOUND_REASON;
    return STATUS_REASONS[audioCache.getState()[source.audioFile.id] ?? 'loading'];
  });
}

/** For plain data that `getValue` builds anew on each call: renders only when its content changes. */
export function useStructuralSamplerValue<Value>(
  getValue: (project: Project, selectedPadIndex: number) => Value,
): Value {
  const json = useSamplerValue((project, padIndex) => JSON.stringify(getValue(project, padIndex)));
  return useMemo(() => JSON.parse(json), [json]);
}

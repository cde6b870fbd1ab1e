import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { applyOpacity, colors, Waveform } from '../../controls';
import { findPadSource } from '../../domain/project';
import { useProject, useSession } from '../../session/react/hooks';
import { getSampleDisplayGain } from '../waveform/displayGain';

type PadThumbnailProps = { padIndex: number; width: number; height: number };

const INK_COLOR = applyOpacity(colors.ink, 0.62);

/** The pad's region, mirrored when it plays in reverse. */
export function PadThumbnail({ padIndex, width, height }: PadThumbnailProps): ReactElement {
  const sourceId = useProject((project) => project.pads[padIndex].sourceId ?? '');
  const sourcePeaks = useStore(useSession().sampler.analysis, (state) => state[sourceId]?.peaks);
  const isReversed = useProject((project) => project.pads[padIndex].settings.isReversed);
  const startFraction = useRegionFraction(padIndex, 'startSample');
  const endFraction = useRegionFraction(padIndex, 'endSample');

  const peaks = useMemo(() => {
    if (!sourcePeaks) return [];
    // Rounding the end down leaves out the peak that holds the next slice's attack.
    const startIndex = Math.floor(startFraction * sourcePeaks.length);
    const endIndex = Math.floor(endFraction * sourcePeaks.length);
    const regionPeaks = sourcePeaks.slice(startIndex, Math.max(startIndex + 1, endIndex));
    const gain = getSampleDisplayGain(regionPeaks);
    return regionPeaks.map((peak) => peak * gain);
  }, [sourcePeaks, startFraction, endFraction]);

  return (
    <View style={isReversed && styles.mirrored}>
      <Waveform peaks={peaks} width={width} height={height} color={INK_COLOR} />
    </View>
  );
}

/** Deferred, because the thumbnail need not keep up with a dragged bracket. */
function useRegionFraction(padIndex: number, edge: 'startSample' | 'endSample'): number {
  return useDeferredValue(
    useProject(
      (project) =>
        project.pads[padIndex][edge] /
        (findPadSource(project, padIndex)?.audioFile.frameCount ?? 1),
    ),
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

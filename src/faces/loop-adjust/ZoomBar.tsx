import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, Text, Touchable } from '../../controls';
import type { Viewport } from '../waveform/viewport';

type ZoomBarProps = { viewport: Viewport; frameCount: number; color: string; onReset: () => void };

export const ZOOM_BAR_HEIGHT = 13;

const MIN_THUMB_FRACTION = 0.02;
const HIT_SLOP = { top: 18, bottom: 13 };

/** Shows where the zoomed part lies in the take. A tap shows the whole take again. */
export function ZoomBar({ viewport, frameCount, color, onReset }: ZoomBarProps): ReactElement {
  const hiddenSampleCount = frameCount - viewport.sampleCount;
  if (hiddenSampleCount <= 0) {
    return (
      <Text variant="displayLabel" aria-hidden style={styles.hint}>
        PINCH OR DOUBLE-TAP TO ZOOM
      </Text>
    );
  }
  const thumbFraction = Math.max(MIN_THUMB_FRACTION, viewport.sampleCount / frameCount);
  const offsetFraction = (viewport.startSample / hiddenSampleCount) * (1 - thumbFraction);
  return (
    <Touchable label="SHOW ALL" hitSlop={HIT_SLOP} onPress={onReset} style={styles.row}>
      <View style={styles.track}>
        <View
          style={[
            styles.thumb,
            {
              left: `${100 * offsetFraction}%`,
              width: `${100 * thumbFraction}%`,
              backgroundColor: color,
            },
          ]}
        />
      </View>
      <Text variant="displayLabel" style={styles.action}>
        SHOW ALL
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: { height: ZOOM_BAR_HEIGHT, textAlign: 'center' },
  row: { height: ZOOM_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 10 },
  track: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.displayUnlit },
  thumb: { height: 4, borderRadius: 2 },
  action: { color: colors.displayText },
});

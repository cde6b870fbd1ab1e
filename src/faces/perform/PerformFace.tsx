import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightTarget, MIN_TOUCH_SIZE, useFaceLayout } from '../../controls';
import { INPUT_METER_HEIGHT, InputMeter } from './InputMeter';
import { LoopPad } from './LoopPad';
import {
  CaptureButton,
  ClickButton,
  LengthButton,
  QuantizeSelector,
  RecordSourceSelector,
} from './RecordControls';
import { DUB_BUTTON_WIDTH, DubButton, TrackFader } from './TrackControls';

const TRACK_ROWS = [
  [0, 1],
  [2, 3],
];
const COLUMN_GAP = 13;
const CONTROL_GAP = 8;
const SELECTOR_HEIGHT = 59;
/** Two rows of faders, the selectors, the buttons, the meter and the least space between them. */
const FIXED_HEIGHT = 3 * MIN_TOUCH_SIZE + SELECTOR_HEIGHT + INPUT_METER_HEIGHT + 32;

export function PerformFace(): ReactElement {
  const { width, height, isShort } = useFaceLayout();
  const columnWidth = (width - COLUMN_GAP) / 2;
  const padSize = Math.floor(Math.min(columnWidth, (height - FIXED_HEIGHT) / 2));
  const faderLength = columnWidth - CONTROL_GAP - DUB_BUTTON_WIDTH;
  return (
    <View style={styles.face}>
      {TRACK_ROWS.map((trackIndexes) => (
        <View key={trackIndexes[0]} style={styles.columns}>
          {trackIndexes.map((trackIndex) => (
            <View key={trackIndex} style={[styles.track, { gap: isShort ? 0 : 7 }]}>
              <HighlightTarget name={`perform.loop${trackIndex + 1}`}>
                <LoopPad trackIndex={trackIndex} size={padSize} />
              </HighlightTarget>
              <View style={styles.controls}>
                <TrackFader trackIndex={trackIndex} length={faderLength} />
                <DubButton trackIndex={trackIndex} />
              </View>
            </View>
          ))}
        </View>
      ))}
      <View style={styles.columns}>
        <QuantizeSelector />
        <RecordSourceSelector />
      </View>
      <View style={styles.controls}>
        <LengthButton />
        <ClickButton />
        <CaptureButton />
      </View>
      <InputMeter />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'space-between' },
  columns: { flexDirection: 'row', gap: COLUMN_GAP },
  track: { flex: 1, alignItems: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: CONTROL_GAP },
});

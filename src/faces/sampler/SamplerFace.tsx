import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFaceLayout } from '../../controls';
import { ChopRow } from './ChopRow';
import { SampleDisplay } from './display/SampleDisplay';
import { PadGrid } from './PadGrid';
import { EnvelopeRow, ToneRow } from './PadKnobs';
import { getSamplerLayout } from './samplerLayout';
import { SwitchRow } from './SwitchRow';

export function SamplerFace(): ReactElement {
  const faceLayout = useFaceLayout();
  const { displayHeight, chopRowHeight, knobSize, padWidth, padHeight } =
    getSamplerLayout(faceLayout);
  return (
    <View style={styles.face}>
      <SampleDisplay width={faceLayout.width} height={displayHeight} />
      <ChopRow height={chopRowHeight} />
      <ToneRow knobSize={knobSize} />
      <EnvelopeRow knobSize={knobSize} />
      <SwitchRow />
      <PadGrid padWidth={padWidth} padHeight={padHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'space-between' },
});

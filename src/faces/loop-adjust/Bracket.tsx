import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE } from '../../controls';
import type { BracketName } from '../../domain/trim';

const LINE_WIDTH = 3;
const SERIF_WIDTH = 12;

/** The drawing of a region's edge, centered in a `PositionSlider`. */
export function Bracket({ name }: { name: BracketName }): ReactElement {
  return (
    <>
      <View style={[styles.line, styles[name]]} />
      <View style={styles.handle}>
        <View style={styles.grip} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SERIF_WIDTH,
    borderColor: '#ffffff',
    borderTopWidth: LINE_WIDTH,
    borderBottomWidth: LINE_WIDTH,
    borderRadius: 1.5,
  },
  start: { left: (MIN_TOUCH_SIZE - LINE_WIDTH) / 2, borderLeftWidth: LINE_WIDTH },
  end: { right: (MIN_TOUCH_SIZE - LINE_WIDTH) / 2, borderRightWidth: LINE_WIDTH },
  handle: {
    width: 18,
    height: 40,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#ffffff',
    boxShadow: '0 1px 4px #000000aa',
  },
  grip: {
    width: 7,
    height: '40%',
    borderColor: colors.display,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
  },
});

import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  colors,
  createFillPaint,
  createRadialShader,
  getDiscTexture,
  TextureFill,
  type Texture,
} from '../../controls';
import { getBodyLayout, type BodyLayout, type Size } from '../bodyLayout';

function getBackdropTexture(): Texture {
  return getDiscTexture('backdrop', 96, (canvas) => {
    const stops = { colors: ['#2a2622', '#0d0c0b'] };
    const paint = createFillPaint(createRadialShader({ x: 0, y: -0.2 }, 1.5, stops));
    paint.setDither(true);
    canvas.drawPaint(paint);
  });
}

type StageProps = {
  /** `boxBottom` is the window coordinate of the box's lower edge. */
  children: (layout: BodyLayout, boxBottom: number) => ReactNode;
};

/** The dark surroundings, with the box sized and centered inside the safe area. */
export function Stage({ children }: StageProps): ReactElement {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const stageSize = measuredSize ?? windowSize;
  const width = stageSize.width - insets.left - insets.right;
  const height = stageSize.height - insets.top - insets.bottom;
  const layout = useMemo(() => getBodyLayout({ width, height }), [width, height]);
  const boxFrame = {
    left: insets.left + (width - layout.width) / 2,
    top: insets.top + (height - layout.height) / 2,
    width: layout.width,
    height: layout.height,
    transform: [{ scale: layout.scale }],
  };
  return (
    <View style={styles.stage} onLayout={(event) => setMeasuredSize(event.nativeEvent.layout)}>
      <TextureFill texture={getBackdropTexture()} />
      <View style={[styles.box, boxFrame]}>
        {children(layout, insets.top + (height + layout.height * layout.scale) / 2)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.backdrop },
  box: { position: 'absolute' },
});

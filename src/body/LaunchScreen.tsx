import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { colors } from '../controls';

/** Matches the splash screen's `imageWidth` in app.config.ts. */
const ICON_SIZE = 140;
const SPINNER_DELAY_MS = 800;

/** Continues the system's splash screen, and adds a spinner when a large project takes longer. */
export function LaunchScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <Image
        aria-hidden
        source={require('../../assets/splash.png')}
        fadeDuration={0}
        style={styles.icon}
      />
      <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.spinner}>
        <ActivityIndicator aria-label="Opening your project" color={colors.engraving} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  icon: { width: ICON_SIZE, height: ICON_SIZE },
  spinner: { position: 'absolute', top: '50%', marginTop: ICON_SIZE / 2 + 32 },
});

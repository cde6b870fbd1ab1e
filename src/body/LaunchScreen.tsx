import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../controls';

export function LaunchScreen(): ReactElement {
  return <View accessible role="progressbar" aria-label="Starting" style={styles.screen} />;
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
});

import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { DMMono_400Regular } from '@expo-google-fonts/dm-mono/400Regular';
import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors, ControlHostContext, fonts } from '../controls';
import { useSession } from '../session/react/hooks';
import { createControlHost } from './createControlHost';
import { LaunchScreen } from './LaunchScreen';

const FONT_FILES = {
  [fonts.medium]: Barlow_500Medium,
  [fonts.semiBold]: Barlow_600SemiBold,
  [fonts.bold]: Barlow_700Bold,
  [fonts.mono]: DMMono_400Regular,
  [fonts.monoMedium]: DMMono_500Medium,
};

/** Provides what every control needs: the fonts, the gesture root and the control host. */
export function Shell({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const host = useMemo(() => createControlHost(session), [session]);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ControlHostContext value={host}>
        {areFontsLoaded || fontError ? children : <LaunchScreen />}
      </ControlHostContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.backdrop } });

import { Redirect, router, useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls';
import { useSession } from '../session/react/hooks';
import { TutorialCard } from './TutorialCard';

export function WelcomeScreen(): ReactElement {
  const { tutorial } = useSession();
  const navigation = useNavigation();

  // Android's back button closes the modal, which counts as skipping.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const isSkipped = tutorial.getState().stage === 'welcome' && navigation.canGoBack();
        if (isSkipped) void tutorial.finishTutorial();
      }),
    [navigation, tutorial],
  );

  // The route was opened by its link, with no box beneath it.
  if (!router.canGoBack()) return <Redirect href="/" />;
  return (
    <View style={styles.scrim}>
      <TutorialCard
        position="bottom"
        caption="POCKET MUSIC SAMPLER"
        title="One box, six faces"
        message="A looper, a sampler and a drum machine. Take a one-minute tour in a practice project, which is cleared when you finish."
      >
        <Button
          label="SHOW ME AROUND"
          variant="accent"
          onPress={tutorial.startSteps}
          style={styles.startButton}
        />
      </TutorialCard>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: '#0d0b0866' },
  startButton: { flex: 1 },
});

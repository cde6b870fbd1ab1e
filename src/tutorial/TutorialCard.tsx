import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../body/useAnnouncement';
import { Button, colors, Display, Text } from '../controls';
import { useSession } from '../session/react/hooks';

type TutorialCardProps = {
  position: 'top' | 'bottom';
  caption: string;
  title: string;
  message: string;
  /** Shown at the end of the caption's line. */
  indicator?: ReactNode;
  /** The buttons that follow SKIP. */
  children: ReactNode;
};

const SCREEN_MARGIN = 12;

export function TutorialCard(props: TutorialCardProps): ReactElement {
  const { position, caption, title, message } = props;
  const { tutorial } = useSession();
  const inset = useSafeAreaInsets()[position];
  useAnnouncement(`${title}. ${message}`);
  return (
    <View style={[styles.anchor, { [position]: inset + SCREEN_MARGIN }]}>
      <View role="dialog" aria-label="Tutorial" style={styles.card}>
        <Display style={styles.display}>
          <View style={styles.captionRow}>
            <Text variant="displayLabel" style={styles.caption}>
              {caption}
            </Text>
            {props.indicator}
          </View>
          <Text variant="displayTitle" role="heading">
            {title}
          </Text>
          <Text variant="displayBody">{message}</Text>
        </Display>
        <View style={styles.buttons}>
          <Button
            label="Skip tutorial"
            text="SKIP"
            variant="dark"
            onPress={tutorial.finishTutorial}
            style={styles.skipButton}
          />
          {props.children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 420,
    padding: 11,
    paddingBottom: 14,
    gap: 11,
    borderRadius: 14,
    backgroundColor: colors.panel,
    boxShadow: 'inset 0 1px 0 #ffffff, 0 0 0 1px #00000088, 0 8px 28px #000000',
  },
  display: { paddingHorizontal: 12, paddingVertical: 10, gap: 3 },
  captionRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  caption: { color: colors.armed },
  buttons: { flexDirection: 'row', gap: 8 },
  skipButton: { width: 76 },
});

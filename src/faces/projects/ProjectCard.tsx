import { memo, use, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  Button,
  colors,
  FocusableContext,
  fonts,
  getGradientTexture,
  Led,
  palette,
  Text,
  TextureFill,
} from '../../controls';
import type { ProjectSummary } from '../../domain/projectSummary';
import { useSession } from '../../session/react/hooks';
import { ProjectThumbnail } from './ProjectThumbnail';

type ProjectCardProps = {
  summary: ProjectSummary;
  dateText: string;
  height: number;
  isOpen: boolean;
  isSelected: boolean;
};

const CARD_RADIUS = 6;
const CARD_GRADIENT = { colors: ['#fffdf6', '#efe9da'] };
const OPEN_BUTTON_WIDTH = 48;
const TRAILING_MARGIN = 10;
/** A longer name is set smaller, on up to two lines. */
const MAX_LARGE_NAME_LENGTH = 17;

export const ProjectCard = memo(function ProjectCard(props: ProjectCardProps): ReactElement {
  const { summary, dateText, height, isOpen, isSelected } = props;
  const { library } = useSession();
  const isFocusable = use(FocusableContext);
  const tempoText = summary.bpm === null ? 'Damaged' : `${summary.bpm} BPM`;
  const hasOpenButton = isSelected && !isOpen;
  const isNameLong = summary.name.length > MAX_LARGE_NAME_LENGTH;

  return (
    <View style={[styles.card, { height }]}>
      <Pressable
        role="button"
        aria-label={`${summary.name}, ${tempoText}, ${dateText}${isOpen ? ', open now' : ''}`}
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        tabIndex={isFocusable ? 0 : -1}
        onPress={() => library.selectProject(summary.id)}
        style={({ pressed }) => [styles.surface, pressed && styles.pressedSurface]}
      >
        <TextureFill texture={getGradientTexture(CARD_GRADIENT)} />
        <View style={{ backgroundColor: palette[summary.colorIndex] }}>
          <ProjectThumbnail thumbnail={summary.thumbnail} size={height} />
        </View>
        <View style={[styles.text, hasOpenButton && styles.textBesideButton]}>
          <Text
            variant="name"
            numberOfLines={isNameLong ? 2 : 1}
            style={[styles.name, isNameLong && styles.longName]}
          >
            {summary.name}
          </Text>
          <Text variant="value" numberOfLines={1} style={styles.details}>
            {tempoText} · {dateText}
          </Text>
        </View>
        {isOpen && (
          <View style={styles.led}>
            <Led light size={8} />
          </View>
        )}
      </Pressable>
      {isSelected && <View style={styles.selectionRing} />}
      {hasOpenButton && (
        <View style={styles.openButton}>
          <Button
            label="OPEN"
            variant="dark"
            isCompact
            onPress={() => library.openProject(summary.id)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, boxShadow: '0 2px 3px #000000aa', justifyContent: 'center' },
  surface: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
    backgroundColor: CARD_GRADIENT.colors[1],
  },
  pressedSurface: { opacity: 0.82 },
  text: { flex: 1, marginLeft: 11, marginRight: 8, gap: 1 },
  textBesideButton: { marginRight: OPEN_BUTTON_WIDTH + TRAILING_MARGIN + 4 },
  name: { fontSize: 17, lineHeight: 21, letterSpacing: 0, textAlign: 'left' },
  longName: { fontSize: 14, lineHeight: 17 },
  details: { fontFamily: fonts.mono, color: colors.textSecondary },
  led: { marginRight: 12 },
  selectionRing: {
    position: 'absolute',
    inset: -3,
    borderRadius: CARD_RADIUS + 3,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  openButton: {
    position: 'absolute',
    right: TRAILING_MARGIN,
    width: OPEN_BUTTON_WIDTH,
    paddingBottom: 3,
  },
});

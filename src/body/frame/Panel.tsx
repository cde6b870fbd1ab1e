import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getGradientTexture, Icon, Screw, Text, TextureFill } from '../../controls';
import { HEADER_HEIGHT, PANEL_RADIUS, type BodyLayout } from '../bodyLayout';

const ENAMEL_GRADIENT = { colors: ['#f3eee2', colors.panel, '#dfd8c8'], positions: [0, 0.45, 1] };

const WARNING_COLOR = '#a82a10';

type PanelProps = {
  layout: BodyLayout;
  title: string;
  subtitle?: string;
  /** Replaces the subtitle. */
  warning?: string;
  children: ReactNode;
};

/** The enamel plate inside the wooden frame, with its header. */
export function Panel({ layout, title, subtitle, warning, children }: PanelProps): ReactElement {
  const { frameX, frameY, panelPadding } = layout;
  return (
    <View style={[styles.panel, { top: frameY, bottom: frameY, left: frameX, right: frameX }]}>
      <TextureFill texture={getGradientTexture(ENAMEL_GRADIENT, 0.1)} borderRadius={PANEL_RADIUS} />
      <View style={styles.recess} />
      <View
        style={[
          styles.header,
          {
            marginTop: panelPadding - 1,
            marginHorizontal: panelPadding,
            marginBottom: layout.headerGap,
          },
        ]}
      >
        <Screw />
        <Text variant="title" role="heading">
          {title}
        </Text>
        <View style={styles.status}>
          {warning ? <Icon name="warning" size={13} color={WARNING_COLOR} /> : null}
          <Text
            variant="label"
            numberOfLines={1}
            style={[styles.subtitle, warning ? styles.warning : null]}
          >
            {warning ?? subtitle}
          </Text>
        </View>
        <Screw />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    borderRadius: PANEL_RADIUS,
    backgroundColor: colors.panel,
    boxShadow: '0 0 0 1.5px #1c0f06, 0 1px 0 2px #ffdcae30',
  },
  recess: {
    position: 'absolute',
    inset: 0,
    borderRadius: PANEL_RADIUS,
    boxShadow: 'inset 0 3px 6px #3a200f55, inset 0 -1px 0 #ffffff88',
  },
  header: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 8 },
  status: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: 5 },
  subtitle: { flexShrink: 1, textTransform: 'uppercase' },
  warning: { color: WARNING_COLOR },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors } from './theme';

/** A section heading followed by a hairline. */
export function SectionRule({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="label" role="heading">
        {title}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rule: { flex: 1, height: 1, backgroundColor: colors.rule },
});

import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View, type KeyboardTypeOptions } from 'react-native';

import { colors, fonts, MIN_TOUCH_SIZE, Text } from '../../controls';
import type { PromptField } from '../../session/prompts';

type PromptTextFieldProps = {
  field: PromptField;
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

const KEYBOARD_TYPES: Record<PromptField['keyboard'], KeyboardTypeOptions> = {
  text: 'default',
  decimal: 'decimal-pad',
  // The numeric pad of iOS has no minus key.
  signedDecimal: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
};

const ERROR_COLOR = '#ff8a75';

export function PromptTextField(props: PromptTextFieldProps): ReactElement {
  const { field, error } = props;
  return (
    <View style={styles.field}>
      <View style={[styles.box, error !== null && styles.invalidBox]}>
        <TextInput
          aria-label={field.label}
          value={props.text}
          onChangeText={props.onChangeText}
          onSubmitEditing={props.onSubmit}
          submitBehavior="submit"
          returnKeyType="done"
          keyboardType={KEYBOARD_TYPES[field.keyboard]}
          keyboardAppearance="dark"
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          maxFontSizeMultiplier={1.3}
          selectionColor={colors.accent}
          style={[styles.input, field.keyboard !== 'text' && styles.numberInput]}
        />
        <Text variant="displayLabel" aria-hidden style={styles.label}>
          {field.label}
        </Text>
      </View>
      {error !== null && (
        <Text variant="displayBody" role="alert" aria-live="polite" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: '#7a7366',
    backgroundColor: '#000000',
  },
  invalidBox: { borderColor: ERROR_COLOR },
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE - 2,
    paddingVertical: 0,
    paddingHorizontal: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fonts.semiBold,
    fontSize: 18,
    color: colors.displayText,
  },
  numberInput: { fontFamily: fonts.monoMedium, fontSize: 20 },
  label: { paddingRight: 10, textTransform: 'uppercase' },
  error: { color: ERROR_COLOR },
});

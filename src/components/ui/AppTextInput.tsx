import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, TOUCH_TARGET_SIZE, typography } from '@/src/theme';

/** iOS draws the highlight translucent. Android draws it opaque, so it must contrast with text. */
const SELECTION_COLOR = Platform.OS === 'android' ? colors.accentBorder : colors.accent;

export function AppTextInput({ style, onChangeText, ...inputProps }: TextInputProps): ReactElement {
  return (
    <TextInput
      {...inputProps}
      // A NUL character is invisible in pasted text, and the server rejects it.
      onChangeText={(text) => onChangeText?.(text.replaceAll('\0', ''))}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName } from '@/src/theme';

const LARGE_FONT_SIZE = 20;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  const { lineHeight, ...font } = typography[variant];
  return (
    <Text
      // Headings start large, so they grow less with the system's text size.
      maxFontSizeMultiplier={font.fontSize >= LARGE_FONT_SIZE ? 1.5 : 2}
      {...textProps}
      style={[
        styles.text,
        font,
        // With a fixed line height, iOS can shrink text that fits to 4 pt.
        !textProps.adjustsFontSizeToFit && { lineHeight },
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

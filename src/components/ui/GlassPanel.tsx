import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius } from '@/src/theme';

/** A surface that floats over content. Android has no blur, so the tint alone must be enough. */
export function GlassPanel({ children, style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.panel, style]}>
      <BlurView intensity={40} tint="dark" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tint: { backgroundColor: colors.glass },
});

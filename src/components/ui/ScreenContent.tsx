import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { spacing } from '@/src/theme';

interface Props extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen. Its end clears the tab bar and the home indicator. */
export function ScreenContent(props: Props): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg;
  return <ScrollView {...props} contentContainerStyle={[styles.content, { paddingBottom }]} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});

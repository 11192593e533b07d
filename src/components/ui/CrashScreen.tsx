import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/src/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View style={styles.screen}>
      <EmptyState
        title="Something went wrong"
        message="Your drafts, photos and credits are still saved."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: spacing.lg, backgroundColor: colors.page },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  children?: ReactNode;
}

export function TabHeader({ title, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

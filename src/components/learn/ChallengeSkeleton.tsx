import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '@/src/theme';
import { Skeleton } from '../ui/Skeleton';

const OPTION_COUNT = 4;

export function ChallengeSkeleton(): ReactElement {
  return (
    <View accessible aria-label="Loading the question" aria-busy style={styles.skeleton}>
      <Skeleton height={220} borderRadius={radius.md} />
      <Skeleton height={28} />
      <Skeleton width="70%" height={26} />
      {Array.from({ length: OPTION_COUNT }, (_, index) => (
        <Skeleton key={index} height={50} borderRadius={radius.md} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});

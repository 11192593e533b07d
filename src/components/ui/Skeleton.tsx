import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { getTint, radius } from '@/src/theme';

interface Props {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  borderRadius = radius.sm,
}: Props): ReactElement {
  return <View aria-hidden style={[styles.skeleton, { height, width, borderRadius }]} />;
}

const styles = StyleSheet.create({
  skeleton: { backgroundColor: getTint('textSecondary') },
});

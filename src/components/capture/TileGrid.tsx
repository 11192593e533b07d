import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';

interface Props {
  children: ReactNode;
}

/** Four columns that fill the width. */
export function TileGrid({ children }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => tile && <View style={styles.cell}>{tile}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Just under a quarter, so that rounding cannot wrap the fourth cell.
  cell: { width: '24.99%', padding: spacing.xs },
});

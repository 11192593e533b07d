import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/src/theme';
import { Button } from '../ui/Button';

interface Props {
  primary: ComponentProps<typeof Button>;
  secondary?: ComponentProps<typeof Button>;
}

/** The buttons share a row, and stack when large text makes them too wide for it. */
export function ActionRow({ primary, secondary }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {secondary && <Button {...secondary} variant="secondary" style={styles.secondary} />}
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 8 },
});

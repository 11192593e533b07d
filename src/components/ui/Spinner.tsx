import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/src/theme';

interface Props {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The label is on a wrapper, because ActivityIndicator ignores aria-label on iOS and Android. */
export function Spinner({ label, style }: Props): ReactElement {
  return (
    <View accessible aria-busy aria-label={label}>
      <ActivityIndicator color={colors.accent} style={style} />
    </View>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { BADGE_DIAMETER } from '@/src/lib/investigations/marks';
import { colors, fonts, getCircleStyle } from '@/src/theme';
import { AppText } from '../ui/AppText';

interface Props {
  number: number;
  style?: StyleProp<ViewStyle>;
}

/** The number of an observation. Its size is fixed, because the layout of marks depends on it. */
export function NumberBadge({ number, style }: Props): ReactElement {
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="footnoteStrong"
        color="onAccent"
        allowFontScaling={false}
        style={styles.number}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...getCircleStyle(BADGE_DIAMETER),
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.observation,
  },
  number: { fontFamily: fonts.semibold },
});

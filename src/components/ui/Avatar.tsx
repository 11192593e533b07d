import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatInitials } from '@/src/lib/formatting';
import { colors, getCircleStyle, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from './AppText';

interface Props {
  displayName: string;
  isLarge?: boolean;
}

export function Avatar({ displayName, isLarge }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <AppText variant={isLarge ? 'title' : 'bodyStrong'} color="accent" allowFontScaling={false}>
        {formatInitials(displayName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    ...getCircleStyle(TOUCH_TARGET_SIZE),
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  large: { width: 84, height: 84, borderColor: colors.accent },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getCircleStyle, spacing, type ColorName } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  color?: ColorName;
  title: string;
  description: string;
}

export function FeatureRow({ icon, color = 'accent', title, description }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.iconCircle}>
        <Icon name={icon} color={color} />
      </View>
      <View accessible style={styles.texts}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  iconCircle: {
    ...getCircleStyle(44),
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  texts: { flex: 1, justifyContent: 'center' },
});

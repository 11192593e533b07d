import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE, type ColorName } from '@/src/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

interface Props {
  title: string;
  icon?: IconName;
  color?: ColorName;
  caption?: string;
  action?: { label: string; onPress: () => void; isDisabled?: boolean };
  children?: ReactNode;
}

/** A labelled part of a screen. */
export function Section({
  title,
  icon,
  color = 'textMuted',
  caption,
  action,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.title}>
          {icon && <Icon name={icon} size={18} color={color} />}
          <AppText role="heading" variant="overline" color={color}>
            {title}
          </AppText>
        </View>
        {caption !== undefined && (
          <AppText variant="caption" color="textMuted" style={styles.caption}>
            {caption}
          </AppText>
        )}
        {action && <TextButton {...action} style={styles.action} />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs },
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { marginLeft: 'auto' },
  action: { justifyContent: 'flex-end' },
  content: { gap: spacing.md },
});

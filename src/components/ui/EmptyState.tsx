import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCircleStyle, getTint, spacing, type ColorName } from '@/src/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';

interface Props {
  /** The logo is shown when there is no icon. */
  icon?: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** What the user can do next. */
  children?: ReactNode;
}

/** A card for an empty, failed or waiting state. */
export function EmptyState({
  icon,
  color = 'accent',
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {icon ? (
          <View style={[styles.iconCircle, { backgroundColor: getTint(color) }]}>
            <Icon name={icon} size={26} color={color} />
          </View>
        ) : (
          <Logo size={84} />
        )}
        <AppText role="heading" variant="subheading" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  iconCircle: getCircleStyle(56),
});

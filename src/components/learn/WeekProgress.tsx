import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WeekDay } from '@/src/lib/challenges/week';
import { colors, getCircleStyle, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

interface Props {
  days: WeekDay[];
}

export function WeekProgress({ days }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {days.map(({ name, isToday, isCompleted }) => (
        <View
          key={name}
          accessible
          aria-label={`${name}${isToday ? ', today' : ''}, ${isCompleted ? 'done' : 'not done'}`}
          style={styles.day}
        >
          <AppText variant="caption" color={isToday ? 'text' : 'textMuted'}>
            {name[0]}
          </AppText>
          <View style={[styles.marker, isToday && styles.today, isCompleted && styles.completed]}>
            {isCompleted && <Icon name="checkmark" size={18} color="onAccent" />}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: spacing.md,
  },
  day: { alignItems: 'center', gap: spacing.xs },
  marker: {
    ...getCircleStyle(32),
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  today: { borderColor: colors.accent },
  completed: { borderColor: colors.accent, backgroundColor: colors.accent },
});

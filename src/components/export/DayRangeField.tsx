import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/src/context/ServicesContext';
import { formatDayRange, type DayRange } from '@/src/lib/fieldbook/days';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const RANGE_ENDS = [
  { key: 'firstDay', label: 'From' },
  { key: 'lastDay', label: 'To' },
] as const;

interface Props {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

export function DayRangeField({ range, onChange }: Props): ReactElement {
  const { DateTimeField } = useServices();
  const [isExpanded, setIsExpanded] = useState(false);

  /** An end that passes the other one takes it along. */
  function changeDay(key: keyof DayRange, day: string): void {
    const newRange = { ...range, [key]: day };
    onChange(newRange.firstDay <= newRange.lastDay ? newRange : { firstDay: day, lastDay: day });
  }

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={`Dates: ${formatDayRange(range)}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Icon name="calendar-outline" color="textMuted" />
        <AppText style={styles.label}>{formatDayRange(range)}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
      </Touchable>
      {isExpanded &&
        RANGE_ENDS.map(({ key, label }) => (
          <View key={key} style={[styles.row, styles.dateRow]}>
            <AppText color="textSecondary" style={styles.label}>
              {label}
            </AppText>
            <DateTimeField
              mode="date"
              label={label}
              value={range[key]}
              onChange={(day) => changeDay(key, day)}
            />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
  },
  dateRow: { paddingVertical: 6, borderTopWidth: 1, borderColor: colors.border },
  label: { flex: 1 },
});

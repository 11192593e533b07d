import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { colors, radius, spacing, TOUCH_TARGET_SIZE, typography } from '@/src/theme';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  /** The accessible name. */
  label: string;
  /** "2027-01-05" or "09:00", which belong to no time zone. */
  value: string;
  onChange: (value: string) => void;
}

/** The system's picker: a compact control on iOS, and a button that opens a dialog on Android. */
export function SystemDateTimeField({
  mode,
  label,
  value,
  onChange,
}: DateTimeFieldProps): ReactElement {
  // The unused half of the date is one at which no time zone changes its offset.
  const date = dayjs(mode === 'date' ? `${value}T12:00` : `2001-01-10T${value}`);
  const pickerProps = {
    mode,
    value: date.toDate(),
    onValueChange: (_event: unknown, selectedDate: Date) =>
      onChange(dayjs(selectedDate).format(VALUE_FORMATS[mode])),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        themeVariant="dark"
        accentColor={colors.accent}
      />
    );
  }
  const text = mode === 'date' ? date.format('D MMM YYYY') : value;
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      android_ripple={{ color: colors.borderStrong }}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      style={styles.button}
    >
      <Text style={styles.text}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  text: { ...typography.bodyStrong, color: colors.text },
});

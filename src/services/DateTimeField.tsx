import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs, { extend } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { colors, radius, spacing, TOUCH_TARGET_SIZE, typography } from '@/src/theme';

extend(utc);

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
  // Hermes and the system disagree about the past offsets of a time zone, so both use UTC.
  const date = dayjs.utc(mode === 'date' ? value : `2001-01-01T${value}`);
  const pickerProps = {
    mode,
    value: date.toDate(),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, selectedDate: Date) =>
      onChange(dayjs.utc(selectedDate).format(VALUE_FORMATS[mode])),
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
      <Text maxFontSizeMultiplier={2} style={styles.text}>
        {text}
      </Text>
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

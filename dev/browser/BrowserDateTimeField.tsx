import type { CSSProperties, ReactElement } from 'react';
import type { DateTimeFieldProps } from '@/src/services/DateTimeField';
import { colors, fonts, radius, spacing, TOUCH_TARGET_SIZE, typography } from '@/src/theme';

const INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  height: TOUCH_TARGET_SIZE,
  paddingInline: spacing.sm,
  borderRadius: radius.sm,
  border: `1px solid ${colors.borderStrong}`,
  background: colors.input,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.medium,
  fontSize: typography.body.fontSize,
};

export function BrowserDateTimeField({
  mode,
  label,
  value,
  onChange,
}: DateTimeFieldProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      // Unlike a phone's picker, the input can be empty.
      onChange={({ target }) => onChange(target.value || value)}
      style={INPUT_STYLE}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { countCharacters } from '@/src/lib/textLimits';
import { colors, radius, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

interface Props extends Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'autoFocus' | 'editable' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Shown in a counter. Longer text is kept, so that a paste is never cut short. */
  characterLimit?: number | null;
  errorMessage?: string;
  /** Makes a multiline field start one line high. It grows with its text. */
  isCompact?: boolean;
}

export function TextField({
  label,
  value,
  onChangeText,
  characterLimit,
  errorMessage,
  isCompact,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
        <AppTextInput
          {...inputProps}
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isCompact && styles.compact,
          ]}
        />
        {typeof characterLimit === 'number' && value !== '' && (
          <AppText variant="mono" color={hasError ? 'error' : 'textMuted'} style={styles.counter}>
            {countCharacters(value).toLocaleString('en')} / {characterLimit.toLocaleString('en')}
          </AppText>
        )}
      </View>
      {hasError && (
        <AppText role="alert" variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: { paddingHorizontal: 14, paddingVertical: spacing.md },
  multiline: { minHeight: 68, maxHeight: 180, textAlignVertical: 'top' },
  compact: { minHeight: TOUCH_TARGET_SIZE, maxHeight: 124 },
  counter: { alignSelf: 'flex-end', paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

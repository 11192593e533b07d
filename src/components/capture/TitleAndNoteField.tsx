import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { findTextErrors, type Draft } from '@/src/lib/drafts/draft';
import { colors, fonts, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { Divider } from '../ui/Divider';

interface Props {
  draft: Draft;
  onChange: (fields: Partial<Draft>) => void;
}

function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="caption" color="error" style={styles.error}>
      {message}
    </AppText>
  );
}

export function TitleAndNoteField({ draft, onChange }: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const errors = findTextErrors(draft);
  const hasError = Boolean(errors.title ?? errors.note);
  const focusHandlers = { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) };
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      <AppTextInput
        {...focusHandlers}
        aria-label="Title"
        placeholder="Title (optional)"
        returnKeyType="done"
        value={draft.title}
        onChangeText={(title) => onChange({ title })}
        style={styles.title}
      />
      <FieldError message={errors.title} />
      <Divider />
      <AppTextInput
        {...focusHandlers}
        multiline
        aria-label="Note"
        placeholder="Note or question (optional)"
        value={draft.note}
        onChangeText={(note) => onChange({ note })}
        style={styles.note}
      />
      <FieldError message={errors.note} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  title: { fontFamily: fonts.semibold, paddingHorizontal: 0 },
  note: {
    maxHeight: 180,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    textAlignVertical: 'top',
  },
  error: { paddingBottom: spacing.sm },
});

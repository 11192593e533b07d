import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { getErrorCode } from '@/src/lib/appError';
import { describeError } from '@/src/lib/errorMessages';
import { findTextError } from '@/src/lib/textLimits';
import { spacing } from '@/src/theme';
import { Button } from './Button';
import { Chip } from './Chip';
import { ConflictNotice } from './ConflictNotice';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { TextField } from './TextField';
import { useDiscardGuard } from './useDiscardGuard';

interface Props {
  title: string;
  message?: string;
  label: string;
  schema: z.ZodString;
  /** The saved text. Keep it current while the dialog is open: a conflict shows it. */
  initialText?: string;
  /** Offered as chips that fill the field. With any, the keyboard stays closed at first. */
  suggestions?: string[];
  isMultiline?: boolean;
  saveLabel?: string;
  /**
   * Receives the trimmed text, and the saved text that the user knows it replaces. The dialog closes
   * when this resolves, and keeps the text otherwise.
   */
  onSave: (text: string, expectedText: string) => Promise<void>;
  onClose: () => void;
}

export function TextEntryDialog({
  title,
  message,
  label,
  schema,
  initialText = '',
  suggestions = [],
  isMultiline,
  saveLabel = 'Save',
  onSave,
  onClose,
}: Props): ReactElement {
  const [textAtOpening] = useState(initialText);
  const [hasConflict, setHasConflict] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: initialText },
  });
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: { validate: (text) => findTextError(text, schema) },
  });
  const { isDirty, isSubmitting, errors } = formState;
  const { requestClose, discardDialog } = useDiscardGuard(isDirty, onClose);

  const saveText = handleSubmit(({ text }) =>
    onSave(text.trim(), hasConflict ? initialText : textAtOpening).then(onClose, (error) => {
      if (getErrorCode(error) === 'edit_conflict') setHasConflict(true);
      else setError('root', { message: describeError(error) });
    }),
  );

  if (discardDialog) return discardDialog;
  return (
    <Dialog title={title} message={message} onClose={() => !isSubmitting && requestClose()}>
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === field.value}
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </View>
      )}
      <TextField
        autoFocus={suggestions.length === 0}
        label={label}
        placeholder={label}
        multiline={isMultiline}
        value={field.value}
        characterLimit={schema.maxLength}
        errorMessage={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={isMultiline || isSubmitting ? undefined : () => saveText()}
      />
      {hasConflict && <ConflictNotice savedText={initialText} />}
      {errors.root?.message !== undefined && <Notice tone="error" message={errors.root.message} />}
      <Button
        label={hasConflict ? 'Replace with mine' : saveLabel}
        isBusy={isSubmitting}
        onPress={saveText}
      />
      <Button label="Cancel" variant="secondary" isDisabled={isSubmitting} onPress={requestClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

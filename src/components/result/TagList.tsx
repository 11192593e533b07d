import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { zTag } from '@/src/lib/api/generated/zod.gen';
import { getErrorCode } from '@/src/lib/appError';
import { useIsOnline } from '@/src/lib/queryClient';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ErrorNotice } from '../ui/ErrorNotice';
import { TextEntryDialog } from '../ui/TextEntryDialog';

const TAG_LIMIT = 20;

interface Props {
  record: Investigation;
}

export function TagList({ record }: Props): ReactElement {
  const { tags } = record;
  const { addTag, removeTag } = useRecordActions(record.id);
  const [isAdding, setIsAdding] = useState(false);
  const removal = useMutation({ mutationFn: removeTag });
  const isOnline = useIsOnline();
  const isDisabled = !isOnline || removal.isPending;

  return (
    <>
      <View style={styles.tags}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={`Remove tag ${tag}`}
            trailingIcon={isOnline ? 'close' : undefined}
            isDisabled={isDisabled}
            onPress={() => removal.mutate(tag)}
          />
        ))}
        {tags.length < TAG_LIMIT && (
          <Chip
            label="Tag"
            accessibilityLabel="Add a tag"
            icon="add"
            isDisabled={isDisabled}
            onPress={() => setIsAdding(true)}
            style={!isOnline && styles.disabled}
          />
        )}
      </View>
      {tags.length >= TAG_LIMIT && (
        <AppText variant="caption" color="textMuted">
          An investigation holds up to {TAG_LIMIT} tags.
        </AppText>
      )}
      {removal.error && <ErrorNotice errorCode={getErrorCode(removal.error)} />}
      {isAdding && (
        <TextEntryDialog
          title="Add a tag"
          label="Tag"
          schema={zTag}
          onSave={addTag}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  disabled: { opacity: 0.5 },
});

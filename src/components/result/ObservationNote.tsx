import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import type { UserObservation } from '@/src/lib/api/generated/types.gen';
import { formatDateTime } from '@/src/lib/formatting';
import { useIsOnline } from '@/src/lib/queryClient';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

interface Props {
  recordId: string;
  observation: UserObservation;
  onEdit: () => void;
}

export function ObservationNote({ recordId, observation, onEdit }: Props): ReactElement {
  const { id, text, createdAt, verificationStepIndex } = observation;
  const { deleteObservation } = useRecordActions(recordId);
  const isOnline = useIsOnline();
  const [textToDelete, setTextToDelete] = useState<string | null>(null);
  return (
    <View style={styles.note}>
      <View style={styles.header}>
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {verificationStepIndex === null ? formatDateTime(createdAt) : 'You found'}
        </AppText>
        <IconButton
          icon="create-outline"
          label="Edit observation note"
          variant="plain"
          color="textMuted"
          isDisabled={!isOnline}
          onPress={onEdit}
        />
        <IconButton
          icon="trash-outline"
          label="Delete observation note"
          variant="plain"
          color="textMuted"
          isDisabled={!isOnline}
          onPress={() => setTextToDelete(text)}
        />
      </View>
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
      {textToDelete !== null && (
        <ConfirmDialog
          title="Delete this note?"
          message="This can’t be undone."
          confirmLabel="Delete"
          onConfirm={() => deleteObservation(id, textToDelete)}
          onClose={() => setTextToDelete(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    paddingLeft: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1 },
  text: { marginTop: -spacing.xs, paddingRight: spacing.md },
});

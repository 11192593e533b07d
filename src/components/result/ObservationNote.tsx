import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useRecordActions } from '@/src/hooks/useRecordActions';
import type { Investigation, UserObservation } from '@/src/lib/api/generated/types.gen';
import { formatDateTime } from '@/src/lib/formatting';
import { colors, radius, spacing } from '@/src/theme';
import { AppText } from '../AppText';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';
import { ObservationDialog } from './ObservationDialog';

interface Props {
  record: Investigation;
  observation: UserObservation;
}

export function ObservationNote({ record, observation }: Props): ReactElement {
  const { id, text, createdAt, verificationStepIndex } = observation;
  const { deleteObservation } = useRecordActions(record);
  const isOnline = useIsOnline();
  const [overlay, setOverlay] = useState<'edit' | 'delete' | null>(null);
  return (
    <View style={styles.note}>
      <View style={styles.header}>
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {verificationStepIndex === null ? formatDateTime(createdAt) : 'You found'}
        </AppText>
        <IconButton
          icon="create-outline"
          label="Edit note"
          variant="plain"
          color="textMuted"
          isDisabled={!isOnline}
          onPress={() => setOverlay('edit')}
        />
        <IconButton
          icon="trash-outline"
          label="Delete note"
          variant="plain"
          color="textMuted"
          isDisabled={!isOnline}
          onPress={() => setOverlay('delete')}
        />
      </View>
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
      {overlay === 'edit' && (
        <ObservationDialog
          record={record}
          observation={observation}
          verificationStepIndex={verificationStepIndex ?? undefined}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title="Delete this note?"
          message="This can’t be undone."
          confirmLabel="Delete"
          onConfirm={() => deleteObservation(id)}
          onClose={() => setOverlay(null)}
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

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExpectedFields, Investigation } from '@/src/lib/api/generated/types.gen';
import { zNote } from '@/src/lib/api/generated/zod.gen';
import { generateTitle, isGeneratedTitle } from '@/src/lib/investigations/titles';
import type { Correction } from '@/src/lib/location/correction';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { useIsOnline } from '@/src/lib/queryClient';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { TextEntryDialog } from '../ui/TextEntryDialog';
import { TimeAndPosition } from './TimeAndPosition';
import { TimeAndPositionDialog } from './TimeAndPositionDialog';

const NO_POSITION = { lat: null, lon: null, accuracyMeters: null };

interface Props {
  record: Investigation;
}

/** What was captured with the record: its note, time and position, each with its editor. */
export function RecordDetailsCard({ record }: Props): ReactElement {
  const { title, note, lat, lon, accuracyMeters, capturedAt, utcOffsetMinutes } = record;
  const { updateRecord, updateText } = useRecordActions(record.id);
  const [editedField, setEditedField] = useState<'note' | 'timeAndPosition' | null>(null);
  const time = { capturedAt, utcOffsetMinutes };
  const position = lat === null || lon === null ? null : { lat, lon, accuracyMeters };
  const editButtonProps = {
    icon: 'create-outline',
    variant: 'plain',
    color: 'textMuted',
    isDisabled: !useIsOnline(),
  } as const;

  async function saveCorrection(
    correction: Correction,
    replaced: Required<Correction>,
  ): Promise<void> {
    let changes: ExpectedFields = {};
    let expected: ExpectedFields = {};
    if (correction.position !== undefined) {
      changes = correction.position ?? NO_POSITION;
      expected = replaced.position ?? NO_POSITION;
    }
    if (correction.time) {
      changes = { ...changes, ...correction.time };
      expected = { ...expected, ...replaced.time };
    }
    // A generated title states the time.
    if (correction.time && isGeneratedTitle(title)) {
      changes = { ...changes, title: generateTitle(record.evidenceType, correction.time) };
      expected = { ...expected, title };
    }
    await updateRecord(changes, expected);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.note}>
          <AppText color={note === null ? 'textMuted' : 'text'} selectable>
            {note ?? 'No note. Add what a photo can’t show.'}
          </AppText>
          {record.isNoteChangedAfterAnalysis && (
            <AppText variant="caption" color="textMuted">
              Changed after the analysis
            </AppText>
          )}
        </View>
        <IconButton {...editButtonProps} label="Edit note" onPress={() => setEditedField('note')} />
      </View>
      <Divider />
      <View style={styles.row}>
        <TimeAndPosition time={time} position={position} />
        <IconButton
          {...editButtonProps}
          label="Edit time and position"
          onPress={() => setEditedField('timeAndPosition')}
        />
      </View>
      {editedField === 'note' && (
        <TextEntryDialog
          isMultiline
          title="Note"
          label="Note"
          schema={zNote}
          initialText={note ?? ''}
          onSave={(text, expectedText) => updateText('note', text, expectedText)}
          onClose={() => setEditedField(null)}
        />
      )}
      {editedField === 'timeAndPosition' && (
        <TimeAndPositionDialog
          time={time}
          position={position}
          onSave={saveCorrection}
          onClose={() => setEditedField(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', marginRight: -spacing.md },
  note: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
});

import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import type { Investigation, UserObservation } from '@/src/lib/api/generated/types.gen';
import { zObservationText } from '@/src/lib/api/generated/zod.gen';
import { AppError, getErrorCode } from '@/src/lib/appError';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { TextEntryDialog } from '../ui/TextEntryDialog';

interface Props {
  record: Investigation;
  /** Null for a new note. */
  note: UserObservation | null;
  onClose: () => void;
}

export function ObservationDialog({ record, note, onClose }: Props): ReactElement {
  const { saveObservation } = useRecordActions(record.id);
  // One ID for every attempt, so that saving again after a lost response adds no second note.
  const [id, setId] = useState(() => note?.id ?? randomUUID());
  const storedNote = record.userObservations.find((other) => other.id === note?.id);

  async function saveText(text: string, expectedText: string): Promise<void> {
    try {
      await saveObservation({ id, text }, expectedText);
    } catch (error) {
      if (getErrorCode(error) !== 'not_found' || id !== note?.id) throw error;
      // The server never accepts a deleted note's ID again.
      setId(randomUUID());
      throw new AppError('observation_deleted', `Observation ${id} no longer exists.`);
    }
  }

  return (
    <TextEntryDialog
      isMultiline
      title="Observation note"
      label="What you saw or measured"
      schema={zObservationText}
      initialText={storedNote?.text}
      onSave={saveText}
      onClose={onClose}
    />
  );
}

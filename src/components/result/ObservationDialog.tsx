import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import type { Investigation, UserObservation } from '@/src/lib/api/generated/types.gen';
import { zObservationText } from '@/src/lib/api/generated/zod.gen';
import { AppError, getErrorCode } from '@/src/lib/appError';
import { TextEntryDialog } from '../ui/TextEntryDialog';

/** A stored note, or a new one, which has only its `verificationStepIndex`. */
export type EditedObservation = Partial<UserObservation>;

interface Props {
  record: Investigation;
  observation: EditedObservation;
  onClose: () => void;
}

export function ObservationDialog({ record, observation, onClose }: Props): ReactElement {
  const { saveObservation } = useRecordActions(record.id);
  // One ID for every attempt, so that saving again after a lost response adds no second note.
  const [id, setId] = useState(() => observation.id ?? randomUUID());
  const verificationStepIndex = observation.verificationStepIndex ?? undefined;
  const isFinding = verificationStepIndex !== undefined;

  async function saveText(text: string, expectedText: string): Promise<void> {
    try {
      await saveObservation({ id, text, verificationStepIndex }, expectedText);
    } catch (error) {
      if (getErrorCode(error) !== 'not_found' || id !== observation.id) throw error;
      // The server never accepts a deleted note's ID again.
      setId(randomUUID());
      throw new AppError('observation_deleted', `Observation ${id} no longer exists.`);
    }
  }
  return (
    <TextEntryDialog
      isMultiline
      title={isFinding ? 'What did you find?' : 'Observation note'}
      message={isFinding ? record.result?.verificationSteps[verificationStepIndex] : undefined}
      label="What you saw or measured"
      schema={zObservationText}
      initialText={observation.text}
      onSave={saveText}
      onClose={onClose}
    />
  );
}

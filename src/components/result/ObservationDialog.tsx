import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useRecordActions } from '@/src/hooks/useRecordActions';
import type { Investigation, UserObservation } from '@/src/lib/api/generated/types.gen';
import { zObservationText } from '@/src/lib/api/generated/zod.gen';
import { TextEntryDialog } from '../TextEntryDialog';

interface Props {
  record: Investigation;
  /** The note to edit. Without it, the dialog adds one. */
  observation?: UserObservation;
  verificationStepIndex?: number;
  onClose: () => void;
}

export function ObservationDialog({
  record,
  observation,
  verificationStepIndex,
  onClose,
}: Props): ReactElement {
  const { saveObservation } = useRecordActions(record);
  // One ID for every attempt, so that saving again after a lost reply adds no second note.
  const [id] = useState(() => observation?.id ?? randomUUID());
  const isFinding = verificationStepIndex !== undefined;
  return (
    <TextEntryDialog
      isMultiline
      title={isFinding ? 'What did you find?' : 'Observation note'}
      message={isFinding ? record.result?.verificationSteps[verificationStepIndex] : undefined}
      label="What you saw or measured"
      schema={zObservationText}
      initialText={observation?.text}
      onSave={(text) => saveObservation({ id, text, verificationStepIndex })}
      onClose={onClose}
    />
  );
}

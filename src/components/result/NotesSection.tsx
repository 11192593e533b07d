import type { ReactElement } from 'react';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { useIsOnline } from '@/src/lib/queryClient';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { LocationLine } from './LocationLine';
import type { EditedObservation } from './ObservationDialog';
import { ObservationNote } from './ObservationNote';
import { TagList } from './TagList';

interface Props {
  record: Investigation;
  onEditObservation: (observation: EditedObservation) => void;
}

export function NotesSection({ record, onEditObservation }: Props): ReactElement {
  const { note, lat, lon, userObservations } = record;
  const isOnline = useIsOnline();
  const observationNotes = userObservations.filter(
    ({ verificationStepIndex }) => verificationStepIndex === null,
  );
  return (
    <Section title="Your notes" icon="create-outline">
      <Card>
        {note !== null && (
          <AppText color="textSecondary" selectable>
            {note}
          </AppText>
        )}
        {note === null && observationNotes.length === 0 && (
          <AppText color="textMuted">No notes yet. Add what a photo can’t show.</AppText>
        )}
        {lat !== null && lon !== null && <LocationLine coordinates={{ lat, lon }} />}
        {observationNotes.map((observation) => (
          <ObservationNote
            key={observation.id}
            recordId={record.id}
            observation={observation}
            onEdit={onEditObservation}
          />
        ))}
        <TagList record={record} />
      </Card>
      <Button
        label="Add observation note"
        icon="add"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => onEditObservation({ verificationStepIndex: null })}
      />
    </Section>
  );
}

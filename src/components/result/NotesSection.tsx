import { useState, type ReactElement } from 'react';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Section } from '../Section';
import { LocationLine } from './LocationLine';
import { ObservationDialog } from './ObservationDialog';
import { ObservationNote } from './ObservationNote';
import { TagList } from './TagList';

interface Props {
  record: Investigation;
}

export function NotesSection({ record }: Props): ReactElement {
  const { note, lat, lon, userObservations } = record;
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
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
          <ObservationNote key={observation.id} record={record} observation={observation} />
        ))}
        <TagList record={record} />
      </Card>
      <Button
        label="Add observation note"
        icon="add"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <ObservationDialog record={record} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}

import type { ReactElement } from 'react';
import type { Investigation, UserObservation } from '@/src/lib/api/generated/types.gen';
import { useIsOnline } from '@/src/lib/queryClient';
import { RecordDetailsCard } from '../capture/RecordDetailsCard';
import { Section } from '../ui/Section';
import { ObservationNote } from './ObservationNote';
import { TagList } from './TagList';

interface Props {
  record: Investigation;
  /** Receives null for a new note. */
  onEditNote: (note: UserObservation | null) => void;
}

export function NotesSection({ record, onEditNote }: Props): ReactElement {
  const isOnline = useIsOnline();
  // The notes of the current result are shown under their steps.
  const notes = record.userObservations.filter(({ resultId }) => resultId !== record.result?.id);
  return (
    <Section
      title="Your notes"
      icon="create-outline"
      action={{
        label: 'Add observation note',
        isDisabled: !isOnline,
        onPress: () => onEditNote(null),
      }}
    >
      <RecordDetailsCard record={record} />
      {notes.map((note) => (
        <ObservationNote
          key={note.id}
          recordId={record.id}
          observation={note}
          onEdit={() => onEditNote(note)}
        />
      ))}
      <TagList record={record} />
    </Section>
  );
}

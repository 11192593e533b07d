import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useFieldbookEntries, useSyncStatus } from '@/src/lib/queries/fieldbook';
import { useAccount } from '@/src/context/AccountContext';
import type { GeoUnit } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import { addGeoUnit } from '@/src/lib/fieldbook/attachments';
import type { FieldbookEntry } from '@/src/lib/fieldbook/entries';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { EntryRowSkeleton } from '../fieldbook/EntryRow';
import { ListCard } from '../ui/ListCard';
import { LoadFailure } from '../ui/LoadFailure';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { AttachTargetRow } from './AttachTargetRow';

const PAGE_SIZE = 20;

interface Props {
  unit: GeoUnit;
  onAttached: (entry: FieldbookEntry) => void;
  onDraftCreated: () => void;
  onClose: () => void;
}

export function AttachSheet({ unit, onAttached, onDraftCreated, onClose }: Props): ReactElement {
  const entries = useFieldbookEntries('createdAt');
  const { isSyncing, syncErrorCode, syncNow } = useSyncStatus();
  const { draftStore } = useAccount();
  const draftCreation = useMutation({
    mutationFn: () => draftStore.openDraft(addGeoUnit(draftStore.createDraft(), unit)),
    onSuccess: onDraftCreated,
  });
  const [recordLimit, setRecordLimit] = useState(PAGE_SIZE);
  const drafts = entries.filter(({ kind }) => kind === 'draft');
  const records = entries.filter(({ kind }) => kind === 'record');

  function renderSection(title: string, sectionEntries: FieldbookEntry[]): ReactElement | null {
    if (sectionEntries.length === 0) return null;
    return (
      <Section title={title}>
        <ListCard>
          {sectionEntries.map((entry) => (
            <AttachTargetRow key={entry.id} entry={entry} unit={unit} onAttached={onAttached} />
          ))}
        </ListCard>
      </Section>
    );
  }

  return (
    <Sheet title="Attach to investigation" onClose={onClose}>
      <AppText color="textSecondary">
        {unit.name} is added as regional context. It never decides what your specimen is.
      </AppText>
      <Button
        label="Start a new investigation"
        icon="add"
        isBusy={draftCreation.isPending}
        onPress={draftCreation.mutate}
      />
      {draftCreation.error && <ErrorNotice errorCode={getErrorCode(draftCreation.error)} />}
      {renderSection('Drafts', drafts)}
      {renderSection('In your Fieldbook', records.slice(0, recordLimit))}
      {records.length > recordLimit && (
        <TextButton
          label="Show older investigations"
          onPress={() => setRecordLimit(recordLimit + PAGE_SIZE)}
        />
      )}
      {records.length === 0 && isSyncing && <EntryRowSkeleton />}
      {records.length === 0 && syncErrorCode !== null && (
        <LoadFailure
          title="Your Fieldbook didn’t load"
          errorCode={syncErrorCode}
          onRetry={syncNow}
        />
      )}
    </Sheet>
  );
}

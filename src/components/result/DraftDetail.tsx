import { useState, type ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { useDraftStatus } from '@/src/hooks/useDraftStatus';
import { zTitle } from '@/src/lib/api/generated/zod.gen';
import { isLocked, type Draft } from '@/src/lib/drafts/draft';
import { removeGeoUnit } from '@/src/lib/drafts/draftEdits';
import { createDraftEntry } from '@/src/lib/fieldbook/entries';
import { formatDateTime } from '@/src/lib/formatting';
import { navigateBack } from '@/src/lib/navigation';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ConfirmDialog } from '../ConfirmDialog';
import { DraftBadge } from '../fieldbook/DraftBadge';
import { IconButton } from '../IconButton';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { TextEntryDialog } from '../TextEntryDialog';
import { DetailLayout } from './DetailLayout';
import { DraftStatusCard } from './DraftStatusCard';
import { EntryTitle } from './EntryTitle';
import { LocationLine } from './LocationLine';
import { MapContextSection } from './MapContextSection';
import { StatusLine } from './StatusLine';

interface Props {
  draft: Draft;
}

export function DraftDetail({ draft }: Props): ReactElement {
  const { draftStore } = useAccount();
  const entry = createDraftEntry(draft);
  const status = useDraftStatus(draft);
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const note = draft.note.trim();

  function closeOverlay(): void {
    setOverlay(null);
  }

  return (
    <>
      <DetailLayout
        entry={entry}
        headerActions={
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            isDisabled={isLocked(draft)}
            onPress={() => setOverlay('menu')}
          />
        }
        heading={
          <>
            <EntryTitle
              entry={entry}
              canRename={!isLocked(draft)}
              onRename={() => setOverlay('rename')}
            />
            <StatusLine
              icon="phone-portrait-outline"
              color="textMuted"
              text={`On this phone only · ${formatDateTime(entry.capturedAt)}`}
            >
              <DraftBadge kind={status.kind} />
            </StatusLine>
          </>
        }
      >
        <DraftStatusCard draft={draft} status={status} />
        <MapContextSection
          attachments={draft.geoUnits}
          canRemove={!isLocked(draft)}
          onRemove={(id) =>
            draftStore.updateDraft(draft.id, (current) => removeGeoUnit(current, id))
          }
        />
        {(note !== '' || draft.location) && (
          <Section title="Your notes" icon="create-outline">
            <Card>
              {note !== '' && (
                <AppText color="textSecondary" selectable>
                  {note}
                </AppText>
              )}
              {draft.location && <LocationLine coordinates={draft.location} />}
            </Card>
          </Section>
        )}
      </DetailLayout>
      {overlay === 'menu' && (
        <Sheet title={entry.title} onClose={closeOverlay}>
          <ListCard>
            <ListRow icon="create-outline" label="Rename" onPress={() => setOverlay('rename')} />
            <ListRow
              icon="trash-outline"
              label="Delete draft"
              isDestructive
              onPress={() => setOverlay('delete')}
            />
          </ListCard>
        </Sheet>
      )}
      {overlay === 'rename' && (
        <TextEntryDialog
          title="Rename"
          label="Title"
          schema={zTitle}
          initialText={entry.title}
          onSave={(title) => draftStore.updateDraft(draft.id, (current) => ({ ...current, title }))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title="Delete this draft?"
          message="It is on this phone only, so its photos and note will be gone for good."
          confirmLabel="Delete"
          onConfirm={() => draftStore.discardDraft(draft.id).then(navigateBack)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

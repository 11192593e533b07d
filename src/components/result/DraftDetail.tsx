import type { ReactElement } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { useDraftStatus } from '@/src/hooks/useDraftStatus';
import { isLocked } from '@/src/lib/drafts/draft';
import { removeGeoUnit } from '@/src/lib/drafts/draftEdits';
import type { DraftEntry } from '@/src/lib/fieldbook/entries';
import { formatDateTime } from '@/src/lib/formatting';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { DraftBadge } from '../fieldbook/DraftBadge';
import { IconButton } from '../ui/IconButton';
import { Section } from '../ui/Section';
import { DetailLayout } from './DetailLayout';
import { DraftStatusCard } from './DraftStatusCard';
import type { EntryOverlay } from './EntryOverlays';
import { EntryTitle } from './EntryTitle';
import { LocationLine } from './LocationLine';
import { MapContextSection } from '../explore/MapContextSection';
import { StatusLine } from './StatusLine';

interface Props {
  entry: DraftEntry;
  onOpenOverlay: (overlay: EntryOverlay) => void;
}

export function DraftDetail({ entry, onOpenOverlay }: Props): ReactElement {
  const { draft } = entry;
  const { draftStore } = useAccount();
  const status = useDraftStatus(draft);
  const note = draft.note.trim();

  return (
    <DetailLayout
      entry={entry}
      headerActions={
        <IconButton
          icon="ellipsis-horizontal"
          label="More actions"
          isDisabled={isLocked(draft)}
          onPress={() => onOpenOverlay('menu')}
        />
      }
      heading={
        <>
          <EntryTitle
            entry={entry}
            canRename={!isLocked(draft)}
            onRename={() => onOpenOverlay('rename')}
          />
          <StatusLine icon="phone-portrait-outline" color="textMuted" text="On this phone only">
            <DraftBadge kind={status.kind} />
          </StatusLine>
          <StatusLine
            icon="time-outline"
            color="textMuted"
            text={formatDateTime(entry.capturedAt)}
          />
        </>
      }
    >
      <DraftStatusCard draft={draft} status={status} />
      <MapContextSection
        attachments={draft.geoUnits}
        canRemove={!isLocked(draft)}
        onRemove={(id) => draftStore.updateDraft(draft.id, (current) => removeGeoUnit(current, id))}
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
  );
}

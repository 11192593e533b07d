import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccount } from '@/src/context/AccountContext';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { getErrorCode } from '@/src/lib/appError';
import { getCaptureTime, getDraftTitle, isLocked, type Draft } from '@/src/lib/drafts/draft';
import { removeGeoUnit } from '@/src/lib/drafts/draftEdits';
import { EVIDENCE_LABELS } from '@/src/lib/investigations/labels';
import { navigateBack } from '@/src/lib/navigation';
import { spacing } from '@/src/theme';
import { MapContextSection } from '../explore/MapContextSection';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DetailHeader } from '../ui/DetailHeader';
import { Disclaimer } from '../ui/Disclaimer';
import { ErrorNotice } from '../ui/ErrorNotice';
import { IconButton } from '../ui/IconButton';
import { PhotoPager } from '../ui/PhotoPager';
import { PhotoViewer } from '../ui/PhotoViewer';
import { Screen } from '../ui/Screen';
import { DraftStatusCard } from './DraftStatusCard';
import { TimeAndPosition } from './TimeAndPosition';

interface Props {
  draft: Draft;
}

function describeStorage(draft: Draft): string {
  if (isLocked(draft)) return 'Awaiting confirmation';
  return draft.hasStartedUpload ? 'Not backed up yet' : 'On this phone only';
}

function describeDeletion({ hasStartedUpload }: Draft): string {
  return hasStartedUpload
    ? 'It will be erased from this phone, and anything already uploaded is erased as soon as there is a connection. This can’t be undone.'
    : 'It is on this phone only, and will be erased. This can’t be undone.';
}

export function DraftDetail({ draft }: Props): ReactElement {
  const { draftStore } = useAccount();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const [isDeleting, setIsDeleting] = useState(false);
  const paddingBottom = useBottomInset() + spacing.lg;
  const edit = useMutation({
    mutationFn: () => draftStore.openDraft(draft),
    onSuccess: () => router.navigate('/capture'),
  });
  const canEdit = !isLocked(draft);
  const note = draft.note.trim();

  return (
    <Screen>
      <DetailHeader
        title={getDraftTitle(draft)}
        subtitle={`${EVIDENCE_LABELS[draft.evidenceType]} · ${describeStorage(draft)}`}
        onRename={canEdit ? edit.mutate : undefined}
      >
        <IconButton
          icon="trash-outline"
          label="Delete draft"
          isDisabled={!canEdit}
          onPress={() => setIsDeleting(true)}
        />
      </DetailHeader>
      <ScrollView>
        <PhotoPager photos={draft.photos} onOpen={setViewedIndex} />
        <View style={[styles.content, { paddingBottom }]}>
          {edit.error && <ErrorNotice errorCode={getErrorCode(edit.error)} />}
          <DraftStatusCard draft={draft} onEdit={edit.mutate} />
          <Card>
            {note !== '' && <AppText selectable>{note}</AppText>}
            <TimeAndPosition time={getCaptureTime(draft)} position={draft.location} />
          </Card>
          <MapContextSection
            attachments={draft.geoUnits}
            canRemove={canEdit}
            onRemove={(id) =>
              draftStore.updateDraft(draft.id, (current) => removeGeoUnit(current, id))
            }
          />
          <Disclaimer />
        </View>
      </ScrollView>
      {viewedIndex !== null && (
        <PhotoViewer
          photos={draft.photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
      {isDeleting && (
        <ConfirmDialog
          title="Delete this draft?"
          message={describeDeletion(draft)}
          confirmLabel="Delete"
          onConfirm={() => draftStore.discardDraft(draft.id).then(navigateBack)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});

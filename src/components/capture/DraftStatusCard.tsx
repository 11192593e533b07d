import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/src/context/AccountContext';
import { useDraftStatus } from '@/src/hooks/useDrafts';
import { getErrorCode } from '@/src/lib/appError';
import { getRun, isQueued, type Draft } from '@/src/lib/drafts/draft';
import { describeQueuedRequest } from '@/src/lib/drafts/draftStatus';
import { getSendAttempt } from '@/src/lib/drafts/uploadQueue';
import { unqueueDraft } from '@/src/lib/drafts/draftTransitions';
import { describeErrorCode } from '@/src/lib/errorMessages';
import { useProfile } from '@/src/lib/queries/profile';
import { spacing } from '@/src/theme';
import { DraftBadge } from '../fieldbook/DraftBadge';
import { QueueCostNotice } from '../fieldbook/QueueCostNotice';
import { ServerNotice } from '../fieldbook/ServerNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { ProgressBar } from '../ui/ProgressBar';

interface Props {
  draft: Draft;
  /** Not needed for a draft that the server has saved, whose record is edited instead. */
  onEdit?: () => void;
}

function describeNextStep(draft: Draft, hasAiConsent: boolean): string {
  switch (draft.status.kind) {
    case 'unfinished':
      return 'It waits here until you save or submit it.';
    case 'queued':
    case 'saved':
      return `${describeQueuedRequest(draft, hasAiConsent)} That happens by itself while Handlens is open.`;
    case 'locked':
      return describeErrorCode('draft_locked');
    case 'rejected':
      return `${describeErrorCode(draft.status.errorCode)} Your draft is kept, and no scan or credit was used.`;
  }
}

function UploadProgress({ draft }: { draft: Draft }): ReactElement {
  const fraction = useStore(
    useAccount().retryScheduler.attempts,
    (attempts) => getSendAttempt(draft, attempts).progress ?? 0,
  );
  return <ProgressBar label="Upload" fraction={fraction} />;
}

export function DraftStatusCard({ draft, onEdit }: Props): ReactElement {
  const { draftStore } = useAccount();
  const { hasAiConsent } = useProfile();
  const { kind } = draft.status;
  const shownStatus = useDraftStatus(draft);
  const unqueue = useMutation({
    mutationFn: () => draftStore.compareAndSwap(draft, unqueueDraft(draft)),
  });

  return (
    <>
      {isQueued(draft) && <ServerNotice />}
      {getRun(draft) && <QueueCostNotice mode={draft.mode} />}
      <Card>
        <View style={styles.heading}>
          <AppText role="heading" variant="subheading">
            {shownStatus.summary}
          </AppText>
          <DraftBadge kind={shownStatus.kind} />
        </View>
        {shownStatus.kind === 'uploading' && <UploadProgress draft={draft} />}
        <AppText color="textSecondary">{describeNextStep(draft, hasAiConsent)}</AppText>
        {unqueue.error && <ErrorNotice errorCode={getErrorCode(unqueue.error)} />}
        {kind !== 'locked' && (
          <View style={styles.buttons}>
            {onEdit && (
              <Button
                label="Edit draft"
                variant={kind === 'queued' ? 'secondary' : 'primary'}
                isCompact
                onPress={onEdit}
                style={styles.button}
              />
            )}
            {isQueued(draft) && (
              <Button
                label="Remove from queue"
                variant="secondary"
                isCompact
                onPress={unqueue.mutate}
                style={styles.button}
              />
            )}
          </View>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

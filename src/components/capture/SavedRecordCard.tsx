import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftWithRun } from '@/src/hooks/useDrafts';
import { useRefreshOnFocus } from '@/src/hooks/useRefreshOnFocus';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import { COST_LABELS } from '@/src/lib/investigations/labels';
import { PROFILE_QUERY_KEY, useProfile } from '@/src/lib/queries/profile';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { useIsOnline } from '@/src/lib/queryClient';
import { spacing } from '@/src/theme';
import { useModelRequest } from '../profile/useConsentGate';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Icon } from '../ui/Icon';
import { DraftStatusCard } from './DraftStatusCard';
import { ModePicker } from './ModePicker';
import { useAllowance } from './useAllowance';
import { useScanPhotoChoice } from './useScanPhotoChoice';

/** The text above the modes explains these from the current profile, so it is never stale. */
const ALLOWANCE_ERROR_CODES = ['quota_exhausted', 'insufficient_credit'];

interface Props {
  record: Investigation;
}

/** For a record that was saved without an analysis: says what one needs, and starts it. */
export function SavedRecordCard({ record }: Props): ReactElement {
  const { id, images } = record;
  const draftWithRun = useDraftWithRun(id);
  const [mode, setMode] = useState(record.mode);
  const allowance = useAllowance(mode, id);
  const { hasAiConsent } = useProfile();
  const isOnline = useIsOnline();
  const { sendRequest, isPending, error, consentSheet } = useModelRequest(
    useRecordActions(id).startRun,
  );
  const { chooseScanPhoto, scanPhotoSheet } = useScanPhotoChoice(images, mode, (photoId) =>
    sendRequest({ mode, imageIds: photoId ? [photoId] : images.map((image) => image.id) }),
  );
  const errorCode = error && getErrorCode(error);
  useRefreshOnFocus(PROFILE_QUERY_KEY);

  function describeNeed(): string {
    if (images.length === 0) return 'It has no photo, so there is nothing to analyse.';
    if (allowance.hint) return allowance.hint;
    if (!isOnline) return 'An analysis needs a connection.';
    return hasAiConsent
      ? 'You can have it analysed at any time.'
      : 'An analysis needs your consent.';
  }

  if (draftWithRun) return <DraftStatusCard draft={draftWithRun} />;
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon name="cloud-done-outline" size={24} color="observation" />
        <View style={styles.texts}>
          <AppText role="heading" variant="subheading">
            Saved, not analysed
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeNeed()}
          </AppText>
        </View>
      </View>
      {images.length > 0 && (
        <>
          <ModePicker investigationId={id} selectedMode={mode} onSelect={setMode} />
          {errorCode && !ALLOWANCE_ERROR_CODES.includes(errorCode) && (
            <ErrorNotice errorCode={errorCode} />
          )}
          <Button
            label={`Analyse · ${COST_LABELS[mode]}`}
            haptic="medium"
            isBusy={isPending}
            isDisabled={allowance.count === 0 || !isOnline}
            onPress={chooseScanPhoto}
          />
        </>
      )}
      {scanPhotoSheet}
      {consentSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});

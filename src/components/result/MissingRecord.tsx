import type { ReactElement } from 'react';
import { useNavigateBack } from '@/src/hooks/useNavigateBack';
import { describeErrorCode } from '@/src/lib/errorMessages';
import { useSyncStatus } from '@/src/lib/queries/fieldbook';
import { radius } from '@/src/theme';
import { Button } from '../ui/Button';
import { Disclaimer } from '../ui/Disclaimer';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';
import { Screen } from '../ui/Screen';
import { ScreenContent } from '../ui/ScreenContent';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';

interface Props {
  /** True when the record left the phone's store while its screen was open. */
  isDeleted: boolean;
}

/** Shown for an ID that the phone does not have: it is not synced yet, or it was deleted. */
export function MissingRecord({ isDeleted }: Props): ReactElement {
  const { isSyncing, syncErrorCode: errorCode, syncNow } = useSyncStatus();
  const navigateBack = useNavigateBack();
  return (
    <Screen>
      <ScreenHeader title="Investigation" />
      <ScreenContent>
        {isSyncing && (
          <>
            <Skeleton height={200} borderRadius={radius.lg} />
            <Skeleton width="60%" height={28} />
            <Skeleton height={160} borderRadius={radius.lg} />
          </>
        )}
        {errorCode !== null && (
          <LoadFailure title="This didn’t load" errorCode={errorCode} onRetry={syncNow} />
        )}
        {!isSyncing && errorCode === null && (
          <EmptyState
            icon="book-outline"
            title="Not in your Fieldbook"
            message={
              isDeleted ? describeErrorCode('investigation_deleted') : 'It may have been deleted.'
            }
          >
            <Button label="Go back" variant="secondary" onPress={navigateBack} />
          </EmptyState>
        )}
        <Disclaimer />
      </ScreenContent>
    </Screen>
  );
}

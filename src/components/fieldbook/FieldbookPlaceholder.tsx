import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AppErrorCode } from '@/src/lib/appError';
import { spacing } from '@/src/theme';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';
import { NewInvestigationButton } from '../ui/NewInvestigationButton';
import { Skeleton } from '../ui/Skeleton';
import { EntryRowSkeleton } from './EntryRow';

const SKELETON_ROW_COUNT = 6;

interface Props {
  isSyncing: boolean;
  syncErrorCode: AppErrorCode | null;
  onRetry: () => void;
}

/** Replaces the list while the phone has no draft and no record. */
export function FieldbookPlaceholder({ isSyncing, syncErrorCode, onRetry }: Props): ReactElement {
  if (isSyncing) {
    return (
      <View accessible aria-busy aria-label="Loading your Fieldbook" style={styles.skeletons}>
        <Skeleton width={96} height={16} />
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <EntryRowSkeleton key={index} />
        ))}
      </View>
    );
  }
  if (syncErrorCode !== null) {
    return (
      <LoadFailure title="Your Fieldbook didn’t load" errorCode={syncErrorCode} onRetry={onRetry} />
    );
  }
  return (
    <EmptyState
      title="Your Fieldbook is empty"
      message="Every investigation is saved here, ready to read and search without a signal."
    >
      <NewInvestigationButton />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md, paddingTop: spacing.xs },
});

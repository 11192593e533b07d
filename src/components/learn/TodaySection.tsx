import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { TodayChallenge } from '@/src/lib/api/generated/types.gen';
import { getErrorCode } from '@/src/lib/appError';
import { listWeekDays } from '@/src/lib/challenges/week';
import { radius } from '@/src/theme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';
import { Skeleton } from '../ui/Skeleton';
import { ChallengeCard, ChallengeCardSkeleton } from './ChallengeCard';
import { WeekProgress } from './WeekProgress';

interface Props {
  query: UseQueryResult<TodayChallenge | null>;
}

export function TodaySection({ query }: Props): ReactElement {
  const { data: challenge, error, refetch } = query;
  if (challenge) {
    return (
      <>
        <ChallengeCard challenge={challenge} size="regular" />
        <WeekProgress days={listWeekDays(challenge)} />
      </>
    );
  }
  if (error) {
    return (
      <LoadFailure
        title="Today’s challenge didn’t load"
        errorCode={getErrorCode(error)}
        onRetry={refetch}
      />
    );
  }
  if (challenge === null) {
    return (
      <EmptyState
        icon="school-outline"
        title="No challenges yet"
        message="A daily challenge and practice questions will appear here once they are published."
      >
        <Button
          label="Check again"
          icon="refresh"
          variant="secondary"
          isBusy={query.isFetching}
          onPress={refetch}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <ChallengeCardSkeleton size="regular" />
      <Skeleton height={80} borderRadius={radius.lg} />
    </>
  );
}

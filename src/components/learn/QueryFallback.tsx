import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useNavigateBack } from '@/src/hooks/useNavigateBack';
import { getErrorCode } from '@/src/lib/appError';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadFailure } from '../ui/LoadFailure';
import { Screen } from '../ui/Screen';
import { ScreenContent } from '../ui/ScreenContent';
import { ScreenHeader } from '../ui/ScreenHeader';

interface Props {
  title: string;
  emptyTitle: string;
  query: UseQueryResult;
  skeleton: ReactElement;
}

/** The screen shown while `query` is loading, has failed, or lacks the route's content. */
export function QueryFallback({ title, emptyTitle, query, skeleton }: Props): ReactElement {
  const navigateBack = useNavigateBack();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenContent>
        {query.isPending && skeleton}
        {query.isError && (
          <LoadFailure
            title="This didn’t load"
            errorCode={getErrorCode(query.error)}
            onRetry={query.refetch}
          />
        )}
        {query.isSuccess && (
          <EmptyState
            icon="school-outline"
            title={emptyTitle}
            message="New questions appear in Learn when they are published."
          >
            <Button label="Go back" variant="secondary" onPress={navigateBack} />
          </EmptyState>
        )}
      </ScreenContent>
    </Screen>
  );
}

import type { QueryClient } from '@tanstack/react-query';
import type { AttemptResult, Challenge, TodayChallenge } from '../api/generated/types.gen';

/** A prefix: the full key ends with the local date. */
export const TODAY_QUERY_KEY = ['challenges', 'today'];
export const PRACTICE_QUERY_KEY = ['challenges', 'practice'];

export function storeDailyAttempt(
  queryClient: QueryClient,
  { streak, ...attempt }: AttemptResult,
): void {
  queryClient.setQueriesData<TodayChallenge | null>({ queryKey: TODAY_QUERY_KEY }, (challenge) => {
    if (challenge?.id !== attempt.challengeId) return challenge;
    const completedDates = challenge.completedDates.concat(attempt.isLate ? [] : challenge.date);
    return { ...challenge, attempt, streak, completedDates };
  });
  // An attempt sent after midnight also changes the streak of the next date's challenge.
  void queryClient.invalidateQueries({ queryKey: TODAY_QUERY_KEY });
}

export async function storePracticeAttempt(
  queryClient: QueryClient,
  attempt: AttemptResult,
): Promise<void> {
  // A list requested before the attempt would overwrite it.
  await queryClient.cancelQueries({ queryKey: PRACTICE_QUERY_KEY });
  queryClient.setQueryData<Challenge[]>(PRACTICE_QUERY_KEY, (challenges) =>
    challenges?.map((challenge) =>
      challenge.id === attempt.challengeId ? { ...challenge, attempt } : challenge,
    ),
  );
}

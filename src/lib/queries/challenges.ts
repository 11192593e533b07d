import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/src/context/AccountContext';
import { getTodayChallenge, listPracticeChallenges, submitAttempt } from '../api/challenges';
import type { AttemptResult, Challenge, TodayChallenge } from '../api/generated/types.gen';
import { formatScore } from '../challenges/labels';
import { useLocalDate } from '../challenges/localDate';
import { playHaptic } from '../haptics';
import { announceMessage } from '../screenReader';
import { getRetryInterval } from '../queryClient';

/** A prefix: the full key ends with the local date. */
export const TODAY_QUERY_KEY = ['challenges', 'today'];
export const PRACTICE_QUERY_KEY = ['challenges', 'practice'];

const CLOCK_SKEW_POLL_INTERVAL_MS = 30_000;

/** Its variables are the text of the option chosen in each step. */
export type AttemptMutation = UseMutationResult<AttemptResult, Error, string[]>;

/** `data` is null when the server has no challenge to offer. */
export function useTodayChallenge(): UseQueryResult<TodayChallenge | null> {
  const { api } = useAccount();
  const localDate = useLocalDate();
  return useQuery({
    queryKey: [...TODAY_QUERY_KEY, localDate],
    queryFn: () => getTodayChallenge(api),
    // The server's clock decides the date, and it can reach midnight after the phone's.
    refetchInterval: (query) =>
      query.state.data && query.state.data.date < localDate
        ? CLOCK_SKEW_POLL_INTERVAL_MS
        : getRetryInterval(query),
  });
}

export function usePracticeChallenges(): UseQueryResult<Challenge[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: PRACTICE_QUERY_KEY,
    queryFn: () => listPracticeChallenges(api),
  });
}

function storeDailyAttempt(queryClient: QueryClient, { streak, ...attempt }: AttemptResult): void {
  queryClient.setQueriesData<TodayChallenge | null>({ queryKey: TODAY_QUERY_KEY }, (challenge) => {
    if (challenge?.id !== attempt.challengeId) return challenge;
    const completedDates = challenge.completedDates.concat(attempt.isLate ? [] : challenge.date);
    return { ...challenge, attempt, streak, completedDates };
  });
  // An attempt sent after midnight also changes the streak of the next date's challenge.
  void queryClient.invalidateQueries({ queryKey: TODAY_QUERY_KEY });
}

async function storePracticeAttempt(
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

export function useAttemptMutation(challenge: Challenge): AttemptMutation {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: (answers) => submitAttempt(api, challenge, answers),
    // The attempt may have been recorded, or the question changed.
    onError: () =>
      void queryClient.invalidateQueries({
        queryKey: challenge.date === null ? PRACTICE_QUERY_KEY : TODAY_QUERY_KEY,
      }),
    onSuccess: async (result) => {
      if (challenge.date === null) await storePracticeAttempt(queryClient, result);
      else storeDailyAttempt(queryClient, result);
      playHaptic('success');
      announceMessage(formatScore(result));
    },
  });
}

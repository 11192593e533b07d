import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { useAccount } from '@/src/context/AccountContext';
import { getTodayChallenge, listPracticeChallenges, submitAttempt } from '@/src/lib/api/challenges';
import type {
  AttemptResult,
  Challenge,
  ChallengeAnswers,
  TodayChallenge,
} from '@/src/lib/api/generated/types.gen';
import {
  PRACTICE_QUERY_KEY,
  storeDailyAttempt,
  storePracticeAttempt,
  TODAY_QUERY_KEY,
} from '@/src/lib/challenges/challengeCache';
import { formatScore } from '@/src/lib/challenges/labels';
import { playHaptic } from '@/src/lib/haptics';
import { useExclusiveMutation } from './useExclusiveMutation';
import { useLocalDate } from './useLocalDate';

const STALE_TIME_MS = 60_000;
const CLOCK_SKEW_POLL_INTERVAL_MS = 30_000;

export type AttemptMutation = UseMutationResult<AttemptResult, Error, ChallengeAnswers>;

/** `data` is null when the server has no challenge to offer. */
export function useTodayChallenge(): UseQueryResult<TodayChallenge | null> {
  const { api } = useAccount();
  const localDate = useLocalDate();
  return useQuery({
    queryKey: [...TODAY_QUERY_KEY, localDate],
    queryFn: () => getTodayChallenge(api),
    staleTime: STALE_TIME_MS,
    // The server's clock decides the date, and it can reach midnight after the phone's.
    refetchInterval: ({ state: { data } }) =>
      data && data.date < localDate ? CLOCK_SKEW_POLL_INTERVAL_MS : false,
  });
}

export function usePracticeChallenges(): UseQueryResult<Challenge[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: PRACTICE_QUERY_KEY,
    queryFn: () => listPracticeChallenges(api),
    staleTime: STALE_TIME_MS,
  });
}

export function useAttemptMutation({ id, date }: Challenge): AttemptMutation {
  const { api, queryClient } = useAccount();
  return useExclusiveMutation({
    mutationFn: (answers) => submitAttempt(api, id, answers),
    onSuccess: async (result) => {
      if (date === null) await storePracticeAttempt(queryClient, result);
      else storeDailyAttempt(queryClient, result);
      playHaptic('success');
      AccessibilityInfo.announceForAccessibility(formatScore(result));
    },
  });
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useLocalDate } from '@/src/lib/challenges/localDate';
import { useAttemptMutation } from '@/src/lib/queries/challenges';
import type { TodayChallenge } from '@/src/lib/api/generated/types.gen';
import { DAILY_CHALLENGE_TITLE } from '@/src/lib/challenges/labels';
import { formatCount, formatDate } from '@/src/lib/formatting';
import { Button } from '../ui/Button';
import { StatCard } from '../ui/StatCard';
import { AttemptReview } from './AttemptReview';
import { ChallengeForm } from './ChallengeForm';

interface Props {
  challenge: TodayChallenge;
}

export function DailyChallenge({ challenge }: Props): ReactElement {
  const mutation = useAttemptMutation(challenge);
  const hasDateEnded = challenge.date < useLocalDate();
  const title = hasDateEnded ? `${formatDate(challenge.date)} challenge` : DAILY_CHALLENGE_TITLE;
  const attempt = mutation.data ?? challenge.attempt;
  const { streak } = mutation.data ?? challenge;

  if (!attempt) {
    return (
      <ChallengeForm
        title={title}
        challenge={challenge}
        mutation={mutation}
        isReview={challenge.isReview}
      />
    );
  }
  const isEarlierAttempt = attempt.answers.some(
    (answer, index) =>
      mutation.variables && mutation.variables[index] !== attempt.steps[index]?.options[answer],
  );
  return (
    <AttemptReview
      title={title}
      challenge={challenge}
      attempt={attempt}
      isEarlierAttempt={isEarlierAttempt}
      progressCard={
        <StatCard
          icon="flame"
          title="Streak"
          value={streak}
          unit={streak === 1 ? 'day' : 'days'}
          caption={hasDateEnded ? 'Next one is ready' : 'Back tomorrow'}
          accessibilityLabel={`Streak: ${formatCount(streak, 'day')}`}
        />
      }
      footer={
        <Button
          label={hasDateEnded ? 'Go to Learn' : 'Keep practising'}
          onPress={() => router.dismissTo('/learn')}
        />
      }
    />
  );
}

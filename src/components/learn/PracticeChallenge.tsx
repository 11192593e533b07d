import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAttemptMutation } from '@/src/lib/queries/challenges';
import { useNavigateBack } from '@/src/hooks/useNavigateBack';
import type { Challenge } from '@/src/lib/api/generated/types.gen';
import { formatProgress } from '@/src/lib/challenges/labels';
import { countCompleted, filterByTopic, findNextChallenge } from '@/src/lib/challenges/practice';
import { StatCard } from '../ui/StatCard';
import { ActionRow } from './ActionRow';
import { AttemptReview } from './AttemptReview';
import { ChallengeForm } from './ChallengeForm';

interface Props {
  challenge: Challenge;
  allChallenges: Challenge[];
}

export function PracticeChallenge({ challenge, allChallenges }: Props): ReactElement {
  const { topic, attempt } = challenge;
  const mutation = useAttemptMutation(challenge);
  const navigateBack = useNavigateBack();
  const [isRepeat, setIsRepeat] = useState(false);

  function repeatChallenge(): void {
    mutation.reset();
    setIsRepeat(true);
  }

  if (!attempt || (isRepeat && !mutation.isSuccess)) {
    return <ChallengeForm title={topic} challenge={challenge} mutation={mutation} />;
  }

  const topicChallenges = filterByTopic(allChallenges, topic);
  const nextChallenge = findNextChallenge(allChallenges, challenge);
  const primaryAction = nextChallenge
    ? {
        label: nextChallenge.topic === topic ? 'Next question' : 'Next topic',
        onPress: () => router.replace(`/practice/${nextChallenge.id}`),
      }
    : { label: 'Finish', onPress: navigateBack };
  return (
    <AttemptReview
      title={topic}
      challenge={challenge}
      attempt={attempt}
      progressCard={
        <StatCard
          icon="school"
          title="Topic"
          value={countCompleted(topicChallenges)}
          unit={`/ ${topicChallenges.length}`}
          caption="Questions done"
          accessibilityLabel={`This topic: ${formatProgress(topicChallenges)}`}
        />
      }
      footer={
        <ActionRow
          secondary={{ label: 'Try again', onPress: repeatChallenge }}
          primary={primaryAction}
        />
      }
    />
  );
}

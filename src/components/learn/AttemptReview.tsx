import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigateBack } from '@/src/hooks/useNavigateBack';
import type { Challenge, ChallengeAttempt } from '@/src/lib/api/generated/types.gen';
import { formatScore, getScoreCaption } from '@/src/lib/challenges/labels';
import { spacing } from '@/src/theme';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenContent } from '../ui/ScreenContent';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatCard } from '../ui/StatCard';
import { ChallengeImage } from './ChallengeImage';
import { StepExplanation } from './StepExplanation';

interface Props {
  title: string;
  challenge: Challenge;
  attempt: ChallengeAttempt;
  /** True when the server kept a first attempt in place of the answers just sent. */
  isEarlierAttempt?: boolean;
  /** The StatCard beside the score. */
  progressCard: ReactElement;
  footer: ReactElement;
}

export function AttemptReview({
  title,
  challenge,
  attempt,
  isEarlierAttempt,
  progressCard,
  footer,
}: Props): ReactElement {
  const { score, steps, answers, isLate } = attempt;
  const navigateBack = useNavigateBack();
  return (
    <Screen>
      {/* ChallengeForm disables the gesture, and a route's options outlive the component. */}
      <Stack.Screen options={{ gestureEnabled: true }} />
      <ScreenHeader title={title} onClose={navigateBack} />
      <ScreenContent>
        <View style={styles.statCards}>
          <StatCard
            icon="ribbon"
            title="Score"
            value={score}
            unit={`/ ${steps.length}`}
            caption={getScoreCaption(attempt)}
            accessibilityLabel={formatScore(attempt)}
          />
          {progressCard}
        </View>
        {isEarlierAttempt && (
          <Notice
            tone="info"
            message="You had already answered this challenge. These are your first answers, which are the ones that count."
          />
        )}
        {isLate && (
          <Notice
            tone="info"
            message="This challenge’s day had ended when your answers arrived, so it didn’t count towards your streak."
          />
        )}
        <ChallengeImage challenge={challenge} />
        {steps.map((step, stepIndex) => (
          <StepExplanation key={step.stage} step={step} selectedIndex={answers[stepIndex]} />
        ))}
      </ScreenContent>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statCards: { flexDirection: 'row', gap: spacing.md },
});

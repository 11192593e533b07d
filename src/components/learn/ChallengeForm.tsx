import { Stack } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useBackButton } from '@/src/hooks/useBackButton';
import type { AttemptMutation } from '@/src/lib/queries/challenges';
import { useNavigateBack } from '@/src/hooks/useNavigateBack';
import type { Challenge } from '@/src/lib/api/generated/types.gen';
import { zChallengeAnswers } from '@/src/lib/api/generated/zod.gen';
import { describeSubmitError, OFFLINE_MESSAGE } from '@/src/lib/challenges/labels';
import { useIsOnline } from '@/src/lib/queryClient';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StageProgress } from '../ui/StageProgress';
import { ActionRow } from './ActionRow';
import { ChallengeImage } from './ChallengeImage';
import { StepOptions } from './StepOptions';

const SUBMIT_LABELS: Record<AttemptMutation['status'], string> = {
  idle: 'Check answers',
  pending: 'Checking',
  error: 'Send again',
  success: 'Check answers',
};

interface Props {
  title: string;
  challenge: Challenge;
  mutation: AttemptMutation;
}

export function ChallengeForm({ title, challenge, mutation }: Props): ReactElement {
  const { steps } = challenge;
  const { mutate, isPending, error } = mutation;
  const isOnline = useIsOnline();
  const navigateBack = useNavigateBack();
  const scrollViewRef = useRef<ScrollView>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState<(number | undefined)[]>([]);
  const [isLeaveDialogOpen, setIsLeaveDialogOpen] = useState(false);
  const step = steps[stepIndex] ?? steps[0];
  const hasAnswers = answers.length > 0;
  useAnnouncement(`Step ${stepIndex + 1}. ${step.prompt}`);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  function selectOption(optionIndex: number): void {
    setAnswers(steps.map((_, index) => (index === stepIndex ? optionIndex : answers[index])));
  }

  function requestLeave(): void {
    if (hasAnswers) setIsLeaveDialogOpen(true);
    else navigateBack();
  }

  const previousAction = {
    label: 'Previous',
    isDisabled: isPending,
    onPress: () => setStepIndex(stepIndex - 1),
  };
  const nextAction = { label: 'Next', onPress: () => setStepIndex(stepIndex + 1) };
  const submitAction = {
    label: SUBMIT_LABELS[mutation.status],
    isBusy: isPending,
    haptic: 'medium' as const,
    onPress: () => mutate(zChallengeAnswers.parse(answers)),
  };
  const primaryAction = stepIndex === steps.length - 1 ? submitAction : nextAction;
  // The count indicates that more options follow when a small screen shows only some.
  const disabledAction = {
    ...primaryAction,
    label: `Choose 1 of ${step.options.length}`,
    isDisabled: true,
  };
  useBackButton(stepIndex > 0 && !isPending ? previousAction.onPress : requestLeave);

  return (
    <Screen>
      <Stack.Screen options={{ gestureEnabled: !hasAnswers }} />
      <ScreenHeader title={title} onClose={requestLeave} />
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {!isOnline && !error && <Notice tone="offline" message={OFFLINE_MESSAGE} />}
        <ChallengeImage challenge={challenge} />
        <StageProgress currentStageIndex={stepIndex} />
        <AppText role="heading" variant="heading">
          {step.prompt}
        </AppText>
        <StepOptions
          step={step}
          selectedIndex={answers[stepIndex]}
          isDisabled={isPending}
          onSelect={selectOption}
        />
      </ScrollView>
      <ScreenFooter>
        {error && <Notice tone="error" message={describeSubmitError(error)} />}
        <ActionRow
          secondary={stepIndex > 0 ? previousAction : undefined}
          primary={answers[stepIndex] === undefined ? disabledAction : primaryAction}
        />
      </ScreenFooter>
      {isLeaveDialogOpen && (
        <ConfirmDialog
          title={isPending ? 'Leave before your score?' : 'Discard your answers?'}
          message={
            isPending
              ? 'They are being checked, and may still count if you leave now.'
              : 'They haven’t been checked yet. If you leave now, you will start again from the first step.'
          }
          confirmLabel={isPending ? 'Leave' : 'Discard'}
          onConfirm={navigateBack}
          onClose={() => setIsLeaveDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

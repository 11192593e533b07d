import { Stack } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useBackButton } from '@/src/hooks/useBackButton';
import type { AttemptMutation } from '@/src/lib/queries/challenges';
import { useNavigateBack } from '@/src/hooks/useNavigateBack';
import type { Challenge } from '@/src/lib/api/generated/types.gen';
import { isRejection } from '@/src/lib/appError';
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
  isReview?: boolean;
}

export function ChallengeForm({ title, challenge, mutation, isReview }: Props): ReactElement {
  const { steps } = challenge;
  const { mutate, isPending, error } = mutation;
  const isOnline = useIsOnline();
  const navigateBack = useNavigateBack();
  const scrollViewRef = useRef<ScrollView>(null);
  const [requestedStepIndex, setStepIndex] = useState(0);
  // Kept as text, because a refetch can reorder or replace the options.
  const [chosenOptions, setChosenOptions] = useState(steps.map(() => ''));
  const [isLeaveDialogOpen, setIsLeaveDialogOpen] = useState(false);
  const answers = steps.map(({ options }, index) =>
    options.findIndex((option) => option === chosenOptions[index]),
  );
  const unansweredIndex = answers.indexOf(-1);
  const stepIndex =
    unansweredIndex === -1 ? requestedStepIndex : Math.min(requestedStepIndex, unansweredIndex);
  const step = steps[stepIndex] ?? steps[0];
  const hasAnswers = chosenOptions.some(Boolean);
  const mayBeRecorded = isPending || (error !== null && !isRejection(error));
  useAnnouncement(`Step ${stepIndex + 1}. ${step.prompt}`);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [stepIndex]);

  function selectOption(option: string): void {
    setChosenOptions(chosenOptions.map((chosen, index) => (index === stepIndex ? option : chosen)));
    setStepIndex(stepIndex);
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
    onPress: () => mutate(chosenOptions),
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
        {isReview && stepIndex === 0 && (
          <Notice tone="info" message="A review: you have had this question before." />
        )}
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
          primary={stepIndex === unansweredIndex ? disabledAction : primaryAction}
        />
      </ScreenFooter>
      {isLeaveDialogOpen && (
        <ConfirmDialog
          title={mayBeRecorded ? 'Leave before your score?' : 'Discard your answers?'}
          message={
            mayBeRecorded
              ? 'Your answers may have arrived, and may still count. If they did, Learn will show your score.'
              : 'They haven’t been checked yet. If you leave now, you will start again from the first step.'
          }
          confirmLabel={mayBeRecorded ? 'Leave' : 'Discard'}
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

import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FindingRequest, Investigation } from '@/src/lib/api/generated/types.gen';
import { zFindingText } from '@/src/lib/api/generated/zod.gen';
import { getErrorCode } from '@/src/lib/appError';
import { formatIndexLetter } from '@/src/lib/investigations/labels';
import { listSteps, type VerificationStep } from '@/src/lib/investigations/ranking';
import { useRecordActions } from '@/src/lib/queries/recordActions';
import { spacing, type ColorName } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Icon, type IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { TextEntryDialog } from '../ui/TextEntryDialog';
import { OutcomeForm } from './OutcomeForm';

interface AdviceLineProps {
  icon: IconName;
  color: ColorName;
  text: string | null;
}

function AdviceLine({ icon, color, text }: AdviceLineProps): ReactElement | null {
  if (text === null) return null;
  return (
    <View style={styles.adviceLine}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

function Instructions({ step }: { step: VerificationStep }): ReactElement {
  return (
    <View style={styles.instructions}>
      <AppText>{step.instruction}</AppText>
      <AdviceLine icon="home-outline" color="textMuted" text={step.householdMethod} />
      <AdviceLine icon="warning-outline" color="warning" text={step.safetyNote} />
    </View>
  );
}

interface FindingChange {
  request: FindingRequest | null;
  expectedText: string;
}

interface Props {
  record: Investigation;
  /** A reassessment can supersede this result while the sheet is open. */
  resultId: string;
  stepIndex: number;
  onClose: () => void;
}

/** Records what one test showed. It names no candidate, so that none can bias the user. */
export function TestSheet({ record, resultId, stepIndex, onClose }: Props): ReactElement | null {
  const { setFinding } = useRecordActions(record.id);
  const [isTyping, setIsTyping] = useState(false);
  const { mutate, mutateAsync, isPending, error } = useMutation({
    mutationFn: ({ request, expectedText }: FindingChange) =>
      setFinding({ resultId, stepIndex }, request, expectedText),
    onSuccess: onClose,
  });
  const result = [record.result, ...record.previousResults].find((other) => other?.id === resultId);
  const steps = result ? listSteps(result, record.findings) : [];
  const step = steps[stepIndex];
  if (!step) return null;

  const { finding, isDisabled } = step;
  const hasOutcomes = step.outcomes.length > 0;
  const ownText = finding?.kind === 'other' ? finding.text : null;

  function saveFinding(request: FindingRequest | null): void {
    mutate({ request, expectedText: ownText ?? '' });
  }

  return (
    <Sheet
      title={step.name}
      overline={
        <AppText variant="overline" color="verification">
          {hasOutcomes ? 'Test' : 'Step'} {formatIndexLetter(stepIndex)} of {steps.length}
        </AppText>
      }
      onClose={onClose}
    >
      {isDisabled ? (
        <Notice
          tone="hazard"
          title="Don’t do this test"
          message={record.hazardNotices.map(({ message }) => message).join('\n')}
        />
      ) : (
        <Instructions step={step} />
      )}
      <AdviceLine icon="create-outline" color="text" text={ownText && `You found: ${ownText}`} />
      {error && <ErrorNotice errorCode={getErrorCode(error)} />}
      {!isDisabled && hasOutcomes && (
        <OutcomeForm
          step={step}
          isSaving={isPending}
          onSave={saveFinding}
          onDescribeOther={() => setIsTyping(true)}
        />
      )}
      {!isDisabled && !hasOutcomes && (
        <Button
          label={finding ? 'Edit your note' : 'Note what you found'}
          icon="create-outline"
          onPress={() => setIsTyping(true)}
        />
      )}
      {finding && (
        <TextButton label="Clear finding" color="error" onPress={() => saveFinding(null)} />
      )}
      {isTyping && (
        <TextEntryDialog
          isMultiline
          title="What did you find?"
          message={hasOutcomes ? 'An unlisted result counts against every candidate.' : undefined}
          label="What you saw or measured"
          schema={zFindingText}
          initialText={ownText ?? ''}
          onSave={(text, expectedText) =>
            mutateAsync({ request: { kind: 'other', text }, expectedText })
          }
          onClose={() => setIsTyping(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.sm },
  adviceLine: { flexDirection: 'row', gap: spacing.sm },
});

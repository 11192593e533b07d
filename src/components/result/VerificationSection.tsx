import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnalysisResult, Investigation } from '@/src/lib/api/generated/types.gen';
import { isFindingQueued } from '@/src/lib/fieldbook/queuedFindings';
import { shouldOfferReassessment } from '@/src/lib/investigations/followUps';
import {
  formatFinding,
  listStepNotes,
  listSteps,
  type VerificationStep,
} from '@/src/lib/investigations/ranking';
import { spacing, TOUCH_TARGET_SIZE, type ColorName } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { FindingsTable } from './FindingsTable';
import { ObservationNote } from './ObservationNote';
import { ReassessButton } from './ReassessButton';
import type { Overlay } from './RecordOverlay';
import { StepLetter } from './StepLetter';

function getStepStatus(step: VerificationStep, hasNotes: boolean): [string, ColorName] {
  if (step.finding) return [formatFinding(step.finding), 'textSecondary'];
  if (step.isDisabled) return ['Not safe here. See the warning.', 'textMuted'];
  if (hasNotes) return [step.instruction, 'textSecondary'];
  return [step.outcomes.length > 0 ? 'Try this test' : 'See how', 'verification'];
}

interface StepRowProps {
  step: VerificationStep;
  hasNotes: boolean;
  onPress: () => void;
}

function StepRow({ step, hasNotes, onPress }: StepRowProps): ReactElement {
  const [status, statusColor] = getStepStatus(step, hasNotes);
  return (
    <Touchable onPress={onPress} style={styles.step}>
      <StepLetter step={step} />
      <View style={[styles.texts, !step.finding && styles.inlineTexts]}>
        <AppText variant="subheading" color={step.isDisabled ? 'textMuted' : 'text'}>
          {step.name}
        </AppText>
        <AppText variant="caption" color={statusColor} numberOfLines={3}>
          {status}
        </AppText>
      </View>
      {step.finding && isFindingQueued(step.finding) && (
        <Badge label="Queued" icon="time-outline" color="warning" />
      )}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

interface Props {
  record: Investigation;
  result: AnalysisResult;
  onOpen: (overlay: Overlay) => void;
}

export function VerificationSection({ record, result, onOpen }: Props): ReactElement {
  const steps = listSteps(result, record.findings);
  const findingCount = steps.filter(({ finding }) => finding).length;
  return (
    <Section
      title="Suggested verification steps"
      icon="flask-outline"
      color="verification"
      caption={findingCount > 0 ? `${findingCount} of ${steps.length}` : undefined}
    >
      <ListCard>
        {steps.map((step) => {
          const notes = listStepNotes(record, result, step.index);
          return (
            <View key={step.index} testID="verification-step">
              <StepRow
                step={step}
                hasNotes={notes.length > 0}
                onPress={() => onOpen({ kind: 'test', resultId: result.id, stepIndex: step.index })}
              />
              {notes.map((note) => (
                <View key={note.id} style={styles.note}>
                  <ObservationNote
                    recordId={record.id}
                    observation={note}
                    onEdit={() => onOpen({ kind: 'note', note })}
                  />
                </View>
              ))}
            </View>
          );
        })}
      </ListCard>
      <FindingsTable result={result} findings={record.findings} />
      {shouldOfferReassessment(record) && (
        <ReassessButton key={result.id} record={record} variant="secondary" />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  step: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  note: { paddingBottom: spacing.md },
});

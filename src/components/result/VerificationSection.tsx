import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnalysisResult, Investigation } from '@/src/lib/api/generated/types.gen';
import { formatIndexLetter } from '@/src/lib/investigations/labels';
import { useIsOnline } from '@/src/lib/queryClient';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/ListCard';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { TextButton } from '../ui/TextButton';
import { ItemMarker } from './ItemMarker';
import type { EditedObservation } from './ObservationDialog';
import { ObservationNote } from './ObservationNote';

interface Props {
  record: Investigation;
  result: AnalysisResult;
  onEditObservation: (observation: EditedObservation) => void;
}

export function VerificationSection({ record, result, onEditObservation }: Props): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Section title="Suggested verification steps" icon="flask-outline" color="verification">
      <ListCard>
        {result.verificationTests.map(({ name, safetyNote }, stepIndex) => {
          const findings = record.userObservations.filter(
            ({ verificationStepIndex }) => verificationStepIndex === stepIndex,
          );
          return (
            <View key={stepIndex} style={styles.step}>
              <ItemMarker label={formatIndexLetter(stepIndex)} color="verification" />
              <View style={styles.details}>
                <View>
                  <AppText variant="subheading">{name}</AppText>
                  <AppText color="textSecondary">{result.verificationSteps[stepIndex]}</AppText>
                </View>
                {safetyNote !== null && <Notice tone="warning" message={safetyNote} />}
                {findings.map((finding) => (
                  <ObservationNote
                    key={finding.id}
                    recordId={record.id}
                    observation={finding}
                    onEdit={onEditObservation}
                  />
                ))}
                {findings.length === 0 && (
                  <TextButton
                    label="Record what you found"
                    accessibilityLabel={`Record what you found: ${name}`}
                    icon="add-circle-outline"
                    color="verification"
                    isDisabled={!isOnline}
                    onPress={() => onEditObservation({ verificationStepIndex: stepIndex })}
                    style={styles.recordButton}
                  />
                )}
              </View>
            </View>
          );
        })}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  details: { flex: 1, gap: spacing.sm },
  recordButton: { justifyContent: 'flex-start', marginVertical: -spacing.sm },
});

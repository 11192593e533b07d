import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExplainedStep } from '@/src/lib/api/generated/types.gen';
import { STAGE_LABELS } from '@/src/lib/challenges/labels';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';

interface Props {
  step: ExplainedStep;
  selectedIndex: number | undefined;
}

export function StepExplanation({ step, selectedIndex }: Props): ReactElement {
  const { stage, prompt, options, correctIndex, explanation } = step;
  const isCorrect = selectedIndex === correctIndex;
  return (
    <Card testID={`${stage}-explanation`} style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="overline" color={stage}>
          {STAGE_LABELS[stage]}
        </AppText>
        {isCorrect ? (
          <Badge label="Correct" icon="checkmark" color="success" />
        ) : (
          <Badge label="Not quite" icon="close" color="error" />
        )}
      </View>
      <AppText variant="caption" color="textMuted">
        {prompt}
      </AppText>
      {!isCorrect && selectedIndex !== undefined && (
        <AppText variant="caption" color="error">
          You chose: {options[selectedIndex]}
        </AppText>
      )}
      <AppText variant="subheading">
        {!isCorrect && (
          <AppText variant="subheading" color="success">
            Answer:{' '}
          </AppText>
        )}
        {options[correctIndex]}
      </AppText>
      <AppText color="textSecondary">{explanation}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

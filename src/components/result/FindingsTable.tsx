import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnalysisResult, Finding } from '@/src/lib/api/generated/types.gen';
import {
  describeFit,
  listSteps,
  rankCandidates,
  type FindingEffect,
  type RankedCandidate,
  type VerificationStep,
} from '@/src/lib/investigations/ranking';
import { colors, getTint, spacing, type ColorName } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { StepLetter } from './StepLetter';

const EFFECTS: Record<FindingEffect, { icon: IconName; color: ColorName; label: string }> = {
  fits: { icon: 'checkmark-circle', color: 'verification', label: 'fits' },
  against: { icon: 'close', color: 'error', label: 'counts against' },
  neutral: { icon: 'remove-outline', color: 'textMuted', label: 'says nothing' },
};

interface RowProps {
  candidate: RankedCandidate;
  steps: VerificationStep[];
}

function CandidateRow({ candidate, steps }: RowProps): ReactElement {
  const isSupported = candidate.againstCount === 0 && candidate.fitCount > 0;
  const cells = steps.map(({ name, index }) => ({
    name,
    ...EFFECTS[candidate.effects[index] ?? 'neutral'],
  }));
  const cellLabels = cells.map(({ name, label }) => `${name} ${label}`);
  return (
    <View
      accessible
      aria-label={`${candidate.label}: ${cellLabels.join(', ')}`}
      testID="findings-row"
      style={[styles.row, styles.candidateRow, isSupported && styles.supported]}
    >
      <View style={styles.label}>
        <AppText variant="bodyStrong" color={isSupported ? 'text' : 'textSecondary'}>
          {candidate.label}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {describeFit(candidate)}
        </AppText>
      </View>
      {cells.map(({ icon, color }, index) => (
        <View key={index} style={styles.cell}>
          <Icon name={icon} size={22} color={color} />
        </View>
      ))}
    </View>
  );
}

interface Props {
  result: AnalysisResult;
  findings: Finding[];
}

/** Candidates against tests. It appears with the first finding that counts. */
export function FindingsTable({ result, findings }: Props): ReactElement | null {
  const ranking = rankCandidates(result, findings);
  const steps = listSteps(result, findings).filter(({ outcomes }) => outcomes.length > 0);
  if (ranking.every(({ fitCount, againstCount }) => fitCount + againstCount === 0)) return null;
  return (
    <Card style={styles.table}>
      <View aria-hidden style={styles.row}>
        <AppText variant="caption" color="textMuted" style={styles.label}>
          What fits your findings
        </AppText>
        {steps.map((step) => (
          <View key={step.index} style={styles.cell}>
            <StepLetter step={step} />
          </View>
        ))}
      </View>
      {ranking.map((candidate) => (
        <CandidateRow key={candidate.candidateNumber} candidate={candidate} steps={steps} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  candidateRow: { borderTopWidth: 1, borderColor: colors.border },
  supported: { backgroundColor: getTint('verification') },
  label: { flex: 1 },
  cell: { width: '12%', alignItems: 'center' },
});

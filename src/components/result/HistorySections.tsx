import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnalysisResult, Finding, Investigation } from '@/src/lib/api/generated/types.gen';
import { formatDateTime } from '@/src/lib/formatting';
import { formatFinding, listStepNotes, listSteps } from '@/src/lib/investigations/ranking';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { ConfidenceMeter } from '../ui/ConfidenceMeter';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { FindingsTable } from './FindingsTable';
import { FoldedText } from './FoldedText';
import { LimitationsSection } from './LimitationsSection';
import { StepLetter } from './StepLetter';

interface TestRowProps {
  marker?: ReactNode;
  name: string;
  outcome: string;
}

function TestRow({ marker, name, outcome }: TestRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, styles.item]}>
      {marker}
      <View style={styles.texts}>
        <AppText variant="subheading">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {outcome}
        </AppText>
      </View>
    </View>
  );
}

/** The findings that came from an earlier result or from the source Quick Scan. */
export function PriorFindingsSection({ findings }: { findings: Finding[] }): ReactElement | null {
  if (findings.length === 0) return null;
  return (
    <Section title="Your earlier tests" icon="checkmark-done-outline" color="verification">
      <ListCard>
        {findings.map((finding, index) => (
          <TestRow key={index} name={finding.testName} outcome={formatFinding(finding)} />
        ))}
      </ListCard>
    </Section>
  );
}

interface SheetProps {
  record: Investigation;
  result: AnalysisResult;
  onClose: () => void;
}

function PreviousResultSheet({ record, result, onClose }: SheetProps): ReactElement {
  const steps = listSteps(result, record.findings);
  return (
    <Sheet
      title={result.primary.label}
      overline={
        <AppText variant="overline" color="interpretation">
          Best fit on {formatDateTime(result.createdAt)}
        </AppText>
      }
      onClose={onClose}
    >
      <ListCard>
        {[result.primary, ...result.alternatives].map(({ label, confidence, reasoning }) => (
          <View key={label} style={styles.item}>
            <View style={styles.row}>
              <AppText variant="subheading" style={styles.texts}>
                {label}
              </AppText>
              <ConfidenceMeter confidence={confidence} />
            </View>
            <FoldedText text={reasoning} foldedLineCount={2} />
          </View>
        ))}
      </ListCard>
      <LimitationsSection limitations={result.limitations} isCondensed />
      <Section title="Your findings" icon="flask-outline" color="verification">
        <ListCard>
          {steps.map((step) => {
            const texts = listStepNotes(record, result, step.index).map(({ text }) => text);
            if (step.finding) texts.unshift(formatFinding(step.finding));
            return (
              <TestRow
                key={step.index}
                marker={<StepLetter step={step} />}
                name={step.name}
                outcome={texts.join('\n') || 'Not done'}
              />
            );
          })}
        </ListCard>
        <FindingsTable result={result} findings={record.findings} />
      </Section>
      {result.comparison !== null && (
        <Section title="Comparison" icon="images-outline" color="interpretation">
          <FoldedText text={result.comparison} foldedLineCount={2} />
        </Section>
      )}
    </Sheet>
  );
}

/** The results that reassessments superseded. */
export function PreviousResultsSection({ record }: { record: Investigation }): ReactElement | null {
  const [openResult, setOpenResult] = useState<AnalysisResult | null>(null);
  if (record.previousResults.length === 0) return null;
  return (
    <Section title="Earlier results" icon="time-outline">
      <ListCard>
        {record.previousResults.map((result) => (
          <ListRow
            key={result.id}
            icon="bulb-outline"
            label={result.primary.label}
            value={formatDateTime(result.createdAt)}
            onPress={() => setOpenResult(result)}
          />
        ))}
      </ListCard>
      {openResult && (
        <PreviousResultSheet
          record={record}
          result={openResult}
          onClose={() => setOpenResult(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

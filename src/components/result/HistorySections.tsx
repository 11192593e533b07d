import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnalysisResult, Finding, Investigation } from '@/src/lib/api/generated/types.gen';
import { getStepKey, isFindingQueued } from '@/src/lib/fieldbook/queuedFindings';
import { formatDateTime } from '@/src/lib/formatting';
import { formatFinding, listStepNotes, listSteps } from '@/src/lib/investigations/ranking';
import { spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ConfidenceMeter } from '../ui/ConfidenceMeter';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import { FindingsTable } from './FindingsTable';
import { FoldedText } from './FoldedText';
import { LimitationsSection } from './LimitationsSection';
import type { Overlay } from './RecordOverlay';
import { StepLetter } from './StepLetter';
import { TestSheet } from './TestSheet';

interface TestRowProps {
  marker?: ReactNode;
  name: string;
  texts: string[];
  finding: Finding | null;
  /** Absent for a finding that cannot be changed. */
  onPress?: () => void;
}

function TestRow({ marker, name, texts, finding, onPress }: TestRowProps): ReactElement {
  const content = (
    <>
      {marker}
      <View style={styles.texts}>
        <AppText variant="subheading">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {texts.join('\n') || 'Not done'}
        </AppText>
      </View>
      {finding && isFindingQueued(finding) && (
        <Badge label="Queued" icon="time-outline" color="warning" />
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.row, styles.item]}>
      {content}
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  ) : (
    <View accessible style={[styles.row, styles.item]}>
      {content}
    </View>
  );
}

function indexByStep(findings: Finding[]): Map<string, Finding> {
  return new Map(findings.map((finding) => [getStepKey(finding), finding]));
}

/** Adds `priorFinding`, which the result was made with, if the user has changed or cleared it. */
function describeFinding(finding: Finding | null, priorFinding?: Finding): string[] {
  const text = finding ? formatFinding(finding) : 'Cleared';
  return priorFinding && formatFinding(priorFinding) !== text
    ? [text, `This result used: ${formatFinding(priorFinding)}`]
    : [text];
}

interface PriorFindingsProps {
  record: Investigation;
  onOpen: (overlay: Overlay) => void;
}

/** The findings of earlier results, and the read-only ones of the source Quick Scan. */
export function PriorFindingsSection({ record, onOpen }: PriorFindingsProps): ReactElement | null {
  const { result, previousResults } = record;
  const priorFindings = indexByStep(result?.priorFindings ?? []);
  const findings = indexByStep(record.findings.filter(({ resultId }) => resultId !== result?.id));
  const rows = [...new Map([...priorFindings, ...findings])];
  if (rows.length === 0) return null;
  return (
    <Section title="Your earlier tests" icon="checkmark-done-outline" color="verification">
      <ListCard>
        {rows.map(([stepKey, { testName, resultId, stepIndex }]) => {
          const finding = findings.get(stepKey) ?? null;
          const isInherited = !previousResults.some(({ id }) => id === resultId);
          return (
            <TestRow
              key={stepKey}
              name={testName}
              texts={describeFinding(finding, priorFindings.get(stepKey))}
              finding={finding}
              onPress={
                isInherited ? undefined : () => onOpen({ kind: 'test', resultId, stepIndex })
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

interface SheetProps {
  record: Investigation;
  result: AnalysisResult;
  onClose: () => void;
}

/** A step's sheet replaces this one, which a screen reader could otherwise reach beneath it. */
function PreviousResultSheet({ record, result, onClose }: SheetProps): ReactElement {
  const [openStepIndex, setOpenStepIndex] = useState<number | null>(null);
  if (openStepIndex !== null) {
    return (
      <TestSheet
        record={record}
        resultId={result.id}
        stepIndex={openStepIndex}
        onClose={() => setOpenStepIndex(null)}
      />
    );
  }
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
                texts={texts}
                finding={step.finding}
                onPress={() => setOpenStepIndex(step.index)}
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

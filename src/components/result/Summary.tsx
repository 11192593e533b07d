import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { Finding } from '@/src/lib/api/generated/types.gen';
import { isFindingQueued } from '@/src/lib/fieldbook/queuedFindings';
import { formatCount } from '@/src/lib/formatting';
import { playHaptic } from '@/src/lib/haptics';
import {
  describeReading,
  type RecordSummary,
  type ResultSummary,
} from '@/src/lib/investigations/summary';
import { useIsOnline } from '@/src/lib/queryClient';
import { FADE_DURATION_MS, spacing, type ColorName } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ConfidenceMeter } from '../ui/ConfidenceMeter';

const HEADING_COLORS: Record<RecordSummary['state'], ColorName> = {
  best_fit: 'interpretation',
  still_possible: 'interpretation',
  favored: 'verification',
  none_fits: 'warning',
  determined: 'text',
};

/** Waits for the sheet that saved the finding to close. */
const ANSWER_FADE = FadeIn.delay(FADE_DURATION_MS).duration(FADE_DURATION_MS);

function formatAnswer({ state, heading, name, reading }: RecordSummary): string {
  const answer = `${heading}: ${name}.`;
  return reading && state === 'determined'
    ? `${answer} ${reading.heading}: ${reading.name}.`
    : answer;
}

/** Gives a haptic and an announcement when the answer arrives or changes on an open screen. */
export function useAnswerFeedback(summary: RecordSummary | null): void {
  const answer = summary ? formatAnswer(summary) : undefined;
  const hasResult = Boolean(summary?.reading);
  const [previous, setPrevious] = useState({ answer, hasResult });
  const [message, setMessage] = useState<string>();
  if (answer !== previous.answer) {
    setPrevious({ answer, hasResult });
    setMessage(hasResult && !previous.hasResult ? 'Your result is ready.' : answer);
  }

  useAnnouncement(message);
  useEffect(() => {
    if (message !== undefined) playHaptic('success');
  }, [message]);
}

function getNameVariant(name: string): 'display' | 'title' | 'heading' {
  if (name.length <= 20) return 'display';
  return name.length <= 28 ? 'title' : 'heading';
}

function EvidenceIndicator({ reading }: { reading: ResultSummary }): ReactElement | null {
  const { state, confidence, testCount, ranking } = reading;
  const tests = formatCount(testCount, 'test');
  if (confidence) return <ConfidenceMeter confidence={confidence} hasFullLabel />;
  if (state === 'none_fits') return null;
  const label = state === 'favored' ? `Fits ${ranking[0]?.fitCount} of ${tests}` : `After ${tests}`;
  return <Badge icon="flask-outline" color="verification" label={label} />;
}

interface Props {
  summary: RecordSummary;
  findings: Finding[];
  /** The next action. */
  children: ReactNode;
}

/** The answer. It fades in whenever it changes. */
export function Summary({ summary, findings, children }: Props): ReactElement {
  const { state, heading, name, reading } = summary;
  const isOnline = useIsOnline();
  return (
    <LayoutAnimationConfig skipEntering>
      <View testID="summary" style={styles.summary}>
        <Animated.View key={formatAnswer(summary)} entering={ANSWER_FADE} style={styles.answer}>
          <View style={styles.headingRow}>
            <AppText variant="overline" color={HEADING_COLORS[state]}>
              {heading}
            </AppText>
            {reading && state !== 'determined' && <EvidenceIndicator reading={reading} />}
          </View>
          <AppText role="heading" variant={getNameVariant(name)} selectable>
            {name}
          </AppText>
          {reading && (
            <AppText color="textSecondary">
              {state !== 'none_fits' && (
                <AppText color="interpretation">
                  {state === 'determined' ? 'Interpretation: ' : 'An interpretation. '}
                </AppText>
              )}
              {state === 'determined' && `${describeReading(reading)} `}
              {reading.detail}
            </AppText>
          )}
          {[reading?.subjectNote, reading?.referral].filter(Boolean).map((caveat) => (
            <AppText key={caveat} variant="caption" color="textMuted">
              {caveat}
            </AppText>
          ))}
        </Animated.View>
        {!isOnline && findings.some(isFindingQueued) && (
          <View style={styles.queueStatus}>
            <Badge label="Queued" icon="time-outline" color="warning" />
            <AppText variant="caption" color="textMuted">
              Your findings count now, and are sent later.
            </AppText>
          </View>
        )}
        {children}
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  answer: { gap: spacing.xs },
  queueStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

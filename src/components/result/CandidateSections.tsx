import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnalysisResult, Candidate } from '@/src/lib/api/generated/types.gen';
import { formatCount } from '@/src/lib/formatting';
import type { MarkedObservation } from '@/src/lib/investigations/marks';
import { colors, spacing, TOUCH_TARGET_SIZE } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ConfidenceMeter } from '../ui/ConfidenceMeter';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';
import { Citations } from './Citations';
import { FoldedText } from './FoldedText';

/** The longest label that fits beside the confidence at heading size. */
const MAX_HEADING_LENGTH = 22;

function describeSource({
  priorFindings,
  isSameSubject,
  analyzedImageIds,
}: AnalysisResult): string {
  if (priorFindings.length > 0) return `After ${formatCount(priorFindings.length, 'test')}`;
  if (!isSameSubject) return 'From photo 1';
  return analyzedImageIds.length > 1 ? 'From the photos' : 'From the photo';
}

interface AlternativeProps {
  candidate: Candidate;
  citations: ReactNode;
  isCondensed: boolean;
}

function Alternative({ candidate, citations, isCondensed }: AlternativeProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        haptic="selection"
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.alternative}
      >
        <View style={styles.heading}>
          <AppText variant="subheading" style={styles.label}>
            {candidate.label}
          </AppText>
          <ConfidenceMeter confidence={candidate.confidence} />
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
        </View>
        {candidate.description !== null && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={isCondensed && !isExpanded ? 1 : undefined}
          >
            {candidate.description}
          </AppText>
        )}
      </Touchable>
      {isExpanded && (
        <View style={styles.reasoning}>
          <AppText color="textSecondary" selectable>
            {candidate.reasoning}
          </AppText>
          {citations}
        </View>
      )}
    </View>
  );
}

interface Props {
  result: AnalysisResult;
  observations: MarkedObservation[];
  /** Folds text early, to keep a Deep result short. */
  isCondensed: boolean;
  onOpenObservation: (observationNumber: number) => void;
}

/** The Interpretation and Alternatives sections. */
export function CandidateSections({
  result,
  observations,
  isCondensed,
  onOpenObservation,
}: Props): ReactElement {
  const { primary, alternatives, noteAnswer } = result;

  function renderCitations({ observationNumbers }: Candidate): ReactElement {
    return (
      <Citations
        observationNumbers={observationNumbers}
        observations={observations}
        onOpen={onOpenObservation}
      />
    );
  }

  return (
    <>
      <Section
        title="Interpretation"
        icon="bulb-outline"
        color="interpretation"
        caption={describeSource(result)}
      >
        <Card style={styles.primary}>
          <View style={styles.heading}>
            <AppText
              variant={primary.label.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'}
              selectable
              style={styles.label}
            >
              {primary.label}
            </AppText>
            <ConfidenceMeter confidence={primary.confidence} />
          </View>
          {primary.description !== null && (
            <AppText variant="caption" color="textMuted">
              {primary.description}
            </AppText>
          )}
          <FoldedText text={primary.reasoning} foldedLineCount={isCondensed ? 3 : 6} />
          {renderCitations(primary)}
          {noteAnswer !== null && (
            <>
              <Divider />
              <FoldedText
                label="On your note:"
                text={noteAnswer}
                foldedLineCount={isCondensed ? 2 : 6}
              />
            </>
          )}
        </Card>
      </Section>
      <Section title="Alternatives" icon="git-branch-outline" color="interpretation">
        <ListCard>
          {alternatives.map((candidate) => (
            <Alternative
              key={candidate.label}
              candidate={candidate}
              citations={renderCitations(candidate)}
              isCondensed={isCondensed}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

/** The placeholder for the candidates during a run. */
export function PendingInterpretation({ hasStarted }: { hasStarted: boolean }): ReactElement {
  return (
    <Section
      title="Interpretation"
      icon="bulb-outline"
      color={hasStarted ? 'interpretation' : 'textMuted'}
      caption={hasStarted ? 'Weighing the evidence…' : 'Next'}
    >
      <Card>
        <Skeleton width="60%" height={22} />
        <Skeleton height={12} />
        <AppText variant="caption" color="textMuted">
          You can leave. It will be in your Fieldbook.
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  primary: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  alternative: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  reasoning: { gap: spacing.xs, paddingBottom: spacing.md },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnalysisResult } from '@/src/lib/api/generated/types.gen';
import { summarizeCapReasons } from '@/src/lib/investigations/capReasons';
import { colors, spacing } from '@/src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ConfidenceMeter } from '../ui/ConfidenceMeter';
import { Divider } from '../ui/Divider';
import { Section } from '../ui/Section';
import { Citations } from './Citations';

interface Props {
  result: AnalysisResult;
}

/** The Interpretation and Alternatives sections. */
export function CandidateSections({ result }: Props): ReactElement {
  const { primary, alternatives, observations } = result;
  const capSummary = summarizeCapReasons(result);
  return (
    <>
      <Section
        title="Interpretation"
        icon="bulb-outline"
        color="interpretation"
        caption="Not yet verified"
      >
        <Card style={[styles.candidate, styles.primary]}>
          <View style={styles.heading}>
            <AppText variant="caption" color="textMuted">
              Best fit
            </AppText>
            <ConfidenceMeter confidence={primary.confidence} hasFullLabel />
          </View>
          <AppText variant="title" selectable>
            {primary.label}
          </AppText>
          <AppText color="textSecondary" selectable>
            {primary.reasoning}
          </AppText>
          <Citations observationNumbers={primary.observationNumbers} observations={observations} />
          {capSummary !== null && (
            <>
              <Divider />
              <AppText variant="caption" color="textMuted">
                {capSummary}
              </AppText>
            </>
          )}
        </Card>
      </Section>
      <Section title="Alternatives" icon="git-branch-outline" color="interpretation">
        {alternatives.map(({ label, confidence, reasoning, observationNumbers }) => (
          <Card key={label} style={styles.candidate}>
            <View style={styles.heading}>
              <AppText variant="subheading" selectable>
                {label}
              </AppText>
              <ConfidenceMeter confidence={confidence} />
            </View>
            <AppText color="textSecondary" selectable>
              {reasoning}
            </AppText>
            <Citations observationNumbers={observationNumbers} observations={observations} />
          </Card>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  candidate: { gap: spacing.sm },
  primary: { borderColor: colors.accentBorder, backgroundColor: colors.accentSurface },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});

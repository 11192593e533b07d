import type { ReactElement } from 'react';
import type { AnalysisResult, Investigation } from '@/src/lib/api/generated/types.gen';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { CandidateSections } from './CandidateSections';
import { LimitationsSection } from './LimitationsSection';
import type { EditedObservation } from './ObservationDialog';
import { ObservationsSection } from './ObservationsSection';
import { VerificationSection } from './VerificationSection';

interface Props {
  record: Investigation;
  result: AnalysisResult;
  onEditObservation: (observation: EditedObservation) => void;
}

export function ResultSections({ record, result, onEditObservation }: Props): ReactElement {
  const photoCount = record.images.length;
  return (
    <>
      <ObservationsSection observations={result.observations} photoCount={photoCount} />
      <CandidateSections result={result} />
      <LimitationsSection limitations={result.limitations} />
      <VerificationSection record={record} result={result} onEditObservation={onEditObservation} />
      {result.comparison !== null && (
        <Section
          title="Comparison"
          icon="images-outline"
          color="interpretation"
          caption={`Across ${photoCount} photos`}
        >
          <Card>
            <AppText color="textSecondary" selectable>
              {result.comparison}
            </AppText>
          </Card>
        </Section>
      )}
    </>
  );
}

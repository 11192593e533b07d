import type { ReactElement } from 'react';
import type { Investigation } from '@/src/lib/api/generated/types.gen';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { StageProgress } from '../ui/StageProgress';
import { ObservationsSection } from './ObservationsSection';

interface Props {
  record: Investigation;
}

export function RunProgress({ record: { pendingObservations, images } }: Props): ReactElement {
  return (
    <>
      <StageProgress currentStageIndex={pendingObservations ? 1 : 0} />
      <ObservationsSection observations={pendingObservations} photoCount={images.length} />
      <Section
        title="Interpretation"
        icon="bulb-outline"
        color={pendingObservations ? 'interpretation' : 'textMuted'}
        caption={pendingObservations ? 'Weighing the evidence…' : 'Next'}
      >
        <Card>
          <Skeleton width="60%" height={22} />
          <Skeleton height={12} />
          <AppText variant="caption" color="textMuted">
            You can leave. It will be in your Fieldbook.
          </AppText>
        </Card>
      </Section>
    </>
  );
}

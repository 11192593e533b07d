import type { ReactElement } from 'react';
import { useProfile } from '@/src/lib/queries/profile';
import { FeatureRow } from '../ui/FeatureRow';

export function AiDisclosure(): ReactElement {
  const { modelProviderName } = useProfile();
  return (
    <>
      <FeatureRow
        icon="images-outline"
        title="What is sent"
        description={`Your photos, notes, findings, questions and attached map units, with their distances, go to an AI model run by ${modelProviderName}.`}
      />
      <FeatureRow
        icon="location-outline"
        title="What is not"
        description="Your name, e-mail and coordinates are never sent to the model."
      />
      <FeatureRow
        icon="alert-circle-outline"
        title="It can be wrong"
        description="Treat each result as a lead to check."
      />
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from './Button';

export function NewInvestigationButton(): ReactElement {
  return (
    <Button label="New investigation" icon="camera" onPress={() => router.navigate('/capture')} />
  );
}

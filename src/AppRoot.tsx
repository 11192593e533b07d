import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { ServicesContext } from '@/src/context/ServicesContext';
import type { Services } from '@/src/services/services';

const routeContext = require.context('../app', true, /\.tsx$/);

interface Props {
  services: Services;
}

export function AppRoot({ services }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}

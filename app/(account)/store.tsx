import type { ReactElement } from 'react';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { StoreContent } from '@/src/components/store/StoreContent';

export default function StoreScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Store" />
      <StoreContent />
    </Screen>
  );
}

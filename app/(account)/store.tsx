import type { ReactElement } from 'react';
import { Notice } from '@/src/components/Notice';
import { Screen } from '@/src/components/Screen';
import { ScreenContent } from '@/src/components/ScreenContent';
import { ScreenHeader } from '@/src/components/ScreenHeader';
import { CreditBalance } from '@/src/components/store/CreditBalance';
import { PackList } from '@/src/components/store/PackList';
import { PurchaseHistory } from '@/src/components/store/PurchaseHistory';
import { usePurchases } from '@/src/hooks/usePurchases';

export default function StoreScreen(): ReactElement {
  const { notices, busyPackId, buyPack } = usePurchases();
  return (
    <Screen>
      <ScreenHeader title="Store" />
      <ScreenContent>
        <CreditBalance />
        {notices.map((notice) => (
          <Notice key={notice.message} {...notice} />
        ))}
        <PackList busyPackId={busyPackId} onBuy={buyPack} />
        <PurchaseHistory />
      </ScreenContent>
    </Screen>
  );
}

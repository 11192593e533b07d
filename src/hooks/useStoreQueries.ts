import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/src/context/AccountContext';
import { useServices } from '@/src/context/ServicesContext';
import type { LedgerEntry } from '@/src/lib/api/generated/types.gen';
import { listLedgerEntries } from '@/src/lib/api/store';
import { LEDGER_QUERY_KEY } from '@/src/lib/purchases/ledger';
import { listOffers, type PackOffer } from '@/src/lib/purchases/offers';

export function useOffers(): UseQueryResult<PackOffer[]> {
  const { api } = useAccount();
  const { billing } = useServices();
  return useQuery({ queryKey: ['store', 'offers'], queryFn: () => listOffers(api, billing) });
}

/** Also reloads the balance, which a refund or another phone may have changed. */
export function useLedger(): UseQueryResult<LedgerEntry[]> {
  const { api, profileStore } = useAccount();
  return useQuery({
    queryKey: LEDGER_QUERY_KEY,
    async queryFn() {
      const [entries] = await Promise.all([listLedgerEntries(api), profileStore.refreshProfile()]);
      return entries;
    },
  });
}

/** Resends unfinished purchases, and reloads the ledger even if that fails. */
export function useRestore(): UseMutationResult<unknown, Error, void> {
  const { purchaseQueue, queryClient } = useAccount();
  return useMutation({
    mutationFn: () =>
      Promise.all([
        purchaseQueue.syncPurchases(),
        queryClient.invalidateQueries({ queryKey: LEDGER_QUERY_KEY }, { throwOnError: true }),
      ]),
  });
}

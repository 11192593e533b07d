import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount, type Account } from '@/src/context/AccountContext';
import { useServices } from '@/src/context/ServicesContext';
import type { LedgerEntry } from '../api/generated/types.gen';
import { getLedgerPage } from '../api/store';
import { listOffers, type PackOffer } from '../purchases/offers';
import { refreshProfile } from './profile';

const LEDGER_QUERY_KEY = ['credits', 'ledger'];

/** Reloads the balance, and then the ledger in the background. */
export async function refreshCredits(account: Account): Promise<void> {
  await refreshProfile(account);
  void account.queryClient.invalidateQueries({ queryKey: LEDGER_QUERY_KEY });
}

export function useOffers(): UseQueryResult<PackOffer[]> {
  const { api } = useAccount();
  const { billing } = useServices();
  return useQuery({ queryKey: ['credits', 'offers'], queryFn: () => listOffers(api, billing) });
}

export function useLedger(): UseInfiniteQueryResult<LedgerEntry[]> {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: LEDGER_QUERY_KEY,
    queryFn: ({ pageParam }) => getLedgerPage(api, pageParam),
    initialPageParam: 1,
    getNextPageParam: ({ nextPage }) => nextPage,
    // An entry that is added between two requests moves an older one onto the next page too.
    select: ({ pages }) => {
      const entries = pages.flatMap((page) => page.entries);
      return [...new Map(entries.map((entry) => [entry.id, entry])).values()];
    },
  });
}

/** Resends unfinished purchases, and reloads the balance and the ledger even if that fails. */
export function useRestore(): UseMutationResult<unknown, Error, void> {
  const account = useAccount();
  const { purchaseQueue, queryClient } = account;
  return useMutation({
    mutationFn: () =>
      Promise.all([
        purchaseQueue.syncPurchases(),
        refreshProfile(account),
        queryClient.invalidateQueries({ queryKey: LEDGER_QUERY_KEY }, { throwOnError: true }),
      ]),
  });
}

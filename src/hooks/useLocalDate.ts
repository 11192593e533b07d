import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '@/src/context/AccountContext';
import { getLocalDate, watchLocalDate } from '@/src/lib/challenges/localDate';

/** Returns the phone's date as "YYYY-MM-DD", and renders again when it changes. */
export function useLocalDate(): string {
  const { deviceStatus } = useAccount();
  const subscribeToDate = useCallback(
    (listener: () => void) => watchLocalDate(deviceStatus, listener),
    [deviceStatus],
  );
  return useSyncExternalStore(subscribeToDate, getLocalDate);
}
